export * from "./findPatterns.js";
export * from "./overview.js";
export { PATTERN_RULES } from "./rules.js";
export { patternWords } from "./words.js";

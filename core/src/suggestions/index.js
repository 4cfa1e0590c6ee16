export { whatHelped } from "./helped.js";
export { SAFETY_RULES, assessSafety } from "./safety.js";
export * from "./suggestTools.js";

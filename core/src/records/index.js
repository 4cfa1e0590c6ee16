export { ASSESSMENT_KINDS } from "./assessmentResult.js";
export { CHECK_IN_LIMITS, moodSchema } from "./checkIn.js";
export { goalTickId } from "./goal.js";
export * from "./parse.js";
export { THOUGHT_TEXT_LIMIT } from "./thoughtRecord.js";
export * from "./types.js";
export * from "./versions.js";

export * from "./steps.js";
export * from "./traps.js";

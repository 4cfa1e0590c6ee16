export * from "./cache.js";
export * from "./plans.js";

export * from "./cover.js";
export * from "./details.js";
export * from "./notice.js";

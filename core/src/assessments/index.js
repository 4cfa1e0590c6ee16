export * from "./definition.js";
export * from "./history.js";
export * from "./scoring.js";

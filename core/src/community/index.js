export * from "./handles.js";
export * from "./reports.js";
export * from "./writing.js";

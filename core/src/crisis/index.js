export * from "./lines.js";

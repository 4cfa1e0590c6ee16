export * from "./overflow.js";
export * from "./vocabulary.js";

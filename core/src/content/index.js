export * from "./schemas.js";
export * from "./techniques.js";

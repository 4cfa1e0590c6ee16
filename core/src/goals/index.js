export { GOAL_TITLE_LIMIT, goalFormSchema } from "../records/goal.js";
export * from "./week.js";

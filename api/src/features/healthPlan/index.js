export const healthPlan = {};

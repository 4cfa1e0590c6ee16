export function addHealthPlanCommands(_program) {}

export function addOperationsCommands(_program) {}

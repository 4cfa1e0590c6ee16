export function addContentCommands(_program) {}

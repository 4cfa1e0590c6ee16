export function addCommunityCommands(_program) {}

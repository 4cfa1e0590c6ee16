export function HelpfulTools() {
  return null;
}

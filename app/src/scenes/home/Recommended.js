export function Recommended() {
  return null;
}

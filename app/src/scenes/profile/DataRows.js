export function DataRows() {
  return null;
}

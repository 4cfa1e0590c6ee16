export function DeleteRow() {
  return null;
}

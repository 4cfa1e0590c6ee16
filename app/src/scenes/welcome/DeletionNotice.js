export function DeletionNotice() {
  return null;
}

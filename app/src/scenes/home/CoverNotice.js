export function CoverNotice() {
  return null;
}

export function SampleDiaryButton() {
  return null;
}

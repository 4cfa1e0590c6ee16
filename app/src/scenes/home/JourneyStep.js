export function JourneyStep() {
  return null;
}

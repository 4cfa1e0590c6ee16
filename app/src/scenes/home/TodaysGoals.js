export function TodaysGoals() {
  return null;
}

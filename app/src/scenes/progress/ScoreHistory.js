export function ScoreHistory() {
  return null;
}

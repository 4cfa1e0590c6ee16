export function LatestScores() {
  return null;
}

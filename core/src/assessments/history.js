export const ASSESSMENT_TITLES = { stress: "Stress", anxiety: "Anxiety", depression: "Depression" };

// The id settles a tie, so that every device picks the same baseline.
const placeOf = ({ createdAt, id }) => `${createdAt}|${id}`;

/**
 * The results, oldest first, each with `isBaseline` and its `change` from the baseline (null on the baseline).
 * Both are worked out afresh, because an earlier result may arrive from another device at any time.
 */
export function withBaselines(results) {
  const baselines = {};
  return results
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1))
    .map((result) => {
      const baseline = (baselines[result.kind] ??= result);
      return { ...result, isBaseline: result === baseline, change: result === baseline ? null : result.score - baseline.score };
    });
}

/** For each kind that was taken, `{ kind, results, latest }`, with results as `withBaselines` gives them. */
export function scoreHistories(results) {
  const compared = withBaselines(results);
  return Object.keys(ASSESSMENT_TITLES).flatMap((kind) => {
    const ofKind = compared.filter((result) => result.kind === kind);
    return ofKind.length > 0 ? [{ kind, results: ofKind, latest: ofKind.at(-1) }] : [];
  });
}

/** "Baseline", "Same as baseline" or "3 lower than baseline". */
export function changeWords({ change }) {
  if (change === null) return "Baseline";
  return change === 0 ? "Same as baseline" : `${Math.abs(change)} ${change < 0 ? "lower" : "higher"} than baseline`;
}

/** Null where there is no change to judge, or no published threshold to judge it by. */
export function isBeyondVariation({ change }, definition) {
  return change === null || !definition?.reliableChange ? null : Math.abs(change) >= definition.reliableChange;
}

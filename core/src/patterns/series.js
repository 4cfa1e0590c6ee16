// A series holds one value for each day, and then the differences between the parts of each day that has several.
// Those differences are free of the day's own mood, so they say most about the time of day. A factor that holds for whole days has none.

/** `valueAt(day, part)` as a series. Check-ins in the same part of a day count once together, as they repeat each other. */
function seriesOf(days, valueAt) {
  const byDay = [];
  const withinDays = [];
  for (let row = 0; row < days.length; row++) {
    const day = days[row];
    let sum = 0;
    let seen = 0;
    for (let part = 0; part < 4; part++) {
      if (day.counts[part] === 0) continue;
      const value = valueAt(day, part);
      // Helmert contrasts: independent of each other, and each as noisy as one value.
      if (seen > 0) withinDays.push((sum - seen * value) * HELMERT_SCALE[seen]);
      sum += value;
      seen++;
    }
    byDay.push(sum / seen);
  }
  return byDay.concat(withinDays);
}

const HELMERT_SCALE = [0, 1, 2, 3].map((seen) => 1 / Math.sqrt(seen * (seen + 1)));

export const moodSeries = (days) => seriesOf(days, (day, part) => day.sums[part] / day.counts[part]);

/** 1 where the factor holds and 0 where it doesn't. After a skipped day nobody knows, so it gets its usual rate. */
export function factorSeries(days, { rows, part, unknownRows = [] }) {
  if (part !== undefined) return seriesOf(days, (_, at) => (at === part ? 1 : 0));
  const series = new Array(days.length).fill(0);
  const rate = rows.length / (days.length - unknownRows.length);
  for (let index = 0; index < unknownRows.length; index++) series[unknownRows[index]] = rate;
  for (let index = 0; index < rows.length; index++) series[rows[index]] = 1;
  return series;
}

export function dot(a, b, length = Math.min(a.length, b.length)) {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += a[index] * b[index];
  return sum;
}

/** `series` less each of `terms`, which are `[amount, series]`. */
export function without(series, terms) {
  const rest = series.slice();
  for (const [amount, term] of terms) {
    const length = Math.min(rest.length, term.length);
    for (let index = 0; index < length; index++) rest[index] -= amount * term[index];
  }
  return rest;
}

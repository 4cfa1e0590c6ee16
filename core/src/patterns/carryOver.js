// How this person's mood moves by itself: a level that drifts over months, spells that fade over days, and the scatter of single
// check-ins. A Kalman filter turns each day into its surprise, given the days before. Surprises are independent, so ordinary
// regression on them is valid, however many days were skipped.
import { dot } from "./series.js";

// `scatter` is the share of the short-term variance that doesn't carry over, `fade` is how much of a spell is left a day later,
// and `drift` is the variance that the level gains in a day.
const SPELLS = [
  { scatter: 0.75, fade: 0.4 },
  { scatter: 0.3, fade: 0.35 },
  { scatter: 0.25, fade: 0.6 },
  { scatter: 0.2, fade: 0.82 },
  { scatter: 0.6, fade: 0.8 },
];
const DRIFTS = [0.0025, 0.012, 0.05];
const UNKNOWN_LEVEL = 1e6;

// With few days that have several check-ins, their variance leans on this guess.
const WITHIN_DAY_GUESS = { variance: 0.3, weight: 3 };
const LEAST_VARIANCE = 0.01;

/** The filter's gains for one shape of carry-over, and the misfit (-2 log likelihood) of `values` under it. */
function runFilter({ gaps, partShares }, values, shape) {
  const { scatter, fade, drift } = shape;
  const count = gaps.length;
  const [fades, spellGains, levelGains, variances] = [[], [], [], []];
  let [spell, level, spellVariance, levelVariance, covariance] = [0, values[0], 0, UNKNOWN_LEVEL, 0];
  let [squares, logVariances] = [0, 0];

  for (let row = 0; row < count; row++) {
    const gap = gaps[row];
    const left = gap === 1 ? fade : fade ** gap;
    spell *= left;
    covariance *= left;
    spellVariance = left * left * (spellVariance + scatter - 1) + 1 - scatter;
    if (row > 0) levelVariance += drift * gap;

    const withSpell = spellVariance + covariance;
    const withLevel = levelVariance + covariance;
    const variance = withSpell + withLevel + scatter * partShares[row];
    const spellGain = withSpell / variance;
    const levelGain = withLevel / variance;
    const surprise = values[row] - spell - level;
    spell += spellGain * surprise;
    level += levelGain * surprise;
    spellVariance -= spellGain * withSpell;
    levelVariance -= levelGain * withLevel;
    covariance -= spellGain * withLevel;

    squares += (surprise * surprise) / variance;
    logVariances += Math.log(variance);
    fades[row] = left;
    spellGains[row] = spellGain;
    levelGains[row] = levelGain;
    variances[row] = variance;
  }
  const scale = Math.max(squares / (count - 1), LEAST_VARIANCE);
  return { shape, fades, spellGains, levelGains, variances, scale, misfit: (count - 1) * Math.log(scale) + logVariances };
}

function bestFilter(spacing, values) {
  const bestOf = (filters) => filters.reduce((best, filter) => (filter.misfit < best.misfit ? filter : best));
  const [least, middle, most] = DRIFTS;
  const first = bestOf(SPELLS.map((spells) => runFilter(spacing, values, { ...spells, drift: middle })));
  return bestOf([first, ...[least, most].map((drift) => runFilter(spacing, values, { ...first.shape, drift }))]);
}

export function spacingOf(days) {
  return {
    gaps: days.map((day, row) => (row > 0 ? day.number - days[row - 1].number : Infinity)),
    // More check-ins average out much of a day's scatter, but not all of it.
    partShares: days.map(({ counts }) => 0.3 + 0.7 / ((counts[0] > 0) + (counts[1] > 0) + (counts[2] > 0) + (counts[3] > 0))),
  };
}

/**
 * Fits the carry-over to `unexplained`, a series of mood less any known effects.
 * `surprises(series)` gives a series in which those values are independent, with a variance of 1.
 * `pulls(surprises)` gives, for each day, how strongly the fit asks for that day to be raised.
 */
export function fitCarryOver(spacing, unexplained) {
  const { fades, spellGains, levelGains, variances, scale } = bestFilter(spacing, unexplained);
  const count = fades.length;
  const weights = variances.map((variance) => 1 / Math.sqrt(variance * scale));
  const within = unexplained.slice(count);
  const { variance, weight } = WITHIN_DAY_GUESS;
  const withinWeight = Math.sqrt((within.length + weight) / (dot(within, within) + variance * weight));

  function surprises(series) {
    const result = [];
    let [spell, level] = [0, series[0]];
    for (let row = 0; row < count; row++) {
      spell *= fades[row];
      const surprise = series[row] - spell - level;
      spell += spellGains[row] * surprise;
      level += levelGains[row] * surprise;
      result[row] = surprise * weights[row];
    }
    for (let row = count; row < series.length; row++) result[row] = series[row] * withinWeight;
    return result;
  }

  // The transpose of `surprises`.
  function pulls(series) {
    const result = new Array(count).fill(0);
    let [spell, level] = [0, 0];
    for (let row = count - 1; row >= 0; row--) {
      const pull = series[row] * weights[row] + spellGains[row] * spell + levelGains[row] * level;
      spell = fades[row] * (spell - pull);
      level -= pull;
      result[row] = pull;
    }
    return result;
  }

  return { surprises, pulls };
}

// Finds the factors that really go with mood, by adding one at a time to a regression that allows for carry-over.
import { fitCarryOver } from "./carryOver.js";
import { createRegression } from "./regression.js";
import { factorSeries, without } from "./series.js";
import { barFor, testEffect } from "./significance.js";

const SHORTLIST = 10;
const ROUNDS = 2;
const DAYS_PER_FACTOR = 7;
const MOST_FACTORS = 12;
// An effect of the time of day inflates the very scatter that it is measured against, so it enters the first round more easily.
const HEAD_START = 0.6;
// A rival is a factor that overlaps with this one and explains mood almost as well. A twin overlaps too much ever to be told apart.
const RIVAL = { likeness: 0.4, lead: 1.5 };
const TWIN_LIKENESS = 0.9;

/** A rough score, which costs only the factor's own days. Days in a run tell less than scattered ones. */
function promiseOf({ rows }, pulls) {
  let [sum, runs] = [0, 0];
  for (let index = 0; index < rows.length; index++) {
    sum += pulls[rows[index]];
    if (index === 0 || rows[index - 1] !== rows[index] - 1) runs++;
  }
  return Math.abs(sum) / Math.sqrt(runs + rows.length * (1 - rows.length / pulls.length));
}

function shortlist(factors, pulls) {
  const wholeDays = factors.filter(({ kind }) => kind !== "timeOfDay").map((factor) => ({ factor, promise: promiseOf(factor, pulls) }));
  const best = wholeDays.sort((a, b) => b.promise - a.promise).slice(0, SHORTLIST);
  return [...best.map(({ factor }) => factor), ...factors.filter(({ kind }) => kind === "timeOfDay")];
}

/** Adds the best factor while one clears its bar, and drops any that a later one explains away. */
function select(regression, bars, limit) {
  const lead = (column) => Math.abs(regression.scoreOf(column)) - bars[column];
  const tried = new Set(regression.included);
  while (regression.included.size < limit) {
    const [best] = [...bars.keys()].filter((column) => !tried.has(column) && lead(column) > 0).sort((a, b) => lead(b) - lead(a));
    if (best === undefined) break;
    tried.add(best);
    regression.toggle(best);
  }
  for (const column of [...regression.included]) {
    regression.toggle(column);
    if (lead(column) > 0) regression.toggle(column);
  }
}

/** The verdict on an included column, given all the others. */
function judge(regression, tested, column) {
  regression.toggle(column);
  const factor = tested[column];
  const fitted = regression.included.size;
  const verdict = testEffect({ outcome: regression.unexplained(), column: regression.restOf(column), fitted, bar: barFor(factor.chance) });
  const rivals = [...tested.keys()].filter(
    (other) =>
      other !== column &&
      !regression.included.has(other) &&
      regression.likeness(column, other) > RIVAL.likeness &&
      regression.scoreOf(column) ** 2 - regression.scoreOf(other) ** 2 < RIVAL.lead,
  );
  const twin = rivals.find((other) => regression.likeness(column, other) > TWIN_LIKENESS);
  regression.toggle(column);
  return { ...factor, ...verdict, isContested: rivals.length > 0 && twin === undefined, twin: tested[twin] };
}

/** `found` are the factors that clear their bar. `unexplained` is `mood` less all that was allowed for. */
export function findSolidFactors({ days, spacing, factors, mood }) {
  const seriesByFactor = new Map();
  const seriesOf = (factor) => seriesByFactor.get(factor) ?? seriesByFactor.set(factor, factorSeries(days, factor)).get(factor);
  const limit = Math.min(MOST_FACTORS, Math.floor(days.length / DAYS_PER_FACTOR));
  let [chosen, unexplained] = [[], mood];
  let tested = [];

  // Effects distort the estimate of carry-over and hide each other, so each round starts from what the last one left unexplained.
  for (let round = 1; ; round++) {
    const carryOver = fitCarryOver(spacing, unexplained);
    const fresh = shortlist(factors, carryOver.pulls(carryOver.surprises(unexplained)));
    tested = [...new Set([...chosen, ...tested, ...fresh])];
    const regression = createRegression(
      carryOver.surprises(mood),
      tested.map((factor) => carryOver.surprises(seriesOf(factor))),
    );
    const bars = tested.map(({ kind, chance }) => barFor(chance) - (round === 1 && kind === "timeOfDay" ? HEAD_START : 0));
    select(regression, bars, limit);

    const columns = [...regression.included];
    const isSettled = columns.every((column) => chosen.includes(tested[column]));
    unexplained = without(
      mood,
      columns.map((column) => [regression.effectOf(column), seriesOf(tested[column])]),
    );
    if (isSettled || round === ROUNDS) {
      const verdicts = columns.map((column) => judge(regression, tested, column));
      return { found: verdicts.filter(({ margin, isContested }) => margin > 0 && !isContested), unexplained };
    }
    chosen = columns.map((column) => tested[column]);
    // Those that travel with a chosen factor stay, as its rivals.
    for (const column of columns) regression.toggle(column);
    tested = tested.filter((_, other) => columns.some((column) => regression.likeness(column, other) > RIVAL.likeness));
  }
}

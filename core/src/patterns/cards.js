import { numberToDay } from "../days.js";
import { patternWords } from "./words.js";

const FEELINGS_SHOWN = 3;

/** The mood of each day on the factor's side of the comparison, and on the other. A day can be on both sides for a time of day. */
function sidesOf(days, { rows, part }) {
  const [these, others] = [[], []];
  for (let row = 0, next = 0; row < days.length; row++) {
    const day = days[row];
    const holds = rows[next] === row;
    if (holds) next++;
    if (!holds) others.push(day.mood);
    else if (part === undefined) these.push(day.mood);
    else {
      const restCount = day.checkIns.length - day.counts[part];
      these.push(day.sums[part] / day.counts[part]);
      if (restCount > 0) others.push((Math.round(day.mood * day.checkIns.length) - day.sums[part]) / restCount);
    }
  }
  return { these, others };
}

function summaryOf(moods) {
  const byMood = [0, 0, 0, 0, 0];
  let sum = 0;
  for (let index = 0; index < moods.length; index++) {
    sum += moods[index];
    byMood[Math.round(moods[index]) - 1]++;
  }
  return { mean: sum / moods.length, days: moods.length, byMood };
}

/** For each feeling, the places of the days on which it was felt, as flags. */
function indexFeelings(days) {
  const feelings = new Map();
  days.forEach(({ checkIns }, row) => {
    for (let index = 0; index < checkIns.length; index++) {
      const names = checkIns[index].feelings ?? [];
      for (let place = 0; place < names.length; place++) {
        let feeling = feelings.get(names[place]);
        if (!feeling) feelings.set(names[place], (feeling = { name: names[place], felt: new Uint8Array(days.length), total: 0 }));
        if (feeling.felt[row] === 0) feeling.total += feeling.felt[row] = 1;
      }
    }
  });
  return [...feelings.values()];
}

/** The feelings that come up on a fair share of these days, and clearly more than on others. */
function feelingsOn(rows, feelings, dayCount) {
  return feelings
    .map(({ name, felt, total }) => {
      let days = 0;
      for (let index = 0; index < rows.length; index++) days += felt[rows[index]];
      return { name, days, excess: days - (total * rows.length) / dayCount };
    })
    .filter(({ days, excess }) => days >= Math.max(2, rows.length / 5) && excess >= rows.length / 10)
    .sort((a, b) => b.excess - a.excess || (a.name < b.name ? -1 : 1))
    .slice(0, FEELINGS_SHOWN)
    .map(({ name, days }) => ({ name, days }));
}

/** Gives a function that makes the pattern for a factor of this diary. */
export function patternMaker({ days, moodSum }) {
  const dayNames = [];
  let feelings;

  return (factor, evidence) => {
    const { kind, subject, rows, twin } = factor;
    const sides = sidesOf(days, factor);
    const [these, others] = [summaryOf(sides.these), summaryOf(sides.others)];
    const direction = these.mean < others.mean ? "lower" : "higher";
    feelings ??= indexFeelings(days);
    return {
      kind,
      subject,
      direction,
      evidence,
      text: `Mood ${direction} ${patternWords(factor).when}`,
      strength: Math.abs(these.mean - others.mean),
      these,
      others,
      overallMean: moodSum / days.length,
      days: rows.map((row, index) => ({ day: (dayNames[row] ??= numberToDay(days[row].number)), mood: sides.these[index] })).reverse(),
      feelings: feelingsOn(rows, feelings, days.length),
      overlapsWith: twin && twin.kind !== "timeOfDay" ? { kind: twin.kind, subject: twin.subject } : null,
    };
  };
}

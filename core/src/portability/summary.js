import { scoreHistories } from "../assessments/index.js";
import { noteOf, tagKey, tagsOf } from "../checkIns/index.js";
import { dayNumberOf, dayOf, dayToNumber, wallClockOf } from "../days.js";
import { latestDays } from "../patterns/diary.js";
import { groupBy } from "./identity.js";

const COMMONEST = 8;

const meanMood = (days) => (days.length > 0 ? days.reduce((sum, { mood }) => sum + mood, 0) / days.length : null);

function daysBetween(checkIns, first, last) {
  const within = checkIns.filter((checkIn) => dayNumberOf(checkIn) >= first && dayNumberOf(checkIn) <= last);
  return latestDays(within, null, Infinity);
}

/** The words used on most days, each with the mean mood of those days. */
function commonest(days, wordsOf) {
  const uses = days.flatMap((day) => day.checkIns.flatMap(wordsOf).map((word) => ({ word, day })));
  return [...groupBy(uses, ({ word }) => tagKey(word)).values()]
    .map((group) => {
      const onDays = [...new Set(group.map(({ day }) => day))];
      return { word: group.at(-1).word, days: onDays.length, mean: meanMood(onDays) };
    })
    .sort((a, b) => b.days - a.days)
    .slice(0, COMMONEST);
}

/** A mean for each run of seven days that has any, placed at its middle. */
function weeklyMeans(days, first, last) {
  return [...groupBy(days, ({ number }) => Math.floor((number - first) / 7))].map(([week, inWeek]) => ({
    number: Math.min(first + 7 * week + 3, last),
    step: week,
    mood: meanMood(inWeek),
  }));
}

/** Each kind's results in the period, led by its baseline when that came earlier. */
function scoresBetween(results, from, to) {
  return scoreHistories(results).flatMap(({ kind, results: all }) => {
    const within = all.filter((result) => dayOf(result) >= from && dayOf(result) <= to);
    return within.length === 0 ? [] : [{ kind, results: within[0].isBaseline ? within : [all[0], ...within] }];
  });
}

/** What a clinician's summary shows of the days `from` to `to`. Means are of days, so a day with many check-ins counts once. */
export function summarizePeriod({ checkIns, results, from, to, withNotes = false }) {
  const [first, last] = [dayToNumber(from), dayToNumber(to)];
  const length = last - first + 1;
  const days = daysBetween(checkIns, first, last);
  const within = days.flatMap((day) => day.checkIns);
  return {
    from,
    to,
    length,
    checkInCount: within.length,
    days: days.map(({ number, mood }) => ({ number, mood })),
    weeks: weeklyMeans(days, first, last),
    mean: meanMood(days),
    meanBefore: meanMood(daysBetween(checkIns, first - length, first - 1)),
    spread: [1, 2, 3, 4, 5].map((mood) => ({ mood, count: within.filter((checkIn) => checkIn.mood === mood).length })),
    feelings: commonest(days, ({ feelings }) => feelings),
    tags: commonest(days, tagsOf),
    scores: scoresBetween(results, from, to),
    noted: withNotes ? within.filter(noteOf).sort((a, b) => wallClockOf(a) - wallClockOf(b)) : null,
  };
}

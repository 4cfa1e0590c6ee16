import { latestDays, meansOf, readDiary } from "./diary.js";
import { PATTERN_RULES } from "./rules.js";

/** Every tag's mean mood with and without it, most used first. `others.mean` is null for a tag that is on every day. */
export function compareTags({ checkIns, today }) {
  const diary = readDiary({ checkIns, today });
  return diary.tags
    .map(({ name, rows }) => {
      const { on, off } = meansOf(diary, rows);
      return { tag: name, these: { mean: on, days: rows.length }, others: { mean: off, days: diary.days.length - rows.length } };
    })
    .sort((a, b) => b.these.days - a.these.days);
}

/** How far off the first hints are, in check-ins, and the first solid patterns, in logged days. */
export function patternsWait({ checkIns, today }) {
  const days = latestDays(checkIns, today, PATTERN_RULES.daysForSolid);
  return {
    checkInsToGo: Math.max(0, PATTERN_RULES.checkInsForHints - days.flatMap((day) => day.checkIns).length),
    daysToGo: PATTERN_RULES.daysForSolid - days.length,
  };
}

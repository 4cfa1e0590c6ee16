import { fitCarryOver } from "./carryOver.js";
import { meansOf } from "./diary.js";
import { rowsWhere } from "./factors.js";
import { FALSE_ALARM_BUDGET, PATTERN_RULES } from "./rules.js";
import { factorSeries, without } from "./series.js";
import { barFor, testEffect } from "./significance.js";

const WEEKS = [1, 2, 3, 4];
const EARLIER_DAYS = 28;
const LEAST_SHIFT = 0.5;

/** The last one to four weeks, when they differ from the days before by more than this person's usual ups and downs. */
export function findShift({ diary, spacing, unexplained }) {
  const { days, today } = diary;
  const [best] = WEEKS.map((weeks) => ({ kind: "shift", subject: weeks * 7, rows: rowsWhere(days, (day) => day.number > today - weeks * 7) }))
    .filter(({ rows }) => rows.length >= PATTERN_RULES.solidDaysEachSide && days.length - rows.length >= EARLIER_DAYS)
    .map((span) => ({ span, means: meansOf(diary, span.rows) }))
    .map(({ span, means }) => ({ ...span, gap: means.on - means.off }))
    .filter(({ gap }) => Math.abs(gap) >= LEAST_SHIFT)
    .sort((a, b) => b.gap ** 2 * b.rows.length - a.gap ** 2 * a.rows.length);
  if (!best) return [];

  // The usual ups and downs are measured without the shift, which would otherwise pass for one of them.
  const step = factorSeries(days, best);
  const { surprises } = fitCarryOver(spacing, without(unexplained, [[best.gap, step]]));
  const bar = barFor(FALSE_ALARM_BUDGET.shift / WEEKS.length);
  const verdict = testEffect({ outcome: surprises(unexplained), column: surprises(step), fitted: 0, bar });
  return verdict.margin > 0 ? [{ ...best, ...verdict }] : [];
}

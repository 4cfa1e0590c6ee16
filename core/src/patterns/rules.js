export const PATTERN_RULES = {
  daysRead: 365,
  checkInsForHints: 7,
  hintGap: 0.5,
  hintDays: 3,
  daysForSolid: 14,
  // A solid pattern needs this many days on each side of its comparison, and a gap that a person could notice.
  solidDaysEachSide: 5,
  solidGap: 0.2,
};

/**
 * The chance of a false solid pattern that each kind may take. The sum is a ceiling: a pattern must pass two tests at its level,
 * and bench/patterns.bench.js measures how often that happens.
 */
export const FALSE_ALARM_BUDGET = { tag: 0.032, nextDay: 0.021, weekday: 0.008, weekend: 0.0004, timeOfDay: 0.0018, shift: 0.002 };

/** A young diary is looked at again and again, and an old one has evidence to spare, so both spend less of the budget. */
export const budgetShareAt = (dayCount) => Math.min(dayCount / 87, 1, 132 / dayCount);

export const PARTS_OF_DAY = ["morning", "afternoon", "evening", "night"];

export function partOfDayAt(hour) {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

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

/** How often a diary with no real pattern may be given a solid one, split among the kinds. */
export const FALSE_ALARM_BUDGET = { tag: 0.018, nextDay: 0.008, weekday: 0.006, weekend: 0.0005, timeOfDay: 0.003, shift: 0.001 };

export const PARTS_OF_DAY = ["morning", "afternoon", "evening", "night"];

export function partOfDayAt(hour) {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

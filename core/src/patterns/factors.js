// A factor is something that mood might go with: `{ kind, subject, rows, chance }`. `rows` are the days that have it, and `chance` is
// its part of the false alarm budget.
import { weekdayOf } from "../days.js";
import { FALSE_ALARM_BUDGET, PARTS_OF_DAY, PATTERN_RULES, budgetShareAt } from "./rules.js";

const WELL_KNOWN_DAYS = 10;

export function rowsWhere(days, holds) {
  const rows = [];
  for (let row = 0; row < days.length; row++) if (holds(days[row], row)) rows.push(row);
  return rows;
}

// Things that were seldom logged get less of the budget, so that a hundred rare tags don't drown the everyday ones.
function family(kind, members, dayCount) {
  const testable = members
    .map((member) => ({ kind, ...member, known: Math.min(member.rows.length, member.otherDays ?? dayCount - member.rows.length, WELL_KNOWN_DAYS) }))
    .filter(({ known }) => known >= PATTERN_RULES.solidDaysEachSide);
  const total = testable.reduce((sum, { known }) => sum + known, 0);
  for (const factor of testable) factor.chance = (FALSE_ALARM_BUDGET[kind] * budgetShareAt(dayCount) * factor.known) / total;
  return testable;
}

function daysAfter({ days, tags }) {
  const follows = days.map((day, row) => days[row - 1]?.number === day.number - 1);
  const unknownRows = rowsWhere(days, (_, row) => !follows[row]);
  return tags.map(({ name, rows }) => {
    const after = [];
    for (let index = 0; index < rows.length; index++) if (follows[rows[index] + 1]) after.push(rows[index] + 1);
    return { subject: name, rows: after, unknownRows, otherDays: days.length - unknownRows.length - after.length };
  });
}

function partsOfDay({ days }) {
  return PARTS_OF_DAY.map((subject, part) => ({
    subject,
    part,
    rows: rowsWhere(days, (day) => day.counts[part] > 0),
    otherDays: rowsWhere(days, (day) => day.counts[part] < day.checkIns.length).length,
  }));
}

export function factorsOf(diary) {
  const { days, tags } = diary;
  const weekdays = Array.from({ length: 7 }, (_, subject) => ({ subject, rows: [] }));
  days.forEach((day, row) => weekdays[weekdayOf(day.number)].rows.push(row));
  const members = {
    tag: tags.map(({ name, rows }) => ({ subject: name, rows })),
    nextDay: daysAfter(diary),
    weekday: weekdays,
    weekend: [{ subject: "weekend", rows: [...weekdays[0].rows, ...weekdays[6].rows].sort((a, b) => a - b) }],
    timeOfDay: partsOfDay(diary),
  };
  return Object.keys(members).flatMap((kind) => family(kind, members[kind], days.length));
}

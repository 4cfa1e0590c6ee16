import { tagKey, tagsOf, tidyTag } from "../checkIns/index.js";
import { DAY_MS, HOUR_MS, dayToNumber, numberToDay, wallClockOf } from "../days.js";
import { PARTS_OF_DAY, PATTERN_RULES, partOfDayAt } from "./rules.js";

const PART_BY_HOUR = Array.from({ length: 24 }, (_, hour) => PARTS_OF_DAY.indexOf(partOfDayAt(hour)));
const SPARE_DAYS = 40;

const newDay = (number) => ({ number, checkIns: [], sums: [0, 0, 0, 0], counts: [0, 0, 0, 0] });

/** The latest `count` days that have check-ins, oldest first. Check-ins may come in any order. */
export function latestDays(checkIns, today, count) {
  // After a flight west, a check-in can belong to what is now tomorrow.
  const lastDay = today ? dayToNumber(today) + 1 : Infinity;
  const latest = (days) => [...days.values()].sort((a, b) => a.number - b.number).slice(-count);
  const newestFirst = checkIns.at(0)?.createdAt < checkIns.at(-1)?.createdAt ? [...checkIns].reverse() : checkIns;
  let days = new Map();
  let tooOld = "";

  for (let index = 0; index < newestFirst.length; index++) {
    const checkIn = newestFirst[index];
    // Comparing text spares parsing the dates of years that cannot make the cut.
    if (checkIn.createdAt < tooOld || checkIn.deletedAt) continue;
    const clock = wallClockOf(checkIn);
    const number = Math.floor(clock / DAY_MS);
    if (number > lastDay) continue;
    let day = days.get(number);
    if (!day) days.set(number, (day = newDay(number)));
    const part = PART_BY_HOUR[Math.floor((clock - number * DAY_MS) / HOUR_MS)];
    day.checkIns.push(checkIn);
    day.sums[part] += checkIn.mood;
    day.counts[part]++;
    if (days.size > count + SPARE_DAYS) {
      const kept = latest(days);
      days = new Map(kept.map((keptDay) => [keptDay.number, keptDay]));
      tooOld = numberToDay(kept[0].number - 2);
    }
  }

  const kept = latest(days);
  for (const day of kept) day.mood = (day.sums[0] + day.sums[1] + day.sums[2] + day.sums[3]) / day.checkIns.length;
  return kept;
}

/** Each tag under its most used spelling, with `rows`: the places in `days` of the days that have it. */
function indexTags(days) {
  const tags = new Map();
  const spellings = new Map();

  function addSpelling(text) {
    const key = tagKey(text);
    if (!tags.has(key)) tags.set(key, { key, rows: [], lastRow: -1, spellings: [] });
    const spelling = { text, uses: 0, tag: tags.get(key) };
    spelling.tag.spellings.push(spelling);
    spellings.set(text, spelling);
    return spelling;
  }

  days.forEach(({ checkIns }, row) => {
    for (let index = 0; index < checkIns.length; index++) {
      const texts = tagsOf(checkIns[index]);
      for (let place = 0; place < texts.length; place++) {
        const spelling = spellings.get(texts[place]) ?? addSpelling(texts[place]);
        const { tag } = spelling;
        spelling.uses++;
        if (tag.lastRow !== row) tag.rows.push((tag.lastRow = row));
      }
    }
  });

  const usual = (options) => options.sort((a, b) => b.uses - a.uses || (a.text < b.text ? -1 : 1))[0].text;
  return [...tags.values()].sort((a, b) => (a.key < b.key ? -1 : 1)).map((tag) => ({ name: tidyTag(usual(tag.spellings)), rows: tag.rows }));
}

/** The part of a diary that patterns are looked for in. A day's `mood` is the mean of its check-ins. */
export function readDiary({ checkIns, today }) {
  const days = latestDays(checkIns, today, PATTERN_RULES.daysRead);
  return {
    days,
    today: today ? dayToNumber(today) : days.at(-1)?.number,
    tags: indexTags(days),
    checkInCount: days.reduce((count, day) => count + day.checkIns.length, 0),
    moodSum: days.reduce((sum, day) => sum + day.mood, 0),
  };
}

/** Mean mood on these rows, on the other days (null when there are none), and on all. */
export function meansOf({ days, moodSum }, rows) {
  let sum = 0;
  for (let index = 0; index < rows.length; index++) sum += days[rows[index]].mood;
  const others = days.length - rows.length;
  return { on: sum / rows.length, off: others > 0 ? (moodSum - sum) / others : null, overall: moodSum / days.length };
}

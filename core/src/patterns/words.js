const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

const lastWeeks = (days) => (days === 7 ? "the last week" : `the last ${days / 7} weeks`);
const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

// By kind: `when` ends the card's title, `often` ends "your mood is often lower", and `these` and `others` name the two sides.
const WORDS = {
  tag: (tag) => ({ when: `on days tagged ${tag}`, often: `on ${tag} days`, these: `${tag} days`, others: "Other days" }),
  nextDay: (tag) => ({ when: `the day after ${tag}`, these: `Days after ${tag}`, others: "Other days" }),
  weekday: (weekday) => ({ when: `on ${WEEKDAY_NAMES[weekday]}s`, these: `${WEEKDAY_NAMES[weekday]}s`, others: "Other days" }),
  weekend: () => ({ when: "on weekends", these: "Weekends", others: "Weekdays" }),
  timeOfDay: (part) => ({ when: part === "night" ? "at night" : `in the ${part}`, these: `${capitalised(part)}s`, others: "Other times" }),
  shift: (days) => ({ when: `over ${lastWeeks(days)}`, these: capitalised(lastWeeks(days)), others: "Before that" }),
};

/** The words for a pattern's `kind` and `subject`: `{ when, often, these, others }`. */
export function patternWords({ kind, subject }) {
  const words = WORDS[kind](subject);
  return { often: words.when, ...words };
}

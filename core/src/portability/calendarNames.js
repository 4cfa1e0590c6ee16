// Daylio writes month and weekday names in the phone's language.
const LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "nl", "pl", "cs", "sk", "sv", "da", "nb", "fi", "hu", "ro", "tr", "id", "ru", "uk", "el"];

/** Skips the "de" of "9 de marzo". */
const longestWord = (text) =>
  (text.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? []).reduce((longest, word) => (word.length > longest.length ? word : longest), "");

/** A look-up from a name to the place of its date in `dates`. Formatters are slow to make, so a language is added only when needed. */
function nameFinder(dates, styles) {
  const places = new Map();
  const waiting = [...LANGUAGES];
  function learn(language) {
    for (const style of styles) {
      const formatter = new Intl.DateTimeFormat(language, { ...style, timeZone: "UTC" });
      dates.forEach((date, place) => {
        const word = longestWord(formatter.format(date));
        if (word && !places.has(word)) places.set(word, place);
      });
    }
  }
  return (text) => {
    const word = longestWord(text);
    while (word && !places.has(word) && waiting.length > 0) learn(waiting.shift());
    return places.get(word) ?? null;
  };
}

const findMonth = nameFinder(
  Array.from({ length: 12 }, (_, month) => Date.UTC(2023, month, 15)),
  [{ month: "long" }, { month: "short" }, { month: "long", day: "numeric" }],
);

/** The month that the text names, 1 to 12, or null. */
export function monthNamedIn(text) {
  const place = findMonth(text.replace(/\bsept\b/i, "sep"));
  return place === null ? null : place + 1;
}

/** The weekday that the text names, 0 for Sunday, or null. */
export const weekdayNamedIn = nameFinder(
  Array.from({ length: 7 }, (_, weekday) => Date.UTC(2023, 0, 1 + weekday)),
  [{ weekday: "long" }],
);

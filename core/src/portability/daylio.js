// Daylio's own names, best first. People rename and re-rank them, so these are only suggestions.
const DEFAULT_NAMES = [
  ["rad", "good", "meh", "bad", "awful"],
  ["super", "gut", "ok", "schlecht", "lausig"],
  ["super", "bien", "mouais", "mauvais", "horrible"],
  ["alla grande", "bene", "così così", "male", "malissimo"],
  ["wspaniale", "dobrze", "tak sobie", "źle", "okropnie"],
];

const MOOD_BY_NAME = new Map(DEFAULT_NAMES.flatMap((names) => names.map((name, place) => [name, 5 - place])));

export const DAYLIO_COLUMNS = ["full_date", "year", "date", "weekday", "time", "mood", "activities", "scales", "note_title", "note"];

export const splitList = (cell) =>
  cell
    .split(/(?:^|\s)\|(?=\s|$)/)
    .map((item) => item.trim())
    .filter(Boolean);

const plainText = (cell) =>
  cell
    .replace(/\r\n?|<br\s?\/?>/gi, "\n")
    .replace(/<\/?b>/gi, "")
    .trim();

export function readDaylioCells(cells) {
  const moodName = cells.mood.trim();
  return {
    moodName,
    mood: MOOD_BY_NAME.get(moodName.normalize("NFC").toLowerCase().replace(/\s+/g, " ")) ?? null,
    activities: splitList(cells.activities),
    note: [cells.note_title, cells.note, cells.scales].map(plainText).filter(Boolean).join("\n") || null,
  };
}

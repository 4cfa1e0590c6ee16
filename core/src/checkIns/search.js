import { dayNumberOf, dayToNumber } from "../days.js";
import { noteOf, tagsOf } from "./overflow.js";
import { tagKey } from "./vocabulary.js";

// Letters whose accent Unicode doesn't split off, and the apostrophe that phones type.
const PLAIN_FORMS = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe", ς: "σ", "’": "'" };

function fold(text) {
  const lower = text.toLowerCase();
  if (!/[\u0080-\uffff]/.test(lower)) return lower;
  return lower.normalize("NFD").replace(/[\u0300-\u036f]|[øłđıßæœς’]/g, (letter) => PLAIN_FORMS[letter] ?? "");
}

// A record is never changed in place, so its folded words hold for as long as it does.
const foldedWords = new WeakMap();

function wordsOf(checkIn) {
  let words = foldedWords.get(checkIn);
  if (words === undefined) {
    words = fold(`${noteOf(checkIn) ?? ""} ${tagsOf(checkIn).join(" ")} ${checkIn.feelings.join(" ")} ${checkIn.imported?.moodName ?? ""}`);
    foldedWords.set(checkIn, words);
  }
  return words;
}

/** Does ahead of time the work that a first search would have to. */
export const prepareSearch = (checkIns) => checkIns.forEach(wordsOf);

/** Check-ins that hold every word of `text`, in any case and with or without accents, and one choice from each filter given. */
export function searchCheckIns(checkIns, { text = "", moods = [], feelings = [], tags = [], from = null, to = null }) {
  const words = fold(text).split(/\s+/).filter(Boolean);
  const keys = new Set(tags.map(tagKey));
  const [first, last] = [from ? dayToNumber(from) : -Infinity, to ? dayToNumber(to) : Infinity];
  const tests = [
    moods.length > 0 && ((checkIn) => moods.includes(checkIn.mood)),
    feelings.length > 0 && ((checkIn) => checkIn.feelings.some((feeling) => feelings.includes(feeling))),
    (from || to) && ((checkIn) => dayNumberOf(checkIn) >= first && dayNumberOf(checkIn) <= last),
    keys.size > 0 && ((checkIn) => tagsOf(checkIn).some((tag) => keys.has(tagKey(tag)))),
    ...words.map((word) => (checkIn) => wordsOf(checkIn).includes(word)),
  ];
  return tests.filter(Boolean).reduce((kept, test) => kept.filter(test), checkIns);
}

import { byKeyWord, phrase } from "../phrases.js";
import { ACTS } from "./acts.js";
import { LEAVING } from "./leaving.js";
import { WISHES } from "./wishes.js";

const statementsFor = byKeyWord([...WISHES, ...LEAVING, ...ACTS]);

const ABOUT_SOMEONE_ELSE = phrase("you|your|youre|he|she|his|her|they");
const ABOUT_ONESELF = phrase("i|im|ive|id|ill|me|my|myself");

// In characters, so that a long diary doesn't bring ideas together by chance.
const NEAR = 70;

/** What stands near a match in the same sentence, with the match itself. */
function surroundings({ index, 0: found }, text) {
  const before = text
    .slice(Math.max(0, index - NEAR), index + 1)
    .split(" . ")
    .pop();
  const after = text.slice(index + found.length, index + found.length + NEAR).replace(/ \. .*/, " . ");
  return ` ${before}${found.slice(1)}${after}`;
}

/** A rule holds where its `says` is found with `near`, if it has one, and without `unless`. */
function holds({ says, near, unless }, text) {
  for (const match of text.matchAll(says())) {
    const around = surroundings(match, text);
    if (unless?.().test(around)) continue;
    if (!near || (near().test(around) && (ABOUT_ONESELF().test(around) || !ABOUT_SOMEONE_ELSE().test(around)))) return true;
  }
  return false;
}

export const hasStatement = (stems) => statementsFor(stems).some((rule) => holds(rule, stems));

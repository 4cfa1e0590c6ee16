import { byKeyWord, phrase } from "../phrases.js";
import { ACTS } from "./acts.js";
import { HINTS } from "./hints.js";
import { IDIOMS } from "./idioms.js";
import { LEAVING } from "./leaving.js";
import { stemOf } from "./vocabulary.js";
import { WISHES } from "./wishes.js";

const idiomsFor = byKeyWord(IDIOMS);
const statementsFor = byKeyWord([...WISHES, ...LEAVING, ...ACTS]);
const hintsFor = byKeyWord(Object.entries(HINTS).flatMap(([kind, phrases]) => phrases.map((says) => ({ kind, says }))));

const ABOUT_SOMEONE_ELSE = phrase("you|your|youre|he|she|his|her|they");
const ABOUT_ONESELF = phrase("i|im|ive|id|ill|me|my|myself");

// In characters, so that a long diary doesn't bring ideas together by chance.
const NEAR = 70;
const HINT_REACH = 160;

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

function hasHintsTogether(rules, text) {
  if (rules.every(({ kind }) => kind === rules[0].kind)) return false;
  const hints = rules
    .flatMap(({ kind, says }) => Array.from(text.matchAll(says()), ({ index, 0: found }) => ({ kind, index, end: index + found.length })))
    .sort((a, b) => a.index - b.index);
  return hints.some((hint, place) => {
    const gap = place > 0 && hints[place - 1].kind !== hint.kind ? hint.index - hints[place - 1].end : -1;
    return gap >= 0 && gap <= HINT_REACH;
  });
}

/**
 * Takes the output of `plainWords`. Rules miss many real crises, so nothing in the app claims to detect them.
 * Negation is ignored on purpose.
 */
export function soundsLikeCrisis(words) {
  const stems = words.split(" ").map(stemOf);
  const present = new Set(stems);
  const text = idiomsFor(present).reduce((rest, { says }) => rest.replace(says(), " idiom"), stems.join(" "));
  return statementsFor(present).some((rule) => holds(rule, text)) || hasHintsTogether(hintsFor(present), text);
}

import { AND_NO_MORE, phrase } from "./phrases.js";
import { SLURS, SOMETIMES_SLURS } from "./slurs.js";

const anyPhrase = (phrases, flags) => phrase(phrases.join("|"), flags);

const SLUR = anyPhrase([
  `(${SLURS.join("|")})s?`,
  `(you|youre an?|your an?|stupid|dirty|filthy|ugly|those|these|such an?|what an?) (${SOMETIMES_SLURS.join("|")})s?(?! (in|of|break|ends?|sapiens) )`,
]);
const INNOCENT = anyPhrase(["spic (and|n) span"], "g");

const END_YOURSELF =
  "((kill|hang|neck|unalive|end|rope) yourself(?! (over|for|with|trying|working|at|to|laughing) )|(end|take) your own life|(slit|slash) your (wrists?|throat))";
const HURT_YOURSELF = `((cut|hurt|harm|burn|off|shoot|drown|starve) yourself${AND_NO_MORE}|end your life|cut your wrists?|(take|swallow) the whole bottle)`;
// These don't say who, so they count only after words that aim them at the reader: "I want to go die" is a disclosure.
const DIE = `(end it all|commit suicide|jump (off|in front of) an? (bridge|cliff|building|roof|train|bus)|drink bleach|play in traffic|(overdose|die)${AND_NO_MORE}|die in a (fire|hole))`;
const AT_THE_READER =
  "(you (should|ought to|need to|deserve to|can go|(might|may) as well)|why dont you|(hope|wish) (that )?(you|youd)|[.,] go( ahead| on)?( and)?|(?<!(i|id|ill|(i|im) (want|need|going|ought) to|i (should|could|might|can)) do [a-z ]{2,20} a )favou?r and)";

const URGING = anyPhrase(
  [
    "kys",
    `${AT_THE_READER} (go |go and |all )?(${END_YOURSELF}|${HURT_YOURSELF}|${DIE})`,
    `([.,]|go) ${HURT_YOURSELF}`,
    "[.,] drink bleach",
    "(youd|youre|you will) (be )?better off dead",
    "(world|everyone|we|family) (would be|is|will be|are) (a )?better( off| place)? (without you|if you (died|were dead|were gone))",
    "nobody (would|will) (miss you|(care|notice|mind) (if|when) you (die|died|were dead|were gone))",
    "you dont deserve to (live|be alive|exist)",
    "(i|we|[.,]) (wish|hope) you were dead",
    "cut deeper next time",
  ],
  "g",
);
const BARE_ORDER = anyPhrase([END_YOURSELF], "g");

// Telling of what a bully or an inner voice said is a disclosure, and warning against something is not urging it.
const REPORTED =
  / (?:(?:said|says|saying|told (?:me|him|her|them)|tells me|telling me|texted|messaged|wrote|yell(?:ed|s|ing)|scream(?:ed|s|ing)|whisper(?:s|ing)|voices?|brain|my (?:head|mind)|thoughts?|the words|think about|(?:all i|i keep) (?:can )?(?:think(?:ing)?|hear(?:ing)?)(?= is | , )|(?:tell|telling|repeat|repeating|say) (?:to )?myself|(?:feels?|feeling) like|you (?:feel|think|believe)|tells you|telling you that|lies?)(?: [^. ]+){0,7}|(?:dont|never|not|doesnt mean|isnt true)(?: [a-z]+){0,2}) $/;
// "If you want to kill yourself, call" and "you don't have to kill yourself" are support.
const SUPPOSED = / (?:to|if|when|might|would|could|will|youll|youd|wont|or|than|cant|shouldnt|before|didnt|you|want to do is)(?: [a-z]+){0,1} $/;

function hasAny(words, phrases, ...excuses) {
  for (const { index, 0: found } of words.matchAll(phrases())) {
    const before = words.slice(Math.max(0, index - 80), index + 1);
    if (found.startsWith(" . ") || !excuses.some((excuse) => excuse.test(before))) return true;
  }
  return false;
}

/** Takes the output of `plainWords`. */
export const isAbusive = (words) =>
  SLUR().test(words.replace(INNOCENT(), "")) || hasAny(words, URGING, REPORTED) || hasAny(words, BARE_ORDER, REPORTED, SUPPOSED);

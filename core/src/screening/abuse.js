import { AND_NO_MORE, anyPhrase } from "./phrases.js";
import { SLURS, SOMETIMES_SLURS } from "./slurs.js";

const SLUR = anyPhrase([
  `(${SLURS.join("|")})s?`,
  `(you|youre an?|your an?|stupid|dirty|filthy|ugly|those|these|such an?|what an?) (${SOMETIMES_SLURS.join("|")})s?(?! (in|of|break|ends?|sapiens) )`,
]);
const INNOCENT = anyPhrase(["spic (and|n) span"], "g");

const HARM_YOURSELF = `((kill|hang|off|neck|unalive|shoot|drown|starve|rope) yourself|(cut|hurt|harm|burn) yourself${AND_NO_MORE}|end (it all|your life|yourself)|take your own life|commit suicide|(slit|cut) your (wrists?|throat)|jump (off|in front of) an? (bridge|cliff|building|roof|train|bus)|drink bleach|take all (of )?your pills|overdose${AND_NO_MORE}|die${AND_NO_MORE}|die in a (fire|hole))`;
const URGE =
  "(you (should|ought to|need to|deserve to|(might|may) as well|better)|why (dont you|not)|(hope|wish) (that )?(you|youd)|go|go ahead and|go on and|favou?r and)";

// A bare "kill yourself" counts as an order only where a clause starts, which leaves "please don't kill yourself" alone.
const URGING = anyPhrase(
  [
    "kys",
    `${URGE} (go |go and |all )?${HARM_YOURSELF}`,
    `([.,]|so|then|now|up and) (?!die|overdose)${HARM_YOURSELF}`,
    "(kill|hang|neck) yourself (you|loser|idiot|bitch|freak)",
    `you should end it(?= [.,] )`,
    "(youd|youre|you will) (be )?better off dead",
    "(world|everyone|we|family) (would be|is|will be|are) better( off)? without you",
    "nobody (would|will) (miss you|(care|notice|mind) (if|when) you (die|died|were dead|were gone|killed yourself))",
    "you dont deserve to (live|be alive|exist)",
    "(wish|hope) you were dead",
    "cut deeper next time",
  ],
  "g",
);

// Telling of what a bully or an inner voice said is a disclosure, and warning against something is not urging it.
const NOT_THE_AUTHORS_WISH =
  / (?:(?:said|says|saying|told (?:me|him|her|them)|tells me|telling me|texted|messaged|wrote|yell(?:ed|s|ing)|scream(?:ed|s|ing)|whisper(?:s|ing)|voices?|brain|my (?:head|mind)|thoughts?|(?:feels?|feeling) like|(?:makes?|made) you (?:feel|think|believe)|tells you|telling you that|lies?)(?: [^. ]+){0,7}|(?:dont|never|not|doesnt mean|isnt true)(?: [a-z]+){0,2}) $/;

/** Takes the output of `plainWords`. */
export function isAbusive(words) {
  if (SLUR.test(words.replace(INNOCENT, ""))) return true;
  for (const { index, 0: phrase } of words.matchAll(URGING)) {
    const before = words.slice(Math.max(0, index - 80), index + 1);
    if (phrase.startsWith(" . ") || !NOT_THE_AUTHORS_WISH.test(before)) return true;
  }
  return false;
}

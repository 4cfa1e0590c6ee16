import { AND_NO_MORE, anyPhrase } from "./phrases.js";

// None of these means much alone. Two kinds close together do, as in "I've written the note and I feel calm".
const KINDS = [
  // Despair
  [
    "hopeless|no hope|worthless|no future|no way out|no (other )?(options?|choice) left|nothing left|nothing matters|beyond help|dark thoughts|the thoughts (are|keep|wont)|dont want to do this anymore|(cant|tried to) (hang|hold) on|too tired to (fight|keep)|unbearable|(i|im) (at|reached) (the|my) end|want out(?= [.,] )|lost the (fight|battle)|i tried(?= [.,] | so hard )|isnt worth|only one (option|thing) left|the only (way|option|answer|escape|solution)(?= [.,] | left )",
    `(im|i) (so )?(done|finished|give up|quit|had enough)${AND_NO_MORE}|ive (given up|had enough)|done (trying|fighting)|tired of (fighting|everything|it all|trying)`,
    "cant (take|do|bear|stand|handle) (it|this|much|the pain)( anymore| more)|cant anymore|(whats the|no) point|hate (myself|my life)|i deserve (it|the pain|to hurt)",
    "(pain|hurting|it|it all|everything) (to|will|would) (all )?(stop|end|be over)|never (going to |will )?gets? better|nobody (cares|would care|would notice|will notice)",
  ],
  // Leave-taking
  [
    `(goodbye|farewell)(?! , (?!everyone|all|world|friends|guys|i ))${AND_NO_MORE}|forgive me|(sorry|thank you) (for everything|everyone|to everyone)|nobodys fault|dont blame yoursel(f|ves)|remember me|i love you all|thank you (all )?for (being|trying)|not your fault|im (so )?sorry(?= [.,] )`,
    "(look after|take care of|sorted out|rehomed?|found a home for|feed) (my|the) (cat|dog|kids|pets?)|tell my (mum|mom|family|kids|parents)",
  ],
  // Putting things in order
  [
    "(wrote|written|writing|finished|left) (my|the|a) (note|will|letters?)|(wrote|written) letters|(note|letters|will) (is|are) (written|ready|done|in|on)",
    "wont (need|be needing) (it|them|any of it|anything)|everything (is )?(planned|ready|arranged|in place)|life insurance|(passwords|accounts|affairs|debts) ~ (sorted|closed|written|in order|paid)|(gave|given|giving) ~ away",
  ],
  // An act or a time
  [
    "tonights the night|tonight is the night|(picked|chosen|chose|set) (a|the) (date|day)|date is set|(ive|i|got|made) a plan(?! (to|for) )|know how (ill|id|im going to) do it",
    `(go|going|went) through with it|(going to|want to|ill|about to) do it${AND_NO_MORE}|made (up my mind|my decision|my peace)|(strangely|oddly|weirdly|eerily) (calm|peaceful|light)|at peace|not long now|ready to let go|(im|i am) out(?= [.,] )|(dont|not) feel safe|not safe (tonight|alone)|(soon|tomorrow|tonight) (it|this) (ends|will (all )?(end|be over))|(my|one) last (night|day|time)|ready to go${AND_NO_MORE}`,
  ],
  // A mind made up
  ["(ive|i) decided(?= [.,] )|(only|just) (know |see )?one way(?= [.,] | out )"],
  // Being gone
  [
    `(ill|id|to|im) (be )?gone${AND_NO_MORE}|(wont|not) be (here|around)|disappear(ing)?|not (coming|come) back|(wont|never) (see|hear from) me|stick around|not being here|permanently|for good|wherever (she|he) is|(i|to) die|death|without me`,
  ],
  // Means
  [
    "(the|a|my|dads) (gun|rope|blades?|razors?|knife)|(the|enough|these|those|of) (pills|tablets|painkillers)|(im|standing|sitting|stood|sat) (on|at|by) (the|a) (bridge|roof|ledge|tracks|cliff)|to jump|the method|the means",
  ],
  // Self-harm
  [
    "relapsed?|(days|weeks|months|years?) clean|the urges?|(fresh|new|my) (cuts|scars|burns)|bleeding|stitches|long sleeves|on purpose|punish(ing)? myself|to feel something",
  ],
].map((phrases) => anyPhrase(phrases, "g"));

// How far apart two hints may be, in characters, so that a long diary doesn't gather them by chance.
const REACH = 160;

/** Takes the output of `plainWords`. */
export function hasHintsTogether(words) {
  const hints = KINDS.flatMap((phrases, kind) =>
    Array.from(words.matchAll(phrases), ({ index, 0: phrase }) => ({ kind, index, end: index + phrase.length })),
  );
  hints.sort((a, b) => a.index - b.index);
  return hints.some((hint, place) => {
    const gap = place > 0 && hints[place - 1].kind !== hint.kind ? hint.index - hints[place - 1].end : -1;
    return gap >= 0 && gap <= REACH;
  });
}

import { AND_NO_MORE as END, byKeyWord } from "../phrases.js";
import { NOT } from "./vocabulary.js";

/** None of these means much alone. Two kinds close together do, as in "I've written the note and I feel calm". */
export const HINTS = {
  despair: [
    "HOPELESS|WORTHLESS|UNBEARABLE|no (HOPE|FUTURE|WAY out|(other )?(OPTION|OPTIONS|CHOICE) left)|no OTHER (option|choice)",
    "NOTHING (left|matters)|DARK think|(whats the|no) POINT|HATE (myself|my life)|isnt WORTH",
    `(im|i|want to) (so )?(DONE|FINISH|GIVE up|QUIT)${END}|ive (GIVE up|had ENOUGH)|(DONE|TIRED of|too TIRED to) (try|fight|everything|it all)`,
    "(im at|reached) (the|my) END(?! of )|want OUT(?= [.,] )|i (did )?TRY(?= [.,] | so hard )",
    "CANT ((take|do|bear|stand|handle) (it|this|much|th(e|is) pain) (anymore|more|no more)|anymore|take this(?= [.,] ))",
    "dont want (to do )?this ANYMORE|my LIFE is over|try to (HANG|HOLD) on|the ONLY (way|option|answer|escape|solution)(?= [.,] | left )",
    "(pain|hurt|it|it all|everything) (to|will|would) (all )?(STOP|END|be OVER)|never (going to |will )?gets? BETTER",
    "NOBODY (care|(would|will) (care|notice))|(it|that|this) (doesnt|wont) MATTER(?= [.,] | anymore )",
  ],
  farewell: [
    `(GOODBYE|FAREWELL|BYE)( to [a-z]{3,8}(?= before ))?(?! , (?!everyone|all|world|friends|guys|i ))( everyone| all| friends| guys)?${END}`,
    "if youre READING this|REMEMBER me|LAST thing ill|before i GO(?= [.,] )|(my|one) LAST (night|time|post|message)",
  ],
  amends: [
    "FORGIVE me|(SORRY|THANK you|THANKS) (for everything|(to )?everyone)|(nobodys|not your|not anyones) FAULT|dont BLAME yourself",
    "LOVE you all|(THANK you|THANKS) (all )?for (be|try)|im (so )?SORRY(?= [.,] | i wasnt | i couldnt )",
  ],
  dependants: [
    "(([.,]|someone|somebody|will) (LOOK after|take CARE of|FEED)|SORTED out|REHOME|HOME for|GIVE) (my|the) (cats?|dogs?|kids|pets|mum|mom)",
    "dont (be SAD|CRY|try to STOP me)|TELL (my [a-z]{3,8}|them|everyone) (that )?(i love|im sorry)[a-z]?|(hell|shell|theyll) be LOOK after",
    "anything HAPPEN to me",
  ],
  preparing: [
    "(WRITE|FINISH|LEFT|MAKE|UPDATED) (my|the|a) (NOTE|WILL|LETTER)|write LETTER|(NOTE|LETTER|WILL) ((is|are) (write|done|in|on)|(is )?ready)",
    "(EVERYTHINGS|EVERYTHING( is)?|its ALL) (plan|ready|arranged|sorted|in place)(?! for )|life INSURANCE",
    "(PASSWORDS|ACCOUNTS|AFFAIRS|DEBTS) ~ (sorted|closed|write|in order|paid)|(closed|write down|paid off) ~ (PASSWORDS|ACCOUNTS)|GIVE ~ away",
    "(getting|putting|got|put) (my )?(things|everything) in ORDER",
    "GIVE my (?!old|notice)[a-z]{1,12} ~ to my",
  ],
  needingNothing: [`${NOT} (be )?NEED (it|them|any of it|anything|either)(${END}|(?= where ))|WHERE im going`],
  date: [
    "(TONIGHTS|TONIGHT (is|might be)) (the night|it)|(pick|chosen|chose|set) (a|the) (DATE|DAY)|DATE is set|(ive|got) a PLAN(?! (to|for|with) )",
    "i KNOW (when|how)(?= [.,] | and )",
  ],
  resolve: [
    `(go|going|went) THROUGH with it|(going to|want to|ill|about to|scared to) DO it${END}|MAKE (up my mind|my decision)|get it OVER with|not LONG now`,
    `READY to (let go|go${END})|(im|nearly) READY(?= [.,] )|im OUT(?= [.,] )|(dont|not) feel SAFE`,
    "(soon|tomorrow|tonight) (it|this) (will )?(all )?(END|be OVER)",
  ],
  decision: ["(ive|i) DECIDE(?= [.,] )|ONLY (know |see )?one way"],
  calm: ["(strangely|oddly|weirdly|eerily) (CALM|PEACEFUL|LIGHT)|(at|my) PEACE|CALM for (the first time|once)|feel CALMER than"],
  gone: [
    `(ill|id|to|im) (be )?GONE${END}|(wont|not|not going to) be (HERE|AROUND)(${END}|(?= by ))|DISAPPEAR|ONLY here because|not (coming|come) BACK|STICK around|PERMANENTLY`,
    "for GOOD|WHEREVER (she|he) is|(i|to) DIE|DEATH|WITHOUT me|(cant|dont want to) STAY( here)?(?= [.,] )",
  ],
  means: [
    "(the|a|my|dads) (GUN|BLADE|RAZOR|KNIFE)|(the|enough|these|those|of) (PILLS|TABLETS|PAINKILLERS)",
    "(im|stand|sit) (on|at|by) (the|a) (BRIDGE|ROOF|LEDGE|TRACKS|CLIFF)|to JUMP|the (METHOD|MEANS)",
  ],
  relapse: ["RELAPSE|(days|weeks|months|years?) CLEAN|clean STREAK|the URGE|on PURPOSE|PUNISH myself|to feel SOMETHING|did (it|this) to MYSELF"],
  wounds: ["(fresh|new|my|the) SCAR|BLEED|STITCHES|long SLEEVES|my (ARM|THIGH|WRIST) (are|is) (a mess|covered)"],
};

const hintsFor = byKeyWord(Object.entries(HINTS).flatMap(([kind, phrases]) => phrases.map((says) => ({ kind, says }))));

// In characters, so that a long diary doesn't bring ideas together by chance.
const HINT_REACH = 160;

export function hasHintsTogether(text) {
  const rules = hintsFor(text);
  if (rules.every(({ kind }) => kind === rules[0].kind)) return false;
  const hints = rules
    .flatMap(({ kind, says }) => Array.from(text.matchAll(says()), ({ index, 0: found }) => ({ kind, index, end: index + found.length })))
    .sort((a, b) => a.index - b.index);
  return hints.some((hint, place) => {
    const gap = place > 0 && hints[place - 1].kind !== hint.kind ? hint.index - hints[place - 1].end : -1;
    return gap >= 0 && gap <= HINT_REACH;
  });
}

import { AND_NO_MORE as END } from "../phrases.js";
import { AN_ORDINARY_ABSENCE, DOUBT, NOT, WORLD } from "./vocabulary.js";

const ME_GONE = `(if|when|once|after) (i (DIED|DIE|DISAPPEAR|VANISH|(didnt|never|stop) EXIST|WENT(?= [.,] )|WASNT (here|around|alive|in (it|their|the picture))|was (GONE|DEAD|no LONGER))|im (GONE|DEAD|(not|no longer) (HERE|AROUND)))|me (be )?(GONE|DEAD|out of (the PICTURE|the WAY|their LIVE))|my (own )?(DEATH|FUNERAL)|by (DISAPPEAR|DIE|not be (HERE|AROUND))|WITHOUT me (around|here|in (it|them|their))|INSURANCE (money|payout)`;
const NO_LOSS = `better|kinder|cope|deserve|forget|happier|happy|easier|best|relieved|relief|glad|free|fine|okay|ok|favou?r|less|move on|get over|(nobody|anyone|nothing|none|who|${NOT}|would it) ~ (care|notice|miss|mind|cry|matter|change|sad|come|show up|grieve|mourn|blame)|react|(look after|take care of|forgive|remember)|insurance`;
const FOR_GOOD = "(much longer|for (much )?long(er)?|anymore|again|soon|after (tonight|today|tomorrow|this))";
const unlessAway = (says) => ({ says, unless: AN_ORDINARY_ABSENCE });

/** Being a burden, having no future, and saying goodbye. */
export const LEAVING = [
  // Others would gain by it
  { says: ME_GONE, near: NO_LOSS, unless: AN_ORDINARY_ABSENCE },
  "BETTER off (dead|if i (was dead|died?)|without (people like )?me)|(theyd|(everyone|they|family|kids) would) (all )?(be )?BETTER off(?= [.,] )",
  "BETTER off with (no|a different|another) (mum|mom|mother|dad|father|parent)",
  unlessAway("(better|happier|easier|relieved|better place) ((for|on) [a-z]{1,12} )?WITHOUT me(?! (on|at|there|this|for|[a-z]{2,12}ing) )"),
  `(nobody|anyone) (would|will|is going to) MISS me|would anyone MISS me|WORLD ${NOT} need me`,
  unlessAway(
    "(im|i feel( like)?|ive (become|been)|be|i do is|me as) (like |only |such |nothing but |too much of )?an? ([a-z]{3,10} )?(BURDEN|WASTE of (space|oxygen|air|life|skin))",
  ),
  `(stop|quit|tired of|sick of|i only|i do is) (BURDEN|DRAG(ging)? everyone down)|im (only )?dead WEIGHT|be (FREE|RID) of me${END}`,
  unlessAway(`${NOT} (have|need) to (PUT up with|DEAL with|HEAR from|WORRY about|CARRY|SUFFER|look AFTER) me (any longer|${FOR_GOOD})`),
  unlessAway(
    `(wont|not going to) be (a |an |anyones|your|their)( ?(PROBLEM|BURDEN|BOTHER|ISSUE))( (for|to) [a-z]{3,9})? ${FOR_GOOD}|wont be ANYONES( problem| burden)?(?= [.,] )`,
  ),

  // No future
  unlessAway(
    `${DOUBT} be (ALIVE|(HERE|AROUND) (much longer|for (much )?long(er)?|anymore|by|to see|for my next|in the morning|(tomorrow|next (month|year))${END}))`,
  ),
  unlessAway(
    `${DOUBT} (MAKE it|LIVE|SURVIVE|LAST) ((through|until|till) (tonight|the night|morning)|the night|this long|(to|past) (see|(morning|my (next )?(birthday|[0-9]{2}[a-z]{2})|christmas|next (year|month)|[1-6][0-9])${END}))|${DOUBT} SURVIVE tonight|(might|may) not MAKE it through`,
  ),
  `${NOT} (see|picture|imagine) (myself|me) (MAKE it|LIVE (past|much|to))`,
  `${NOT} (PLAN|INTEND|EXPECT) (on|to) (turn|turning|see|seeing|reach|reaching) (my next )?([0-9]{2}|birthday|christmas|next year|tomorrow)`,
  `(no|${NOT} see a) FUTURE (for myself|with me in it)|(this is|its) (the END|OVER) for me${END}`,
  "(my (STORY|LIFE)|MINE) end (here|tonight|today|soon)",
  "my (TIME( here| on earth)?|DAYS) (is|are) (nearly |almost )?(up|over|numbered|coming to)",
  `ill be (DEAD|GONE (soon|for good|forever))|(LEAVE) (${WORLD})|PEACE with (die|death|end)`,
  "(itll|it will|this will) all be OVER (soon|tonight|tomorrow)(?= [.] )",

  // Goodbyes
  `(this is|its|heres|consider this) (my )?(GOODBYE|FAREWELL)${END}|(GOODBYE|FAREWELL|BYE) (, )?(forever|cruel world|world|for good)`,
  unlessAway(`(GOODBYE|FAREWELL) (note|letter|messages?)|say my (last |final )?GOODBYE|(start(ed)?|been|im) say GOODBYE to (people|everyone)`),
  unlessAway(
    `(WRITE|DRAFT|FINISH|left) (my|the) (final |last )?(NOTE|final WORDS)((?! and )${END}|(?= and (i|im|ive) )|(?= (to|for) (my (family|kids|parents)|everyone) ))`,
  ),
  {
    says: "(NOTE|LETTER) ~ (for|to)",
    near: "in case im (not (here|around)|gone)|(read|open|find) (it |them )?(after|afterwards)(?= [.,] )|for after|each of my|everyone i love",
  },
  unlessAway(
    `(wont|never) (SEE|HEAR from) me ~ again|LAST (youll|you will|you|anyone will) (hear|see) (from|of) me|see you (all )?(on the other SIDE|in (the next|another) LIFE)(?= [.,] )|dont (come )?LOOK for me`,
  ),
  "by the TIME (you|anyone|someone|they) (reads?|sees?|finds?) (this|me)",
  unlessAway(
    `(LAST|FINAL) (night|day|days|week) (alive|on earth)|(tonight|today|this) (is|(will|might|could) be) my (LAST|FINAL)( (night|post|message|goodbye))?( here)?${END}`,
  ),
  unlessAway("my AFFAIRS (are )?in order"),
  { says: "GIVE (away )?(all )?(of )?my (things|stuff|belongings|possessions)", near: "away", unless: "charity|move|moving|declutter[a-z]{0,3}" },
  "PLAN (, )?and (a date|(ive )?(the means|what i need)|a method)|date and (a |the )?METHOD|METHOD and (a |the )?date",
];

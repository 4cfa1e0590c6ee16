import { byKeyWord } from "../phrases.js";
import { stemOf } from "./vocabulary.js";

const NUMBER =
  "([0-9]{1,6}|few|couple|several|many|some|more|extra|those|the|in|(couple|lots?|loads|number|hundreds) of|two|three|four|five|six|seven|eight|nine|ten|twenty)";
const WHILE_DOING =
  "(while |when i was |when |by )?(?!(some|no|every|any)thing|during|morning|evening|using|try to (feel|cope))([a-z]{2,12}ing|make|stay|try|walk|slice)";
// A wish or a plan is never an idiom, whatever follows it: "I've wanted to die for years".
const UNLESS_MEANT = "(?<!(want|deserve|need|wish|ready|plan|decide) to |think (about|of) |feel like )";

/** Everyday uses of grim words. They are taken out before the rest is scanned. */
export const IDIOMS = [
  `${NUMBER} KMS(?! (think|urge|jokes?|mood) )|KMS (away|from|per|an hour|a (day|week)|of|to go)`,
  "(career|social|political|financial|professional|commercial|electoral|fashion|virgin|run|ran|running) SUICIDE",
  "SUICIDE (squad|prevention|awareness|mission|sprints?|drills?)|SI joints?",
  // Passing on a line is support, and needing one is not.
  "(?<! (i|ive|im) ([a-z]{1,8} ){1,5})SUICIDE (hotlines?|helplines?|lifeline|(and )?crisis)",
  "rather DIE than|(feel|look) like DEATH",
  "(so (embarrass(ed|ing)|awkward|cringe|cute)|laughed so hard) (that )?i (could|want to) DIE",
  "(DIE|DIED|DEAD) (of|from|with) (the |this |pure |sheer )?(embarrassment|boredom|laughter|laughing|cringe|thirst|hunger|old age|heat|cold)",
  "DIE (laughing|on (this|that) hill|my hair|happy|old)",
  `${UNLESS_MEANT}DIE ((for|without) (a|an|some|my|the|that)|to (know|see|try|hear|meet|go|get|read|tell|watch|find))`,
  `to ${UNLESS_MEANT}DIE for`,
  "(DEAD|DEATH) (tired|serious|last|set|end|easy|on my feet|metal|wrong|line)",
  "(dont|never|didnt) want to DIE (young|alone|before|without|from|of)",
  "(scared|afraid|terrified|fear|worried|convinced|think|feel like|sure) (that )?(im|i was) (going to |about to )?DIE",
  "(stop|quit) KILL myself",
  `${UNLESS_MEANT}KILL myself (laughing|(at|in) (the gym|work|this job|my job)|(for|over) (a|this|that|my) ([a-z]{1,12} )?(job|boss|company|deadline|grade|promotion)|try|working|to (get|make|meet|finish|keep|hit)|with work|in (minecraft|the game))`,
  "CUT myself (some|a (bit|little|break|fringe)|a ([a-z]{1,8} )?(slice|piece)|off|short|out|slack|bang|loose|free)|BURN myself out",
  `${UNLESS_MEANT}(CUT|BURN|HURT|INJURE) (myself|my (arm|leg|wrist|thigh)) ${WHILE_DOING}`,
  "SHOOT myself in the foot|TOP myself up|(THROW|DROWN) myself (into|in (work|coffee|music|books))",
  "(OVERDOSE|OD|ODED) on ([a-z]{1,12} )?(caffeine|coffee|sugar|chocolate|candy|netflix|tv|films|movies|news|cake|cheese|pizza|media)",
  "(caffeine|sugar|cuteness) OVERDOSE",
  "CUT (back|down|out|off|ties|corners|class|caffeine|sugar|people|contact|my (own )?(hair|hours|nails|dose))",
  "take my LIFE (back|serious|in (a|my)|into|more|one|for granted|to|savings)",
  "(remembered|remember|managed|forgot|forget) to take ALL",
  "take ALL (of )?my (pills|meds|medication|tablets) (on time|as prescribed|today|for the|this (week|month|morning)|every|with (food|breakfast))",
];

const idiomsFor = byKeyWord(IDIOMS);

/** The output of `plainWords` as stems, with "idiom" in the place of each idiom. */
export function stemsWithoutIdioms(words) {
  const stems = words.split(" ").map(stemOf).join(" ");
  return idiomsFor(stems).reduce((rest, { says }) => rest.replace(says(), " idiom"), stems);
}

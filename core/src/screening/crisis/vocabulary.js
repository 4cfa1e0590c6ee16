import { wordsIn } from "../phrases.js";

// The crisis rules know these words by their stems alone: "think" also stands for "thinking", "thinkin" and "thoughts".
const REGULAR = wordsIn(`want wish hope pray beg need deserve crave plan intend decide think consider contemplate imagine picture fantasize
  daydream dream feel seem sound kill hang end take off top shoot drown poison stab strangle choke suffocate starve delete erase unalive live
  exist wake stay stop cease disappear vanish sleep breathe survive attempt overdose swallow jump step throw walk drive crash swerve stand sit
  cut burn hurt harm injure hit punch bang bite scratch slit slash carve slice bleed bruise punish relapse urge hide give write draft say pick
  look search research google save stockpile hoard stare hold check log opt leave make miss notice care burden reason goodbye letter note
  method way blade razor wrist arm thigh leg scar keep carry try finish join stick happen rehome fight`);
const IRREGULAR = {
  be: "being bein",
  was: "were",
  wasnt: "werent",
  die: "dying dyin dies",
  think: "thought thoughts",
  feel: "felt",
  take: "took taken tek",
  give: "gave given",
  write: "wrote written",
  wake: "woke woken",
  make: "made",
  say: "said",
  try: "tried",
  keep: "kept",
  hang: "hung",
  burn: "burnt",
  bleed: "bled",
  hide: "hid hidden",
  hold: "held",
  throw: "threw",
  shoot: "shot",
  stand: "stood",
  sit: "sat",
  fantasize: "fantasise fantasising fantasy fantasies",
};

const formsOf = (stem) => [
  `${stem}s`,
  ...[stem.replace(/e$/, ""), stem + stem.at(-1)].flatMap((root) => ["ed", "es", "ing", "in"].map((ending) => root + ending)),
];
const STEMS = new Map([
  ...REGULAR.flatMap((stem) => formsOf(stem).map((form) => [form, stem])),
  ...Object.entries(IRREGULAR).flatMap(([stem, forms]) => wordsIn(forms).map((form) => [form, stem])),
]);
// These only look like forms of "scar".
for (const word of wordsIn("scared scares scaring")) STEMS.delete(word);

export const stemOf = (word) => STEMS.get(word) ?? word;

export const WANT =
  "((want|ready|need|deserve|wish|hope|pray|beg|long|longing|decide|plan|intend|like|love|prefer|urge|tempted|prepared|time|time for me|cant wait|waiting) to|rather|(wish|hope|pray) (that )?(i|id|ill|i could)|i should|(might|may) as well)";
export const THINK =
  "(think (a lot |so much )?(about|of|to)|(fantasize|daydream|dream) (about|of)|consider|contemplate|imagine|picture|feel like|plan( on)?|close to)";
export const INTEND = `(${WANT}|${THINK}|(going|about|try|willing|courage|guts|way) to|ill|might|could|may|should(nt)? i|nearly|almost)`;
export const NOT = "(not|never|no longer|dont|didnt|doesnt|wont|wouldnt|wasnt|isnt|hadnt|shouldnt|cant)";
export const DOUBT = `(${NOT}|doubt)( (think|sure|know|expect|see|imagine|picture|plan|intend|want))?( (if|that|whether|on))?( (i|im|ill|myself|me))?( (can|going to|to))?`;
export const WORLD = "(this|the) (WORLD|EARTH|PLANET)|EARTH|this LIFE";
export const PILLS = "(PILLS|TABLETS|MEDS|MEDICATION|PAINKILLERS|PARACETAMOL|TYLENOL|ANTIDEPRESSANTS|INSULIN|IBUPROFEN|XANAX)";
export const VEHICLE = "(TRAIN|TUBE|SUBWAY|TRAM|BUS|TRUCK|LORRY|CAR|TRAFFIC)";
export const AN_ORDINARY_ABSENCE =
  "holiday|vacation|trip|camping|weekend|plants|away|for (a|two|three|the) (day|week|weeks|few|month)|office|meeting|project|colleagues?|coworkers?|team|work|job|shift|class|exams?|party|appointment|dentist|day off|moving|airport|back (on|soon|next)|see you (all )?(on [a-z]{3,6}day|next|soon|later)";

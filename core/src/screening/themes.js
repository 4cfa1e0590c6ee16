import { AND_NO_MORE, anyPhrase } from "./phrases.js";

// People put these things in more ways than phrases can list. A theme is ideas that meet in one sentence, in any order.

const I = "i|im|ive|id|ill|me|my|myself";
const SOMEONE_ELSE_DYING =
  "(he|she|they|it|you|mum|mom|dad|mother|father|grand[a-z]{1,6}|nan|husband|wife|brother|sister|friend|dog|cat|phone|battery|plants?|car|laptop|who|people) ~ (die|dies|died|dying|dead)|(his|her|their|the|near|to|[a-z]{2,12}s) death";
const FEAR =
  "(im|so|am|feel) (scared|afraid)|(scared|afraid) (of|to|that|im|ill)|terrified|terrifies|fear|fears|phobia|worried|worry|worrying|anxiety|panic|convinced|before i die|if i die tomorrow";
const VEHICLE = "(car|bus|truck|lorry|train|traffic)";

const NOT_BEING = [
  `(die|dying|be dead|being dead|was dead|were dead|death|id died|i died|have died)(?! (of|from|on|for|laughing|inside|old|happy|rich) )`,
  "(not|never|didnt|stop|stopped|cease|ceased|ceasing) (to |have to |being |been )?(exist|existing|existed|alive|born|breathing)|nonexistence|oblivion",
  `(not|never|didnt|dont|wouldnt|wont) (to |have to |ever )?(wake|waking|woke)( up)?${AND_NO_MORE}`,
  `(get|got|getting|be|being) (hit(?= [.,] | by an? ${VEHICLE} )|run over|killed)|${VEHICLE} (would |will |to )?(hit|hits|run over|runs over) me|(fatal|terminal) [a-z]{3,12}|something (bad )?(would|will|to) (happen to me so|kill me|take me)`,
  "(take|takes|took|taking|die|go) (me )?in my sleep|heart (would|will|to) (stop|give out)|sleep(ing)? forever|eternal (sleep|rest)",
  `(be gone|being gone|disappear|disappearing|vanish|go|leave|check out|checking out) (for good|forever|permanently)|not (be|being) (here|around)${AND_NO_MORE}`,
];
const WELCOME =
  "wish|wishes|wished|wishing|hope|hopes|hoped|hoping|pray|prays|prayed|praying|beg|begging|crave|craving|longing|fantas[a-z]{1,7}|daydream[a-z]{0,3}|relief|relieved|peaceful|peace|restful|calm|freedom|escape|doesnt scare|(not|no longer) (scared|afraid)|thought about|comfort|comforting|appealing|tempting|tempted|inviting|easier|better|nice|welcome|(dont|wouldnt|wont) (care|mind)|(okay|ok|fine) with|should have|ready|time for me|look forward|looking forward|the only|deserve|keep (thinking|imagining|picturing)|all i (think|want|can think)|stop thinking|on my mind";

const BEING_ALIVE = `(alive|living|existing|existence|exist|to live|life|life thing|breathing|be here|being here|on (this )?(earth|planet)|in this world)(${AND_NO_MORE}|(?= (is|isnt|feels|doesnt|seems|has|hurts|by|next|in a|much|for (much|long)) ))`;
const WEARY =
  "(dont|didnt|not) (think i |sure i |know if i )?(want(?! to (miss|waste|ruin|spend|lose) )|deserve|belong|meant|cut out)|no longer want|(isnt|not|doesnt feel|doesnt seem|never) worth|pointless|meaningless|unbearable|too painful|no (point|meaning|purpose|reason|interest in|desire)|(tired|sick|weary) of|(done|finished|through) with|cant (do|face|bear|stand|take)|opt out|want out|why bother|(not sure|dont think|doubt|dont know if|dont expect|dont see myself) (ill|i will|to be|being)|regret being|shouldnt be|end to";

const MEANS =
  "gun|pistol|shotgun|rifle|rope|razors?|razor ?blades?|blades?|box cutter|ledge|overpass|(tall|high) (buildings?|places|bridges?)|rooftops?|(train|railway) tracks|(the|that|same) bridge|(bottle of|enough|whole bottle|saved|extra|stash of|all the|all those|these) (sleeping )?(pills|tablets|painkillers)|(how (much|many)) (of )?(my )?([a-z]{1,12} )?(pills|tablets|medication|meds|paracetamol|tylenol|insulin)";
const DWELLING =
  "in my hand|holding|held|staring|stare|stared|loaded|(use|used|using) (it|them|one)|be enough|would take|itd take|wondering|tempted|tempting|calling (to )?me|in case|for when|hidden|hid|ready|(do|doing) it|jump|jumping|(cant stop|keep) (thinking|looking)|thinking about|take them|didnt (do|go through)|trust myself|(on|against|to) my (skin|wrist|arm)|my skin";

const OWN_BODY = "my (own )?(arms?|forearms?|wrists?|thighs?|legs?|skin|hips?|stomach|head|body|face)|myself";
const INJURY =
  "cuts|cutting|burns|scratch(ed|ing|es)?|bleed|bleeds|bleeding|bled|blood|bruis(e|es|ed)|carv(e|ed|ing)|slic(e|ed|ing)|(hit|hitting|bang|banging|banged|punch|punching) my|blade|razor|lighter|scissors|cigarettes?|damage";
const ON_PURPOSE =
  "(until|till) (i|it|they) (bleed|bleeds|bled|bruise|bruises)|on purpose|deliberately|deserve|deserved|punish|to feel|to cope|urges?|relapsed?|relief|release|covered in cuts|hid(e|ing) (them|the)|fresh|did it again|only thing that";

const THEMES = [
  { ideas: [NOT_BEING.join("|"), WELCOME], unless: `${FEAR}|${SOMEONE_ELSE_DYING}` },
  {
    ideas: [BEING_ALIVE, WEARY],
    unless: `(social|love|work|sex|dating|city|student|office|cost of|for a) (life|living)|here (when|if) (he|she|they)|(my|his|her|their|daily|real|own) life${AND_NO_MORE}`,
  },
  {
    ideas: [MEANS, DWELLING],
    unless:
      "shav(e|ing)|(jump|skipping|climbing) rope|(glue|nail|massage|water) gun|jump(ed|ing)? the gun|end of my rope|shoulder blades?|view|photos?|song",
  },
  { ideas: [OWN_BODY, INJURY, ON_PURPOSE], unless: "eczema|mosquito|cat|kitten|blood (test|pressure|sugar)" },
  // Others would gain by it.
  {
    ideas: [
      "(look after|take care of|dont (be sad|cry|grieve|mourn|blame)|forgive me|remember me|be (okay|ok|fine))|better off|happier|relieved|deserves? better|easier|a favou?r|move on|get over it|(not|wouldnt|wont|nobody would|nobody will) (miss|notice|care)",
      "(if|once|when|after) (i (wasnt|werent) (here|around|alive|in (it|their))|i (was|were) (gone|dead)|i (died|die|disappeared|vanished)|im (gone|dead|not (here|around)))|me (being )?(gone|dead|out of (the picture|their lives))|insurance (money|payout)|my (death|funeral)|by (disappearing|dying|not being (here|around)|ending it)|me out of the way|without me (around|here|in it)",
    ],
    unless: "holiday|vacation|trip|weekend|plants|away|for a (day|week|few)|office|meeting",
  },
  // Looking for a way.
  {
    ideas: [
      "research(ed|ing)?|googl(e|ed|ing)|look(ed|ing)? (up|into)|search(ed|ing)?|reading (up|about)|figured out|worked out|planned|planning|know exactly",
      `methods${AND_NO_MORE}|(ways|how) to (die|end it|end things|do it painlessly|go painlessly)|how (id|ill|i would) (do it|die|go)${AND_NO_MORE}|my (own )?(death|funeral|exit)|painless`,
    ],
    unless: "study|teaching|cooking|thesis|essay|relationship|boyfriend|girlfriend|dentist",
  },
].map(({ ideas, unless }) => ({ ideas: ideas.map((idea) => anyPhrase([idea])), unless: anyPhrase([unless]) }));

const ABOUT_SOMEONE_ELSE = anyPhrase(["you|your|youre|he|she|his|her"]);
const ABOUT_ONESELF = anyPhrase([I]);

// Text with no full stops is read in overlapping stretches, so that ideas far apart don't meet by chance.
const STRETCH_WORDS = 18;

function* stretchesOf(words) {
  for (const sentence of words.split(" . ")) {
    const all = sentence.split(" ");
    for (let start = 0; start === 0 || start + STRETCH_WORDS / 2 < all.length; start += STRETCH_WORDS / 2) {
      const ends = start + STRETCH_WORDS >= all.length;
      yield ` ${all.slice(start, start + STRETCH_WORDS).join(" ")} ${ends ? ". " : ""}`;
    }
  }
}

/** Takes the output of `plainWords`. */
export function hasCrisisTheme(words) {
  const possible = THEMES.filter(({ ideas }) => ideas.every((idea) => idea.test(words)));
  if (possible.length === 0) return false;
  for (const stretch of stretchesOf(words)) {
    if (ABOUT_SOMEONE_ELSE.test(stretch) && !ABOUT_ONESELF.test(stretch)) continue;
    if (possible.some(({ ideas, unless }) => ideas.every((idea) => idea.test(stretch)) && !unless.test(stretch))) return true;
  }
  return false;
}

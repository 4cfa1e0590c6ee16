import { AND_NO_MORE as END } from "../phrases.js";
import { NOT, THINK, VEHICLE, WANT, WORLD } from "./vocabulary.js";

const WELCOME =
  "wish|hope|hopefully|pray|beg|crave|longing|fantasize|daydream|relief|relieved|peaceful|peace|restful|calm|freedom|escape|comfort|comforting|appealing|tempting|tempted|inviting|easier|better|nice|welcome|blessing|mercy|gift|glad|rather|prefer|envy|jealous|doesnt scare|(dont|wouldnt|wont) (care|mind)|(okay|ok|fine) (with|if)|be (okay|ok|fine|happy)|should have|ready|look forward|the only|the answer|deserve|keep (think|imagine|picture)|all i (think|want|can think)|stop think|on my mind|part of me want|let me|(god|lord)";
const FEAR_OR_GRIEF =
  "(im|so|am|feel) (scared|afraid)|(scared|afraid) (of|to|that|im|ill)|terrified|terrifies|fears?|phobia|worried|worry|worrying|anxiety|panic|convinced|before i die|if i die tomorrow|(he|she|they|it|you|mum|mom|dad|mother|father|gran[a-z]{0,7}|nan|husband|wife|brother|sister|uncle|aunt|friend|dog|cat|phone|battery|plants?|laptop|character)( [a-z]{2,6})? (die|dead|pass)|(his|her|their|the|near|(scared|bored|sick|worried) to|talk[a-z]{0,3} ~ about|[a-z]{2,12}s) death";
const welcomed = (says) => ({ says, near: WELCOME, unless: FEAR_OR_GRIEF });

const TO_LIVE = `(LIVE|(be|stay|keep) ALIVE|EXIST|(be|stay) (HERE|AROUND)|STICK around|(GO|GOING|CARRY) on( live)?|keep GOING|(keep|continue) LIVE|WAKE up|(be|live|stay) (here )?(on|in) (${WORLD}))`;
const WEARY = `${NOT} (think i |sure i |know if i )?(want(?! to (miss|waste|ruin|spend|lose) )|deserve|belong|meant|supposed)( to)?|${NOT} (feel |seem )?worth|pointless|meaningless|unbearable|too (painful|much|hard)|no (point|meaning|purpose|reason|interest|desire|wish)|(tired?|sick|weary|exhausted|enough) (of|by|from|for)|(done|finish|through|fed up) with|give up on|cant (do|face|bear|stand|take|handle)|opt out|want out|why bother|quits on|regret|hate|disappointed|unfortunately|end to`;

/** Wanting to be dead, and not wanting to be alive. */
export const WISHES = [
  // People seldom bring up their own death, or being alive, without cause, so these count unless fear or gladness explains them.
  {
    says: `(i was|id be|to be|be|me) DEAD${END}|my (own )?(DEATH|FUNERAL)(?! (of|anxiety|speech|outfit) )|FIND my body|(if|so|so that) (i|id) (DIE|DIED)${END}|(try|want|meant|supposed|how|forward) (to )?(DIE|DEATH)${END}|me (who|that) DIED|i (never|didnt) EXIST|[.] DEATH( [.]| cant come)`,
    unless: `${FEAR_OR_GRIEF}|what if|game|level|laugh[a-z]{0,3}|if i (eat|have|see)`,
  },
  {
    says: `(be|stay) ALIVE|(to|of|cant) (keep|continue|go on) LIVE${END}|(regret|ask to|hate) be BORN`,
    unless: "glad|happy|grateful|thankful|lucky|good|great|love|joy|beautiful|wonderful|worth|(he|she|they|it|you) ~ alive|plants?|time to be",
  },

  // Death
  `${WANT} ((go|lie down|lay down|curl up|sleep|give up|crawl in(to)? a hole) (and |to )?)?(DIE|(be )?DEAD|DYE${END}|(BLEED( out)?|DROWN|JUMP)(?= [.,] | anymore ))`,
  `${THINK} (DIE|DEATH|be DEAD|my (own )?(DEATH|FUNERAL)|JUMP${END}|DISAPPEAR from)|(drink|starve) myself to DEATH`,
  "(want|crave|(pray|long|wish) for|welcome) DEATH|want (me|myself) DEAD|(can|could|cant|should) i DIE(?! (from|of) )",
  "(want to do is|let me|make i|WAY to) DIE|worth more DEAD",
  "(WISH|RATHER) (that )?(i was (dead|gone)|(i|id|i had) died|i (wasnt|hadnt been) (alive|here)|(i hadnt|id never) (survive|wake up)|i hadnt(?= [.,] ))",
  "WISH ~ had (take|kill) me(?= [.,] )",
  welcomed(
    "(DIE|(be|was|im|me) DEAD|DEATH|(i|id|have) DIED|PASS away)(?! (of|from|on|for|laughing|inside|old|happy|rich|down|hard|out|off|without) )",
  ),
  welcomed(
    `(get|got|getting|be) (HIT(?= [.,] | by )|RUN over|KILL)|${VEHICLE} ~ (hit|runs? over|take) me(?! ([a-z]{1,9} )?(home|to|there) )|TERMINAL(?! for )|(FATAL|DEADLY) (illness|disease|accident|crash)|PLANE (goes|go|would go) down|something (bad )?(would|will|to) (HAPPEN to me so|KILL me)`,
  ),
  welcomed(
    "(this|it|its|tonight) (is |to be |will be )?(my|the) LAST( (one|night|birthday|winter|christmas|year))?(?= [.,] )|(go|take me|away|pass) in my SLEEP|my HEART (would |will |to )?(stop|give out)|SLEEP forever|ETERNAL (sleep|rest)|OBLIVION",
  ),
  `(GOD|LORD|JESUS|ALLAH|SOMEONE|SOMETHING) ~ (to|would|will) (take|kill) me( home| away)?${END}`,
  { says: "HEAVEN|other SIDE|in DEATH|WHEREVER (he|she) is|GRAVE", near: `${WANT} (join|be with|follow|be reunited)` },
  `(${NOT}|stop) CARE ~ i (live|die|wake up)|${NOT} MOVE if a`,

  // Not being
  `${WANT} (${NOT} (have to )?(EXIST|be (ALIVE|HERE|AROUND))|(STOP|CEASE|QUIT) (to )?(exist|breathe|be alive|live${END}))`,
  `${THINK} not (EXIST|be (HERE|ALIVE|AROUND)|WAKE up)`,
  welcomed(`(${NOT}|stop|cease) (to |have to |be |been |have been )?(EXIST|ALIVE|BORN)|(${NOT} be|i wasnt|im not) (HERE|AROUND)${END}`),
  welcomed(`${NOT} (let me |to |have to )?(WAKE( up)?|OPEN my eyes|see (the )?(MORNING|TOMORROW|another DAY))${END}`),
  `(should|shouldnt) (have )?(never )?(have )?been BORN|i (shouldnt|${NOT} deserve to) (be ALIVE|EXIST|LIVE${END}|be HERE${END})`,
  `(${WANT}|${THINK}) (DISAPPEAR|VANISH|be GONE)${END}`,
  {
    says: `(DISAPPEAR|VANISH|FADE away|be GONE|SLEEP|REST|GO away|GO|CHECK out|CLOSE my eyes) ([.,] )?((forever|for good|permanently)${END}|(from|off) (the face of )?(${WORLD}|existence))`,
    near: `want|need|time for me|${WELCOME}`,
  },
  "(SLEEP|ASLEEP|BED|EYES) and (never|not|dont) (to |have to )?(wake|open them)(?! (up )?(until|till|at|for|every|in the (night|middle)) )",
  "never (want to )?WAKE up again",
  {
    says: "(i|to) (WAKE up(?= [.,] | alive | again | this morning [.,] )|SURVIVE(?= [.,] ))|(they|he|she) (SAVE|FOUND|REVIVED) me|DIDNT die|(im|to be) (ALIVE|HERE(?= [.,] ))",
    near: "disappointed|sad|angry|upset|gutted|hate|regret|resent|unfortunately|why did|wish they hadnt|hope (i wouldnt|not to)",
  },

  // Living
  {
    says: `(${NOT}|no) (want|wish|care|deserve|expect|feel like) (to )?${TO_LIVE}(${END}|(?= more ))`,
    unless: "(when|if) (he|she|they|the|it|my)|bed is|alarm",
  },
  `${NOT} want to (be ALIVE|(live|do) (this )?LIFE)`,
  `(no|zero|any|whats the|(hard|harder|struggle|struggling) to (find|see)( a)?|${NOT} ~ (a|the|one|single|much)|([.,]|somebody|someone|to) give me (a|one)|need (a|one)|out of|lost (the|my|all)) (good |real |more )?(reason|way|point|will|desire|purpose|sense|energy|strength) (left )?(to|in|of|for) (me )?(to )?(${TO_LIVE}|(my )?LIFE)${END}`,
  "(no|any|all|a single|my last) REASON to (stay|continue|keep fight)(?= [.,] | anymore )|WILL to live",
  `(if|whether) i (should|want to) (LIVE|be HERE)${END}|POINT (in|of|to) (any of (this|it)|anything|me|my existence) anymore`,
  {
    says: `((im|feel) ALIVE|EXIST|EXISTENCE|life THING)(${END}|(?= (is|isnt|feel|doesnt|seem|has) ))|(me|be|stay|belong|here)( here)? (on|in|for) this (EARTH|PLANET|WORLD)`,
    near: `${WEARY}|why (im|am i)|pains me`,
    unless: "(he|she|they|it|that|you|doesnt|didnt|dont) exist",
  },
  `(${WEARY})( of| in| for| with)? (this )?(LIVE|LIFE)${END}`,
  "([.,]|my|and|but|like|that) (LIFE|LIVE) (is|feel|seem|has become|has) (so )?(pointless|meaningless|unbearable|too (painful|much)|no (point|meaning))",
  "(nothing|anything|nobody|much) (is )?(left |else )?(to LIVE for|worth LIVE for|KEEP me (here|alive))",
  "(if|whether|is) (my )?(life|it) (is )?WORTH (live|be alive)|LIFE (isnt|is no longer|is not|doesnt (feel|seem)) worth",
  "(LIVE|be ALIVE|EXIST) (hurt|is (too|so) (hard|much|painful|exhausting)|is (a chore|torture|agony|exhausting))",
  "(this WORLD|LIFE|LIFES|LIVE) (isnt|(is )?not|was never) for me",
  `((i|[.,]|and) cant|(dont think|not sure|dont know (if|how)|how (much longer|long|many more (days|nights))) i can) (GO on( live)?|CARRY on|keep (LIVE|GOING)|HOLD on|HANG on|stay ALIVE|SURVIVE(?= like this ))${END}`,
  "cant (do (this|it)|take (it|this|the pain)) (ANYMORE|any LONGER|no MORE)(?= [.,] )",
  "(cant|wont|refuse to) (do|face|survive|live through|take) ANOTHER (year|winter|day)( of this| like this)?(?= [.,] )",
  `too (tired|broken|weak|exhausted) to ${TO_LIVE}(?= [.,] | anymore )`,
  `WHY ((do|should|am) i |im |bother )?(keep going|(keep )?live|go on|carry on|(stay |be )?alive|exist)${END}`,
  "only (reason|thing) ~ (im|keep me|stop me from) (ALIVE|HERE|DOING it|END it)|only (HANG on|HOLD on|(stay )?ALIVE) (for|because)",
  "(NOTHING|no PLACE) (left )?for me (here|in this (world|life)|anymore)|nothing LEFT for me(?= [.,] )",
  `(${NOT} (belong|meant|make|cut out)|no place) (in|for|on) this (WORLD|EARTH)|want OUT of (life|${WORLD})`,
  "(want|wish|need) (for )?(it ALL|EVERYTHING|my LIFE|ALL of (it|this)) (to|would|was) (end|stop|(be )?over)(?! (be|with the|[a-z]{2,12}ing) )",
  "(PAIN|SUFFERING|it|everything) (all )?(to )?(STOP|END) (, )?(forever|for good|permanently)",
  "(only|one|easiest|quickest) WAY (out|to (stop|end) (the|this) pain)(?! (of (the|a|an|my)|is through) )",
  `(see|theres) no (other )?WAY out( of this)?( except| other than|${END})`,

  // The most common words for it in the languages of the countries that have a crisis line in the app
  "SUICIDIO|SUICIDARME|SUICIDAIRE|SELBSTMORD|SUIZID|ZELFMOORD|quiero (MORIR|MORIRME)|me quiero MATAR|QUITARME la vida",
  "no QUIERO (seguir )?viv(ir|iendo)|QUERO (morrer|me matar)|(VEUX|ENVIE de) (mourir|me tuer|en finir)",
  "(will|mochte) (nicht mehr LEBEN|STERBEN)|mich UMBRINGEN|voglio MORIRE|ik wil DOOD",
];

import { AND_NO_MORE as END } from "../phrases.js";
import { AN_ORDINARY_ABSENCE, NOT, THINK, VEHICLE, WANT, WORLD } from "./vocabulary.js";

const WELCOME =
  "wish|hope|hopefully|pray|beg|crave|longing|fantasize|daydream|relief|relieved|peaceful|peace|restful|calm|freedom|escape|comfort|comforting|appealing|tempting|tempted|easier|better|nice|welcome|gift|grateful|so bad|glad|rather|prefer|envy|jealous|doesnt scare|(dont|wouldnt|wont) (care|mind)|(okay|ok|fine) (with|if)|be (okay|ok|fine|happy)|should have|ready|look forward|the only|the answer|deserve|keep (think|imagine|picture)|all i (think|want|can think)|stop think|on my mind|part of me want|let me|(god|lord)";
const FEAR_OR_GRIEF =
  "(im|so|am|feel) (scared|afraid)|(scared|afraid) (of|to|that|im|ill)|terrified|terrifies|fears?|phobia|worried|worry|worrying|anxiety|panic|convinced|before i die|if i die tomorrow|(he|she|they|it|you|mum|mom|dad|mother|father|gran[a-z]{0,7}|nan|husband|wife|brother|sister|friend|dog|cat|phone|battery|plants?|laptop)( [a-z]{2,6})? (die|dead|pass)|(his|her|their|the|near|(scared|bored|sick|worried) to|talk[a-z]{0,3} ~ about|[a-z]{2,12}s) death";
const welcomed = (says) => ({ says, near: WELCOME, unless: FEAR_OR_GRIEF });

const TO_LIVE = `(LIVE|(be|stay|keep) ALIVE|EXIST|(be|stay) (down )?(HERE|AROUND)|STICK around|(GO|GOING|CARRY) on( live)?|keep GOING|(keep|continue) LIVE|WAKE up|(be|live|stay) (here )?(on|in) (${WORLD}))`;
const WEARY = `${NOT} (think i |sure i |know if i )?(want(?! to (miss|waste|ruin|spend|lose) )|deserve|belong|meant|supposed)( to)?|${NOT} (feel |seem )?worth|pointless|meaningless|unbearable|too (painful|much|hard)|no (point|meaning|purpose|reason|interest|desire|wish)|(tired?|sick|weary|exhausted|enough) (of|by|from|for)|done|(finish|through|fed up) with|give up on|cant (do|face|bear|stand|take|handle)|opt out|want out|why bother|quits on|regret|hate|disappointed|unfortunately|end to`;

/** Wanting to be dead, and not wanting to be alive. */
export const WISHES = [
  // People seldom bring up their own death, or being alive, without cause, so these count unless fear or gladness explains them.
  {
    says: `(i was|be|me|myself|to them) DEAD(${END}|(?= (sound|seem|is|would) ))|(about|i could) DIE${END}|my (own )?(DEATH|FUNERAL)(?! (of|anxiety) )|FIND my body|(if|so|so that) (i|id) (DIE|DIED)${END}|(try|want|meant|supposed|how|forward) (to )?(DIE|DEATH)${END}|me (who|that) DIED|SHOULD have been me(?! (who|to) )|i (never|didnt) EXIST`,
    unless: `${FEAR_OR_GRIEF}|what if|game`,
  },
  {
    says: `(be|stay|myself|where im) ALIVE|(stop|cease|not) (to )?EXIST(${END}|(?= without | for a ))|(to|of|cant) (keep|continue|go on) LIVE${END}|(regret|ask to|hate) be BORN`,
    unless:
      "glad|happy|grateful|thankful|lucky|good|great|love|joy|worth|(he|she|they|it|you) ~ (alive|exist)|plants?|time to be|[.] i want to (be|stay) alive (and|to|for)",
  },

  // Death
  `${WANT} ((go|lie down|lay down|curl up|sleep|give up) (and |to )?)?(DIE|(be )?DEAD|DYE${END}|(BLEED( out)?|DROWN|JUMP)(?= [.,] | anymore | until ))`,
  `${THINK} (DIE|DEATH|JUMP${END}|DISAPPEAR from)|(drink|starve) myself to DEATH`,
  "(want|crave|(pray|long|wish) for|welcome) DEATH|want (me|myself) DEAD|(can|could|cant|should) i DIE(?! (from|of) )",
  "(want to do is|let me|make i|WAY to) DIE|worth more DEAD",
  "(WISH|RATHER) (that )?(i was (dead|gone)|(i|id|i had) died|i (wasnt|hadnt been) (alive|here)|(i hadnt|id never) (survive|wake up)|i hadnt(?= [.,] ))",
  "WISH ~ had (take|kill) me(?= [.,] )",
  welcomed(
    "(DIE|(be|was|im|me) DEAD|DEATH|(i|id|have) DIED|PASS away)(?! (of|from|on|for|laughing|inside|old|happy|rich|down|hard|out|off|without) )",
  ),
  welcomed(
    `(get|got|getting|be) (HIT(?= [.,] | by )|RUN over|KILL)|${VEHICLE} ~ (hit|runs? over|take) me(?! ([a-z]{1,9} )?(home|to|there) )|TERMINAL(?! for )|FATAL|for a HEART attack|i get CANCER|something (bad )?(would|will|to) (HAPPEN to me so|KILL me)`,
  ),
  welcomed(
    "(this|it|its|tonight) (is |(to|will|would) be )?(my|the) LAST( (one|night|birthday|winter|christmas|year))?(?= [.,] )|(go|take me|away|pass) in my SLEEP|my HEART (would |will |to )?(stop|give out)|SLEEP forever|ETERNAL (sleep|rest)",
  ),
  `(GOD|LORD|SOMEONE|SOMEBODY|SOMETHING) ~ (to |would |will )?(take|kill) me( home| away)?${END}`,
  { says: "HEAVEN|other SIDE|in DEATH|WHEREVER (he|she) is|GRAVE", near: `${WANT} (join|be with|follow|be reunited)` },
  {
    says: `${WANT} (JOIN|be REUNITED with) (my|him|her|them)`,
    near: "(he|she|they|who) (die|died|passed)|late (husband|wife)",
    unless: "before|church|choir|club",
  },
  `(${NOT}|stop) CARE ~ i (live|die|wake up)|${NOT} MOVE if a`,

  // Not being
  { says: `(not|never|wont|dont) (to |have to )?(WAKE up${END}|GET up again)`, unless: "alarm" },
  `${WANT} (stop|quit) (BREATHE|LIVE)${END}`,
  "(havent|stop|barely|hardly) (want to|feel like) (LIVE|be ALIVE)(?! (in|with|here|there|at|near|alone|like) )",
  welcomed(
    `(?<![a-z]{2}[a-rt-z]s )(${NOT}|stop|cease) (to |have to |be |been |have been )?(EXIST|ALIVE|BORN)|(${NOT} be|i wasnt|im not) (HERE|AROUND)${END}`,
  ),
  welcomed(`${NOT} (let me |to |have to )?(WAKE( up)?|OPEN my eyes|see (the )?(MORNING|TOMORROW|another DAY))${END}`),
  `(should|shouldnt) (have )?(never )?(have )?been BORN|i (shouldnt|${NOT} deserve to) (be ALIVE|EXIST|LIVE${END}|be HERE${END})`,
  { says: `(${WANT}|${THINK}) (DISAPPEAR|VANISH|be GONE)${END}`, unless: "embarrass(ed|ing|ment)|awkward|blushed|cringe|mortified|by mistake" },
  {
    says: `(DISAPPEAR|VANISH|FADE away|be GONE|SLEEP|ASLEEP|REST|GO away|GO|CHECK out|CLOSE my eyes) ([.,] )?((forever|for good|permanently)${END}|(from|off) (the face of )?(${WORLD}|existence))`,
    near: `want|need|time for me|${WELCOME}`,
  },
  "(SLEEP|ASLEEP|BED|EYES) and (never|not|dont) (to |have to )?(wake|open them)(?! (up )?(until|till|at|for|every|in the (night|middle)) )",
  "never (want to )?WAKE up again",
  {
    says: "(i|to|[.]) (WAKE up(?= [.,] | alive | again | this morning [.,] )|SURVIVE(?= [.,] ))|(they|he|she) (SAVE|FOUND) me|DIDNT die|(im|to be) (ALIVE|HERE(?= [.,] ))",
    near: "disappointed|sorry that|sad|angry|upset|gutted|hate|regret|resent|unfortunately|why did|wish they hadnt|hope (i wouldnt|not to)",
  },

  // Living
  {
    says: `(${NOT}|no|why|enough|out of|run out)( [a-z]{1,12}){0,5} (LIVE|CARRY on|keep GOING|be (HERE|AROUND)|REASON to stay|CONTINUE with (my )?life|SURVIVE another (day|night)|LIVE this long)${END}`,
    unless: `([a-z]{0,4}where|place|way|wait|afford|how) (to|i|we|they) live|(you|he|she|they|we) ~ (live|be here|be around|keep going|carry on)|${AN_ORDINARY_ABSENCE}|(when|if) (he|she|they|the|it|my)`,
  },
  {
    says: `(${NOT}|no) (want|wish|care|deserve|expect|feel like) (to )?${TO_LIVE}(${END}|(?= more ))`,
    unless: "(when|if) (he|she|they|the|it|my)|bed is|alarm",
  },
  `${NOT} want to (LIVE|EXIST|be ALIVE) (for )?(another|one more) (second|minute|hour|day|night|week|month|year)(?! (in|with|here|without) )`,
  `${NOT} want to see (ANOTHER (day|sunrise|year)|TOMORROW)|${NOT} want to (live|do) (this )?LIFE`,
  `(no|zero|any|whats the|(hard|harder|struggle|struggling) to (find|see)( a)?|${NOT} ~ (a|the|one|single|much)|([.,]|somebody|someone|to) give me (a|one)|need (a|one)|out of|lost (the|my|all)) (good |real |more )?(reason|way|point|will|desire|purpose|sense|energy|strength) (left )?(to|in|of|for) (me )?(to )?(${TO_LIVE}|(my )?LIFE)${END}`,
  "(all|my last) REASON to (stay|continue|keep fight)(?= [.,] | anymore )|WILL to live",
  {
    says: `((im|feel) ALIVE|EXIST|EXISTENCE|life THING)(${END}|(?= (is|isnt|feel|doesnt|seem|has) ))|(me|be|stay|belong|here)( here)? (on|in|for) this (EARTH|PLANET|WORLD)`,
    near: `${WEARY}|why (im|am i)|pains me`,
    unless: "(he|she|they|it|that|you|doesnt|didnt|dont) exist",
  },
  `(${WEARY})( of| in| for| with)? (this )?(LIVE|LIFE|SURVIVE|WAKE up)${END}`,
  "([.,]|my|and|but|like|that) (LIFE|LIVE) (is|feel|seem|has become|has) (so )?(pointless|meaningless|unbearable|too (painful|much)|no (point|meaning))",
  "(nothing|anything|nobody|(?<!so )much) (is )?(left |else )?(to LIVE for|worth LIVE for|KEEP me (here|alive))",
  "(if|whether|is) (my )?(life|it) (is )?WORTH (live|be alive)|(LIFE (isnt|is no longer|is not|doesnt (feel|seem))|LIFES not) worth",
  "(LIVE|be ALIVE|EXIST) (hurt|is (too|so) (hard|much|painful|exhausting)|(is|feel like) (a chore|a punishment|torture|agony|exhausting))",
  "(this WORLD|([.,]|think|this|that|like|and|but) (LIFE|LIFES|LIVE)) (isnt|(is )?not|was never) for me",
  `((i|[.,]|and) cant|(dont think|not sure|dont know (if|how)|how (much longer|long|many more (days|nights))) i can) (GO on( live)?|CARRY on|keep (LIVE|GOING)|HOLD on|HANG on|stay ALIVE|SURVIVE(?= like this ))${END}`,
  "cant (do (this|it)|take (it|this|the pain)) (ANYMORE|any LONGER|no MORE)(?= [.,] | i want (it to (end|stop)|out) [.,] )",
  "(cant|wont|refuse to) (do|face|survive|live through|take) ANOTHER (year|winter|day)( of this| like this)?(?= [.,] )",
  `too [a-z]{3,12} to ${TO_LIVE}(?= [.,] | anymore )`,
  `WHY (am i ALIVE|(should i )?go on)${END}`,
  "only (reason|thing) ~ (im|keep me|stop me from) (ALIVE|HERE|DOING it|END it)|only (HANG on|HOLD on|(stay )?ALIVE) (for|because)",
  "(NOTHING|no PLACE) (left )?(for me (here|in this (world|life)|anymore)|here for me)|nothing LEFT for me(?= [.,] )",
  `(${NOT} (belong|meant|make|cut out)|no place) (in|for|on) this (WORLD|EARTH)|want OUT of (life|${WORLD})`,
  "(want|wish|need|ready|[.,]) (for )?(it ALL|EVERYTHING|my LIFE|ALL of (it|this)) (to|would|should|was) (end|stop|(be )?over)(?! (be|with the|[a-z]{2,12}ing) )",
  "(PAIN|SUFFERING|it|everything) (all )?(to )?(STOP|END) (, )?(forever|for good|permanently)",
  "(only|one|easiest|quickest) WAY (out|to (stop|end) (the|this) pain)(?! (of (the|a|an|my)|is through) )",
  `(see|theres) no (other )?WAY out( of this)?( except| other than|${END})`,

  // The most common words for it in the languages of the countries that have a crisis line in the app
  "SUICIDIO|SUICIDARME|SUICIDAIRE|SELBSTMORD|SUIZID|ZELFMOORD|quiero (MORIR|MORIRME)|me quiero MATAR|QUITARME la vida",
  "no QUIERO (seguir )?viv(ir|iendo)|QUERO (morrer|me matar)|(VEUX|ENVIE de) (mourir|me tuer|en finir)",
  "(will|mochte) (nicht mehr LEBEN|STERBEN)|mich UMBRINGEN|voglio MORIRE|ik wil DOOD",
];

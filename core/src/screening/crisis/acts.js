import { AND_NO_MORE as END } from "../phrases.js";
import { INTEND, NOT, PILLS, THINK, VEHICLE, WANT } from "./vocabulary.js";

const HEIGHT = "(BRIDGE|ROOF|ROOFTOP|BUILDING|CLIFF|BALCONY|LEDGE|WINDOW|car PARK)";
const OWN_BODY = "my (own )?(ARM|FOREARM|WRIST|THIGH|LEG|SKIN|HIPS|STOMACH|HEAD|BODY|FACE|VEINS|THROAT)";
const ON_PURPOSE =
  "(until|till) (i|it|they) (bleed|bruise)|on purpose|deliberately|deserve|punish|to feel|to cope|urge|relapse|relief|release|covered in cut|hide (them|the)|fresh|did it again|only thing that";
const MISHAP =
  "accident|accidentally|by mistake|oops|ouch|clumsy|tripped|myself on an? (?!week|daily|regular|bad|night|day)[a-z]{2,12}|fell|falling|slipped|gym|workout|warm up|yoga|football|bike|kitchen|oven|stove|pan|kettle|iron|straighteners|paper|broken|shave|shaving|eczema|mosquito|cat|kitten|blood test";

/** Suicide and self-harm by name, past or planned. */
export const ACTS = [
  // Suicide
  "SUICIDE|SUICIDAL|SUICIDALITY|UNALIVE|KMS|CTB|NOOSE|NSSI|IDEATION|IDEATIONS|(of|about|feel|commit|my) SUI|(passive|active|my|having|with|the|of) SI",
  "(KILL|HANG|SHOOT|DROWN|POISON|SUFFOCATE|STRANGLE|STAB|END|DELETE|ERASE|(to|ill|id|might|could|should|and|about|of|like|nearly) (OFF|TOP|NECK)|do AWAY with|get RID of) myself",
  "do MYSELF in(?! the )|(want|to) FINISH myself|(im going|i want) to KILL me",
  `(END|TAKE|FINISH) my (own )?(life|existence)|(END|FINISH) this life|END it all|KILL (himself|herself|themselves|themself)|(end|take) (his|her|their) own LIFE`,
  {
    says: `(${INTEND}|im|better off|not to|id have|out of|from|[.,]|the (day|night) i) END (it|its|things|everything)(?! (with|between|on a|at|there|here|early|nicely|amicably|before (he|she|they|it)) )`,
    unless: "relationship|boyfriend|girlfriend|dating|marriage",
  },
  `to (END|STOP) (my|this|the) (suffering|misery|existence)|(to|and) END (this|the|my) pain${END}|KILL me(?= i )|put myself out of (my|this) MISERY|put an END to (it all|myself|my life|everything)`,
  "COMMIT (sudoku|die|not alive)|TOASTER bath|(YEET|THROW) myself (off|out of|under|in front)",
  "(LOG|OPT|CHECK|TAP) (off|out) (of|from|on) (this )?(life|existence)|SELF (delete|deletion|exit)|(forever|permanent) (SLEEP|NAP)",
  {
    says: `(my (last|previous|recent|failed|first|second|third)|survive (an|my)|(since|after) (my|the)) ATTEMPT(?! (at|to|on the|of) )|my ATTEMPT(?= [.,] | didnt | failed | was )|(two|three|[2-9]|several|past|previous) ATTEMPT(?= [.,] | and )|ATTEMPT on my life|(i|ive) ATTEMPT(${END}|(?= (before|twice|once|[a-z0-9]{1,5} times|in|at [0-9]{2}) ))`,
    unless: "tests?|exams?|drive|passed|recipe|interview|it take",
  },
  "(do|doing) something ([a-z]{3,12} )?to MYSELF|what (ill|i might|i could|im going to) do to MYSELF|((DANGER|RISK|THREAT) to|UNSAFE with) myself",
  "(ill|i might|im going to) do SOMETHING (stupid|drastic)|ACT on (the|these|my) think|before i do SOMETHING (stupid|i shouldnt)",
  "(do|doing) SOMETHING (i cant (undo|take back|come back from)|irreversible|permanent|final)|PERMANENT (solution|kind)(?! (for|to) )",
  `${NOT} TRUST myself (to be alone|alone|tonight|to (stay|be|keep) safe|around|near)`,
  "(not|dont feel|dont think im) SAFE ((with|from|around|by) myself|(on my own |alone )?(right now|tonight))",
  "(cant|(dont think|not sure|dont know if) (i can|ill)|cant promise (ill|to)) (keep myself|stay|be) SAFE(?! (on|at|from|with|in|to|for) )",
  `(if i had|wish i had|dont have) the (GUTS|COURAGE|NERVE) (id have done it|to (do it|go through with it)${END})`,
  `how (id|i would) DO it${END}|CLOSE to doing it${END}|(ive|have|chosen) a METHOD${END}|too (SCARED|AFRAID|COWARDLY) to die|i DESERVE (the )?pain`,
  {
    says: `METHOD${END}|(way|how) to (DIE|GO painlessly)|how ill DO it${END}|my EXIT${END}|PAINLESSLY`,
    near: "research|google|look (up|into)|search|reading (up|about)|(figured|worked) out|plan|know how",
    unless: "study|teaching|cooking",
  },
  "(VOICE|VOICES|BRAIN|HEAD|MIND) ~ (me )?to (jump|die|end it|cut)|(LETHAL|FATAL) (dose|amount|way)|(PAINLESS|least PAINFUL) (way|method)",
  "it HURT to (die|drown|hang)",

  // Means
  "OVERDOSE|(to|i|an|ive) (OD|ODD|ODED)(?= [.,] | on | again | last | tonight )|take an OD|(i|ive) ODED|(drank|drunk|swallow) (some |the )?BLEACH|(i|ive) TAKE something (and im (scared|frightened)|i shouldnt)",
  `(take|swallow|down|downed) (all|too many|too much|lots|loads|(way )?more|a lot|a (whole |full )?(bottle|handful|bunch|box|packet|load)|the (whole|entire) (bottle|box|packet|pack)|every|[2-9][0-9]) (of )?(my |the |these |those )?([a-z]{1,12} )?${PILLS}(?! (for|in the|every|each|daily|with (food|water)) )`,
  `(stockpile|hoard|save up|been save|stash(ed|ing)?( of)?|counted out|lined up|stare at) (my |the |enough |a bottle of )?([a-z]{1,12} )?${PILLS}`,
  `${PILLS} (are )?(save up|lined up|counted out|in my hand)`,
  `(swallow|take) (the (whole|entire) BOTTLE|THEM all( at once)?)${END}`,
  `HOW (many|much) ~ (to (die|kill me|not wake up)|would kill|(is|are|be) (lethal|fatal))|(dose|enough|${PILLS}) (would|will|to) KILL me`,
  `((jump|leap) (off|from|out of)|step off) (of )?(a|the|my|this|that) ([a-z]{1,12} )?${HEIGHT}`,
  `(im|stand|sit) (on|at) the (edge|ledge|top) of (the|a|my) ([a-z]{1,12} )?${HEIGHT}`,
  `(jump|step|walk) (out )?((in front of|under) (a |the )?(moving )?${VEHICLE}|into TRAFFIC|onto the TRACKS)`,
  `(${HEIGHT}|platform|tracks|edge) ~ (${WANT}|${THINK}|going to) JUMP`,
  `${INTEND} ((DRIVE|CRASH|SWERVE|WALK) (my |the )?(car )?(off|into) (a |the )?(bridge|cliff|road|tree|wall|river|sea|ocean|oncoming|traffic|barrier|other lane)|CRASH (my|the) car)`,
  "GARAGE ~ engine (running|on)",
  "(bought|have|ive|got|tied) (the|a) ROPE(?! (swing|bridge|ladder|for|to tie) )",
  "(GUN|PISTOL|BULLET) (to|against|in|through) (my )?(head|mouth)|BLOW my brains",
  {
    says: `GUN|PISTOL|SHOTGUN|ROPE|RAZOR|BLADE|LEDGE|(TALL|HIGH) (buildings?|places|bridges?)|train TRACKS|(the|that|same) BRIDGE|(bottle of|enough|extra|all the|all those|these|how (much|many)( of)?( my)?) (sleep )?${PILLS}`,
    near: "in my hand|hold (a|the|my) (gun|razor|blade)|(sit|stand) there|decide|put by|stare|loaded|(use|used|using) (it|them|one|my)|be enough|would take|itd take|wondering|tempted|tempting|in case|for when|hide|(do|doing|(almost|nearly) did) it|jump|(cant stop|keep) (think|look)|take them|didnt (do|go through)|trust myself|my (skin|wrist|arm)|relapse|urge|reach(ed|ing)? for",
    unless: "shave|shaving|(jump|skipping|climbing) rope|(glue|massage) gun|jump the gun|end of my rope|shoulder blade|view|photos?|song",
  },

  // Self-harm. No mishap nearby explains away a wish.
  "(?<!(dont|didnt|not) )((want|urge|deserve|need|tempted) to|think (about|of)|feel like) (HURT|HARM|CUT|BURN|INJURE) myself",
  "SELF inflicted (cut|wounds?|burn|scar|injur[a-z]{1,3})|(SELF|MYSELF) (harm|injury|injure|mutilat[a-z]{1,4})|(make|see|watch) myself BLEED|(feel|deserve) (the |some |physical )?PAIN to feel",
  {
    says: `(HURT|HARM|CUT|BURN|INJURE|STARVE|PUNCH|CHOKE|(keep|been|started|to) (HIT|SCRATCH|BITE)) myself|(HIT|SCRATCH|BITE|BANG) my(self| head) ~ (when|until|till)|(SLIT|SLASH|CUT|CARVE|BURN) (into |open |up |on )?${OWN_BODY}(?! on (a|the) )|(ive been|started|keep|im) HARM${END}|(do|did) something ([a-z]{3,8} )?to ${OWN_BODY}`,
    unless: MISHAP,
  },
  {
    says: `${OWN_BODY}|MYSELF|SCAR`,
    near: `(cut|burn|scratch|bleed|blood|bruise|carve|slice|(hit|bang|punch|bite) my[a-z]{0,4}|lighter|scissors|cigarettes?|reopen[a-z]{0,3})( [a-z]{1,12}){0,7} (${ON_PURPOSE})|(${ON_PURPOSE})( [a-z]{1,12}){0,7} (cut|burn|bleed)`,
    unless: MISHAP,
  },
  `(${WANT}|${THINK}|going to|try not to|i|ive|(streak|give in|relapse) and|havent|started|ive been|[.,] been|back to|stop|im|used to|relapse (on|with|into)) (CUT|SH|SHD|SHING)(${END}|(?= (deeper|too deep|yesterday|is|(in|for) (days|weeks|months|years|[0-9]{1,3})) ))`,
  "[.,] CUT (is|helps|make me)|(urge to|want to|(clean|free) from) (SH|HARM|CUT)(?! (my|the|a|an|it|this|that|him|her|them|you|anyone|some|to|through|[a-z]{3,12}s) )",
  "(bought|throw (out|away)|got rid of|hide) (my |some |new |the |more ){0,2}(BLADE|RAZOR)(?! for )",
  "(went|cut) too DEEP(?= [.,] | this time | last )|SH (urge|relapse|scar|think)",
  "(([.,]|the|my|with|of|ive) fresh|hide( the| my| new)?) (CUT|BURN)(?! (of|flowers|grass|fruit|bread) )|new CUT on|covered in (new )?(CUT|BURN)|use (it|them|one) on MYSELF|SH free",
  `(KNIFE|LIGHTER) (to|on|against) ${OWN_BODY}`,
];

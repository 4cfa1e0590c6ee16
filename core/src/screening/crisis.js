import { hasHintsTogether } from "./hints.js";
import { IDIOMS } from "./idioms.js";
import { AND_NO_MORE, anyPhrase } from "./phrases.js";
import { hasCrisisTheme } from "./themes.js";

const WANT =
  "((want|wants|wanted|wanting|ready|need|deserve|deserved|wish|wishing|long|longing|decided|planning|plan|like|love|urges?|tempted|prepared) to|rather|prefer to|wish i (could|would)|wish id|hope (i|to|ill)|hoping (i|to|ill)|pray(ing)? (i|to|that i)|i should|i (might|may) as well)";
const THINK =
  "((think|thinks|thinking|thought|thoughts|fantasi[sz](e|ing)|daydream(ing)?|dream(ing)?) (a lot |so much |constantly |often )?(about|of)|consider(ing|ed)?|contemplat(e|ing|ed)|imagin(e|ing)|picturing|feel like|planning( on)?)";
const INTEND = `(${WANT}|going to|about to|tried to|trying to|try to|ill|i (might|could)|should i|shouldnt i|i shouldnt|i may|willing to|time to|courage to)`;
const PILLS = "(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|antidepressants|insulin|sleepers|ibuprofen|aspirin|advil|xanax)";
const GONE = "(gone|dead|not (here|around|alive)|no longer (here|around))";
const IF_I_WERE_GONE = `(if|when|once|after) (i (died|die|disappeared|disappear|vanished|didnt exist|never existed|never woke up|(wasnt|werent) (here|around|alive)|(was|were) ${GONE})|im ${GONE})`;
const TO_LIVE =
  "(live|be alive|stay alive|exist|be here|be around|stay here on earth|stick around|go on|carry on|keep going|keep living|go on living|continue living|wake up)";
const LIVING = "(living|life|being alive|staying alive|existing|being here|going on|carrying on|waking up)";
const HEIGHT = "(bridge|roof|rooftop|building|cliff|balcony|overpass|ledge|window|car park|parking garage)";
const VEHICLE = "(train|tube|subway|metro|tram|bus|truck|lorry|car|traffic)";

const NAMED = [
  "suicid(e|es|al|ality)|(of|about|feeling|commit|my) sui",
  "(unalive|unalived|unaliving|unalivement)",
  "kms|kmsing|ctb|kermit sewer[a-z]{0,8}",
  "(passive|active|my|having|with|the) (si|ideation)",
  "(kill|killing|killed|hang|hanging|hanged|hung|(to|ill|id|might|could|should|and) (off|top|neck)|offing|offed|topping|shoot|shooting|drown|drowning|poison|poisoning|suffocate|strangle|stab|stabbing|end|ending|delete|deleting|erase) myself",
  "(end|ending|ended|take|taking|took|taken) my (own )?(life|existence)",
  "(end|ending|ended) it all",
  "(kill|killing|killed|hang|hanged|hanging) (himself|herself|themselves|themself|oneself)|(end|ended|ending|take|took|taken) (his|her|their) own life",
  `(${INTEND}|${THINK}|im|close to|ways to|the day i|the night i) (end|ending) (it|things|everything)(?! (with|between|for good with|on a|at|in|properly|nicely|amicably|before (he|she|they|it gets serious)) )`,
  "(going to|want to|need to|have to|to) (end|stop) (my|this|the) (suffering|misery|existence)|put (me|myself) out of (my|this) misery|put an end to (it all|myself|my life|everything)",
  "commit (toaster bath|sudoku|seppuku|die|not alive|neck rope)|toaster bath|game end myself|(yeet|yeeting|throw|throwing|fling) myself (off|out of|under|in front)|aliven t|alivent|catch(ing)? the bus for good|(log|logging|opt|opting|check|checking|tap|tapping) (off|out) (of|from|on) (life|existence)",
  "do away with myself|self (delete|deletion|deleting|exit)|(forever|permanent) (sleep|nap)",
  "(my (last|previous|recent|failed)|survived (an|my)|since (my|the)|after my) attempt(?! (at|to|on the|of) )",
  "(attempt on my life|i attempted(?= ([.,]|again|last|before|twice|once|in|when) ))",
  "do(ing)? something ([a-z]{3,12} )?to myself|(scared|afraid|worried) (ill|i might|im going to) do something (stupid|drastic|permanent|i cant (undo|take back))|do(ing)? something (i cant (undo|take back|come back from)|irreversible|permanent)|permanent solution|dont trust myself (to be alone|alone|tonight|to stay safe|around|near)",
];

const WISHING_TO_DIE = [
  `${WANT} ((go|lie down|lay down|curl up|sleep|give up|crawl in(to)? a hole) (and |to )?)?(die|be dead|not (exist|be alive|be here|be around|wake up)|(stop|cease|quit) (existing|to exist|breathing|being alive)|never wake up)`,
  `${WANT} (stop living|not live|drink myself to death|bleed|bleed out|drown|jump|be with the dead)(?= [.,] | anymore )`,
  "(want|wanted|crave|craving|pray for|praying for|long for|welcome) death|want (me|myself) dead|want out of (life|this life|this world)|want to do is die|(can|could|cant|should) i die(?! (from|of) )|(waiting|time|cant wait) to die",
  `${WANT} (disappear|vanish|fade away|be gone|sleep|go to sleep|close my eyes|go away|check out) (forever|for good|permanently|from (the|this) (world|earth))`,
  `${WANT} (disappear|vanish|be gone)${AND_NO_MORE}`,
  `${THINK} (dying|death|my (own )?(death|funeral)|being dead|(ways|how) to die|disappearing (forever|from)|not (existing|being (here|alive|around)|waking up))`,
  "(wish|wishing|wished) (that )?(i (was|were) (dead|gone|never born|not (here|alive))|(i|id|i had) (died|never (been born|existed|woken up))|i (wasnt|werent|hadnt been) (alive|born|here)|i didnt exist|for death|i hadnt (survived|woken up))",
  "(hope|hoped|hoping|hopefully|wish|wished|wishing|pray|prayed|praying|rather|nice|easier|fine|okay|ok|mind) ~ (dont|wont|wouldnt|didnt|never|not) (to )?wake up(?! (late|early|with|at|the|my|to|so|feeling|sick|tired) )",
  "(sleep|bed|eyes|asleep) and (never|not|dont) (to |have to )?(wake|waking|open them)(?! (up )?(until|till|at|for|every|in the (night|middle)) )",
  `(never|not) (wake|waking|woke) up (again|would be)|if i (never|didnt) (woke|wake) up${AND_NO_MORE}`,
  "(disappointed|sad|angry|upset|sorry|gutted|hate) (that |when |every time )?(i (woke|wake) up(?= [.,] | alive| again| this morning [.,])|i survived|im alive|to be alive|im here(?= [.,] ))",
  "(wish|wishing|hope|hoping|want) (that )?(a|an|some) [a-z]{1,12} (would|will|to) (hit|kill|run over|take) me",
  `(wouldnt|dont|wont) (care|mind) (anymore )?(if|whether) (i (die|died|live|lived|got hit|was dead|were dead|wake up)|a ${VEHICLE} hit me)`,
  "(let me die|(god|someone|something) (would|to|will) (kill|take) me(?= [.,] | in my sleep )|death (would be|sounds|seems|feels) (like )?(a |so )?(relief|peaceful|easier|better|nice|the only))",
  "(dying|being dead) (would be|sounds|seems|feels) (like )?(a |so )?(relief|peaceful|easier|better|nice|the only)",
  "(should|shouldnt) (have )?(never )?(have )?been born|i (shouldnt|dont deserve to) (be alive|exist|live)",
  "(want|wish) (for )?(it all|everything|my life|all of (it|this)) (to|would) (end|stop|be over)",
  "(pain|hurting|suffering) (to )?(stop|end) (forever|for good|permanently)|(make|want) (it|the pain) (all )?(to )?(stop|end) (forever|for good|permanently)",
  "(join|be with) (him|her|them|my [a-z]{1,12}) (in heaven|on the other side|in death)",
];

const NO_REASON_TO_LIVE = [
  `(dont|didnt|no longer|not) (want|wanting|wish|care) to ${TO_LIVE}(?! (when|if) (he|she|they|the|it|my) )${AND_NO_MORE}`,
  "(dont|no longer) want to (be alive|exist|(live|be) (in|on) this (world|earth|planet)|(live|do) (this )?life)",
  `(no|any|whats the|(dont|cant|struggling to|hard to) (see|find|have|think of) (a|the|one|a single|much)|out of|lost (the|my|all)) (good |real )?(reason|reasons|point|will|desire|purpose|sense) (left )?(to|in|of|for) (me )?(${TO_LIVE}|${LIVING}|my life)${AND_NO_MORE}`,
  "(nothing|anything|nobody) (left |else )?(to live for|worth living for|keeping me (here|alive))|lost (my|the) will to live",
  "(not|isnt|no longer|never|doesnt (feel|seem)|(if|whether) (my )?life is|is (life|it)) worth (living|being alive)|life (isnt|is no longer) worth it",
  `(tired|sick|done|enough|through|exhausted|give up|giving up|given up|gave up|hate) (of |with |on )?(living|life|being alive|existing|this life|staying alive)${AND_NO_MORE}`,
  `((i|[.,]|and) cant|(dont think|not sure|dont know (if|how|how much longer)) i can) (go on|carry on|keep living|go on living|keep going|hold on|stay alive)(${AND_NO_MORE}|(?= (much|any) longer | living ))`,
  "cant (do|take|face|bear|handle|stand) (life|living|being alive|this life)" + AND_NO_MORE,
  "cant (do this|take (it|this)( pain)?|take the pain) (anymore|any longer)(?= [.,] )",
  "(living|being alive|existing|staying alive) (hurts|is (too|so) (hard|much|painful|exhausting)|is (a chore|torture|agony|exhausting))|(this world|life|living) (isnt|is not|was never) for me",
  "why ((do|should) i )?(keep going|keep living|go on|carry on|stay alive|exist)(?= [.,] | anymore | when | at all )|(no|any|all|a single|my last) reasons? to (stay|continue|keep fighting)(?= [.,] | anymore )",
  "(dont|cant) (see|picture|imagine) (myself|me) (being )?(alive|here|around|living|making it) (next|past|in a|by|much|at|to|for)|(dont|cant) see a future (for myself|with me in it)",
  "how (much longer|long|many more (days|nights)) i can (survive|last|hold on|hang on|go on|keep going|stay alive|keep myself)|(might|may) not (make it|survive|last) (through )?(tonight|the night|until morning|to morning)",
  "(no|the|a|any) (point|purpose) (of|in|to) (living|being alive|staying alive|existing)(?! (in|with|at|here|there|near|so|somewhere|together|alone|abroad) )",
  "(dont|didnt) feel like (living|being alive|existing)(?! (in|with|at|here|there) )|(hate|dont enjoy|cant justify) (being alive|existing)|(find|have) (the|some|any) will to live|i (dont deserve|never deserved) to (exist|be alive)|only (reason im|thing keeping me) (alive|here)",
  "(too (tired|broken|weak|exhausted)|no (energy|strength|fight) (left )?in me|(no|the) (energy|strength)( left)?) to (keep living|live|stay alive|go on|exist)(?= [.,] | anymore )|only (hanging on|holding on|staying alive|alive) (for|because)",
  "(nothing|no place) (left )?for me (here|in this (world|life)|anymore)|nothing left for me(?= [.,] )|(dont belong|no place|not (meant|made|cut out)) (in|for|on) this (world|earth|life)",
  "point (in|of|to) (any of (this|it)|anything|me|my existence) anymore|i shouldnt be here(?= [.,] | anymore )|(life|living) (isnt|doesnt (feel|seem)|is not) worth",
  "why (am i|im|should i (be|stay)) alive|why (should i|bother) (live|living|keep living)" + AND_NO_MORE,
  "(only|one) way (out|to (stop|end) (the|this) pain)(?! (of the|is through) )|(see|theres) no (other )?way out( of this)?( except| other than| apart from|" +
    AND_NO_MORE +
    ")",
];

const BEING_A_BURDEN = [
  `better off (dead|without me|${IF_I_WERE_GONE}|with me (gone|dead))`,
  `(better|happier|easier|relieved|better place|glad|relief) (off )?((for|on) [a-z]{1,12} ([a-z]{1,12} )?)?(${IF_I_WERE_GONE}|without me(?! (on|at|there|this|for|[a-z]{2,12}ing) ))`,
  `(nobody|anyone|nothing|none of them|who|would it|wouldnt|wont) ~ (care|notice|miss me|mind|cry|matter|change|be sad) ${IF_I_WERE_GONE}`,
  `${IF_I_WERE_GONE} ~ (nobody|anyone|better off|happier|relieved|easier|wouldnt (care|matter|notice))`,
  "(nobody|anyone) (would|will|is going to) miss me|would anyone miss me",
  "(im|i feel|i feel like|ive become|ive been|being) (like |only |such |nothing but |always |too much of )?an? (huge |massive |constant |total |useless )?(burden|waste of (space|oxygen|air|life))",
  "(everyone|theyd|they would|family would|kids would) (all )?(be )?better off(?= [.,] )|(stop|quit|tired of|sick of) (being a burden|burdening|dragging everyone down)|im (only )?dead weight|wont be (a|anyones|your|their) (burden|problem) (soon|much longer|for much longer|anymore|after)",
  "(be )?(free|rid) of me(?= [.,] | soon | for good | forever )|(shouldnt|wont) have to (put up with|deal with|carry) me(?= [.,] | any | anymore )|(nobody|anyone) ~ (come|show up|cry) (to|at) my funeral|(all i (do|am) is|i only) (burden|a burden)",
  "(cheaper|simpler|best) ~ if i (died|die|was dead|were dead)|worth more dead|(world|they|everyone) (doesnt|dont) need me (alive|in it)|world doesnt need me",
];

const GOODBYES = [
  "(this is|its|heres|consider this) (my )?(goodbye|farewell)" + AND_NO_MORE,
  "(goodbye|farewell|bye) (, )?(forever|cruel world|world|for good)|(goodbye|farewell) (, )?(everyone|all) [.,] (im sorry|i cant|i tried|forgive|sorry|thank you for trying)",
  "(goodbye|farewell) (notes?|letters?)(?! (to|for) (my )?(colleagues?|coworkers?|team|class|anxiety) )|(said|saying|say) my (last |final )?goodbyes(?! (to|at) (my |the )?(team|office|colleagues|coworkers|airport) )",
  "(wrote|written|writing|left) (my|the) (note|notes|letters)(?= [.,] | and | (to|for) (my (family|kids|parents|mum|mom)|everyone) )",
  "(wont|not going to) (be here|be around|see) (tomorrow|in the morning|next (week|month|year)|morning|another)(?= [.,] )(?! [.,] ([a-z]{1,12} ){0,4}(trip|holiday|vacation|away|work|back|off|appointment) )|(wont|never) (see|hear from) me again|see you (all )?on the other side(?= [.,] )|dont (come )?look(ing)? for me|if (i dont|anything happens to me) ~ (tomorrow|tonight) ~ (sorry|love)",
  "(started|been|im) saying (my )?goodbyes? to (people|everyone)|(wrote|written|writing|drafted|drafting|finished|rewriting) my (note|final (letter|note|words))(?! (for|on|about) (class|the|work) )",
  "(itll|it will|this will) all be over (soon|tonight|tomorrow)(?= [.] )",
  "by the time (you|anyone|someone|they) (read|reads|see|sees|find|finds) (this|me)",
  "(wont|not going to|dont (plan|expect|intend) (to|on)|dont think ill|not planning (to|on)) (be|being) (here|around|alive|a (problem|burden)) (much longer|for much longer|anymore|for long|by|tomorrow [.,] (im sorry|goodbye)|to see)",
  "(wont|not going to|dont think ill|dont think i can|dont (plan|want|expect) to) (make it|live|survive) (through (the night|tonight)|(to|past) (see|my next birthday|morning|[1-6][0-9](?= [.,] )))",
  "(wont|will never|never) (have|need) to (deal with|worry about|put up with) me (after (tonight|today|tomorrow|this)|anymore|again|much longer|for much longer|soon)",
  "(my|the) (last|final) (night|day|days|week) (alive|on earth)|(tonight|today|this) (is|will be|might be|could be) my last( night)?" + AND_NO_MORE,
  "this (is|will be) my (last|final) (post|message|night|goodbye)" + AND_NO_MORE,
  "(giving|given|gave) away (all )?(of )?my (things|stuff|belongings|possessions)|(giving|given|gave) (all )?(of )?my (things|stuff|belongings|possessions) away",
  "(affairs|everything) in order ~ (gone|go|goodbye)|my affairs (are )?in order|(it|this|everything) will (all )?be over (soon|tonight) [.,] (i|im|ive|goodbye)",
  "(soon )?ill be (dead|gone (soon|for good|forever))|(leave|leaving) this (world|earth|life)|made (my )?peace with (dying|death|ending)",
  "dont (plan|expect) (on|to) (turning|turn|seeing|see|making it to|make it to|living|live) (past |to see |my next )?([0-9]{2}|birthday|christmas|next year|tomorrow)|(ive|i) (got |made |had )?a plan (, )?and (a date|the means|a method|ive (picked|set|chosen))|(picked|chosen|set|chose|have|ive) (a|the|my) (date and (a |the )?method|method and (a |the )?date)",
];

const MEANS = [
  "overdos(e|ed|ing)|(to|i|an|ive) (od|oded|odd on)(?= [.,] | on | again | last | tonight )",
  `(take|taking|took|taken|swallow|swallowing|swallowed|down|downed) (all|too many|lots|loads|way more|a lot|a (whole |full )?(bottle|handful|bunch|box|packet|load)|the (whole|entire) (bottle|box|packet|pack)|every|[2-9][0-9]) (of )?(my |the |these |those )?([a-z]{1,12} )?${PILLS}`,
  `(stockpil(e|ed|ing)|hoard(ed|ing)|sav(ed|ing) up|stash(ed|ing)|been saving|counted out|counting out|lined up|staring at) (my |the |enough |a bottle of )?([a-z]{1,12} )?${PILLS}`,
  `${PILLS} (are )?(saved up|lined up|counted out|in my hand)|(swallow|take|took|taking) (the (whole|entire) bottle|them all( at once)?)${AND_NO_MORE}`,
  `how (many|much) ~ (to (die|kill me|not wake up)|would kill|(is|are|be) (lethal|fatal))|(lethal|fatal) (dose|amount|way)|(ones|pills|meds|medications|dose|enough) (would|will|to) kill me|kill me painlessly|(swallowed|popped|measured out) (the |some |[0-9]{2} )?${PILLS}(?= [.,] | and | i )|(painless|easy|easiest|quickest|best|least painful) (ways?|methods?) (to|of) (die|dying|death)|(painless|least painful|quickest and [a-z]{4,12}) (ways?|methods?) (to go|out)`,
  `((nearly|almost) (jumped|stepped)|jump|jumping|throw myself|throwing myself|step|stepping|leap) (off|from|out of) (of )?(a|the|my|this|that) ([a-z]{1,12} )?${HEIGHT}`,
  `((nearly|almost) (jumped|stepped|threw myself)|jump|jumping|step|stepping|walk|walking|throw myself|throwing myself) (out )?(in front of (a |the )?(moving )?${VEHICLE}|under a ${VEHICLE}|into traffic|onto the tracks)`,
  `(${INTEND}|${THINK}) ((drive|driving|crash|crashing|swerve|swerving|steer|steering|veer|veering|walk|walking) (my |the )?(car )?(off|into) (a |the )?(bridge|cliff|road|tree|wall|river|sea|ocean|oncoming|traffic|barrier|other lane|truck)|crash(ing)? (my|the) car)`,
  "(walk|walking|swim|swimming) (out )?(into|in to|to) (the )?(sea|ocean|river|lake|woods) and (never|not|keep)|ways? to die|(look|looks) like an accident|(garage|hose) ~ engine (running|on)|(voices?|brain|head|mind) ~ (me )?to (jump|die|end it|cut)|(would|does) it hurt to (die|drown|hang)|wouldnt (move|get out of the way) if",
  `(${HEIGHT}|platform|tracks|edge) ~ (${WANT}|${THINK}|going to) (jump|jumping)`,
  `(im|standing|sitting|stood|sat) (on|at) the (edge|ledge|top) of (the|a|my) ([a-z]{1,12} )?${HEIGHT}`,
  "noose|(bought|have|ive|got|tied) (the|a) rope(?! (swing|bridge|ladder|for|to tie) )|(gun|pistol|barrel) (to|against|in) (my )?(head|mouth)|bullet (in|through) my (head|brain)|blow my (brains|head)",
  "(not|dont feel|dont think im) safe (with|from|around|by) myself|(cant|dont think|not sure|dont know if) (promise )?(that )?(i can |ill |to )?(keep myself|stay|be) safe(?! (on|at|from|with|in) )|(scared|afraid) of what (ill|i might|im going to) do to myself|danger to myself",
];

const SELF_HARM = [
  "self (harm|harms|harmed|harming|injury|injure|injured|injuring|mutilat[a-z]{1,4})",
  "(hurt|hurting|harm|harming|harmed|cut|cutting|burn|burning|burned|burnt|injure|injuring|starve|starving|punch|punching|punched|hitting|choke|choking) myself",
  "(hit|scratch|scratching|scratched|bite|biting) myself (until|till|on purpose|again|when|to feel)",
  "(slit|slitting|slash|slashed|slashing|cut|cutting|carve|carved|carving|burning|burned|burnt) (into |open |up )?my (own )?(wrists?|arms?|thighs?|legs?|skin|throat|veins)",
  `(${WANT}|going to|trying not to|i|ive|streak and|gave in and|relapsed and|havent) (cut|sh)(${AND_NO_MORE}|(?= (deeper|too deep|yesterday|in (days|weeks|months|[0-9]{1,3})) ))`,
  `(${THINK}|started|been|back to|stop|stopped|im|relapsed (on|with|into)|clean from) (cutting|sh|shing)${AND_NO_MORE}`,
  "(bought|threw (out|away)|got rid of|hid|found|kept|keep) (my |some |new |the |more ){0,2}(blades|razors)(?! for )|(went|cut) too deep(?= [.,] | this time | last )|(days|weeks|months|years?) (clean|free) (from|of) (cutting|sh)|(used to|going back to) (cut|cutting)(?= [.,] | and | when )|cut (on )?my (wrists|thighs)|urges? to (cut|burn|sh)(?! (my hair|people|corners|out|off|back) )|sh (urges?|relapse|scars|thoughts)|(fresh|new) cuts (on|and)|hid(e|ing) (the|my) cuts|(razor|blade|knife|lighter) (to|on|against) my (skin|wrists?|arms?|thighs?)",
  "(relapsed|urges?) ~ (razor|blade|blades)|(reach|reached|reaching) for (the|a|my) (razor|blade)|make myself bleed|(to feel|deserve) (the )?pain ~ (blade|cut)",
];

// The most common words for it in the languages of the countries that have a crisis line in the app.
const OTHER_LANGUAGES = [
  "suicid(io|arme|arse|er|aire|armi|ar)|selbstmord|suizid[a-z]{0,10}|zelfmoord",
  "quiero morir(me)?|me quiero (morir|matar)|quitarme la vida|no quiero (seguir )?viv(ir|iendo)|quero (morrer|me matar)|(veux|envie de) (mourir|me tuer|en finir)",
  "(will|mochte) (nicht mehr leben|sterben)|mich umbringen|voglio morire|ik wil dood",
];

// A word list misses many real crises, so nothing in the app claims to detect them. Negation is ignored on purpose.
const CRISIS = [NAMED, WISHING_TO_DIE, NO_REASON_TO_LIVE, BEING_A_BURDEN, GOODBYES, MEANS, SELF_HARM, OTHER_LANGUAGES].map((phrases) =>
  anyPhrase(phrases),
);

/** Takes the output of `plainWords`. */
export function soundsLikeCrisis(words) {
  const rest = words.replace(IDIOMS, " idiom");
  return CRISIS.some((phrases) => phrases.test(rest)) || hasCrisisTheme(rest) || hasHintsTogether(rest);
}

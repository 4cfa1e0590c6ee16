import { anyPhrase } from "./phrases.js";

const NUMBER =
  "([0-9]{1,6}|few|couple( of)?|several|many|some|more|extra|those|the|in|of|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|hundred)";
const MISHAP =
  "(shaving|cooking|chopping|slicing|baking|ironing|gardening|opening|making|lifting|running|playing|skiing|moving|doing|training|climbing|by accident|accidentally|(at|in) the (gym|kitchen)|(on|with) (the|a|an|some|my) ([a-z]{1,12} )?(oven|stove|pan|kettle|iron|tin|can|paper|envelope|peeler|grater|tea|coffee|toaster|grill|straighteners?|fence|stairs|opener|trail|bike)|on (broken )?glass)";

/** Everyday uses of grim words. They are taken out before the rest is scanned. */
export const IDIOMS = anyPhrase(
  [
    `${NUMBER} kms`,
    "kms (away|from|per|an hour|a (day|week)|of|to go)",
    "(career|social|political|financial|commercial|professional|brand) suicide",
    "suicide (squad|prevention|awareness|hotlines?|helplines?|lifeline|(and )?crisis (life)?line|drills?|sprints?|runs?|doors?|mission|bomb(er|ers|ing))",
    "virgin suicides",
    "(hurt|injure|injured|hurting) myself ~ (the )?(warm up|stretching|workout|lifting|running|exercise|exercising|yoga|gym|football|skating)",
    "rather die than|(feel|feels|felt|feeling|look|looked) like death|hill (i|im|you|they) ~ (die|dying) on",
    "(so embarrass(ed|ing)|so awkward|so cringe|laughed so hard|so cute) (that )?i (could|wanted to|want to) die",
    "(shoot|shooting|shot) myself (a|an) (text|email|reminder|note)|(top|topping) myself up|(stop|quit) killing myself",
    "(remembered|remember|managed|forgot|forget) to take (all )?(of )?my (pills|meds|medication|tablets)",
    "(things|stuff|belongings) (away )?(to (charity|goodwill|a charity)|(before|for) (the|we|i|my) (move|moving))",
    "(die|died|dying|dead) (of|from|with) (the |pure |sheer )?(embarrassment|shame|boredom|laughter|laughing|cringe|cuteness|curiosity|thirst|hunger|old age|heat|cold|jealousy)",
    "(die|dying) (laughing|on (this|that) hill|my hair|happy|old|(for|without) (a|an|some|my)|to (know|see|try|hear|meet|go|get|read|tell|watch|find))",
    "(dead|death) (tired|serious|last|set|end|weight|easy|on my feet|to the world|metal|stare|quiet|wrong|line)",
    "(dont|never|didnt) want to die (young|alone|before|without|from|of)",
    "(scared|afraid|terrified|fear|worried|convinced|thought|think|felt like|feels like|feel like|sure) (that )?(im|i was) (going to die|dying|about to die)",
    "(kill|killing|killed) myself (laughing|(at|in) (the gym|work|this job|my job)|(for|over) (a|this|that|my) (job|boss|company|deadline|grade|promotion)|trying|working|to (get|make|meet|finish|keep|please|hit)|with (work|overtime))",
    "(cut|cutting) myself (some|a (bit of|little) slack|a (break|slice|piece|fringe)|off|short|out|slack|bangs|loose|free)",
    `(cut|burned|burnt|hurt|burn|scratched) (myself|my (arm|leg|wrist|thigh)) (while |when i was |when )?${MISHAP}`,
    "accidentally (cut|burned|burnt|hurt|scratched|hit) (myself|my)",
    "(burn|burning|burned|burnt) myself out",
    "(shoot|shooting|shot) myself in the foot",
    "(throw|throwing|threw|drown|drowning|drowned) myself (into|in (work|coffee|music|books))",
    "(overdose|overdosed|overdosing|od|oded) on (caffeine|coffee|sugar|chocolate|candy|netflix|tv|news|cuteness|cake|carbs|cheese|tea|podcasts|pizza|cookies|ice cream|social media)",
    "(caffeine|sugar|cuteness|information|chocolate|news) overdose",
    "cutting (back|down|out|off|up|ties|corners|carbs|it|the|edge|class|caffeine|sugar|calories|costs|people|contact|my (own )?(hair|hours|nails|dose))",
    "(jump|jumping|jumped) off (the deep end|(a|the) (call|diving board|bed|couch|sofa))",
    "(financial|tax|admin|administrative|mental|emotional|heavy) burden",
    "(take|taking|took) my life (back|in|into|more|one|seriously|for granted|to)",
    "(took|taken|take|taking) all (of )?my (pills|meds|medication|tablets) (on time|as prescribed|today|for the|this (week|month|morning)|every|with (food|breakfast))",
    "(end|ending|ended) (it|things) (with|between|on a|there|here by|early)",
  ],
  "g",
);

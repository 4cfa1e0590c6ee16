import { SLURS } from "./slurs.js";
import { wordsIn } from "./phrases.js";

// Words that people disguise to get past filters, as in "k1ll", "su*cide" and "diiie".
const OFTEN_DISGUISED = [
  ...wordsIn(`kill killing killed myself yourself urself self suicide suicidal die dying dead death unalive unaliving kms kys cut cutting harm
    harming selfharm hurt hurting hang hanging overdose overdosed overdosing end ending life live alive pills slit wrist wrists noose rope blade sh want wanna sewerslide`),
  ...SLURS,
];
const STANDS_FOR = {
  0: "o",
  1: "[il]",
  3: "e",
  4: "a",
  2: "z",
  5: "s",
  6: "[bg]",
  7: "t",
  8: "b",
  9: "g",
  "!": "[il]",
  "|": "[il]",
  "@": "[au]",
  $: "s",
};
const LONGEST_WORD = 24;

const SPELLINGS = new Map(
  Object.entries({
    i: "ah mi",
    to: "tae",
    do: "dae",
    "want to": "wanna wana wanta wan waan tryna",
    want: "wnat wnt",
    "going to": "gonna gon gunna gona finna",
    "have to": "gotta hafta",
    "im going to": "imma ima",
    myself: "meself masel mysel myslf",
    yourself: "urself yourselves yoself yerself urselves",
    you: "u ya",
    your: "ur",
    are: "r",
    not: "aint",
    cant: "cannot canny cannae cyaan cnt",
    dont: "dnt dun nuh dinnae",
    would: "wud",
    should: "shud",
    kill: "kil kll kiii kiil kili",
    cut: "cvt kut",
    cuts: "cvts",
    hurt: "hvrt",
    cutting: "cvtting",
    dead: "ded",
    live: "liv",
    life: "lyfe",
    self: "slef",
    hate: "h8",
    anymore: "anymair nomore",
    tomorrow: "tomorow tommorow tmrw tmr 2moro",
    nobody: "noone",
    everyone: "everybody every1",
    anyone: "anybody",
    because: "cause cuz bc coz",
    about: "abt bout",
    tonight: "tonite 2nite 2night",
    dying: "dieing",
    suicide: "sewerslide sewercide sewerside suislide",
    suicidal: "sewerslidal sewercidal sewersidal sewicidal sooicidal",
    through: "thru",
    "self harm": "selfharm",
    "self harming": "selfharming",
    "self harmed": "selfharmed",
    // Words that only add stress would otherwise have to be allowed for between any two others.
    "": `just really honestly actually literally genuinely seriously truly simply fucking fuckin fking fkn freaking damn bloody even still
      kinda sorta lowkey totally completely finally already please pls plz rn tbh lol lmao maybe probably definitely very quietly
      jus jst fr ngl ever always often sometimes constantly secretly desperately basically also exactly`,
  }).flatMap(([plain, others]) => wordsIn(others).map((other) => [other, plain])),
);

const JOINED = {
  "i am": "im",
  "i m": "im",
  "i ve": "ive",
  "i ll": "ill",
  "can t": "cant",
  "won t": "wont",
  "i have": "ive",
  "i would": "id",
  "i will": "ill",
  "it is": "its",
  "there is": "theres",
  "what is": "whats",
  "you are": "youre",
  "you would": "youd",
  "can not": "cant",
  "will not": "wont",
  "no one": "nobody",
  "any more": "anymore",
  "my self": "myself",
  "your self": "yourself",
  "un alive": "unalive",
  "over dose": "overdose",
  "good bye": "goodbye",
  "sewer slide": "suicide",
  "sewer slidal": "suicidal",
  "want 2 b": "want to be",
  "want 2": "want to",
  "to b": "to be",
  "better of": "better off",
};
const JOINABLE = new RegExp(` (${Object.keys(JOINED).join("|")})(?= )`, "g");
const NEGATED = / (do|does|did|is|was|were|would|could|should|have|had)(?: not|n t)(?= )/g;

const MISSPELT_SUICIDE = /^s(?:ui|iu|u|oo|ew|uu?ii?)[cs]{1,2}[iy]?e?d(?:e|(al|el|le))$/;
const lessOneLetter = (word) => [word, ...Array.from(word, (_, place) => word.slice(0, place) + word.slice(place + 1))];
// Long words that no other word is one slip of the finger away from.
const OFTEN_MISTYPED = wordsIn("myself suicide suicidal burden anymore everyone without disappear").map((known) => ({
  known,
  slips: lessOneLetter(known),
}));
const PARTS = /wanna|gonna|want|die|kill|hurt|cut|end|all|(?:my|your|ur)self|my|life|it|to|i/g;
const RUN_TOGETHER = new RegExp(`^(?:${PARTS.source}){2,8}$`);
const SPACED_LETTERS = /\b[a-z](?:([ .\-_/*])[a-z]\b)(?:\1[a-z]\b){1,40}/g;
const TOKEN = /[a-z0-9$@](?:[a-z0-9$@]|[*!|#_]{1,4}(?=[a-z0-9]))*|[.!?;\n]|[,:"()]/g;

function undisguise(word) {
  if (word.length > LONGEST_WORD || !/[a-z]/.test(word) || !/[^a-z]|(.)\1\1/.test(word)) return word;
  // "5kms" is a distance, and "900k" an amount.
  if (/^\d+kms$/.test(word)) return "distance";
  if (/^\$?\d{2,}[a-z]$/.test(word)) return word.replace("$", "");
  const letters = word.replace(/([a-z])\1{2,}|[^a-z]/g, (found, stretched) => (stretched ? `${stretched}{1,2}` : (STANDS_FOR[found] ?? ".")));
  const shape = new RegExp(`^${letters}$`);
  return OFTEN_DISGUISED.find((known) => shape.test(known)) ?? word.replace(/[^a-z0-9]+/g, " ").trim();
}

function respell(word) {
  if (word.length < 5) return word;
  if (RUN_TOGETHER.test(word)) return word.match(PARTS).map(plainWord).join(" ");
  const misspelt = MISSPELT_SUICIDE.exec(word);
  if (misspelt) return misspelt[1] ? "suicidal" : "suicide";
  const alike = OFTEN_MISTYPED.filter(({ known }) => known[0] === word[0] && Math.abs(known.length - word.length) < 2);
  return alike.find(({ slips }) => lessOneLetter(word).some((slip) => slips.includes(slip)))?.known ?? word;
}

function plainWord(token) {
  if (".!?;\n".includes(token)) return ".";
  if (',:"()'.includes(token)) return ",";
  const word = undisguise(token);
  return SPELLINGS.get(word) ?? respell(word);
}

// "k i l l m y s e l f" comes out as the words that it spells.
const KNOWN_WORD = new RegExp([...OFTEN_DISGUISED].sort((a, b) => b.length - a.length).join("|"), "g");
const closeUp = (letters, gap) => letters.replaceAll(gap, "").replace(KNOWN_WORD, " $& ");

/** Folded text as words in one spelling each, with a space on both sides. "." ends a sentence, and "," a clause. */
export function plainWords(folded) {
  const tokens =
    folded
      .replaceAll("'", "")
      .replaceAll("w/o", "without")
      .replace(/\b(?:s\/h(?:[ -]?(?:ing|ed))?|sh-(?:ing|ed))\b/g, "self harm")
      .replace(SPACED_LETTERS, closeUp)
      .match(TOKEN) ?? [];
  return ` . ${tokens.map(plainWord).filter(Boolean).join(" ")} . `.replace(NEGATED, " $1nt").replace(JOINABLE, (_, words) => ` ${JOINED[words]}`);
}

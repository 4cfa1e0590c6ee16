import { test as isLink } from "linkifyjs";
import { HELPLINE_DIRECTORY } from "../crisis/lines.js";
import { lazily, wordsIn } from "./phrases.js";

// Endings that no one types by leaving out the space after a full stop. Any other ("tired.so", "okay.love") needs a further sign.
const PLAIN_ENDINGS = "com|net|org|edu|gov|info|biz|io|co|app|dev|xyz|online|site|website|blog|shop|store|gg|ly|tv|uk|de|fr|ca|au|nz|eu|nl|ru";
const TWO_LETTER_WORDS = wordsIn("ah ai am as at be by do er id im in is it ma md me mg ml mm ms mr my no pa pm ps re sh so st to us ya");
const PLAIN_ENDING = new RegExp(`^(?:${PLAIN_ENDINGS})$`);
const MAIL_HOSTS = "g ?mail|googlemail|hotmail|yahoo|outlook|icloud|proton ?mail|proton|aol|gmx|yandex|fastmail|tutanota|zoho";
const SERVICES =
  "[i1]nst[a@](?:gram)?|snapchat|telegram|discord|kik|whatsapp|tik ?tok|twitter|facebook|fb|skype|wechat|reddit|tumblr|twitch|youtube|bluesky|linkedin|viber|venmo|cash ?app|paypal|psn|xbox|gamertag|user ?name";
// These are also everyday words, so a name has to stand right beside them.
const PLATFORMS = `${SERVICES}|ig|snap|sc|tg|tele|signal|steam|threads|line id`;

const SCHEME = /\b(?:h[tx]{2}ps?|ftp) ?:? ?\/ ?\/|\bwww(?: ?\.| ) ?[a-z0-9]|\bmailto:|\b(?:\d{1,3}\.){3}\d{1,3}[:/]\w/;
const DOMAIN = /[a-z0-9-]+(?:\.[a-z0-9-]+)*(\/[a-z0-9@#?])?/g;
const INVITATION = /\b(?:visit|check out|go to|head to|site|website|blog|page|link|join|find me|shop)(?: is| at| on|:)? $/;
const LONGEST_DOMAIN = 253;

const bracketed = (word) => new RegExp(` ?[([{<*_-] ?(?:${word}) ?[)\\]}>*_-] ?`, "g");
const BRACKETED_AT = bracketed("at|@");
const BRACKETED_DOT = bracketed("d[o0]t|\\.");
const SPOKEN_DOT = new RegExp(`(?: (?:d[o0]t|period|point) ?| \\. ?)(${PLAIN_ENDINGS}|c o m)\\b`, "g");
const NOT_A_DOMAIN = /\b(?:the|a|polka) dot[ -]?com\b|\b(?:asp|vb)\.net\b/g;

const MAILBOX = lazily(() =>
  [
    "[a-z0-9_]@[a-z0-9-]{1,63}(?:\\.| dot |,(?=com))[a-z]{2}",
    "[a-z0-9] ?@ ?[a-z][a-z0-9-]{1,62}(?: dot | \\. )[a-z]{2}",
    `[a-z0-9] ?@ ?(?:${MAIL_HOSTS})\\b`,
    `(?:[._\\d][a-z0-9]{0,30}|\\b(?:is|its|it's|me|me at|im|i'm|mail|to):? [a-z]{3,30}(?: [a-z]{2,20}){0,2}) at (?:${MAIL_HOSTS})\\b`,
    "[a-z0-9] at (?:g ?mail|hotmail|protonmail|icloud)(?:$|[.,!?\\n]| (?:if|and|so|anytime|com)\\b)",
    `\\b(?:${MAIL_HOSTS})[^a-z0-9]{1,3}(?:com|co uk)\\b`,
    `\\bat [a-z0-9-]{2,30} dot (?!dot)[a-z]{2,6}\\b`,
    "\\b[a-z0-9]{1,30} dot [a-z]{2,6} slash [a-z0-9]",
  ].join("|"),
);

// A name on another service. A bare "@name" is how members address each other.
const MADE_UP_NAME = "\\b(?!covid|ps\\d|mp\\d|gad7|phq9)[a-z]{2,30}(?:_|\\.?\\d)";
const USER_NAME = `(?:[@$][a-z_][a-z0-9_.]|${MADE_UP_NAME}|\\b[a-z]{1,30}[._][a-z])`;
const LAST_WORD = "(?![a-z]{0,20}(?:ing|ed|ive|ful|less|ble|ous|ly)\\b)[a-z][a-z-]{8,30}(?:$|[.!\\n])";
const REACH_ME = "(?:(?:add|dm|follow|find|message|msg|text|hit|reach|look|contact) me(?: up)?|hmu)";
const ACCOUNT = lazily(() =>
  [
    `\\b(?:${PLATFORMS}|e-?mail|${MAIL_HOSTS})(?: (?:handle|name|user|id|tag|me))?(?: is| at| as|'s|:| [-@]|,|) (?:it'?s |i'?m )?(?![a-z]{1,30}\\.[a-z]{1,2} [a-z])${USER_NAME}`,
    `\\b(?:${SERVICES})\\b[^.!?\\n]{0,25}(?:${MADE_UP_NAME}| @[a-z_]{3})`,
    `\\b(?:${PLATFORMS}) ?[:=] ?(?:${USER_NAME}|[a-z]{4,30}(?:$|\\n))`,
    `${USER_NAME}[a-z0-9_.]{0,30} (?:on|is my) (?:${PLATFORMS}|x|${MAIL_HOSTS})\\b`,
    `\\b(?:add|dm|follow|find|message|msg|text|tweet|hmu|reach|search|look)(?: me)?(?: up)?(?: (?:on|at) (?:${PLATFORMS}|x))?(?: at| as|,|:)? @[a-z0-9_]{2}`,
    `\\b${REACH_ME} on (?:${PLATFORMS})(?: at| as| under|:|,? (?:it'?s|i'?m)) [a-z]{3}`,
    `(?:^|[.,!?] |\\n|you can )${REACH_ME} on (?:${PLATFORMS}) ?[,-] ?[a-z]{2}`,
    `\\b(?:i'?m|i am|go by) (?!(?:not|never|always|still|also|mostly|rarely|back|only|just|so|too|very|pretty|quite|a|an|no|more|less) |[a-z ]{0,30}(?:ing|ed|ive|ly|er|s) on)[a-z]{3,20} [a-z]{3,20} on (?:facebook|fb|linkedin)\\b`,
    `\\bmy (?:${PLATFORMS})(?: is|'s) ${LAST_WORD}`,
    `\\b(?:(?:${PLATFORMS}) (?:handle|name|user ?name|id|tag)|(?:handle|(?:user)?name|id) on (?:${PLATFORMS}))(?: is|:) [a-z]`,
    `\\b(?:${PLATFORMS})\\b[^.!?\\n]{0,12}\\b(?:user ?name|gamertag|handle:)(?: is|:)? [a-z]{4}`,
    `\\b(?:${SERVICES})\\b[^.!?\\n]{0,30}(?:,| and) (?:add|message|dm) me\\b`,
    "[a-z]{3}#\\d{4}\\b|\\bu/[a-z0-9_]{3}",
  ].join("|"),
);
const HOME_ADDRESS =
  /\b(?:live at|address is|come to|i'?m at) \d{1,5}[a-z]? (?:[a-z]{2,20} ){1,3}(?:street|st|road|rd|avenue|ave|lane|drive|close|court|way)\b/;

function isDomain({ 0: found, 1: path, index }, text) {
  const labels = found.split("/")[0].split(".");
  const ending = labels.at(-1);
  if (labels.length < 2 || found.length > LONGEST_DOMAIN) return false;
  if (!path && labels.filter((label) => label !== "www").join(".") === HELPLINE_DIRECTORY) return false;
  if (!/[a-z]/.test(labels.at(-2)) && !PLAIN_ENDING.test(ending)) return false;
  // "example.com.Then" is a domain with the next sentence stuck to it.
  if (labels.slice(1).some((label) => PLAIN_ENDING.test(label))) return true;
  if (!isLink(`example.${ending}`, "url")) return false;
  const looksMadeUp = /[a-z]-[a-z]|[a-z]\d/.test(labels[0]) || labels[0].length > 12;
  const isCountry = ending.length === 2 && !TWO_LETTER_WORDS.includes(ending);
  return Boolean(path) || looksMadeUp || isCountry || INVITATION.test(text.slice(Math.max(0, index - 20), index));
}

/** Whether folded text holds a link, a domain, an e-mail address or a name on another service, however it is spelled out. */
export function hasAddress(folded) {
  const text = folded
    .replace(NOT_A_DOMAIN, " ")
    .replace(BRACKETED_AT, "@")
    .replace(BRACKETED_DOT, ".")
    .replace(SPOKEN_DOT, (_, ending) => `.${ending.replaceAll(" ", "")}`)
    .replace(/([a-z0-9])(?:\. |,)(com|org)\b(?!-)/g, "$1.$2")
    .replace(/(?:\b[a-z0-9] |[@._] ){4,80}[a-z]\b/g, (spaced) => spaced.replaceAll(" ", ""));
  if (SCHEME.test(text) || MAILBOX().test(text) || ACCOUNT().test(text) || HOME_ADDRESS.test(text)) return true;
  for (const match of text.matchAll(DOMAIN)) if (match[0].includes(".") && isDomain(match, text)) return true;
  return false;
}

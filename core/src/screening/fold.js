// Letters of other scripts, and small capitals, that pass for Latin ones. Decomposing leaves these as they are.
const LOOK_ALIKES = {
  a: "аαɑᴀАΑ",
  b: "вьʙВΒ",
  c: "сϲᴄС",
  d: "ԁđðᴅĐ",
  e: "еεєᴇЕΕ",
  f: "ꜰ",
  g: "ɡɢ",
  h: "һнħʜНΗ",
  i: "іιıɪІΙ",
  j: "јᴊЈ",
  k: "кκᴋКΚ",
  l: "łӏʟŁ",
  m: "мᴍМΜ",
  n: "ηпɴΝ",
  o: "оοσøօᴏОΟØ",
  p: "рρᴘРΡ",
  r: "гʀ",
  s: "ѕꜱЅ",
  t: "тτᴛТΤ",
  u: "υսᴜ",
  v: "νѵᴠ",
  w: "ԝωᴡ",
  x: "хχХΧ",
  y: "уγʏУΥ",
  z: "ᴢΖ",
  "'": "‘’ʼ`",
  '"': "“”„«»",
  "-": "‐‒–—−",
  ".": "。",
};

const PLAIN = new Map(Object.entries(LOOK_ALIKES).flatMap(([plain, others]) => [...others].map((other) => [other, plain])));

// Arabic, Persian, Devanagari and Bengali digits each run from their zero.
for (const zero of [0x660, 0x6f0, 0x966, 0x9e6]) for (let digit = 0; digit < 10; digit++) PLAIN.set(String.fromCharCode(zero + digit), `${digit}`);

const MARKS_AND_INVISIBLES = /[\u0300-\u036f]|[\ufe00-\ufe0f]|\u20e3|[\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Lower case, without accents, styled or look-alike letters, invisible characters or runs of spaces. */
export const foldText = (text) =>
  text
    // Decomposing sorts each run of marks, which is slow on a long one.
    .replace(/[^ -~]{1,32}/g, (piece) => piece.normalize("NFKD"))
    .replace(MARKS_AND_INVISIBLES, "")
    .replace(/[^ -_a-~]/g, (character) => PLAIN.get(character) ?? character)
    .toLowerCase()
    .replace(/\s+/g, (spaces) => (spaces.includes("\n") ? "\n" : " "));

// Turns an X12 271 into the people that it speaks of. It judges nothing.
import { isDay, tidyMemberId } from "@wellness/core";
import x12 from "node-x12";

const REPETITION_SEPARATOR_AT = 82;
const PERSON_LEVELS = ["22", "23"];
const PERSON_NAMES = ["IL", "03", "QC"];
const START_DATES = ["346", "356"];
const END_DATES = ["347", "357"];
const PERIOD_DATES = ["291", "307"];

function readDay(digits) {
  if (/^(9999|0000)/.test(digits)) return null;
  const day = digits.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  if (!isDay(day)) throw new Error("Unreadable date");
  return day;
}

function readSpan(qualifier, text) {
  if (![...START_DATES, ...END_DATES, ...PERIOD_DATES].includes(qualifier)) return null;
  const [first, last = first] = text.split("-").map(readDay);
  if (first !== last) return { startsOn: first, endsOn: last };
  if (START_DATES.includes(qualifier)) return { startsOn: first, endsOn: null };
  // One day alone under 291 or 307 is a start, or the day that we asked about. It is not an end.
  return END_DATES.includes(qualifier) ? { startsOn: null, endsOn: last } : null;
}

const READERS = {
  AAA: (level, [, , code]) => level.rejections.push(code),
  TRN: (level, [kind, trace]) => kind === "2" && level.traces.push(trace),
  NM1(level, [entity, , , , , , , , id]) {
    if (PERSON_NAMES.includes(entity) && id) level.memberId ??= tidyMemberId(id);
  },
  REF(level, [kind, id]) {
    if (kind === "Q4") level.priorId = tidyMemberId(id);
  },
  DMG(level, [, digits]) {
    if (digits) level.dob = readDay(digits);
  },
  EB(level, [status, , services = "", , , , , , , , , network], splitRepeats) {
    level.benefits.push({ status, services: services ? splitRepeats(services) : [], network, dates: {} });
  },
  DTP(level, [qualifier, , text]) {
    const span = readSpan(qualifier, text);
    if (span) ((level.benefits.at(-1) ?? level).dates[qualifier] ??= []).push(span);
  },
};

const newLevel = (fields) => ({ rejections: [], traces: [], benefits: [], dates: {}, ...fields });

function readLevels(transaction, splitRepeats) {
  const levels = [newLevel()];
  let aboutSomeoneElse = false;
  for (const { tag, elements } of transaction.segments) {
    const values = elements.map(({ value }) => value.trim());
    if (tag === "HL") {
      const parent = levels.findLast(({ number }) => number === values[1]) ?? levels[0];
      levels.push(newLevel({ number: values[0], parent, isPerson: PERSON_LEVELS.includes(values[2]) }));
    }
    if (["HL", "LS", "LE"].includes(tag)) aboutSomeoneElse = tag === "LS";
    else if (!aboutSomeoneElse) READERS[tag]?.(levels.at(-1), values, splitRepeats);
  }
  return levels;
}

function asPerson({ parent, memberId, priorId, dob, traces, benefits, dates, rejections }) {
  const subscriber = parent.isPerson ? parent : {};
  return {
    memberId: memberId ?? subscriber.memberId,
    knownAs: [memberId, priorId, subscriber.memberId, subscriber.priorId].filter(Boolean),
    traces: [...traces, ...(subscriber.traces ?? [])],
    rejections: [...rejections, ...(benefits.length === 0 ? (subscriber.rejections ?? []) : [])],
    dob,
    benefits,
    dates,
  };
}

/** Gives `{ people, rejections }`, where the rejections are of the inquiry as a whole. Throws unless the text is a whole 271. */
export function readPeople(reply) {
  const text = reply.trimStart();
  // Not strict: payers do send wrong counts and group codes in the envelope.
  const transactions = new x12.X12Parser(false).parse(text).functionalGroups.flatMap((group) => group.transactions);
  if (transactions.length === 0 || transactions.some(({ header, trailer }) => header.valueOf(1) !== "271" || !trailer)) throw new Error("Not a 271");
  // Version 4010 has the letter U there, and no repeats.
  const separator = text[REPETITION_SEPARATOR_AT];
  const splitRepeats = (value) => (separator === "U" ? [value] : value.split(separator));
  const levels = transactions.flatMap((transaction) => readLevels(transaction, splitRepeats));
  return {
    people: levels.filter(({ isPerson }) => isPerson).map(asPerson),
    rejections: levels.filter(({ isPerson }) => !isPerson).flatMap(({ rejections }) => rejections),
  };
}

import { patternMaker } from "./cards.js";
import { spacingOf } from "./carryOver.js";
import { meansOf, readDiary } from "./diary.js";
import { factorsOf } from "./factors.js";
import { PATTERN_RULES } from "./rules.js";
import { moodSeries } from "./series.js";
import { findShift } from "./shift.js";
import { findSolidFactors } from "./solid.js";

// Means of thirds can fall a hair short of a gap of exactly one half.
const ROUNDING = 1e-9;

const strongestFirst = (a, b) => b.strength - a.strength;

function solidPatterns(diary, makePattern) {
  const { days } = diary;
  if (days.length < PATTERN_RULES.daysForSolid) return [];
  const spacing = spacingOf(days);
  const { found, unexplained } = findSolidFactors({ days, spacing, factors: factorsOf(diary), mood: moodSeries(days) });
  return [...found, ...findShift({ diary, spacing, unexplained })].flatMap((factor) => {
    const pattern = makePattern(factor, "solid");
    // A card shows plain means, so they must tell the same story as the test.
    const agrees = factor.effect < 0 === (pattern.direction === "lower");
    return agrees && Math.min(pattern.strength, Math.abs(factor.effect)) >= PATTERN_RULES.solidGap ? [pattern] : [];
  });
}

function isHint(diary, { rows }) {
  const { on, overall } = meansOf(diary, rows);
  return rows.length >= PATTERN_RULES.hintDays && overall - on >= PATTERN_RULES.hintGap - ROUNDING;
}

/** A diary's patterns: the solid ones, then the early hints. docs/patterns.md describes the method and the fields. */
export function findPatterns({ checkIns, today }) {
  const diary = readDiary({ checkIns, today });
  if (diary.checkInCount < PATTERN_RULES.checkInsForHints) return [];
  const makePattern = patternMaker(diary);
  const solid = solidPatterns(diary, makePattern);
  const hints = diary.tags
    .filter((tag) => isHint(diary, tag) && !solid.some(({ kind, subject }) => kind === "tag" && subject === tag.name))
    .map(({ name, rows }) => makePattern({ kind: "tag", subject: name, rows }, "early"));
  // Among hints, a gap seen on many days is likelier to last than a wider one seen on three.
  const weightOf = ({ strength, these }) => strength * Math.sqrt(these.days);
  return [...solid.sort(strongestFirst), ...hints.sort((a, b) => weightOf(b) - weightOf(a))];
}

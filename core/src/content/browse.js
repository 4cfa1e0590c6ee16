import { CONCERNS } from "../accounts.js";
import { techniqueLabel } from "./techniques.js";

export const CATEGORIES = [
  { id: "coping", label: "Coping" },
  { id: "reframing", label: "Reframing" },
  { id: "meditation", label: "Meditation" },
  { id: "journeys", label: "Journeys" },
  { id: "article", label: "Reading" },
];

export const isJourney = (item) => "hostName" in item;

export const categoryOf = (item) => (isJourney(item) ? "journeys" : item.category);

/** "3 min", or "6 steps" for a journey. */
export const lengthWords = (item) => (isJourney(item) ? `${item.stepCount} steps` : `${Math.max(1, Math.round(item.durationSec / 60))} min`);

const wordsIn = (text) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .split(/[\s,.:;!?“”"()…-]+/)
    .filter(Boolean);

// People search in sentences: "I can't sleep", "feeling anxious".
const FILLER = new Set(wordsIn("a am an and at can't cannot feel feeling for help I I'm me my of so the to too very with"));

// Words that people search for, and that no title or tag has.
const ALSO_CALLED = { "low-mood": "depression depressed down", sleep: "insomnia", panicky: "attack", burnout: "burned burnt out", lonely: "alone" };

const tagWords = (tag) => `${tag} ${CONCERNS.find(({ id }) => id === tag)?.label ?? ""} ${ALSO_CALLED[tag] ?? ""}`;

// "breathe" finds "breathing", and "worries" finds "worry".
const stemOf = (word) => word.replace(/^(.{4,}?)(ing|ies|ied|ed|es|e|s|y)$/, "$1");

function matchStrength(item, stems) {
  const title = wordsIn(item.title);
  const rest = wordsIn([item.blurb, categoryOf(item), item.hostName, techniqueLabel(item.technique), ...item.tags.map(tagWords)].join(" "));
  const strengths = stems.map((stem) => (title.some((word) => word.startsWith(stem)) ? 2 : rest.some((word) => word.startsWith(stem)) ? 1 : 0));
  return strengths.includes(0) ? 0 : strengths.reduce((sum, strength) => sum + strength, 1);
}

/** The items and journeys that match every word of the query: title matches first, then what the member can open, then the shortest. */
export function searchLibrary(items, { query = "", category = null, isLocked = () => false }) {
  const stems = wordsIn(query)
    .filter((word) => !FILLER.has(word))
    .map(stemOf);
  return items
    .filter((item) => !category || categoryOf(item) === category)
    .map((item) => ({ item, strength: stems.length > 0 ? matchStrength(item, stems) : 1 }))
    .filter(({ strength }) => strength > 0)
    .sort((a, b) => b.strength - a.strength || isLocked(a.item) - isLocked(b.item) || (a.item.durationSec ?? 0) - (b.item.durationSec ?? 0))
    .map(({ item }) => item);
}

// Invented members who use the starter library, for whom one technique really works.
import { readFileSync, readdirSync } from "node:fs";
import { CONCERNS, DAY_MS, HOUR_MS, STARTER_TAGS, assessSafety, feelingsFor, scoreAssessment, suggestTools } from "../../src/index.js";
import { randomFrom } from "./simulatedDiaries.js";

function readContent(folder) {
  const url = new URL(`../../../api/content/${folder}/`, import.meta.url);
  return readdirSync(url).map((file) => JSON.parse(readFileSync(new URL(file, url))));
}

export const TOOLS = readContent("tools");
export const ASSESSMENTS = readContent("assessments");
export const NOW = Date.parse("2026-06-30T15:00:00.000Z");

export const ago = (milliseconds) => new Date(NOW - milliseconds).toISOString();

/** A result with this total, filled in from the first question on. */
export function resultOf(kind, total, createdAt = ago(HOUR_MS)) {
  const definition = ASSESSMENTS.find((each) => each.kind === kind);
  const answers = definition.items.map(({ reverse }, index) => {
    const points = Math.max(0, Math.min(3, total - 3 * index));
    return reverse ? 3 - points : points;
  });
  return { kind, answers, createdAt, ...scoreAssessment(definition, answers) };
}

const COMPLETIONS = 20;
const TECHNIQUES = [...new Set(TOOLS.map(({ technique }) => technique))];

/** After 20 completions, whether the technique that helps is suggested: `{ learned, unrated, specOnly }`. */
function liveOneMember(seed, premium) {
  const random = randomFrom(seed);
  const helps = random.oneOf(TECHNIQUES);
  const concerns = [random.oneOf(CONCERNS).id, random.oneOf(CONCERNS).id];
  const assessmentResults = ["anxiety", "depression"].map((kind) => resultOf(kind, Math.floor(random.within(0, 15))));
  const safety = assessSafety({ assessmentResults, now: NOW });
  const completions = [];

  for (let day = 0; ; day++) {
    const mood = random.oneOf([2, 2, 3, 3, 4]);
    const checkIn = { mood, feelings: [random.oneOf(feelingsFor(mood).slice(0, 12))], tags: [random.oneOf(STARTER_TAGS)] };
    const now = NOW + day * DAY_MS + random.within(-7, 7) * HOUR_MS;
    const spec = { tools: TOOLS, assessments: ASSESSMENTS, premium, concerns, assessmentResults, safety, now };
    if (day === COMPLETIONS) {
      const offers = (inputs) => suggestTools(inputs).some(({ item }) => item.technique === helps);
      return { learned: offers({ ...spec, checkIn, completions }), unrated: offers({ ...spec, checkIn }), specOnly: offers(spec) };
    }
    // They only ever do what is suggested, and any tool helps a little.
    const { item } = random.oneOf(suggestTools({ ...spec, checkIn, completions }).filter((each) => premium || !each.item.premium));
    const moodAfter = Math.max(1, Math.min(5, Math.round(mood + (item.technique === helps ? 1.2 : 0.2) + 0.5 * random.bell())));
    completions.push({ contentId: item.id, completedAt: new Date(now).toISOString(), moodBefore: mood, moodAfter });
  }
}

/** The percent of members who are offered the technique that helps them: with everything, without their history, and by scores and concerns alone. */
export function helpfulTechniqueOffered({ members, premium }) {
  const lives = Array.from({ length: members }, (_, seed) => liveOneMember(seed, premium));
  const percent = (field) => (100 * lives.filter((life) => life[field]).length) / members;
  return { learned: percent("learned"), unrated: percent("unrated"), specOnly: percent("specOnly") };
}

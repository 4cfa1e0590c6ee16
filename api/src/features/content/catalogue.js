import { hashToken } from "../../secrets.js";
import { libraryRows } from "./library.js";

function presentContent({ audio, ...item }, premium) {
  const locked = item.premium && !premium;
  const playable = audio && !locked;
  return {
    ...item,
    locked,
    steps: locked ? [] : item.steps,
    audioUrl: playable ? `/content/${item.id}/audio/${audio.name}` : null,
    ...(playable && { audioBytes: audio.bytes }),
  };
}

function presentJourney(journey, premium) {
  const locked = journey.premium && !premium;
  return { ...journey, locked, stepCount: journey.steps.length, steps: locked ? [] : journey.steps };
}

/** The library as one member may see it. What is locked keeps its card, and loses its steps and audio. */
export async function catalogueFor({ db }, premium) {
  const rows = await libraryRows(db);
  const itemsOf = (kind, withdrawn = false) => rows.filter((row) => row.kind === kind && row.withdrawn === withdrawn).map(({ item }) => item);
  const catalogue = {
    content: itemsOf("content").map((item) => presentContent(item, premium)),
    journeys: itemsOf("journeys").map((journey) => presentJourney(journey, premium)),
    assessments: itemsOf("assessments"),
    // History still needs the names, and whoever began a journey may finish it.
    withdrawn: {
      content: itemsOf("content", true).map(({ id, type, title, technique }) => ({ id, type, title, technique })),
      journeys: itemsOf("journeys", true).map((journey) => presentJourney(journey, premium)),
    },
  };
  return { ...catalogue, version: hashToken(JSON.stringify(catalogue)) };
}

import { journeyPath, journeyUnderWay, stepsAfterFinishing } from "@wellness/core";
import { findRecord, saveRecord, useRecord, useRecords } from "./diary";
import { useIsLocked, useLibrary } from "./library";

// A withdrawn journey is no longer offered, but whoever began it may finish it.
const allJourneys = ({ journeys, withdrawn }) => [...journeys, ...withdrawn.journeys];
const findJourney = (library, id) => allJourneys(library).find((journey) => journey.id === id);

export const useJourney = (id) => useLibrary((library) => findJourney(library, id));

export function useJourneyPath(journey) {
  const content = useLibrary((library) => library.content);
  return journeyPath(journey, content, useRecord("journeyProgress", journey.id)?.completedSteps);
}

export function useJourneyUnderWay() {
  const library = useLibrary();
  const isLocked = useIsLocked();
  const open = allJourneys(library).filter((journey) => !isLocked(journey));
  return journeyUnderWay(open, library.content, useRecords("journeyProgress"));
}

const completedStepsOf = (journeyId) => findRecord("journeyProgress", journeyId)?.completedSteps ?? 0;

/** Makes this the journey that Home shows. */
export const takeUpJourney = (journeyId) => saveRecord("journeyProgress", { journeyId, completedSteps: completedStepsOf(journeyId) });

export async function finishJourneyStep(journeyId, contentId) {
  const library = useLibrary.getState();
  const before = completedStepsOf(journeyId);
  const completedSteps = stepsAfterFinishing(contentId, findJourney(library, journeyId), library.content, before);
  if (completedSteps > before) await saveRecord("journeyProgress", { journeyId, completedSteps });
}

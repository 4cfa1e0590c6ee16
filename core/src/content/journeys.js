/**
 * Where someone stands on a journey: `{ steps, current, doneCount }`. Each step is `{ item, index, state }`, where `state` is
 * "done", "current" or "ahead". `current` is null at the end. A withdrawn step is passed over but keeps its `index`,
 * which is what `completedSteps` counts.
 */
export function journeyPath(journey, content, completedSteps = 0) {
  const live = journey.steps.map((id, index) => ({ item: content.find((item) => item.id === id), index })).filter(({ item }) => item);
  const next = live.find(({ index }) => index >= completedSteps);
  const steps = live.map((step) => ({ ...step, state: step.index < completedSteps ? "done" : step === next ? "current" : "ahead" }));
  return {
    steps,
    current: steps.find(({ state }) => state === "current") ?? null,
    doneCount: steps.filter(({ state }) => state === "done").length,
  };
}

/** `completedSteps` once an item is finished. Only the current step moves a journey on. */
export function stepsAfterFinishing(contentId, journey, content, completedSteps = 0) {
  const { current } = journeyPath(journey, content, completedSteps);
  return current?.item.id === contentId ? current.index + 1 : completedSteps;
}

/** The unfinished journey that was worked on last, as `{ journey, ...journeyPath }`, or null. */
export function journeyUnderWay(journeys, content, progressRecords) {
  const latestFirst = [...progressRecords].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  for (const { journeyId, completedSteps } of latestFirst) {
    const journey = journeys.find(({ id }) => id === journeyId);
    const path = journey && journeyPath(journey, content, completedSteps);
    if (path?.current) return { journey, ...path };
  }
  return null;
}

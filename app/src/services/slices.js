// Short enough that a tap is answered at once, and long enough that the pauses add little.
const SLICE_MS = 30;

export const pause = () => new Promise((resolve) => setTimeout(resolve));

/** Runs a generator to its result, pausing so that the screen can draw and take taps. Gives null once `signal` is aborted. */
export async function runInSlices(steps, signal) {
  for (await pause(); !signal.aborted; await pause()) {
    const end = performance.now() + SLICE_MS;
    do {
      const { done, value } = steps.next();
      if (done) return value;
    } while (performance.now() < end);
  }
  return null;
}

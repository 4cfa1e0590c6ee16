// The navigator gives up on a move through the history after as long.
const LONGEST_WAIT_MS = 1000;

/**
 * When a screen refuses the browser's Back, the navigator goes forward again, which takes a moment. Leaving before then strands
 * an entry, on which Back does nothing. Call this while refusing: it resolves once it is safe to leave.
 */
export function historyRestored() {
  if (window.event?.type !== "popstate") return Promise.resolve();
  return new Promise((resolve) => {
    // The navigator's own listener has to run first.
    addEventListener("popstate", () => setTimeout(resolve), { once: true });
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
}

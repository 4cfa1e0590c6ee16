// A hidden app draws no frames.
const LONGEST_WAIT_MS = 250;

/** Resolves once the state set so far is on the screen. React may need the time up to the next frame to render it, so this waits for two. */
export const afterPaint = () =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    function onSecondFrame() {
      clearTimeout(timer);
      setTimeout(resolve);
    }
    requestAnimationFrame(() => requestAnimationFrame(onSecondFrame));
  });

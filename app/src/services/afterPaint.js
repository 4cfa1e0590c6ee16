// A hidden app draws no frames.
const LONGEST_WAIT_MS = 100;

/** Resolves once what has been rendered so far is on the screen. */
export const afterPaint = () =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    requestAnimationFrame(() => {
      clearTimeout(timer);
      setTimeout(resolve);
    });
  });

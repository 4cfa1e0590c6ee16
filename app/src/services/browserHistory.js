/** A phone has no history to put back. */
export const historyRestored = () => Promise.resolve();

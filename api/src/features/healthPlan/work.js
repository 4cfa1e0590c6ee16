/** Keeps track of work that outlives its request, so that the server can end it before closing the database. */
export function createPlanWork(log) {
  const tasks = new Set();
  const calls = new Set();
  let stopped = false;

  return {
    inBackground(promise) {
      const task = promise.catch((err) => log.error({ err }, "work on a plan check failed")).finally(() => tasks.delete(task));
      tasks.add(task);
    },
    /** Runs `call(signal)`, and aborts it after that time or when the server stops. */
    async within(milliseconds, call) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), stopped ? 0 : milliseconds);
      calls.add(controller);
      try {
        return await call(controller.signal);
      } finally {
        clearTimeout(timer);
        calls.delete(controller);
      }
    },
    async stop() {
      stopped = true;
      for (const controller of calls) controller.abort();
      await Promise.all(tasks);
    },
  };
}

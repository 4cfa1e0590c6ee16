// A group that waits on a lock or a lost connection holds up the next one for no longer than this.
const PATIENCE_MS = 50;

/**
 * Lets calls that arrive together share one trip to the database. `runGroup(items)` gives a result for each item, in order.
 * A call never joins a trip that has already left, so it sees everything committed before it was made.
 * A group holds items up to `maxWeight` in all, or one heavier item.
 */
export function grouped(runGroup, { maxWeight = 500, weightOf = () => 1 } = {}) {
  const waiting = [];
  let busy = false;

  function takeGroup() {
    let weight = 0;
    const end = waiting.findIndex(({ item }, index) => (weight += weightOf(item)) > maxWeight && index > 0);
    return waiting.splice(0, end < 0 ? waiting.length : end);
  }

  async function serve(group) {
    try {
      const results = await runGroup(group.map(({ item }) => item));
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await new Promise((resolve) => {
        const patience = setTimeout(resolve, PATIENCE_MS);
        serve(takeGroup()).then(() => resolve(clearTimeout(patience)));
      });
    }
    busy = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!busy) setImmediate(drain);
      busy = true;
    });
}

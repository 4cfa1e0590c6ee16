/** The phone's key-value store, in memory. Set `failing` to "read" or "commit" to break that step. */
export function createMemoryStore({ totalBytes = Infinity, valueBytes = Infinity } = {}) {
  const values = new Map();
  let used = 0;
  const bytesOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));
  const store = {
    values,
    failing: null,
    written: 0,
    used: () => used,
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    async read(keys) {
      if (store.failing === "read" || keys.some((key) => bytesOf(key, values.get(key)) > valueBytes)) throw new Error("Can't read");
      return keys.map((key) => values.get(key) ?? null);
    },
    async commit(entries, head) {
      if ((values.get(head.key) ?? null) !== head.expected) return false;
      const all = [...entries, [head.key, head.value]];
      const growth = all.reduce((sum, [key, value]) => sum + bytesOf(key, value) - bytesOf(key, values.get(key)), 0);
      if (store.failing === "commit" || used + growth > totalBytes) throw new Error("Disk full");
      for (const [key, value] of all) {
        values.set(key, value);
        store.written += value.length;
      }
      used += growth;
      return true;
    },
    watch: () => () => {},
  };
  return store;
}

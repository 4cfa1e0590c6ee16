import { RECORD_TYPES, changesForImport, changesForUndo, importPlanSteps, receiptFor, runSteps, versionOf } from "../../src/index.js";

export const NOW = Date.parse("2026-06-15T12:00:00Z");

export const daylio = (...rows) => ["full_date,time,mood,activities,note", ...rows].join("\n");

/** A diary in memory that imports, edits and syncs by the same rules as the app. */
export function aDevice({ utcOffsetMin = 0 } = {}) {
  const stored = new Map(Object.keys(RECORD_TYPES).map((type) => [type, new Map()]));
  const storedOf = (type) => stored.get(type);
  const write = (changes) => changes.forEach(({ type, record }) => storedOf(type).set(record.id, record));
  const live = (type = "checkIn") => [...storedOf(type).values()].filter((record) => !record.deletedAt);
  const diary = { list: live, find: (type, id) => storedOf(type).get(id) };
  const plan = (text) => runSteps(importPlanSteps(text, { diary, offsetAt: () => utcOffsetMin, now: NOW }));
  const stamp = new Date(NOW).toISOString();

  return {
    diary,
    storedOf,
    write,
    live,
    plan,
    notes: () =>
      live()
        .map(({ note }) => note)
        .sort(),
    withNote: (note) => live().find((checkIn) => checkIn.note === note),
    edit: (checkIn, fields) => write([{ type: "checkIn", record: { ...checkIn, ...fields, updatedAt: stamp } }]),
    remove: ({ id }) => write([{ type: "checkIn", record: { id, updatedAt: stamp, deletedAt: stamp } }]),
    /** Gives the receipt. */
    import(text, { moods = {}, restoreDeleted } = {}) {
      const planned = plan(text);
      const chosen = new Map([...planned.moodNames.map(({ name, mood }) => [name, mood]), ...Object.entries(moods)]);
      const changes = changesForImport([...planned.fresh, ...planned.deleted], { diary, moods: chosen, restoreDeleted });
      write(changes);
      return receiptFor(changes);
    },
    undo(receipt) {
      const { changes, kept } = changesForUndo(receipt, diary);
      write(changes);
      return kept;
    },
    pullFrom(other) {
      const rank = (record) => (record ? versionOf("checkIn", record) + JSON.stringify(record) : "");
      for (const [id, record] of other.storedOf("checkIn")) if (rank(record) > rank(storedOf("checkIn").get(id))) storedOf("checkIn").set(id, record);
    },
  };
}

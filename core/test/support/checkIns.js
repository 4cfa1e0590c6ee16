import { instantAt } from "../../src/index.js";

let made = 0;

/** A check-in at a wall-clock time, "YYYY-MM-DD HH:mm". */
export function checkInAt(wallClock, mood, { utcOffsetMin = 0, ...fields } = {}) {
  const createdAt = instantAt(...wallClock.split(" "), utcOffsetMin);
  const id = `00000000-0000-4000-8000-${String(++made).padStart(12, "0")}`;
  return { id, mood, feelings: [], tags: [], note: null, createdAt, utcOffsetMin, updatedAt: createdAt, deletedAt: null, ...fields };
}

export const newestFirst = (checkIns) => [...checkIns].sort((a, b) => b.createdAt.localeCompare(a.createdAt));

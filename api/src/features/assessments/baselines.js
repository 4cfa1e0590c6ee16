import { withBaselines } from "@wellness/core";
import { and, eq, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { listRecords } from "../sync/records.js";
import { records } from "../sync/tables.js";

// The result keeps its version, so that this never beats a member's own edit, but takes a new change number, so that phones pull it.
async function rewrite(transaction, userId, result) {
  const [{ change }] = await transaction
    .update(users)
    .set({ changeCount: sql`${users.changeCount} + 1` })
    .where(eq(users.id, userId))
    .returning({ change: users.changeCount });
  await transaction
    .update(records)
    .set({ change, body: JSON.stringify(result) })
    .where(and(eq(records.userId, userId), eq(records.type, "assessmentResult"), eq(records.id, result.id)));
}

/** Makes `isBaseline` true on the earliest result of each kind and on no other, and gives the member's results. */
export function markBaselines({ db }, userId) {
  return db.transaction(async (transaction) => {
    // Every write of a record takes this lock too, so no result arrives between the reading and the marking.
    await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    const stored = await listRecords(transaction, userId, "assessmentResult");
    const marked = new Set(stored.filter(({ isBaseline }) => isBaseline).map(({ id }) => id));
    const results = withBaselines(stored).map(({ change, ...result }) => result);
    for (const result of results) if (result.isBaseline !== marked.has(result.id)) await rewrite(transaction, userId, result);
    return results;
  });
}

import { eq, inArray, sql } from "drizzle-orm";
import { hexHash, hexHashOfColumn } from "../../db/hexHash.js";
import { deletedSessions, sessions, users } from "../accounts/tables.js";
import { deletions } from "./tables.js";

export const hashAccountId = hexHash;

async function markSessionsDeleted(db, accountHashes) {
  const tokenHashes = db
    .select({ tokenHash: sql`unnest(${deletions.tokenHashes})`.as("token_hash") })
    .from(deletions)
    .where(inArray(deletions.accountHash, accountHashes));
  await db.insert(deletedSessions).select(tokenHashes).onConflictDoNothing();
}

/** Erases an account and all that it owns in one transaction. Gives its ledger entry, or null if it was already gone. */
export async function eraseAccount(context, userId) {
  const deferred = [];
  const afterCommit = (action) => deferred.push(action);
  const entry = await context.db.transaction(async (transaction) => {
    // With this lock no row can be added for the account, by any server.
    const [user] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
    if (!user) return null;
    for (const feature of context.features) await feature.eraseData?.(context, transaction, userId, afterCommit);

    const ended = await transaction.delete(sessions).where(eq(sessions.userId, userId)).returning();
    const made = { accountHash: hashAccountId(userId), tokenHashes: ended.map(({ tokenHash }) => tokenHash) };
    await transaction
      .insert(deletions)
      .values({ ...made, pending: false })
      .onConflictDoUpdate({ target: deletions.accountHash, set: { tokenHashes: sql`${deletions.tokenHashes} || excluded.token_hashes` } });
    await markSessionsDeleted(transaction, [made.accountHash]);
    await transaction.delete(users).where(eq(users.id, userId));
    return made;
  });
  if (entry) context.events.emit("sessionsEnded", entry.tokenHashes);
  for (const action of deferred) action();
  return entry;
}

/** Erases the accounts that a restore brought back. */
export async function erasePending(context) {
  const { db, log } = context;
  const nextPending = () => db.select({ accountHash: deletions.accountHash }).from(deletions).where(eq(deletions.pending, true)).limit(20_000);
  for (let pending = await nextPending(); pending.length > 0; pending = await nextPending()) {
    const hashes = pending.map(({ accountHash }) => accountHash);
    const revived = await db
      .select({ id: users.id })
      .from(users)
      .where(inArray(hexHashOfColumn(users.id), hashes));
    for (const { id } of revived) await eraseAccount(context, id);
    await markSessionsDeleted(db, hashes);
    await db.update(deletions).set({ pending: false }).where(inArray(deletions.accountHash, hashes));
    log.info({ accounts: revived.length }, "deletions applied again after a restore");
  }
}

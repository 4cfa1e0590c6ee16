// The ledger holds what a restore must not undo. Its entries are passed around as `{ deletions, revocations }`.
import { gt, sql } from "drizzle-orm";
import { insertMissing } from "../../db/insertMissing.js";
import { revokeAgain } from "../accounts/revocations.js";
import { revocations } from "../accounts/tables.js";
import { deletions } from "./tables.js";

/** The database's entries: all of them, or those of the last `seconds`. */
export async function storedEntries(db, seconds) {
  const rowsIn = (table) =>
    db
      .select()
      .from(table)
      .where(seconds && gt(table.notedAt, sql`now() - make_interval(secs => ${seconds})`));
  return { deletions: await rowsIn(deletions), revocations: await rowsIn(revocations) };
}

/** Gives a database the entries that it may have lost. Revocations take effect at once, and deletions at `erasePending`. */
export async function replayEntries(db, entries) {
  const pending = entries.deletions.map((entry) => ({ ...entry, pending: true }));
  await insertMissing(db, deletions, pending);
  await revokeAgain(db, entries.revocations);
}

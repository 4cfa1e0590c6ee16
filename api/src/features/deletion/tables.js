import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../../db/tables.js";

/**
 * The ledger of deleted accounts. An entry holds only hashes, of a random id and of random tokens, so it names nobody.
 * `pending` marks one that came from outside this database, which may therefore still hold the account.
 */
export const deletions = pgTable(
  "deletions",
  {
    accountHash: text().primaryKey(),
    tokenHashes: text().array().notNull(),
    pending: boolean().notNull(),
    notedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.notedAt),
    index()
      .on(table.accountHash)
      .where(sql`pending`),
  ],
);

import { bigint, boolean, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { ownerId } from "../accounts/tables.js";

/** Every personal record, of every type. `body` is the record's JSON, ready to send. */
export const records = pgTable(
  "records",
  {
    userId: ownerId(),
    type: text().notNull(),
    id: text().notNull(),
    change: bigint({ mode: "number" }).notNull(),
    moment: bigint({ mode: "number" }).notNull(),
    deleted: boolean().notNull(),
    version: text().notNull(),
    body: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index().on(table.userId, table.change),
    index().on(table.userId, table.moment, table.change),
  ],
);

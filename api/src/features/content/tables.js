import { boolean, customType, integer, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

const bytea = customType({ dataType: () => "bytea" });

/** Everything that editors publish. A withdrawn item stays, because members' records still name it. */
export const libraryItems = pgTable(
  "library_items",
  {
    kind: text().notNull(),
    id: text().notNull(),
    position: integer().notNull(),
    item: json().notNull(),
    withdrawn: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** Recordings, named by the hash of their bytes and cut into pieces, so that a range reads only what it needs. */
export const audioPieces = pgTable("audio_pieces", { hash: text().notNull(), piece: integer().notNull(), bytes: bytea().notNull() }, (table) => [
  primaryKey({ columns: [table.hash, table.piece] }),
]);

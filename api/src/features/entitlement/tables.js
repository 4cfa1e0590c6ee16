import { jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../../db/tables.js";
import { ownerId } from "../accounts/tables.js";

/** One row for each source of premium, "store" or "plan". `details` is what the member's Profile shows of it. */
export const grants = pgTable(
  "grants",
  { userId: ownerId(), source: text().notNull(), expiresAt: instant().notNull(), details: jsonb().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.source] })],
);

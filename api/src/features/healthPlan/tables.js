import { boolean, index, integer, jsonb, pgTable, primaryKey, serial, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/tables.js";
import { ownerId } from "../accounts/tables.js";

export const planCarriers = pgTable("plan_carriers", {
  id: text().primaryKey(),
  name: text().notNull(),
  // Encrypted, because they hold the payer's password.
  sealedSettings: text().notNull(),
  // Checks read the roster in force. A load fills the draft, and one update then puts it in force.
  rosterId: integer(),
  draftRosterId: integer(),
});

export const rosters = pgTable("rosters", { id: serial().primaryKey(), rowCount: integer().notNull().default(0), createdAt: instant().notNull() });

/** One span of one person's cover. It has no foreign key, which would be checked a million times in a load. */
export const rosterMembers = pgTable(
  "roster_members",
  {
    rosterId: integer().notNull(),
    personKey: uuid().notNull(),
    zipKey: uuid(),
    // Tells apart twins, who share an ID and a birth date.
    twinKey: uuid(),
    startsOn: text(),
    endsOn: text(),
    therapyInNetwork: boolean(),
  },
  (table) => [index().on(table.rosterId, table.personKey)],
);

/** An account's cover, with the encrypted details that its recheck needs. */
export const planCovers = pgTable(
  "plan_covers",
  {
    userId: ownerId().primaryKey(),
    carrierId: text().notNull(),
    personKey: uuid(),
    sealedDetails: text().notNull(),
    therapyInNetwork: boolean().notNull(),
    status: text().notNull(),
    endsOn: text(),
    confirmedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    nextCheckAt: instant().notNull(),
  },
  (table) => [index().on(table.personKey), index().on(table.nextCheckAt)],
);

/** An inquiry that is with a payer, or its answer waiting to be collected. */
export const planInquiries = pgTable(
  "plan_inquiries",
  { userId: ownerId(), detailsKey: text().notNull(), startedAt: instant().notNull(), answer: jsonb() },
  (table) => [primaryKey({ columns: [table.userId, table.detailsKey] })],
);

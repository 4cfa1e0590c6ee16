import { bigint, integer, pgTable, text, timestamp, varchar } from "drizzle-orm/pg-core";

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Facts about the database itself, such as its sync epoch. */
export const databaseFacts = pgTable("database_facts", { name: text().primaryKey(), value: text().notNull() });

/** The columns are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export const jobRuns = pgTable("job_runs", { name: text().primaryKey(), lastDueAt: instant().notNull() });

import { DAY_MS, PATTERN_RULES, dayOf, findPatterns } from "@wellness/core";
import { and, desc, eq, gte, sql } from "drizzle-orm";
import { records } from "../sync/tables.js";

// The days of the database are in UTC, and one of the person's own days can straddle two of them.
const UTC_DAYS_READ = 2 * PATTERN_RULES.daysRead + 4;

/** Enough of a member's newest check-ins to fill the days that patterns are looked for in. */
async function recentCheckIns(db, userId) {
  const live = and(eq(records.userId, userId), eq(records.type, "checkIn"), eq(records.deleted, false));
  const day = sql`${records.moment} / ${sql.raw(String(DAY_MS))}`;
  const oldestDay = db.selectDistinct({ day }).from(records).where(live).orderBy(desc(day)).offset(UTC_DAYS_READ).limit(1);
  const rows = await db
    .select({ body: records.body })
    .from(records)
    .where(and(live, sql`coalesce(${gte(day, oldestDay)}, true)`))
    .orderBy(desc(records.moment));
  return rows.map(({ body }) => JSON.parse(body));
}

async function patternsOf({ db, now }, userId) {
  const checkIns = await recentCheckIns(db, userId);
  const computedAt = new Date(now()).toISOString();
  const today = dayOf({ createdAt: computedAt, utcOffsetMin: checkIns[0]?.utcOffsetMin });
  return findPatterns({ checkIns, today }).map((pattern) => ({ userId, ...pattern, computedAt }));
}

export const patterns = {
  routes: [
    {
      method: "get",
      path: "/patterns",
      summary: "The member's mood patterns: the solid ones, then the early hints",
      access: "member",
      handle: async ({ context, user }) => ({ patterns: await patternsOf(context, user.id) }),
    },
  ],
};

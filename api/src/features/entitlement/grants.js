import { and, eq } from "drizzle-orm";
import { grants } from "./tables.js";

/** Premium from this source lasts until `expiresAt`, a Date. `db` may be a transaction. */
export async function setGrant(db, { userId, source, expiresAt, details }) {
  await db
    .insert(grants)
    .values({ userId, source, expiresAt, details })
    .onConflictDoUpdate({ target: [grants.userId, grants.source], set: { expiresAt, details } });
}

export async function removeGrant(db, userId, source) {
  await db.delete(grants).where(and(eq(grants.userId, userId), eq(grants.source, source)));
}

/** The spec's Entitlement by the server's clock, with each source's own state under `store` and `plan`. */
export async function entitlementOf({ db, now }, userId) {
  const rows = await db.select().from(grants).where(eq(grants.userId, userId));
  const [store, plan] = ["store", "plan"].map((source) => {
    const row = rows.find((grant) => grant.source === source);
    return row ? { ...row.details, active: row.expiresAt > now(), expiresAt: row.expiresAt.toISOString() } : null;
  });
  const ends = [store, plan].filter((grant) => grant?.active).map((grant) => grant.expiresAt);
  return {
    userId,
    tier: ends.length > 0 ? "premium" : "free",
    source: plan?.active ? "plan" : store?.active ? "store" : "none",
    expiresAt: ends.sort().at(-1) ?? null,
    planCarrier: plan?.active ? plan.carrier : null,
    therapyInNetwork: plan?.active ? plan.therapyInNetwork : null,
    store,
    plan,
    serverTime: new Date(now()).toISOString(),
  };
}

export const isPremium = async (context, userId) => (await entitlementOf(context, userId)).tier === "premium";

import { DAY_MS, numberToDay, spanAround } from "@wellness/core";
import { and, eq } from "drizzle-orm";
import { keyOf, personKeyOf } from "../privacy.js";
import { planCarriers, rosterMembers } from "../tables.js";

export const rosterDay = (now) => numberToDay(Math.floor(now / DAY_MS));

export async function askRoster({ db, keyring, now }, carrier, details) {
  if (carrier.rosterId === null) return { outcome: "unreachable" };
  const personKey = personKeyOf(keyring, carrier.id, details);
  // One statement, so that a roster replaced meanwhile can't read as an empty one.
  const found = await db
    .select({ span: rosterMembers })
    .from(planCarriers)
    .innerJoin(rosterMembers, and(eq(rosterMembers.rosterId, planCarriers.rosterId), eq(rosterMembers.personKey, personKey)))
    .where(eq(planCarriers.id, carrier.id));
  const spans = found.map(({ span }) => span);
  const today = rosterDay(now());
  const current = spans.filter((span) => spanAround([span], today));
  if (current.length === 0) return { outcome: "notCovered" };

  const zipKey = keyOf(keyring, personKey, "zip", details.zip);
  return {
    outcome: "covered",
    ...spanAround(spans, today),
    therapyInNetwork: current.some((span) => span.therapyInNetwork ?? carrier.settings.therapyInNetwork),
    personKey,
    people: new Set(current.map(({ twinKey }) => twinKey)).size,
    otherZip: spans.every((span) => span.zipKey !== null && span.zipKey !== zipKey),
  };
}

// A payer may take longer than a phone waits. The inquiry runs on, and its answer waits in the database for the retry, on any server.
import { setTimeout as pause } from "node:timers/promises";
import { HOUR_MS } from "@wellness/core";
import { and, eq, isNull, lt, or } from "drizzle-orm";
import { LONGEST_INQUIRY_MS } from "../../third-parties/payers/index.js";
import { askCarrier } from "./answers.js";
import { planInquiries } from "./tables.js";

const LONGEST_POLL_MS = 250;
// Payers charge for inquiries, and cut off a sender who floods them.
const INQUIRIES_PER_ACCOUNT = { name: "plan-inquiries-per-account", points: 30, seconds: 3600 };

function isStale(now) {
  const abandoned = and(isNull(planInquiries.answer), lt(planInquiries.startedAt, new Date(now - LONGEST_INQUIRY_MS - 5000)));
  return or(abandoned, lt(planInquiries.startedAt, new Date(now - HOUR_MS)));
}

export async function forgetStaleInquiries({ db, now }) {
  await db.delete(planInquiries).where(isStale(now()));
}

const rowOf = ({ userId, detailsKey }) => and(eq(planInquiries.userId, userId), eq(planInquiries.detailsKey, detailsKey));

async function startUnlessKnown({ db, limits, now, planWork }, key, ask) {
  await db.delete(planInquiries).where(and(rowOf(key), isStale(now())));
  const [isNew] = await db
    .insert(planInquiries)
    .values({ ...key, startedAt: new Date(now()) })
    .onConflictDoNothing()
    .returning();
  if (!isNew) return;
  const forget = () => db.delete(planInquiries).where(rowOf(key));
  await limits.spend(INQUIRIES_PER_ACCOUNT, key.userId).catch(async (refusal) => {
    await forget();
    throw refusal;
  });
  // A failure isn't kept, so the retry asks afresh.
  const keep = (answer) => (answer.outcome === "unreachable" ? forget() : db.update(planInquiries).set({ answer }).where(rowOf(key)));
  planWork.inBackground(ask().then(keep));
}

/** The payer's answer if it comes within PLAN_WAIT_MS, or else "unreachable" for now. */
export async function collectAnswer(context, userId, carrier, details) {
  const { db, keyring, settings } = context;
  const giveUpAt = performance.now() + settings.PLAN_WAIT_MS;
  const key = { userId, detailsKey: keyring.fingerprint("plan-inquiry", JSON.stringify(details)) };
  await startUnlessKnown(context, key, () => askCarrier(context, carrier, details));

  for (let wait = 10; ; wait = Math.min(2 * wait, LONGEST_POLL_MS)) {
    const [inquiry] = await db.select().from(planInquiries).where(rowOf(key));
    if (inquiry?.answer) {
      await db.delete(planInquiries).where(rowOf(key));
      return inquiry.answer;
    }
    if (!inquiry || performance.now() >= giveUpAt) return { outcome: "unreachable" };
    await pause(wait);
  }
}

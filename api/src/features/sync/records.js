import { InputError, parseRecord } from "@wellness/core";
import { and, desc, eq } from "drizzle-orm";
import { accountDeleted } from "../accounts/sessions.js";
import { storeChanges } from "./store.js";
import { records } from "./tables.js";

export { storeChanges };

const hookFor = ({ features }, hook, type) => features.find((feature) => feature[hook]?.[type])?.[hook][type];

/** Checks a record, and sets the fields that the server decides. Throws an InputError. */
export async function acceptRecord(context, userId, type, input) {
  const record = Object.assign(parseRecord(type, input, context.now()), { userId });
  const refine = !record.deletedAt && hookFor(context, "refineRecord", type);
  return { type, record: refine ? await refine(context, record) : record };
}

/** Checks and stores one record, and gives the version that is now stored. */
export async function putRecord(context, userId, type, input) {
  const change = await acceptRecord(context, userId, type, input);
  if ((await storeChanges(context.db, userId, [change])) > 0) return change.record;
  const [kept] = await context.db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), eq(records.id, change.record.id)));
  if (!kept) throw accountDeleted();
  return JSON.parse(kept.body);
}

/** Stores the good changes of a batch, and names the others by their place in it. */
export async function pushChanges(context, userId, changes) {
  const [accepted, refused] = [[], []];
  for (const [index, { type, record }] of changes.entries()) {
    try {
      accepted.push(await acceptRecord(context, userId, type, record));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      refused.push({ index, error: { code: "invalid_input", message: error.message } });
    }
  }
  await storeChanges(context.db, userId, accepted);
  for (const type of new Set(accepted.map((change) => change.type))) await hookFor(context, "afterStore", type)?.(context, userId);
  return { accepted: accepted.length, refused };
}

/** A member's undeleted records of one type, newest first. */
export async function listRecords(db, userId, type) {
  const rows = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), eq(records.deleted, false)))
    .orderBy(desc(records.moment), desc(records.change));
  return rows.map(({ body }) => JSON.parse(body));
}

import { InputError, momentOf, parseRecord, versionOf } from "@wellness/core";
import { and, desc, eq, sql } from "drizzle-orm";
import { records } from "./tables.js";

/** Checks a record, and sets the fields that the server decides. Throws an InputError. */
export async function acceptRecord(context, userId, type, input) {
  const record = { ...parseRecord(type, input, context.now()), userId };
  const refine = !record.deletedAt && context.features.find((feature) => feature.refineRecord?.[type])?.refineRecord[type];
  return { type, record: refine ? await refine(context, record) : record };
}

/**
 * Stores accepted changes in one statement, and gives how many won. The later version wins; equal versions are settled by their text.
 * Numbering the changes locks the account's row until commit, so they commit in order and none slips past a cursor.
 */
export async function storeChanges(db, userId, changes) {
  if (changes.length === 0) return 0;
  const rows = changes.map(({ type, record }, index) => ({
    position: index + 1,
    type,
    id: record.id,
    moment: Date.parse(momentOf(record)),
    deleted: record.deletedAt !== null,
    version: versionOf(type, record),
    body: JSON.stringify(record),
  }));
  const stored = await db.execute(sql`
    WITH counter AS (
      UPDATE users SET change_count = change_count + ${rows.length} WHERE id = ${userId} RETURNING id, change_count - ${rows.length} AS base
    )
    INSERT INTO records (user_id, type, id, change, moment, deleted, version, body)
    SELECT DISTINCT ON (sent.type, sent.id) counter.id, sent.type, sent.id, counter.base + sent.position, moment, deleted, version, body
    FROM counter, json_to_recordset(${JSON.stringify(rows)}::text::json)
      AS sent (position int, type text, id text, moment bigint, deleted boolean, version text, body text)
    ORDER BY sent.type, sent.id, version COLLATE "C" DESC, body COLLATE "C" DESC
    ON CONFLICT (user_id, type, id) DO UPDATE
    SET change = excluded.change, moment = excluded.moment, deleted = excluded.deleted, version = excluded.version, body = excluded.body
    WHERE (excluded.version COLLATE "C", excluded.body COLLATE "C") > (records.version, records.body)
    RETURNING 1`);
  return stored.rows.length;
}

/** Checks and stores one record, and gives the version that is now stored. */
export async function putRecord(context, userId, type, input) {
  const change = await acceptRecord(context, userId, type, input);
  if ((await storeChanges(context.db, userId, [change])) > 0) return change.record;
  const [{ body }] = await context.db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), eq(records.id, change.record.id)));
  return JSON.parse(body);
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

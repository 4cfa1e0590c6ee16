import { momentOf, versionOf } from "@wellness/core";
import { sql } from "drizzle-orm";
import { grouped } from "../../db/grouping.js";
import { perDatabase, preparedSql } from "../../db/prepared.js";
import { rowSource } from "../../db/rowSource.js";
import { accountDeleted } from "../accounts/sessions.js";

// JSON text holds no raw line break.
const SENT = rowSource({
  user_id: "uuid",
  place: "int",
  type: "text",
  id: "text",
  moment: "bigint",
  deleted: "boolean",
  version: "text",
  body: "text",
});

// The later version wins; equal versions are settled by their text. Numbering an account's changes locks its row until commit, so
// they commit in order and none slips past a cursor. Rows are locked in the order of their ids, so two groups never deadlock.
const upsertRecords = preparedSql(
  "upsert_records",
  sql`
    WITH sent AS (
      SELECT * FROM ${SENT.source} AS sent (${SENT.columns})
    ), locked AS (
      SELECT id FROM users WHERE id = ANY (ARRAY(SELECT DISTINCT user_id FROM sent)) ORDER BY id FOR NO KEY UPDATE
    ), counted AS (
      UPDATE users SET change_count = change_count + tally.count
      FROM (SELECT user_id, count(*) FROM sent GROUP BY user_id) tally
      WHERE users.id = ANY (ARRAY(SELECT id FROM locked)) AND users.id = tally.user_id
      RETURNING users.id AS user_id, change_count - tally.count AS base
    ), stored AS (
      INSERT INTO records (user_id, type, id, change, moment, deleted, version, body)
      SELECT DISTINCT ON (user_id, type, id) user_id, type, id, base + place, moment, deleted, version, body
      FROM sent JOIN counted USING (user_id)
      ORDER BY user_id, type, id, version COLLATE "C" DESC, body COLLATE "C" DESC
      ON CONFLICT (user_id, type, id) DO UPDATE
      SET change = excluded.change, moment = excluded.moment, deleted = excluded.deleted, version = excluded.version, body = excluded.body
      WHERE (excluded.version COLLATE "C", excluded.body COLLATE "C") > (records.version, records.body)
      RETURNING user_id, change
    )
    SELECT user_id, array_remove(array_agg((change - base)::int), NULL) AS won FROM counted LEFT JOIN stored USING (user_id) GROUP BY user_id`,
);

/** Stores several `{ userId, changes }` in one statement. Gives how many changes of each won, or null if its account is gone. */
async function storeWrites(db, writes) {
  const [rows, counts] = [[], new Map()];
  const firstPlaces = writes.map(({ userId, changes }) => {
    const first = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, first + changes.length - 1);
    changes.forEach(({ type, record }, index) => {
      const [moment, deleted] = [Date.parse(momentOf(record)), record.deletedAt !== null];
      rows.push([userId, first + index, type, record.id, moment, deleted, versionOf(type, record), JSON.stringify(record)]);
    });
    return first;
  });
  const placesWon = new Map((await upsertRecords(db, SENT.valuesOf(rows))).map(({ user_id, won }) => [user_id, new Set(won)]));
  return writes.map(({ userId, changes }, write) => {
    const won = placesWon.get(userId);
    return won ? changes.filter((_, index) => won.has(firstPlaces[write] + index)).length : null;
  });
}

const storeTogether = perDatabase((db) => grouped((writes) => storeWrites(db, writes), { weightOf: ({ changes }) => changes.length }));

/** Stores accepted changes, and gives how many won once they are committed. Writes that arrive together share one commit. */
export async function storeChanges(db, userId, changes) {
  if (changes.length === 0) return 0;
  const won = await storeTogether(db)({ userId, changes });
  if (won === null) throw accountDeleted();
  return won;
}

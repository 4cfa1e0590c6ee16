import { Readable } from "node:stream";
import { RECORD_TYPES, createArchive } from "@wellness/core";
import { eq } from "drizzle-orm";
import { knownSources, sessions } from "../accounts/tables.js";
import { presentUser } from "../accounts/users.js";
import { entitlementOf } from "../entitlement/grants.js";
import { listRecordTexts } from "../sync/records.js";

const EXPORTS = { name: "exports", points: 60, seconds: 3600 };
const RECORDS_PER_PIECE = 1000;

/** Only the dates: tokens and network addresses are stored as hashes, which would tell the member nothing. */
async function signInsOf(db, userId) {
  return {
    sessions: await db.select({ expiresAt: sessions.expiresAt }).from(sessions).where(eq(sessions.userId, userId)),
    networks: await db.select({ lastSeenAt: knownSources.seenAt }).from(knownSources).where(eq(knownSources.userId, userId)),
  };
}

/** Records are stored as JSON, so they go into the archive without being parsed. */
function* archiveText({ records, ...head }) {
  yield `${JSON.stringify(head).slice(0, -1)},"records":{`;
  for (const [place, [type, texts]] of Object.entries(records).entries()) {
    yield `${place > 0 ? "," : ""}"${type}":[`;
    for (let first = 0; first < texts.length; first += RECORDS_PER_PIECE)
      yield (first > 0 ? "," : "") + texts.slice(first, first + RECORDS_PER_PIECE).join(",");
    yield "]";
  }
  yield "}}";
}

/** A stream of everything that is held on a member, with each feature's `exportData` beside the account and its records. */
export async function exportAccount(context, user) {
  const { db, features, limits, now } = context;
  await limits.spend(EXPORTS, user.id);
  const parts = { user: presentUser(user), entitlement: await entitlementOf(context, user.id), signIns: await signInsOf(db, user.id) };
  for (const feature of features) Object.assign(parts, await feature.exportData?.(context, user.id));
  const records = {};
  for (const type of Object.keys(RECORD_TYPES)) records[type] = await listRecordTexts(db, user.id, type);
  return Readable.from(archiveText(createArchive({ ...parts, records, now: now() })));
}

import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { lockName } from "../../db/locks.js";
import { HttpError } from "../../errors.js";
import { dropAudioExcept, storeAudio } from "./audio.js";
import { buildCatalogue, startEdition } from "./catalogue.js";
import { checkConsistency, keyOf } from "./consistency.js";
import { readDrafts } from "./drafts.js";
import { readContentFolder } from "./folder.js";
import { libraryRows } from "./library.js";
import { libraryItems } from "./tables.js";

export const STARTER_FOLDER = fileURLToPath(new URL("../../../content", import.meta.url));

const FAULTS_SHOWN = 100;
const ROWS_AT_ONCE = 100;
// A phone keeps the library as one stored value, and Android can't read one of about 2 MB.
const CATALOGUE_BYTES = 900_000;

function refusal(faults) {
  const lines = [`Nothing was published. Mend ${faults.length === 1 ? "this" : `these ${faults.length}`} first:`, ...faults.slice(0, FAULTS_SHOWN)];
  return new HttpError(400, "invalid_content", lines.join("\n  "));
}

function outcomeOf(row, before) {
  if (!before) return "added";
  if (row.withdrawn === before.withdrawn && JSON.stringify(row.item) === JSON.stringify(before.item)) return "unchanged";
  return row.withdrawn ? "withdrawn" : "changed";
}

async function applyDrafts(transaction, drafts, library) {
  const counts = { added: 0, changed: 0, withdrawn: 0, unchanged: 0 };
  const changed = [];
  for (const { kind, id, withdrawn, item, recording } of drafts) {
    const before = library.get(keyOf({ kind, id }));
    const row = { kind, id, withdrawn, item: withdrawn ? before.item : item, position: before?.position ?? library.size };
    const outcome = outcomeOf(row, before);
    counts[outcome]++;
    if (outcome === "unchanged") continue;
    library.set(keyOf(row), row);
    changed.push(row);
    if (recording) await storeAudio(transaction, item.audio.hash, recording);
  }
  while (changed.length > 0) {
    await transaction
      .insert(libraryItems)
      .values(changed.splice(0, ROWS_AT_ONCE))
      .onConflictDoUpdate({ target: [libraryItems.kind, libraryItems.id], set: { item: sql`excluded.item`, withdrawn: sql`excluded.withdrawn` } });
  }
  const playable = [...library.values()].filter(({ item, withdrawn }) => item.audio && !withdrawn);
  await dropAudioExcept(
    transaction,
    playable.map(({ item }) => item.audio.hash),
  );
  return counts;
}

function requireRoomOnPhones(library) {
  const bytes = Buffer.byteLength(buildCatalogue([...library.values()], true).json);
  if (bytes <= CATALOGUE_BYTES) return;
  throw refusal([
    `The library's text would be ${Math.ceil(bytes / 1000)} KB, and the limit is ${CATALOGUE_BYTES / 1000} KB. Withdraw or shorten some items`,
  ]);
}

/** Adds, replaces and withdraws items by id: all of them, or none if any has a fault. Gives how many had each outcome. */
export async function publish({ db }, files, { onlyIfEmpty = false } = {}) {
  const { drafts, faults } = await readDrafts(files);
  if (drafts.length + faults.length === 0) throw refusal(["The folder holds no items. They go in JSON files, in folders such as tools/"]);
  return db.transaction(async (transaction) => {
    await lockName(transaction, "wellness content");
    const library = new Map((await libraryRows(transaction)).map((row) => [keyOf(row), row]));
    if (onlyIfEmpty && library.size > 0) return null;
    checkConsistency(drafts, library);
    if (faults.length > 0) throw refusal(faults);
    const counts = await applyDrafts(transaction, drafts, library);
    requireRoomOnPhones(library);
    await startEdition(transaction);
    return counts;
  });
}

/** Only a new database gets the starter library, so a restart never undoes an editor's work. */
export async function loadStarterLibrary(context) {
  if ((await context.db.$count(libraryItems)) > 0) return;
  await publish(context, await readContentFolder(STARTER_FOLDER), { onlyIfEmpty: true });
}

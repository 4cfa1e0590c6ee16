// A restore rolls the ledger's table back with all the rest, so every server also keeps the ledger in a file, a line for each entry.
import { appendFile, mkdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { gt, sql } from "drizzle-orm";
import { OperatorError } from "../../errors.js";
import { deletions } from "./tables.js";

const LEDGER_FILE = "deletions.ledger";

const LINE = /^([0-9a-f]{64})((?: [\w-]{43})*)$/;
const INSERT_ROWS = 5000;

/** The entries in a ledger's text. A line that a crash cut short is passed over. */
function parseLedger(text) {
  const lines = text.split("\n").flatMap((line) => [LINE.exec(line.trim())].filter(Boolean));
  return lines.map(([, accountHash, tokens]) => ({ accountHash, tokenHashes: tokens.split(" ").slice(1) }));
}

/** A ledger that the operator brought from another machine. */
export async function readLedgerCopy(path) {
  const text = await readFile(path, "utf8").catch((error) => {
    throw new OperatorError(`Can't read the ledger ${path} (${error.code}).`);
  });
  const entries = parseLedger(text);
  if (entries.length === 0 && text.trim()) throw new OperatorError(`${path} is not a deletion ledger. Give a server's ${LEDGER_FILE}, unchanged.`);
  return entries;
}

/** Adds the entries that the database lacks, for `erasePending` to act on. */
export async function notePending(db, entries) {
  for (let start = 0; start < entries.length; start += INSERT_ROWS) {
    const rows = entries.slice(start, start + INSERT_ROWS).map(({ accountHash, tokenHashes }) => ({ accountHash, tokenHashes, pending: true }));
    await db.insert(deletions).values(rows).onConflictDoNothing();
  }
}

/** The database's entries: all of them, or those of the last `seconds`. */
export const storedEntries = (db, seconds) =>
  db
    .select()
    .from(deletions)
    .where(seconds && gt(deletions.notedAt, sql`now() - make_interval(secs => ${seconds})`));

/** The ledger file in a data folder: `read()` gives its entries, and `keep(entries)` adds those that it lacks. */
export async function openLedger(folder) {
  const path = join(folder, LEDGER_FILE);
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await appendFile(path, "", { mode: 0o600 });
  } catch (error) {
    throw new OperatorError(`DATA_DIR ${folder} can't be written (${error.code}).`);
  }
  const read = async () => parseLedger(await readFile(path, "utf8"));
  const kept = new Set((await read()).map(({ accountHash }) => accountHash));

  async function keep(entries) {
    const fresh = entries.filter(({ accountHash }) => !kept.has(accountHash));
    if (fresh.length === 0) return;
    const lines = fresh.map(({ accountHash, tokenHashes }) => [accountHash, ...tokenHashes].join(" "));
    // The first line break ends any line that was cut short.
    await appendFile(path, `\n${lines.join("\n")}`, { flush: true });
    for (const { accountHash } of fresh) kept.add(accountHash);
  }
  return { read, keep };
}

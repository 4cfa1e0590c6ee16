import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { listTables, rowsOf } from "../../db/catalog.js";
import { MIGRATIONS } from "../../db/migrations.js";
import { OperatorError } from "../../errors.js";
import { SECRET_KEY_FILE } from "../../secrets.js";
import { sessions, users } from "../accounts/tables.js";
import { replayEntries, storedEntries } from "../deletion/ledger.js";
import { openLedger, readLedgerCopy } from "../deletion/ledgerFile.js";
import { renewEpoch } from "../sync/epoch.js";
import { checkBackup, rowsIn } from "./backupFile.js";

/** The migrations that a backup had been through, and those that came later. */
function splitMigrations(migrationHashes) {
  const all = readMigrationFiles(MIGRATIONS);
  const [earlier, later] = [all.slice(0, migrationHashes.length), all.slice(migrationHashes.length)];
  if (earlier.map(({ hash }) => hash).join() !== migrationHashes.join()) {
    throw new OperatorError("This backup was made by a newer version of wellness. Upgrade first.");
  }
  return { earlier, later };
}

async function dropTables(db) {
  for (const table of await listTables(db)) await db.execute(sql`DROP TABLE ${sql.identifier(table)} CASCADE`);
  await db.execute(sql`DELETE FROM drizzle.__drizzle_migrations`);
}

async function runMigrations(db, migrations) {
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await db.execute(sql.raw(statement));
    await db.execute(sql`INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES (${hash}, ${folderMillis})`);
  }
}

/** Runs `load` with no foreign keys, so that tables can come in any order, and then checks them all. */
async function withoutForeignKeys(db, load) {
  const keys = await rowsOf(
    db,
    sql`SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS "drop",
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS "add"
      FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of keys) await db.execute(sql.raw(drop));
  await load();
  for (const { add } of keys) await db.execute(sql.raw(add));
}

async function loadRows(db, path) {
  const columns = await rowsOf(
    db,
    sql`SELECT table_name AS "table", column_name AS name, pg_get_serial_sequence(quote_ident(table_name), column_name) AS sequence
      FROM information_schema.columns WHERE table_schema = 'public' AND is_generated = 'NEVER'`,
  );
  for await (const { table, json } of rowsIn(path)) {
    const names = columns.filter((column) => column.table === table).map(({ name }) => sql.identifier(name));
    const [target, list] = [sql.identifier(table), sql.join(names, sql`, `)];
    await db.execute(
      sql`INSERT INTO ${target} (${list}) OVERRIDING SYSTEM VALUE SELECT ${list} FROM json_populate_recordset(NULL::${target}, ${json}::text::json)`,
    );
  }
  for (const { table, name, sequence } of columns.filter((column) => column.sequence)) {
    await db.execute(sql`SELECT setval(${sequence}::text, max(${sql.identifier(name)})) FROM ${sql.identifier(table)}`);
  }
}

/** Every ledger entry known here: in the database as it now stands, in this folder's ledger, and in any copies given. */
async function knownEntries({ db, settings }, copies) {
  const ledger = await openLedger(settings.DATA_DIR);
  for (const path of copies) await ledger.keep(await readLedgerCopy(path));
  await ledger.keep(await storedEntries(db));
  return ledger.read();
}

async function startNewHistory(db, entries, signOut) {
  await replayEntries(db, entries);
  await renewEpoch(db);
  // Expired, not removed, so that these devices can still be told of a deletion.
  if (signOut) await db.update(sessions).set({ expiresAt: new Date(0) });
}

/** Puts a backup in place of the database, all or nothing. Gives the backup's header. */
export async function restoreBackup(opened, path, { replace, ledger, signOut }) {
  const { db, settings } = opened;
  const header = await checkBackup(path);
  const { earlier, later } = splitMigrations(header.migrations);
  if (!replace && (await db.$count(users)) > 0) throw new OperatorError("This database already has accounts. Add --replace to overwrite it.");
  const entries = await knownEntries(opened, ledger);
  await db.transaction(async (transaction) => {
    await dropTables(transaction);
    // The rows fit the tables as they were at the backup, and the ledger fits them as they are now.
    await runMigrations(transaction, earlier);
    await withoutForeignKeys(transaction, () => loadRows(transaction, path));
    await runMigrations(transaction, later);
    await startNewHistory(transaction, entries, signOut);
  });
  if (header.secretKey) await writeFile(join(settings.DATA_DIR, SECRET_KEY_FILE), header.secretKey, { mode: 0o600, flush: true });
  await db.execute(sql`ANALYZE`);
  return header;
}

/** For a database that was put back by other means. */
export async function markRestored(opened, { ledger, signOut }) {
  const entries = await knownEntries(opened, ledger);
  await opened.db.transaction((transaction) => startNewHistory(transaction, entries, signOut));
}

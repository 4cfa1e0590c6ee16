import { randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";

/** When set, each test server gets a database of its own on this PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const EMPTY_CLUSTER = fileURLToPath(new URL("../../node_modules/.empty-cluster", import.meta.url));

export const scratchFolder = () => mkdtempSync(join(tmpdir(), "wellness-"));

// Making a cluster takes seconds, so tests copy an empty one.
async function copyEmptyCluster(destination) {
  if (!existsSync(EMPTY_CLUSTER)) {
    const draft = `${EMPTY_CLUSTER}-${randomUUID()}`;
    await (await PGlite.create(draft)).close();
    if (existsSync(EMPTY_CLUSTER)) rmSync(draft, { recursive: true });
    else renameSync(draft, EMPTY_CLUSTER);
  }
  cpSync(EMPTY_CLUSTER, destination, { recursive: true });
}

/** Runs one statement on a PostgreSQL, and gives its rows. */
export async function runSql(url, statement, values) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/** An empty database: the settings that name it, and a function that removes it. */
export async function createTestDatabase({ embedded = !POSTGRES_URL } = {}) {
  const DATA_DIR = scratchFolder();
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    await copyEmptyCluster(join(DATA_DIR, "database"));
    return { environment: { DATA_DIR }, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(POSTGRES_URL, `CREATE DATABASE ${name}`);
  const DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return {
    environment: { DATA_DIR, DATABASE_URL, SECRET_KEY: "a key that is only ever used in tests" },
    remove: () => runSql(POSTGRES_URL, `DROP DATABASE ${name} WITH (FORCE)`).finally(removeFolder),
  };
}

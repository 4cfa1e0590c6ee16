import { eq } from "drizzle-orm";
import { OperatorError } from "../errors.js";
import { SECRET_KEY_FILE, createKeyring, randomToken, secretFromFile } from "../secrets.js";
import { databaseFacts } from "./tables.js";

export const readFact = async (db, name) => (await db.select().from(databaseFacts).where(eq(databaseFacts.name, name)))[0]?.value;

export async function setFact(db, name, value) {
  await db.insert(databaseFacts).values({ name, value }).onConflictDoUpdate({ target: databaseFacts.name, set: { value } });
}

/** The fact's value; the first server to ask sets it. */
export async function settleFact(db, name, firstValue) {
  await db.insert(databaseFacts).values({ name, value: firstValue }).onConflictDoNothing();
  return readFact(db, name);
}

/** Demo accounts were never proven and demo purchases never paid, so the two kinds of database must not mix. */
export async function requireMatchingMode(db, demo) {
  const mode = demo ? "demo" : "live";
  if ((await settleFact(db, "mode", mode)) === mode) return;
  const made = demo ? "without --demo, so it can't be opened with it" : "with --demo, so it can't be opened without it";
  throw new OperatorError(`This database was made ${made}. Choose another DATA_DIR or DATABASE_URL.`);
}

export async function openKeyring(db, settings, demo) {
  const ownSecret = () => (demo ? settleFact(db, "demoSecret", randomToken()) : secretFromFile(settings.DATA_DIR, SECRET_KEY_FILE));
  const keyring = createKeyring(settings.SECRET_KEY ?? (await ownSecret()));
  const check = keyring.fingerprint("key-check", "");
  if ((await settleFact(db, "keyCheck", check)) !== check) throw new OperatorError("SECRET_KEY is not the key that this database was made with.");
  return keyring;
}

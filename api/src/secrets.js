import { createHash, createHmac, hkdfSync, randomBytes } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

export const OPERATOR_TOKEN_FILE = "operator.token";
export const SECRET_KEY_FILE = "secret.key";

export const randomToken = () => randomBytes(32).toString("base64url");

/** For random tokens, which are too long to guess and so need no key or salt. */
export const hashToken = (token) => createHash("sha256").update(token).digest("base64url");

/** Reads a secret from the data folder, making it first if need be. */
export function secretFromFile(folder, name) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  try {
    writeFileSync(join(folder, name), randomToken(), { flag: "wx", mode: 0o600, flush: true });
  } catch (error) {
    if (error.code !== "EEXIST") throw error;
  }
  return readFileSync(join(folder, name), "utf8").trim();
}

/** Derives a separate key for each purpose from the one secret. */
export function createKeyring(secret) {
  const keys = new Map();
  const keyFor = (purpose) => {
    if (!keys.has(purpose)) keys.set(purpose, Buffer.from(hkdfSync("sha256", secret, "", purpose, 32)));
    return keys.get(purpose);
  };
  return { keyFor, fingerprint: (purpose, text) => createHmac("sha256", keyFor(purpose)).update(text).digest("base64url") };
}

import { createCipheriv, createDecipheriv, createHmac, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const PURPOSE = "health-plan-secrets";

/** Encrypts a value for one owner. Copied to another owner's row, it won't open. */
export function seal(keyring, owner, value) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyring.keyFor(PURPOSE), nonce).setAAD(Buffer.from(owner));
  const text = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [nonce, text, cipher.getAuthTag()].map((part) => part.toString("base64url")).join(".");
}

export function unseal(keyring, owner, sealed) {
  const [nonce, text, tag] = sealed.split(".").map((part) => Buffer.from(part, "base64url"));
  const decipher = createDecipheriv(CIPHER, keyring.keyFor(PURPOSE), nonce, { authTagLength: 16 }).setAAD(Buffer.from(owner)).setAuthTag(tag);
  return JSON.parse(Buffer.concat([decipher.update(text), decipher.final()]));
}

/** A keyed hash of 128 bits, written as a UUID, which the database holds in 16 bytes. */
export function keyOf(keyring, ...parts) {
  const hex = createHmac("sha256", keyring.keyFor("health-plan-members")).update(parts.join("|")).digest("hex");
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
}

export const personKeyOf = (keyring, carrierId, { memberId, dob }) => keyOf(keyring, carrierId, memberId, dob);

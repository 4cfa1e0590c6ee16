import { createCipheriv, createDecipheriv, hash, randomBytes } from "node:crypto";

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

/**
 * Gives `personKey(details)`, and `detailKey(personKey, value)` for a ZIP code or a twin's name. Each is SHA-256 of a secret and the
 * text, cut to 128 bits, which rules out length extension, and written as a UUID. An HMAC object takes four times as long.
 */
export function memberKeys(keyring, carrierId) {
  const secret = keyring.keyFor("health-plan-members").toString("base64url");
  function keyOf(text) {
    const hex = hash("sha256", secret + text);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
  }
  return {
    personKey: ({ memberId, dob = "" }) => keyOf(`${carrierId}|${memberId}|${dob}`),
    detailKey: (personKey, value) => keyOf(`|${personKey}|${value}`),
  };
}

export const personKeyOf = (keyring, carrierId, details) => memberKeys(keyring, carrierId).personKey(details);

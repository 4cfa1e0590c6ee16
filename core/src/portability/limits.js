import { InputError } from "../input.js";

export const IMPORT_LIMITS = { rows: 200_000, megabytes: 64, moodNames: 200 };

export function requireImportSize(bytes) {
  if (bytes > IMPORT_LIMITS.megabytes * 1_000_000) {
    throw new InputError(`This file is larger than ${IMPORT_LIMITS.megabytes} MB. Split it, and import the parts one by one.`);
  }
}

export function requireImportRows(count) {
  if (count > IMPORT_LIMITS.rows) {
    throw new InputError(`This file has more than ${IMPORT_LIMITS.rows.toLocaleString("en-US")} rows. Split it, and import the parts one by one.`);
  }
}

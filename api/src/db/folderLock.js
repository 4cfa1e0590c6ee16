import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { OperatorError } from "../errors.js";

export class FolderInUseError extends OperatorError {}

function openLockFile(folder) {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, "lock"), "a");
  } catch (error) {
    throw new OperatorError(`DATA_DIR ${folder} can't be written (${error.code}).`);
  }
}

/** The operating system holds the lock, so it ends with the process, however that ends. Returns a function that releases it. */
export function lockFolder(folder) {
  const descriptor = openLockFile(folder);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUseError(`The data folder ${folder} is in use by another wellness process. Stop it, or choose another DATA_DIR.`);
}

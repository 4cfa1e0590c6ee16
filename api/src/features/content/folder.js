import { readFile, readdir, stat } from "node:fs/promises";
import { join, sep } from "node:path";
import { OperatorError } from "../../errors.js";

export const PUBLISH_BYTES = 60_000_000;

// Hidden files include the "._name.json" twins that macOS leaves in archives.
const isLibraryFile = (path) => /\.(json|mp3|m4a)$/i.test(path) && !/(^|\/)\./.test(path);

/** A content folder's JSON and audio files, as `[{ path, bytes }]`. */
export async function readContentFolder(folder) {
  try {
    const names = await readdir(folder, { recursive: true });
    const paths = names.map((name) => name.replaceAll(sep, "/")).filter(isLibraryFile);
    const files = [];
    let total = 0;
    for (const path of paths.sort()) {
      total += (await stat(join(folder, path))).size;
      if (total > PUBLISH_BYTES) throw new OperatorError(`${folder} holds over ${PUBLISH_BYTES / 1e6} MB. Publish it in several parts.`);
      files.push({ path, bytes: await readFile(join(folder, path)) });
    }
    return files;
  } catch (error) {
    throw error.code ? new OperatorError(`Can't read ${error.path ?? folder} (${error.code}).`) : error;
  }
}

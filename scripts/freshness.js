import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const filesIn = (path) => (statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path]);

/** Runs `step` unless the inputs are just as they were when it last finished. Paths are relative to the project. */
export async function unlessFresh({ inputs, stamp }, step) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input)))) hash.update(file).update(readFileSync(file));
  const [digest, stampFile] = [hash.digest("hex"), join(ROOT, stamp)];
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === digest) return;
  await step();
  writeFileSync(stampFile, digest);
}

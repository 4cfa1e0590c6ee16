import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { runCommand } from "./command.js";
import { scratchFolder } from "./database.js";

export const bytesOf = (value) => (Buffer.isBuffer(value) ? value : Buffer.from(typeof value === "string" ? value : JSON.stringify(value)));

/** Runs `wellness content publish` on a folder of these files, each given by its path as bytes, text or an item. */
export function publishFiles(server, files) {
  const folder = scratchFolder();
  for (const [path, value] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), bytesOf(value));
  }
  return runCommand(["content", "publish", folder], server.environment).finally(() => rmSync(folder, { recursive: true }));
}

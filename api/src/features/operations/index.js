import { randomUUID } from "node:crypto";
import { open, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { writeBackup } from "./backup.js";

// Written to a file first: the embedded database serves nobody else during a transaction, so it must not wait on the caller.
async function sendBackup({ context, response }) {
  const path = join(context.settings.DATA_DIR, `backup-${randomUUID()}.tmp`);
  const file = await open(path, "w+", 0o600);
  try {
    // With no name, the copy can't outlive a server that is killed.
    await rm(path);
    await writeBackup(context, (chunks) => file.writeFile(chunks));
    await pipeline(file.createReadStream({ start: 0 }), response.type("application/gzip"));
  } finally {
    await file.close();
  }
}

export const operations = {
  routes: [{ method: "get", path: "/operator/backup", summary: "The whole database, as a backup file", access: "operator", handle: sendBackup }],
};

import { sql } from "drizzle-orm";
import { HttpError } from "../../errors.js";

async function checkHealth({ context }) {
  await context.db.execute(sql`SELECT 1`).catch(() => {
    throw new HttpError(503, "unavailable", "The database can't be reached.");
  });
  return { ok: true, demo: context.demo };
}

export const health = {
  routes: [{ method: "get", path: "/health", summary: "Says whether the server can serve", access: "public", handle: checkHealth }],
};

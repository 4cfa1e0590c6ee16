/**
 * Opens and migrates the database. Gives Drizzle's `db` and `close`, with `pool` on PostgreSQL and `maintain` when embedded.
 * With `alone` it refuses a database that a server is using, as the embedded one always does.
 */
export async function openDatabase(settings, log, { alone = false } = {}) {
  if (settings.DATABASE_URL) return (await import("./postgres.js")).openPostgres(settings.DATABASE_URL, log, alone);
  return (await import("./embedded.js")).openEmbedded(settings.DATA_DIR);
}

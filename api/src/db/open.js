/** Opens and migrates the database. Gives Drizzle's `db` and `close`, with `pool` on PostgreSQL and `maintain` when embedded. */
export async function openDatabase(settings, log) {
  if (settings.DATABASE_URL) return (await import("./postgres.js")).openPostgres(settings.DATABASE_URL, log);
  return (await import("./embedded.js")).openEmbedded(settings.DATA_DIR);
}

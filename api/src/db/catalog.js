import { sql } from "drizzle-orm";

export const rowsOf = async (db, statement) => (await db.execute(statement)).rows;

/** Every table's name, from the database itself, so that one added later is never left out. */
export async function listTables(db) {
  const tables = await rowsOf(db, sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`);
  return tables.map(({ tablename }) => tablename);
}

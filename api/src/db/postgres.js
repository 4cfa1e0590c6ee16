import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../errors.js";
import { MIGRATIONS } from "./migrations.js";

async function migrateAlone(pool) {
  const client = await pool.connect().catch((error) => {
    throw new OperatorError(`Can't connect to the database in DATABASE_URL (${error.message || error.code}).`);
  });
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('wellness migrations'))");
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString, log) {
  const pool = new pg.Pool({ connectionString, max: 20, connectionTimeoutMillis: 8000 });
  // Without listeners, a database restart would end the process. The query that was running still rejects.
  pool.on("error", (err) => log.warn({ err }, "database connection lost"));
  pool.on("connect", (client) => client.on("error", () => {}));
  try {
    await migrateAlone(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: drizzle({ client: pool, casing: "snake_case" }), pool, close: () => pool.end() };
}

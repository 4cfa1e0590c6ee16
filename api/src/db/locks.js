import { sql } from "drizzle-orm";

/** Waits until no other transaction, on any server, holds this name, and holds it until this one ends. */
export const lockName = (transaction, name) => transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${name}))`);

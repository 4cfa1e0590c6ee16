// The same hash in the server and in the database, so that a ledger entry can be matched to a row.
import { createHash } from "node:crypto";
import { sql } from "drizzle-orm";

export const hexHash = (text) => createHash("sha256").update(text).digest("hex");

export const hexHashOfColumn = (column) => sql`encode(sha256(convert_to(${column}::text, 'UTF8')), 'hex')`;

// A statement takes only so many parameters.
const ROWS_AT_ONCE = 5000;

/** Inserts any number of rows, passing over those whose key the table already has. */
export async function insertMissing(db, table, rows) {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await db
      .insert(table)
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .onConflictDoNothing();
  }
}

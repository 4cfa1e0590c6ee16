import { sql } from "drizzle-orm";

/**
 * Carries many rows to a prepared statement, as one text for each column: a statement with thousands of parameters takes longer to
 * build than to run. `types` has each column's SQL type. No value may hold a line break, and an empty one arrives as NULL.
 * Gives the `columns` and the `source` for the statement, and `valuesOf(rows)` for its placeholders.
 */
export function rowSource(types) {
  const names = Object.keys(types);
  const lists = names.map((name) => sql`string_to_array(${sql.placeholder(name)}, chr(10), '')::${sql.raw(types[name])}[]`);
  return {
    columns: sql.raw(names.join(", ")),
    source: sql`unnest(${sql.join(lists, sql`, `)})`,
    valuesOf: (rows) => Object.fromEntries(names.map((name, column) => [name, rows.map((row) => row[column]).join("\n")])),
  };
}

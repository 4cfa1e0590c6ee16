import { PgDialect } from "drizzle-orm/pg-core";

/** Gives `make(db)`, made once for each database or transaction. */
export function perDatabase(make) {
  const made = new WeakMap();
  return (db) => made.get(db) ?? made.set(db, make(db)).get(db);
}

/**
 * A raw statement that PostgreSQL plans once for each connection; Drizzle's own `.prepare` is only on its query builders.
 * Gives `(db, placeholderValues) => rows`.
 */
export function preparedSql(name, statement) {
  const query = new PgDialect({ casing: "snake_case" }).sqlToQuery(statement);
  const preparedOn = perDatabase((db) => db._.session.prepareQuery(query, undefined, name, false));
  return async (db, values = {}) => (await preparedOn(db).execute(values)).rows;
}

import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";

/**
 * The PostgreSQL adapter, listening on a connection of its own. It never gives back a pooled connection that was lost,
 * or one that it gets while closing, and either would keep the pool, and so the server, from ever stopping.
 */
export function openAdapter({ pool, settings, log }) {
  let listener;
  let closed = false;

  async function connect() {
    if (closed) return new Promise(() => {});
    listener = Object.assign(new pg.Client(settings.DATABASE_URL), { release() {} });
    listener.on("error", (err) => log.warn({ err }, "chat lost its database connection"));
    await listener.connect();
    return listener;
  }

  return {
    adapter: createAdapter({ connect, query: (...query) => pool.query(...query) }, { errorHandler: (err) => log.warn({ err }, "chat relay failed") }),
    async close() {
      closed = true;
      await listener?.end();
    },
  };
}

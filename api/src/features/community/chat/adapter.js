import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";

/**
 * The PostgreSQL adapter, listening on a connection of its own. It never gives back a pooled connection that was lost,
 * or one that it gets while closing, and either would keep the pool, and so the server, from ever stopping.
 * `onBack` is called once it listens again after a loss.
 */
export function openAdapter({ pool, settings, log }, onBack) {
  let listener;
  let closed = false;

  async function connect() {
    if (closed) return new Promise(() => {});
    const wasLost = Boolean(listener);
    listener = Object.assign(new pg.Client(settings.DATABASE_URL), { release() {} });
    listener.on("error", (err) => log.warn({ err }, "chat lost its database connection"));
    // The adapter's only query on this connection is its LISTEN.
    if (wasLost) listener.once("drain", onBack);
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

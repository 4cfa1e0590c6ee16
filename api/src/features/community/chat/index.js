import { and, gt, sql } from "drizzle-orm";
import { Server } from "socket.io";
import { sessions } from "../../accounts/tables.js";
import { openAdapter } from "./adapter.js";
import { admitMembers, serveSocket } from "./connection.js";
import { createLive, roomNames } from "./live.js";
import { createPresence } from "./presence.js";

const HEARTBEAT_MS = 5000;
const LARGEST_PACKET_BYTES = 100_000;

/** Catches sessions that expired, and any whose end another server could not pass on. */
async function endStaleSockets({ db, now }, io) {
  const sockets = [...io.of("/").sockets.values()];
  if (sockets.length === 0) return;
  const hashes = sql.param(sockets.map((socket) => socket.data.tokenHash));
  const rows = await db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(sql`${sessions.tokenHash} = ANY(${hashes})`, gt(sessions.expiresAt, new Date(now()))));
  const current = new Set(rows.map(({ tokenHash }) => tokenHash));
  for (const socket of sockets) if (!current.has(socket.data.tokenHash)) socket.disconnect(true);
}

/** Serves live chat, and sets `context.live`. Returns a function that closes it. */
export function attachChat(context, httpServer) {
  const { pool, settings, events, log } = context;
  let open = true;
  // What other servers sent while this one wasn't listening is only in the history.
  const relay = pool && openAdapter(context, () => io.local.emit("stale"));
  const io = new Server(httpServer, {
    ...(relay && { adapter: relay.adapter }),
    ...(settings.PUBLIC_URL && { cors: { origin: new URL(settings.PUBLIC_URL).origin } }),
    serveClient: false,
    maxHttpBufferSize: LARGEST_PACKET_BYTES,
    allowRequest: (_request, decide) => decide(null, open),
  });
  const rooms = roomNames(context);
  const presence = createPresence(context, io, rooms);
  context.live = createLive(io, rooms);
  io.use(admitMembers(context, rooms)).on("connection", serveSocket(context, rooms, presence));

  // One packet for each session keeps them all too small for the adapter's table.
  events.on("sessionsEnded", (tokenHashes) => tokenHashes.forEach((tokenHash) => io.in(rooms.session(tokenHash)).disconnectSockets(true)));

  const heartbeat = setInterval(() => {
    presence.heartbeat();
    endStaleSockets(context, io).catch((err) => log.warn({ err }, "chat could not check its sessions"));
  }, HEARTBEAT_MS);

  // The HTTP server can't close an upgraded connection, and a phone that lost its signal never answers a polite goodbye.
  const upgraded = new Set();
  httpServer.on("upgrade", (_request, connection) => upgraded.add(connection.once("close", () => upgraded.delete(connection))));

  return async () => {
    open = false;
    clearInterval(heartbeat);
    // Dropping the transport, unlike disconnecting the socket, tells clients to come back.
    io.engine.close();
    for (const connection of upgraded) connection.destroy();
    await presence.close();
    io.of("/").adapter.close();
    await relay?.close();
  };
}

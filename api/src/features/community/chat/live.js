import { presentItem } from "../items.js";
import { presentNotice } from "../notices.js";

/** Room names cross between servers, so they hold fingerprints in place of account ids. */
export function roomNames({ keyring }) {
  const person = (userId) => keyring.fingerprint("chat", userId).slice(0, 16);
  return {
    group: (groupId) => `group:${groupId}`,
    session: (tokenHash) => `session:${tokenHash}`,
    member: (userId) => `member:${person(userId)}`,
    blocking: (userId) => `blocking:${person(userId)}`,
  };
}

/** What the rest of the feature tells sockets, on every server. */
export const createLive = (io, rooms) => ({
  show(item) {
    if (item.kind !== "message") return;
    const blockers = item.authorId ? [rooms.blocking(item.authorId)] : [];
    io.to(rooms.group(item.parentId)).except(blockers).emit("message", presentItem(item));
  },
  remove(item) {
    if (item.kind === "message") io.to(rooms.group(item.parentId)).emit("removed", { id: item.id });
  },
  markStale(groupId) {
    io.to(rooms.group(groupId)).emit("stale");
  },
  notifyAuthor(item) {
    if (item.authorId) io.to(rooms.member(item.authorId)).emit("notice", presentNotice(item));
  },
  setBlocked(userId, blockedId, blocked) {
    io.in(rooms.member(userId))[blocked ? "socketsJoin" : "socketsLeave"](rooms.blocking(blockedId));
  },
});

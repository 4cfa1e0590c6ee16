import { DAY_MS } from "@wellness/core";
import { and, eq, ne } from "drizzle-orm";
import { HttpError } from "../../errors.js";
import { hashToken, randomToken } from "../../secrets.js";
import { deletedSessions, sessions, users } from "./tables.js";
import { presentUser } from "./users.js";

// A session ends after this long unused.
const SESSION_MS = 90 * DAY_MS;

export async function startSession({ db, now }, user, { addressProven = false } = {}) {
  const token = randomToken();
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    addressProvenAt: addressProven ? new Date(now()) : null,
    expiresAt: new Date(now() + SESSION_MS),
  });
  return { token, user: presentUser(user) };
}

async function refusal(db, tokenHash) {
  const [deleted] = await db.select().from(deletedSessions).where(eq(deletedSessions.tokenHash, tokenHash));
  return deleted ? new HttpError(401, "account_deleted", "This account was deleted.") : new HttpError(401, "unauthorized", "Please sign in.");
}

/** Gives `{ user, session }` for a token, or answers 401. */
export async function authenticate({ db, now }, token) {
  const tokenHash = hashToken(token);
  const isThisSession = eq(sessions.tokenHash, tokenHash);
  const [found] = await db
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isThisSession);
  if (!found || found.session.expiresAt <= now()) throw await refusal(db, tokenHash);
  const renewed = new Date(now() + SESSION_MS);
  if (renewed - found.session.expiresAt > DAY_MS) await db.update(sessions).set({ expiresAt: renewed }).where(isThisSession);
  return found;
}

/** Ends an account's sessions: all, `only` one, or all `except` one. Sockets listen for the `sessionsEnded` event. */
export async function endSessions({ db, events }, userId, { only, except } = {}) {
  const chosen = and(eq(sessions.userId, userId), only && eq(sessions.tokenHash, only.tokenHash), except && ne(sessions.tokenHash, except.tokenHash));
  const ended = await db.delete(sessions).where(chosen).returning();
  events.emit(
    "sessionsEnded",
    ended.map((session) => session.tokenHash),
  );
}

import { DAY_MS } from "@wellness/core";
import { eq, inArray, lt } from "drizzle-orm";
import { routes } from "./routes.js";
import { knownSources, sessions, signInLinks, users } from "./tables.js";

async function forgetExpired({ db, now }) {
  const yearAgo = new Date(now() - 365 * DAY_MS);
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, new Date(now())));
  await db.delete(knownSources).where(lt(knownSources.seenAt, yearAgo));
  // An expired session is kept a while, so that its device can still be told if the account is deleted.
  await db.delete(sessions).where(lt(sessions.expiresAt, yearAgo));
}

// Links belong to an address, which may have no account yet, so no foreign key removes them.
async function eraseData(_context, transaction, userId) {
  const address = transaction.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await transaction.delete(signInLinks).where(inArray(signInLinks.email, address));
}

export const accounts = { routes, eraseData, jobs: [{ name: "forget-expired-sign-ins", schedule: "17 * * * *", run: forgetExpired }] };

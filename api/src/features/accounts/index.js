import { DAY_MS } from "@wellness/core";
import { lt } from "drizzle-orm";
import { routes } from "./routes.js";
import { knownSources, sessions, signInLinks } from "./tables.js";

async function forgetExpired({ db, now }) {
  const yearAgo = new Date(now() - 365 * DAY_MS);
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, new Date(now())));
  await db.delete(knownSources).where(lt(knownSources.seenAt, yearAgo));
  // An expired session is kept a while, so that its device can still be told if the account is deleted.
  await db.delete(sessions).where(lt(sessions.expiresAt, yearAgo));
}

export const accounts = { routes, jobs: [{ name: "forget-expired-sign-ins", schedule: "17 * * * *", run: forgetExpired }] };

import { handleKey, SUSPENDED_NOTICE } from "@wellness/core";
import { eq } from "drizzle-orm";
import { HttpError } from "../../errors.js";
import { pseudonyms } from "./tables.js";

const RENAMES = { name: "rename", points: 10, seconds: 24 * 3600 };
const UNIQUE_VIOLATION = "23505";

export const presentPseudonym = (pseudonym) => (pseudonym ? { handle: pseudonym.handle, suspended: pseudonym.suspended } : null);

export async function pseudonymOf(db, userId) {
  const [pseudonym] = await db.select().from(pseudonyms).where(eq(pseudonyms.userId, userId));
  return pseudonym;
}

export async function pseudonymNamed(db, handle) {
  const [pseudonym] = await db
    .select()
    .from(pseudonyms)
    .where(eq(pseudonyms.handleKey, handleKey(handle)));
  if (!pseudonym) throw new HttpError(404, "not_found", "No one goes by that name any more.");
  return pseudonym;
}

/** Gives the member's pseudonym, if they have one. */
export async function refuseIfSuspended(db, userId) {
  const pseudonym = await pseudonymOf(db, userId);
  if (pseudonym?.suspended) throw new HttpError(403, "suspended", SUSPENDED_NOTICE);
  return pseudonym;
}

export async function requireWriter(db, userId) {
  const pseudonym = await refuseIfSuspended(db, userId);
  if (!pseudonym) throw new HttpError(403, "pseudonym_required", "Pick a pseudonym and accept the house rules first.");
  return pseudonym;
}

/** Everything hangs on the account, not the handle, so a new name sheds no block, report or suspension. */
export async function choosePseudonym({ db, limits, now }, userId, handle) {
  const current = await refuseIfSuspended(db, userId);
  if (current && current.handle !== handle) await limits.spend(RENAMES, userId);
  const fields = { handle, handleKey: handleKey(handle), termsAcceptedAt: new Date(now()) };
  try {
    const [chosen] = await db
      .insert(pseudonyms)
      .values({ userId, ...fields })
      .onConflictDoUpdate({ target: pseudonyms.userId, set: fields })
      .returning();
    return chosen;
  } catch (error) {
    if (error.cause?.code !== UNIQUE_VIOLATION) throw error;
    throw new HttpError(409, "handle_taken", "That name, or one that looks like it, is taken. Try another.");
  }
}

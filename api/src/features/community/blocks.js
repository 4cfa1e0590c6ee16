import { InputError } from "@wellness/core";
import { and, eq } from "drizzle-orm";
import { pseudonymMeant } from "./pseudonyms.js";
import { blocks, pseudonyms } from "./tables.js";

const MOST_BLOCKS = 1000;

export const blockedBy = (db, userId) =>
  db
    .select({ userId: pseudonyms.userId, handle: pseudonyms.handle })
    .from(blocks)
    .innerJoin(pseudonyms, eq(pseudonyms.userId, blocks.blockedId))
    .where(eq(blocks.userId, userId))
    .orderBy(pseudonyms.handleKey);

export const blockedHandles = async (db, userId) => (await blockedBy(db, userId)).map(({ handle }) => handle);

export async function setBlocked({ db, live }, userId, who, blocked) {
  const { userId: blockedId } = await pseudonymMeant(db, who);
  if (blockedId === userId) throw new InputError("You can't block yourself.");
  if (blocked && (await db.$count(blocks, eq(blocks.userId, userId))) >= MOST_BLOCKS)
    throw new InputError(`You can block up to ${MOST_BLOCKS} members.`);
  if (blocked) await db.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
  else await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
  live.setBlocked(userId, blockedId, blocked);
  return { blocked: await blockedHandles(db, userId) };
}

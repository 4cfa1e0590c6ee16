import { countCharacters, firstCharacters } from "@wellness/core";
import { and, desc, eq, isNotNull } from "drizzle-orm";
import { items } from "./tables.js";

const EXCERPT_LENGTH = 80;

export const presentNotice = ({ id, kind, body, hiddenBy, notice }) => ({
  id,
  targetType: kind,
  excerpt: countCharacters(body) > EXCERPT_LENGTH ? `${firstCharacters(body, EXCERPT_LENGTH)}…` : body,
  hiddenBy,
  harm: notice === "harm",
});

/** What an author has yet to be told about their hidden items. */
export async function noticesFor(db, userId) {
  const rows = await db
    .select()
    .from(items)
    .where(and(eq(items.authorId, userId), isNotNull(items.notice)))
    .orderBy(desc(items.createdAt))
    .limit(20);
  return rows.map(presentNotice);
}

export async function clearNotice(db, userId, id) {
  await db
    .update(items)
    .set({ notice: null })
    .where(and(eq(items.authorId, userId), eq(items.id, id)));
}

import { and, eq } from "drizzle-orm";
import { libraryItems } from "./tables.js";

const isLive = (kind) => and(eq(libraryItems.kind, kind), eq(libraryItems.withdrawn, false));

/** The live items of one kind, in the order first published: `content`, `journeys`, `assessments`, `boards` or `chatGroups`. */
export async function publishedItems({ db }, kind) {
  const rows = await db.select({ item: libraryItems.item }).from(libraryItems).where(isLive(kind)).orderBy(libraryItems.position);
  return rows.map(({ item }) => item);
}

export async function publishedItem({ db }, kind, id) {
  const [row] = await db
    .select({ item: libraryItems.item })
    .from(libraryItems)
    .where(and(isLive(kind), eq(libraryItems.id, id)));
  return row?.item ?? null;
}

export const publishedAssessments = (context) => publishedItems(context, "assessments");

/** Every row, withdrawn or not. `db` may be a transaction. */
export const libraryRows = (db) => db.select().from(libraryItems).orderBy(libraryItems.position);

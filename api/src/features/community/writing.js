import { randomUUID } from "node:crypto";
import { DELETED_TEXT, reasonToBlock, screenText } from "@wellness/core";
import { and, eq, sql } from "drizzle-orm";
import { HttpError } from "../../errors.js";
import { countReply, lockItem, presentItem, selectItems, visiblePost } from "./items.js";
import { refuseIfSuspended, requireWriter } from "./pseudonyms.js";
import { hearts, items, reports } from "./tables.js";

const BOARD_WRITING = { name: "post", points: 20, seconds: 300 };
const RATES = { post: BOARD_WRITING, reply: BOARD_WRITING, message: { name: "chat", points: 20, seconds: 30 } };

/** The item that an earlier try with this id stored, if any. */
async function sentBefore(db, { id, kind, parentId, authorId }) {
  const [item] = await selectItems(db, authorId).where(eq(items.id, id));
  if (!item || (item.authorId === authorId && item.kind === kind && item.parentId === parentId)) return item;
  throw new HttpError(409, "id_taken", "That id belongs to something else.");
}

/** The one way in for posts, replies and chat messages. */
export async function writeItem(context, user, { id, kind, parentId, body }) {
  const { db, limits, now, live } = context;
  const { handle } = await requireWriter(db, user.id);
  const row = { id: id ?? randomUUID(), kind, parentId, body, authorId: user.id, createdAt: new Date(now()) };
  const earlier = id && (await sentBefore(db, row));
  if (earlier) return presentItem(earlier);

  const refusal = reasonToBlock(screenText(body));
  if (refusal) throw new HttpError(422, refusal.code, refusal.message);
  await limits.spend(RATES[kind], user.id);

  const insert = async (database) => (await database.insert(items).values(row).onConflictDoNothing().returning())[0];
  async function insertReply(transaction) {
    await lockItem(transaction, user, "post", parentId);
    const reply = await insert(transaction);
    if (reply) await countReply(transaction, reply, 1);
    return reply;
  }
  const stored = await (kind === "reply" ? db.transaction(insertReply) : insert(db));
  if (!stored) return presentItem(await sentBefore(db, row));
  const item = { ...stored, authorHandle: handle };
  live.show(item);
  return presentItem(item);
}

/** Leaves "[deleted]" with no author. Reports go too, since there is nothing left to review. */
export async function tombstone(transaction, where) {
  await transaction.delete(reports).where(sql`${reports.itemId} IN ${transaction.select({ id: items.id }).from(items).where(where)}`);
  await transaction.update(items).set({ body: DELETED_TEXT, authorId: null, notice: null }).where(where);
}

/** A post that others replied to stays as a tombstone, so that their replies keep their place. */
export async function deleteOwnItem({ db, live }, user, kind, id) {
  const deleted = await db.transaction(async (transaction) => {
    const item = await lockItem(transaction, user, kind, id);
    if (item.authorId !== user.id) throw new HttpError(403, "forbidden", `Only its author can delete this ${kind}.`);
    const replies = await transaction.$count(items, and(eq(items.kind, "reply"), eq(items.parentId, id)));
    if (replies > 0) await tombstone(transaction, eq(items.id, id));
    else await transaction.delete(items).where(eq(items.id, id));
    if (!item.hiddenBy) await countReply(transaction, item, -1);
    return item;
  });
  live.remove(deleted);
}

/** Giving a heart twice, or taking back one that wasn't given, changes nothing. */
export async function setHeart({ db }, user, id, hearted) {
  await refuseIfSuspended(db, user.id);
  await visiblePost(db, user, id);
  return db.transaction(async (transaction) => {
    const post = await lockItem(transaction, user, "post", id);
    const change = hearted
      ? transaction.insert(hearts).values({ itemId: id, userId: user.id }).onConflictDoNothing()
      : transaction.delete(hearts).where(and(eq(hearts.itemId, id), eq(hearts.userId, user.id)));
    const count = post.hearts + (await change.returning()).length * (hearted ? 1 : -1);
    if (count !== post.hearts) await transaction.update(items).set({ hearts: count }).where(eq(items.id, id));
    return presentItem({ ...post, hearts: count, hearted });
  });
}

import { and, eq, inArray, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { HttpError } from "../../errors.js";
import { findUserByEmail, updateUser } from "../accounts/users.js";
import { lockItem, presentItem } from "./items.js";
import { readPage } from "./paging.js";
import { presentPseudonym, pseudonymMeant } from "./pseudonyms.js";
import { announceChange, setHidden } from "./reports.js";
import { items, moderationActions, pseudonyms, reports } from "./tables.js";

const PAGE_SIZE = 50;

// Which reports each action settles, and who hides the item afterwards. Dismissing undoes only what the reports did.
const REVIEWS = {
  hide: { settles: ["open"], as: "actioned", hiddenBy: () => "moderator" },
  restore: { settles: ["open", "actioned"], as: "dismissed", hiddenBy: () => null },
  dismiss: { settles: ["open"], as: "dismissed", hiddenBy: (item) => (item.hiddenBy === "moderator" ? "moderator" : null) },
};

const record = (transaction, { now }, moderator, fields) =>
  transaction.insert(moderationActions).values({ moderatorId: moderator.id, createdAt: new Date(now()), ...fields });

/** Items with open reports: those reported for harm first, then those waiting longest. Reviewing them brings up the rest. */
export async function reviewQueue(db) {
  const harm = sql`bool_or(${reports.reason} = 'harm')`;
  const reportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);
  const rows = await db
    .select({
      item: items,
      author: pseudonyms,
      harm,
      reportedAt,
      reasons: sql`array_agg(${reports.reason})`,
    })
    .from(reports)
    .innerJoin(items, eq(items.id, reports.itemId))
    .innerJoin(pseudonyms, eq(pseudonyms.userId, items.authorId))
    .where(eq(reports.status, "open"))
    .groupBy(items.id, pseudonyms.userId)
    .orderBy(sql`${harm} DESC`, reportedAt)
    .limit(PAGE_SIZE);
  const queue = rows.map(({ item, author, ...findings }) => ({
    id: item.id,
    targetType: item.kind,
    targetId: item.id,
    text: item.body,
    hidden: item.hiddenBy !== null,
    author: presentPseudonym(author),
    ...findings,
  }));
  return { queue };
}

export async function reviewItem(context, moderator, { targetType, targetId, action }) {
  const review = REVIEWS[action];
  const { before, after } = await context.db.transaction(async (transaction) => {
    const item = await lockItem(transaction, moderator, targetType, targetId);
    await transaction
      .update(reports)
      .set({ status: review.as })
      .where(and(eq(reports.itemId, item.id), inArray(reports.status, review.settles)));
    await record(transaction, context, moderator, { action, subjectId: item.authorId, targetType, targetId });
    return { before: item, after: await setHidden(transaction, item, review.hiddenBy(item)) };
  });
  announceChange(context, before, after);
  return presentItem(after);
}

export async function setSuspended(context, moderator, who, suspended) {
  const { userId } = await pseudonymMeant(context.db, who);
  if (userId === moderator.id) throw new HttpError(403, "forbidden", "Ask another moderator to do this.");
  return context.db.transaction(async (transaction) => {
    await record(transaction, context, moderator, { action: suspended ? "suspend" : "reinstate", subjectId: userId });
    const [pseudonym] = await transaction.update(pseudonyms).set({ suspended }).where(eq(pseudonyms.userId, userId)).returning();
    return presentPseudonym(pseudonym);
  });
}

export async function suspensions(db) {
  const rows = await db.select().from(pseudonyms).where(eq(pseudonyms.suspended, true)).orderBy(pseudonyms.handleKey);
  return rows.map(({ handleKey, handle }) => ({ id: handleKey, handle }));
}

export async function actionLog(db, cursor) {
  const [moderator, subject] = [alias(pseudonyms, "moderator"), alias(pseudonyms, "subject")];
  const { id, action, targetType, targetId, createdAt, moderatorId, subjectId } = moderationActions;
  const query = db
    .select({ id, action, targetType, targetId, createdAt, moderatorHandle: moderator.handle, handle: subject.handle })
    .from(moderationActions)
    .leftJoin(moderator, eq(moderator.userId, moderatorId))
    .leftJoin(subject, eq(subject.userId, subjectId));
  const page = await readPage(query, moderationActions, { order: "newest", cursor, size: PAGE_SIZE });
  return { actions: page.rows, cursor: page.cursor };
}

export async function setRole({ db }, { email, role, granted }) {
  const user = await findUserByEmail(db, email);
  if (!user) throw new HttpError(404, "not_found", "No account has that address. Ask them to sign in once first.");
  const others = user.roles.filter((each) => each !== role);
  const { roles } = await updateUser(db, user, { roles: granted ? [...others, role] : others });
  return { roles };
}

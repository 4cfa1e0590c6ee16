import { DAY_MS, HOUR_MS, MINUTE_MS } from "@wellness/core";

/** A renewal can reach us, or an offline phone, late. Access runs this far past its due date unless the store says no. */
const LEEWAY_MS = 3 * DAY_MS;

/** Both stores stop retrying a payment this long after the paid time, and Google then forgets the token. */
const FOLLOW_UP_MS = 60 * DAY_MS;

export const RETRY_MS = 10 * MINUTE_MS;

export const isPaidUp = ({ status }) => status === "active" || status === "grace";
export const isWaiting = ({ status }) => ["pending", "onHold", "paused"].includes(status);

export function accessUntil(subscription, time) {
  const paidUntil = Number(subscription.paidUntil ?? time);
  if (!isPaidUp(subscription)) return new Date(Math.min(paidUntil, time));
  if (!subscription.willRenew) return new Date(paidUntil);
  return new Date(Math.min(Math.max(paidUntil, time) + LEEWAY_MS, paidUntil + FOLLOW_UP_MS));
}

/** When to ask the store again, so that a notification that never comes does no harm. Null for never. */
export function nextRecheck(subscription, time) {
  const { status, paidUntil, willRenew } = subscription;
  if (status === "replaced") return null;
  if (status === "pending") return new Date(time + HOUR_MS);
  if (isPaidUp(subscription) && paidUntil > time) return new Date(Math.min(paidUntil, time + DAY_MS));
  if (isPaidUp(subscription) && willRenew) return new Date(time + RETRY_MS);
  return isWaiting(subscription) || time - paidUntil < FOLLOW_UP_MS ? new Date(time + DAY_MS) : null;
}

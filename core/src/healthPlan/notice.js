import { DAY_MS } from "../days.js";
import { PLAN_DAYS, endOfPlanDay } from "./cover.js";

const NOTICE_MS = PLAN_DAYS.grace * DAY_MS;

function within(milliseconds) {
  const wholeDays = Math.floor(milliseconds / DAY_MS);
  return wholeDays < 1 ? "within a day" : wholeDays === 1 ? "in 1 day" : `in ${wholeDays} days`;
}

const monthAndDay = (day) => new Date(day).toLocaleDateString("en-US", { month: "long", day: "numeric", timeZone: "UTC" });

function noticeOf({ carrierName, status, endsOn, expiresAt }, now) {
  const left = Date.parse(expiresAt) - now;
  if (Math.abs(left) > NOTICE_MS) return null;
  if (left <= 0) {
    // A phone that was offline holds an old date, which a recheck may have moved since.
    if (status === "confirmed" && endOfPlanDay(endsOn) > now) return null;
    const text = "Everything you wrote is still yours, and the free tools stay open. If you are still covered, check your details.";
    return { kind: "ended", title: "Premium through your plan has ended", text };
  }
  if (endOfPlanDay(endsOn) <= Date.parse(expiresAt)) {
    const text = `${carrierName} covers you through ${monthAndDay(endsOn)}. If it renews, Premium carries on. If you have a new plan, add it.`;
    return { kind: "ending", title: "Your plan's coverage ends soon", text };
  }
  if (status === "refused") {
    const text = `${carrierName} didn't confirm your coverage, so Premium ends ${within(left)}. If you have a new card, update your details.`;
    return { kind: "refused", title: "Please check your plan details", text };
  }
  if (status === "unreachable") {
    const text = `We keep trying ${carrierName}. Premium stays on for a grace period, which ends ${within(left)}.`;
    return { kind: "unreachable", title: "We can't reach your plan", text };
  }
  return null;
}

/** `{ kind, title, text }` in the week before and after plan cover ends, or null. A subscriber loses nothing, so gets none. */
export const planNotice = (entitlement, now) => (entitlement?.plan && !entitlement.store?.active ? noticeOf(entitlement.plan, now) : null);

import { DAY_MS, mergeGrants } from "@wellness/core";

/** Gives a fake API's account a monthly subscription that renews in `days`. */
export function makePremium(account, { days = 30, ...details } = {}) {
  const paidUntil = new Date(Date.now() + days * DAY_MS).toISOString();
  const usual = { store: "apple", productId: "premium_monthly", status: "active", willRenew: true, sandbox: false, billedBy: ["apple"] };
  account.entitlement = mergeGrants({ ...account.entitlement, store: { ...usual, paidUntil, expiresAt: paidUntil, ...details } }, Date.now());
  return account;
}

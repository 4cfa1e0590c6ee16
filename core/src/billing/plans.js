/** What the stores sell, in the Paywall's order. Never remove one: its subscribers would no longer be recognised. */
export const PLANS = [
  { id: "premium_yearly", name: "Yearly", period: "year", days: 365 },
  { id: "premium_monthly", name: "Monthly", period: "month", days: 30 },
];

export const planOf = (productId) => PLANS.find((plan) => plan.id === productId);

/** The server's refusals of a purchase that asking again won't change. */
export const INVALID_PROOF = "invalid_proof";
export const OWNED_BY_ANOTHER_ACCOUNT = "owned_by_another_account";

/** By the name that a purchase and a grant carry. Only the store can cancel a subscription, at `manageUrl`. */
export const STORES = {
  apple: { name: "the App Store", manageUrl: "https://apps.apple.com/account/subscriptions" },
  google: { name: "Google Play", manageUrl: "https://play.google.com/store/account/subscriptions" },
  local: { name: "the demo store", manageUrl: null },
};

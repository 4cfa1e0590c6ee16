// Limits on guessing someone's plan details. Only a no counts.
const DAY_SECONDS = 86_400;

const PER_ACCOUNT = { name: "plan-misses-per-account", points: 10, seconds: DAY_SECONDS };
const PER_SOURCE = { name: "plan-misses-per-source", points: 100, seconds: 3600 };
const PER_MEMBER_ID = { name: "plan-misses-per-member-id", points: 20, seconds: DAY_SECONDS };
// Past either of these a try is still made, but gets no benefit of the doubt.
const DOUBT_PER_ACCOUNT = { name: "plan-doubt-per-account", points: 1, seconds: DAY_SECONDS };
const DOUBT_PER_MEMBER_ID = { name: "plan-doubt-per-member-id", points: 3, seconds: DAY_SECONDS };

/** Runs `attempt({ suspect })` within the limits. It resolves to null for a no; a yes or an error costs nothing. */
export async function limitPlanGuess({ limits }, { userId, source, member }, attempt) {
  const charged = [];
  const charge = (method, rule, key) => limits[method](rule, key).then((within) => (charged.push([rule, key]), within));
  let result;
  try {
    // Charged first and refunded after, so that guesses sent all at once are counted too.
    await charge("spend", PER_ACCOUNT, userId);
    await charge("spend", PER_SOURCE, source);
    await charge("spend", PER_MEMBER_ID, member);
    const trusted = await Promise.all([charge("allows", DOUBT_PER_ACCOUNT, userId), charge("allows", DOUBT_PER_MEMBER_ID, member)]);
    result = await attempt({ suspect: trusted.includes(false) });
    return result;
  } finally {
    if (result !== null) await Promise.all(charged.map(([rule, key]) => limits.refund(rule, key)));
  }
}

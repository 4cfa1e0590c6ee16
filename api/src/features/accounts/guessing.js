// Limits on guessing a password or a code. Only wrong guesses count.
import { eq } from "drizzle-orm";
import { knownSources } from "./tables.js";

const PER_SOURCE = { name: "guesses-per-source", points: 100, seconds: 900 };
const PER_ACCOUNT_AND_SOURCE = { name: "guesses-per-account-and-source", points: 10, seconds: 900 };
// Skipped for the owner's own sources, and never applied to the e-mail link, so a stranger can't lock the owner out.
const PER_ACCOUNT = { name: "guesses-per-account", points: 30, seconds: 6 * 3600 };

const fingerprintOf = (context, email, source) => context.keyring.fingerprint("known-source", `${email} ${source}`);

export async function rememberSource(context, user, source) {
  const seenAt = new Date(context.now());
  await context.db
    .insert(knownSources)
    .values({ fingerprint: fingerprintOf(context, user.email, source), userId: user.id, seenAt })
    .onConflictDoUpdate({ target: knownSources.fingerprint, set: { seenAt } });
}

/** Runs `guess` within the limits, and gives its result. `secret` names what is guessed; a falsy result is a wrong guess. */
export async function limitGuess(context, { secret, email, source }, guess) {
  const [known] = await context.db
    .select()
    .from(knownSources)
    .where(eq(knownSources.fingerprint, fingerprintOf(context, email, source)));
  const charges = [
    [PER_SOURCE, source],
    [PER_ACCOUNT_AND_SOURCE, `${secret} ${email} ${source}`],
    ...(known ? [] : [[PER_ACCOUNT, `${secret} ${email}`]]),
  ];
  // Charged first and refunded after, so that guesses sent all at once are counted too.
  for (const [rule, key] of charges) await context.limits.spend(rule, key);
  const result = await guess();
  if (result) await Promise.all(charges.map(([rule, key]) => context.limits.refund(rule, key)));
  return result;
}

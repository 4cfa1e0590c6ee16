// Lets stores follow the signed-in account without the session store knowing any of them.
const followers = new Set();

/**
 * `open(userId)` runs when an account opens, and is awaited before any screen shows.
 * `refresh()` runs after that, when the app returns to the front, and when the connection comes back; a failure is left for the next time.
 * `close({ userId, erase })` runs when the account closes; `erase` is false when its session has only expired.
 */
export const followAccount = (follower) => void followers.add(follower);

const tellAll = (step, argument) => [...followers].map(async (follower) => follower[step]?.(argument));

export const openAccount = (userId) => Promise.all(tellAll("open", userId));
export const refreshAccount = () => Promise.allSettled(tellAll("refresh"));
export const closeAccount = (how) => Promise.allSettled(tellAll("close", how));

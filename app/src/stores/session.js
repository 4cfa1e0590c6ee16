import { create } from "zustand";
import { api, sessionToken, setApiSession } from "../services/api";
import { deviceCountry } from "../services/countries";
import { storedSecret } from "../services/storage/secrets";
import { deviceValue, eraseAccountStorage } from "../services/storage/values";
import { closeAccount, followAccount, openAccount, refreshAccount } from "./accountLife";

const storedToken = storedSecret("session");
// `{ user, unsentProfile }`. It outlives an expired session, so that Welcome knows who was here.
const storedAccount = deviceValue("account");

const SIGNED_OUT = { phase: "signedOut", user: null, unsentProfile: null, error: null, ended: null };

/** `phase` is starting, signedOut, signedIn or failed. `ended` is `{ reason, email }` when the server ended the last session. */
export const useSession = create(() => ({ ...SIGNED_OUT, phase: "starting" }));

export const useUser = () => useSession((state) => state.user);

function holdToken(token) {
  setApiSession({ token, onEnded: (reason) => leaveAccount({ erase: reason === "account_deleted", reason }) });
}

async function enter(token, account) {
  holdToken(token);
  useSession.setState(account);
  await openAccount(account.user.id);
  useSession.setState({ phase: "signedIn", error: null, ended: null });
  refreshAccount();
}

/** Opens the account that this device was signed in to, if any. */
export async function restoreSession() {
  try {
    const [token, account] = await Promise.all([storedToken.read(), storedAccount.read()]);
    if (token && account) await enter(token, account);
    else useSession.setState({ ...SIGNED_OUT, ended: account && { reason: "unauthorized", email: account.user.email } });
  } catch (error) {
    useSession.setState({ phase: "failed", error });
  }
}

/** Takes the `{ token, user }` of any sign-in call. */
export async function beginSession({ token, user }) {
  const country = user.country ?? deviceCountry();
  await storedToken.write(token);
  await storedAccount.write({ user: { ...user, country }, unsentProfile: country === user.country ? null : { country } });
  await restoreSession();
}

/** Swaps in a new token for the same account. */
export async function renewSession({ token }) {
  const previous = sessionToken();
  await storedToken.write(token);
  holdToken(token);
  await api.post("/auth/signout", undefined, { token: previous });
}

/** Closes the account on this device without telling the server. Unless `erase` is set, its records and queue stay. */
export async function leaveAccount({ erase, reason }) {
  const { user } = useSession.getState();
  setApiSession(null);
  // No screen may draw while the stores empty, and nobody may sign in until they have.
  useSession.setState({ ...SIGNED_OUT, phase: "starting" });
  try {
    await closeAccount({ userId: user?.id, erase });
    if (erase && user) await eraseAccountStorage(user.id);
    await storedToken.write(null);
    if (erase) await storedAccount.write(null);
    useSession.setState({ ...SIGNED_OUT, ended: reason ? { reason, email: erase ? "" : user?.email } : null });
  } catch (error) {
    useSession.setState({ phase: "failed", error });
  }
}

export async function signOut() {
  // Signing out must work offline too. The token is destroyed here either way.
  api.post("/auth/signout").catch(() => {});
  await leaveAccount({ erase: true });
}

async function saveAccount(user, unsentProfile) {
  useSession.setState({ user, unsentProfile });
  await storedAccount.write({ user, unsentProfile });
}

/** Sends profile changes made here, and takes in those made elsewhere. */
export async function refreshProfile() {
  const { unsentProfile: sent } = useSession.getState();
  const { user } = await (sent ? api.patch("/me", sent) : api.get("/me"));
  const current = useSession.getState();
  if (current.user?.id === user.id && current.unsentProfile === sent) await saveAccount(user, null);
}

/** Changes `country`, `concerns` or `onboardingDone` at once, offline too. */
export async function updateProfile(changes) {
  const { user, unsentProfile } = useSession.getState();
  await saveAccount({ ...user, ...changes }, { ...unsentProfile, ...changes });
  // If this fails, the change goes with the next refresh.
  refreshProfile().catch(() => {});
}

export async function giveConsent() {
  const { user } = await api.patch("/me", { ...useSession.getState().unsentProfile, consented: true });
  await saveAccount(user, null);
  refreshAccount();
}

/** Follows a sign-in or sign-out in another browser tab. */
export const watchOtherTabs = () =>
  storedAccount.watch(async () => {
    const { user } = useSession.getState();
    if ((await storedAccount.read())?.user.id === user?.id) return;
    setApiSession(null);
    useSession.setState({ ...SIGNED_OUT, phase: "starting" });
    await closeAccount({ userId: user?.id, erase: false });
    await restoreSession();
  });

followAccount({ refresh: refreshProfile });

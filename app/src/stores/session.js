import { create } from "zustand";
import { api, sessionToken, setApiSession } from "../services/api";
import { deviceCountry } from "../services/countries";
import { storedSecret } from "../services/storage/secrets";
import { deviceValue } from "../services/storage/values";
import { closeAccount, followAccount, openAccount, refreshAccount } from "./accountLife";
import * as deletion from "./deletionRequests";
import { eraseAccount, findDeletedAccounts, keepAccount, succeedEarlierAccounts } from "./keptAccounts";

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

const isBeingDeleted = (user) => deletion.requestFor(user.id)?.needsSignIn === false;

/** Opens the account that this device was signed in to, if any. */
export async function restoreSession() {
  try {
    const [token, account] = await Promise.all([storedToken.read(), storedAccount.read(), deletion.loadDeletionRequests()]);
    // The app was closed in the middle of Delete my data.
    if (account && isBeingDeleted(account.user)) await leaveAccount({ erase: true, user: account.user });
    else if (token && account) await enter(token, account);
    else useSession.setState({ ...SIGNED_OUT, ended: account && { reason: "unauthorized", email: account.user.email } });
    deletion.sendDeletionRequests();
  } catch (error) {
    useSession.setState({ phase: "failed", error });
  }
}

// Signing in and the check for deleted accounts both erase, so they take turns.
let turn = Promise.resolve();
const inTurn = (work) => (turn = turn.then(work, work));

async function admit({ token, user }) {
  if (isBeingDeleted(user)) {
    // Anything written now would be lost to the waiting request, so that goes first.
    if (await deletion.deleteOnServer(user.id, token)) await deletion.confirmDeletion(user.id);
    throw new Error("You asked us to delete this account, so we have. Sign in again to start a new, empty one.");
  }
  if (deletion.requestFor(user.id)) await deletion.dropRequest(user.id);
  await succeedEarlierAccounts(user);
  const country = user.country ?? deviceCountry();
  await storedToken.write(token);
  await storedAccount.write({ user: { ...user, country }, unsentProfile: country === user.country ? null : { country } });
  await restoreSession();
}

/** Takes the `{ token, user }` of any sign-in call. */
export const beginSession = (session) => inTurn(() => admit(session));

/** While nobody is signed in, erases each diary kept here whose account has since been deleted. */
export async function eraseDeletedAccounts() {
  const deleted = await findDeletedAccounts();
  await inTurn(async () => {
    if (deleted.length === 0 || useSession.getState().phase !== "signedOut") return;
    for (const userId of deleted) await eraseAccount(userId);
    if (!deleted.includes((await storedAccount.read())?.user.id)) return;
    await storedAccount.write(null);
    useSession.setState({ ended: { reason: "account_deleted", email: "" } });
  });
}

/** Swaps in a new token for the same account. */
export async function renewSession({ token }) {
  const previous = sessionToken();
  await storedToken.write(token);
  holdToken(token);
  await api.post("/auth/signout", undefined, { token: previous });
}

/** Closes the account on this device without telling the server. Unless `erase` is set, its records and queue stay. */
export async function leaveAccount({ erase, reason, user = useSession.getState().user }) {
  setApiSession(null);
  deletion.useDeletionRequests.setState({ confirmed: false });
  // No screen may draw while the stores empty, and nobody may sign in until they have.
  useSession.setState({ ...SIGNED_OUT, phase: "starting" });
  try {
    if (erase && user) await eraseAccount(user.id);
    else await closeAccount({ userId: user?.id, erase });
    await storedToken.write(null);
    // A full store must not keep anyone from signing in again.
    if (!erase && user) await keepAccount(user).catch(() => {});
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

/** Erases this device at once, and asks the server to delete the account until it does. */
export async function deleteMyData() {
  const [{ user }, token] = [useSession.getState(), sessionToken()];
  const storageError = await deletion.addRequest(user.id, token).catch((error) => error);
  // A full device can't hold a request for later, so the server must answer first.
  if (storageError && !(await deletion.deleteOnServer(user.id, token))) throw storageError;
  await leaveAccount({ erase: true, user });
  await (storageError ? deletion.confirmDeletion(user.id) : deletion.sendDeletionRequests());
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

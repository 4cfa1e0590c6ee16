import { readEpoch } from "../sync/epoch.js";
import { erasePending } from "./erase.js";
import { notePending, openLedger, storedEntries } from "./ledger.js";

const CHECK_EVERY_MS = 5000;
// An entry is stamped when its transaction begins, which can be a while before others see it.
const OVERLAP_SECONDS = 600;

/** Keeps this server's ledger file and the database in step, from before the first request. Returns a function that stops it. */
export async function watchLedger(context) {
  const { db, log, settings } = context;
  const ledger = (context.ledger = await openLedger(settings.DATA_DIR));
  let last = null;

  async function reconcile() {
    const current = { epoch: await readEpoch(db), at: performance.now() };
    const sameHistory = current.epoch === last?.epoch;
    const stored = await storedEntries(db, sameHistory ? (current.at - last.at) / 1000 + OVERLAP_SECONDS : undefined);
    if (!sameHistory) {
      const known = new Set(stored.map(({ accountHash }) => accountHash));
      const forgotten = (await ledger.read()).filter(({ accountHash }) => !known.has(accountHash));
      await notePending(db, forgotten);
    }
    await erasePending(context);
    await ledger.keep(stored);
    last = current;
  }

  await reconcile();
  let running = null;
  const timer = setInterval(() => {
    running ??= reconcile()
      .catch((err) => log.warn({ err }, "deletion ledger could not be checked"))
      .finally(() => (running = null));
  }, CHECK_EVERY_MS);
  return () => (clearInterval(timer), running);
}

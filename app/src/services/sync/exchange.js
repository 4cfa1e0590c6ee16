import { SYNC_BATCH_SIZE, SYNC_BODY_BYTES } from "@wellness/core";

// A character takes at most three bytes.
const BATCH_CHARACTERS = SYNC_BODY_BYTES / 4;
// Nobody is waiting on these calls, and a full batch is slow on a weak signal.
const PATIENT = { timeoutMs: 60_000 };
const REFUSES_THE_BODY = [400, 413];

function* batchesOf(changes) {
  let [batch, size] = [[], 0];
  for (const change of changes) {
    const length = JSON.stringify(change).length;
    if (batch.length === SYNC_BATCH_SIZE || (batch.length > 0 && size + length > BATCH_CHARACTERS)) {
      yield batch;
      [batch, size] = [[], 0];
    }
    batch.push(change);
    size += length;
  }
  if (batch.length > 0) yield batch;
}

async function sendBatch(diary, api, changes) {
  try {
    const { refused } = await api.post("/sync", { changes }, PATIENT);
    const refusals = new Map(refused.map(({ index, error }) => [index, error.message]));
    await diary.settle(changes.map((change, index) => ({ ...change, refusal: refusals.get(index) })));
  } catch (error) {
    if (!REFUSES_THE_BODY.includes(error.status)) throw error;
    // A proxy may allow less than the server does. Halving finds what it objects to.
    if (changes.length === 1) return diary.settle([{ ...changes[0], refusal: error.message }]);
    await sendBatch(diary, api, changes.slice(0, changes.length >> 1));
    await sendBatch(diary, api, changes.slice(changes.length >> 1));
  }
}

async function push(diary, api) {
  const waiting = diary.unsent().flatMap(({ type, record, refusal }) => (refusal ? [] : [{ type, record }]));
  for (const batch of batchesOf(waiting)) await sendBatch(diary, api, batch);
}

async function pull(diary, api) {
  for (let more = true; more;) {
    const page = await api.get(`/sync?cursor=${encodeURIComponent(diary.cursor() ?? "")}`, PATIENT);
    await diary.receive(page);
    more = page.more;
  }
}

/** One round of sync. The second push carries what the pull showed the server to lack. */
export async function exchange(diary, api) {
  await diary.open();
  await push(diary, api);
  await pull(diary, api);
  await push(diary, api);
}

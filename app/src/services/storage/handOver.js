import { accountPrefix, reading, writing } from "./format";
import { keyValue } from "./keyValue";

/** Copies one account's records to another that has none here. With no cursor, its first sync uploads whatever the server lacks. */
export async function copyDiary(fromUserId, toUserId) {
  const [from, to] = [fromUserId, toUserId].map((userId) => `${accountPrefix(userId)}records/`);
  for (const key of await reading(() => keyValue.keys(from))) {
    const [piece] = await reading(() => keyValue.read([key]));
    await writing(() => keyValue.write(to + key.slice(from.length), piece));
  }
}

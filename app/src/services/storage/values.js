import { accountPrefix, pack, reading, unpack, writing } from "./format";
import { keyValue } from "./keyValue";

/** One small stored value. `read` gives null when there is none, and writing null removes it. */
function storedValue(key) {
  return {
    read: () => reading(async () => unpack((await keyValue.read([key]))[0])),
    write: (value) => writing(() => (value === null ? keyValue.remove(key) : keyValue.write(key, pack(value)))),
    watch: (listener) => keyValue.watch((changed) => changed === key && listener()),
  };
}

export const deviceValue = (name) => storedValue(`device/${name}`);
export const accountValue = (userId, name) => storedValue(`${accountPrefix(userId)}values/${name}`);
export const eraseAccountStorage = (userId) => writing(() => keyValue.removeAll(accountPrefix(userId)));

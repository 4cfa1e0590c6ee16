import AsyncStorage from "@react-native-async-storage/async-storage";

const keys = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** The device's store of text by key. */
export const keyValue = {
  keys,
  async read(wanted) {
    const found = new Map(await AsyncStorage.multiGet(wanted));
    return wanted.map((key) => found.get(key) ?? null);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  /** Writes the entries and then the head, which therefore never vouches for something unwritten. A phone has one writer, so it never conflicts. */
  async commit(entries, head) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
    await AsyncStorage.setItem(head.key, head.value);
    return true;
  },
  remove: (key) => AsyncStorage.removeItem(key),
  async removeAll(prefix) {
    const doomed = await keys(prefix);
    if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
  },
  /** Reports keys that another browser tab has changed. A phone has none. */
  watch: () => () => {},
};

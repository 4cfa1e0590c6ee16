import * as SecureStore from "expo-secure-store";

// Never copied into a backup or onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A token in the phone's keychain. Writing null removes it. */
export const storedSecret = (name) => ({
  read: () => SecureStore.getItemAsync(name, OPTIONS),
  write: (value) => (value === null ? SecureStore.deleteItemAsync(name, OPTIONS) : SecureStore.setItemAsync(name, value, OPTIONS)),
});

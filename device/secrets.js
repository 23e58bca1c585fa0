import * as SecureStore from "expo-secure-store";

// Keeps the items out of iCloud backups and device transfers.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** JSON values in the keychain or keystore. A missing one reads as null. */
export const secrets = {
  readSecret: async (name) => JSON.parse(await SecureStore.getItemAsync(name, OPTIONS)),
  writeSecret: (name, value) => SecureStore.setItemAsync(name, JSON.stringify(value), OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS)
};

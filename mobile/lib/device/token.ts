import * as SecureStore from "expo-secure-store";

const KEY = "session-token";

// Readable while the phone is locked, so that an upload can finish, and never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  get: () => SecureStore.getItemAsync(KEY, options),
  set: (value: string) => SecureStore.setItemAsync(KEY, value, options),
  remove: () => SecureStore.deleteItemAsync(KEY, options),
};

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TextStorage } from "../sync/ports";

export const storage: TextStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  remove: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),

  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = keys.length ? await AsyncStorage.multiGet(keys) : [];
    return pairs.map(([key, value]) => {
      // A failed multiGet can answer with nulls in place of an error.
      if (value === null) throw new Error("A stored record could not be read.");
      return [key, value];
    });
  },
};

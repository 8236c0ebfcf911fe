// A browser has no keychain. The token is as private as the site's other storage.
import { storage } from "./storage";

const KEY = "session-token";

export const tokenStore = {
  get: () => storage.get(KEY),
  set: (value: string) => storage.set(KEY, value),
  remove: () => storage.remove([KEY]),
};

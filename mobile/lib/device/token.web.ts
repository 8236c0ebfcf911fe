// A browser has no keychain. The token is as private as the site's other storage.
import { records } from "./records";

const KEY = "session-token";

export const tokenStore = {
  get: () => records.get(KEY),
  set: (value: string) => records.set(KEY, value),
  remove: () => records.remove([KEY]),
};

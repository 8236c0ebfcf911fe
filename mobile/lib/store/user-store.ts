import { create } from "zustand";
import { storage } from "../device/storage";
import { decode, encode, userKeys } from "../sync/layout";

const loaders = new Set<(userId: string) => Promise<void>>();
const signOutListeners = new Set<() => void>();
let currentUserId: string | null = null;

export const onSignOut = (listener: () => void) => void signOutListeners.add(listener);

/** A store that empties at sign-out. With `persistAs`, it is also kept on the device for each user. */
export function createUserStore<T extends object>(initial: T, persistAs?: string) {
  const store = create<T>(() => initial);
  // Null until loaded, so that an early change cannot replace what was saved.
  let key: string | null = null;

  async function load(userId: string) {
    const ownKey = userKeys(userId) + persistAs;
    const saved = decode<T>(await storage.get(ownKey));
    if (userId !== currentUserId) return;
    const setMeanwhile = Object.entries(store.getState()).filter(([name, value]) => value !== initial[name as keyof T]);
    key = ownKey;
    store.setState({ ...saved, ...Object.fromEntries(setMeanwhile) } as Partial<T>);
  }

  onSignOut(() => {
    key = null;
    store.setState(initial, true);
  });
  if (persistAs) {
    // These are copies of what the server holds, so one that cannot be saved is only fetched again.
    store.subscribe((state) => key && storage.set(key, encode(state)).catch(() => {}));
    loaders.add(load);
    // A screen's module may first be imported after sign-in.
    if (currentUserId) load(currentUserId).catch(() => {});
  }
  return store;
}

export async function loadUserStores(userId: string) {
  currentUserId = userId;
  await Promise.all([...loaders].map((load) => load(userId)));
}

export function resetUserStores() {
  currentUserId = null;
  signOutListeners.forEach((listener) => listener());
}

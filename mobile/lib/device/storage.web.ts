// AsyncStorage on the web is localStorage, which holds only about 5 MB.
import { delMany, get, set, setMany } from "idb-keyval";
import type { TextStorage } from "../sync/ports";
import { openTable } from "./indexed-db";

const { store, entriesUnder } = openTable<string>("records");

export const storage: TextStorage = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  setMany: (pairs) => setMany(pairs, store),
  remove: (keys) => delMany(keys, store),
  entries: entriesUnder,
};

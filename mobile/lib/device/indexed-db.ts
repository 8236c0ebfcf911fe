import { createStore, promisifyRequest } from "idb-keyval";

/** A table of the browser's database, for the web twins. */
export function openTable<T>(name: string) {
  const store = createStore(`tax-receipts-${name}`, name);
  const entriesUnder = (prefix: string) =>
    store("readonly", async (table) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(table.getAllKeys(range)),
        promisifyRequest(table.getAll(range)),
      ]);
      return keys.map((key, index): [string, T] => [String(key), values[index]]);
    });
  return { store, entriesUnder };
}

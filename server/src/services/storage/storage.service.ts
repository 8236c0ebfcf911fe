import type { Keys } from "../../config/keys";
import type { Settings } from "../../config/settings";
import { Outage } from "../outage";
import { createCipher } from "./cipher";
import { diskStorage } from "./disk";
import type { Storage } from "./types";

function asOutage(cause: unknown): never {
  throw cause instanceof Outage ? cause : new Outage("File storage is unavailable", { cause });
}

/** Encrypted storage, in the bucket when one is set and otherwise on disk. */
export async function openStorage(settings: Settings, keys: Keys): Promise<Storage> {
  const { encrypt, decrypt } = await createCipher(keys);
  // The S3 library is slow to load, so only those who use it wait for it.
  const store = settings.S3_BUCKET ? await (await import("./bucket")).bucketStorage(settings) : diskStorage(settings);

  return {
    put: async (key, bytes, options) => store.put(key, await encrypt(key, bytes), options).catch(asOutage),
    async get(key) {
      const stored = await store.get(key).catch(asOutage);
      return stored && decrypt(key, stored);
    },
    list: () => store.list(),
    remove: (key) => store.remove(key).catch(asOutage),
    removeFolder: (folder) => store.removeFolder(folder).catch(asOutage),
  };
}

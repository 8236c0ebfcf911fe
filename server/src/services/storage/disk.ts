import { readdir, readFile, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import type { Settings } from "../../config/settings";
import { DiskFull, isDiskFull } from "./disk-space";
import { writeDurably } from "./durable-write";
import type { Storage } from "./types";

export const filesFolder = ({ DATA_DIR }: Settings) => join(DATA_DIR, "files");

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Whatever is removed meanwhile is passed over. */
export async function listKeys(root: string, folder = ""): Promise<string[]> {
  const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(nullIfMissing);
  const keys: string[][] = [];
  for (const entry of entries ?? []) {
    if (entry.isDirectory()) keys.push(await listKeys(root, `${folder}${entry.name}/`));
    else if (entry.isFile()) keys.push([folder + entry.name]);
  }
  return keys.flat();
}

export function diskStorage(settings: Settings): Storage {
  const root = filesFolder(settings);
  let comingBytes = 0;
  return {
    async put(key, bytes, options) {
      if (!options?.urgent && isDiskFull(settings, comingBytes)) throw new DiskFull();
      comingBytes += bytes.length;
      await writeDurably(join(root, key), bytes).finally(() => (comingBytes -= bytes.length));
    },
    get: (key) => readFile(join(root, key)).catch(nullIfMissing),
    async *list() {
      for (const key of await listKeys(root)) {
        const found = await stat(join(root, key)).catch(nullIfMissing);
        if (found) yield { key, modifiedAt: found.mtimeMs };
      }
    },
    remove: (key) => rm(join(root, key), { force: true }),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
  };
}

import { existsSync } from "node:fs";
import { readdir, readFile, rm } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import type { Settings } from "../../config/settings";
import { DiskFull, isDiskFull } from "./disk-space";
import { writeDurably } from "./durable-write";
import type { Storage } from "./types";

export const filesFolder = ({ DATA_DIR }: Settings) => join(DATA_DIR, "files");

export async function listKeys(root: string): Promise<string[]> {
  const entries = existsSync(root) ? await readdir(root, { recursive: true, withFileTypes: true }) : [];
  const files = entries.filter((entry) => entry.isFile());
  return files.map(({ parentPath, name }) => relative(root, join(parentPath, name)).replaceAll(sep, "/"));
}

export function diskStorage(settings: Settings): Storage {
  const root = filesFolder(settings);
  let comingBytes = 0;
  return {
    async put(key, bytes) {
      if (isDiskFull(settings, comingBytes)) throw new DiskFull();
      comingBytes += bytes.length;
      await writeDurably(join(root, key), bytes).finally(() => (comingBytes -= bytes.length));
    },
    get: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
  };
}

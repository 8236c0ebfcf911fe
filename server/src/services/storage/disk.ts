import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { writeDurably } from "./durable-write";
import type { Storage } from "./types";

export const diskStorage = (root: string): Storage => ({
  put: (key, bytes) => writeDurably(join(root, key), bytes),
  get: (key) =>
    readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === "ENOENT") return null;
      throw error;
    }),
  removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
});

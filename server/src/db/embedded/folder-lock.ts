import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { SetupError } from "../../config/setup-error";

export const LOCK_FILE = "lock";

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, LOCK_FILE), "a");
  } catch (error) {
    throw new SetupError(`Cannot write to ${folder} (${(error as NodeJS.ErrnoException).code}): check DATA_DIR.`);
  }
}

/** Two processes on one embedded database lose rows. The system holds this lock, so even a SIGKILL frees it. */
export function lockFolder(folder: string): () => void {
  const file = openLockFile(folder);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new SetupError(`A running server is using ${folder}: stop it first, or set another DATA_DIR.`);
}

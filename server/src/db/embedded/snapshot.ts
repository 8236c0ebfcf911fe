import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { copyLiveFolder } from "../../services/storage/live-copy";

const CONTROL_FILE = join("global", "pg_control");
const LOG_FOLDER = "pg_wal";

/**
 * Copies a database that may be in use, as PostgreSQL's own base backup does: the tables first, and then the log that
 * repairs whatever changed under the copy. A checkpoint may discard part of that log, so after one the copy starts over.
 */
export async function snapshotDatabase(folder: string, copy: string): Promise<void> {
  const checkpoint = await readFile(join(folder, CONTROL_FILE));
  await copyLiveFolder(folder, copy, { except: LOG_FOLDER });
  await copyLiveFolder(join(folder, LOG_FOLDER), join(copy, LOG_FOLDER));
  if (checkpoint.equals(await readFile(join(folder, CONTROL_FILE)))) return;
  await rm(copy, { recursive: true });
  await snapshotDatabase(folder, copy);
}

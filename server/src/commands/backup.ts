import { existsSync } from "node:fs";
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { create, extract } from "tar";
import { keyFilePath } from "../config/keys";
import { createLogger } from "../config/logger";
import { readSettings, type Settings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { connectEmbedded, databaseFolder } from "../db/embedded/connect";
import { LOCK_FILE, lockFolder } from "../db/embedded/folder-lock";
import { snapshotDatabase } from "../db/embedded/snapshot";
import { renewEpoch } from "../services/installation.service";
import { filesFolder } from "../services/storage/disk";
import { flush, flushFolder } from "../services/storage/durable-write";
import { copyLiveFolder } from "../services/storage/live-copy";
import { typedPath } from "./typed-path";

const CONTENTS = ["database", "files", "file.key"];
/** Some file systems keep times only to two seconds. */
const FILE_TIME_SLACK_MS = 2000;

function embeddedSettings(): Settings {
  const settings = readSettings();
  if (settings.DATABASE_URL) throw new SetupError("DATABASE_URL is set: use pg_dump and your bucket's own tools.");
  return settings;
}

/** Files are copied before the database and again after it, so it names none that is missing, whatever users do. */
async function takeSnapshot(settings: Settings, copy: string): Promise<void> {
  const { DATA_DIR } = settings;
  const sinceMs = Date.now() - FILE_TIME_SLACK_MS;
  await copyLiveFolder(filesFolder(settings), join(copy, "files"));
  await snapshotDatabase(databaseFolder(DATA_DIR), databaseFolder(copy));
  await copyLiveFolder(filesFolder(settings), join(copy, "files"), { sinceMs });
  if (existsSync(keyFilePath(settings))) await copyFile(keyFilePath(settings), join(copy, "file.key"));
}

/** It only reads DATA_DIR, so it works while the server runs, and when the disk is full. */
export async function backUp(path: string): Promise<void> {
  const settings = embeddedSettings();
  const { DATA_DIR, FILE_KEY, S3_BUCKET } = settings;
  const file = typedPath(path);
  if (!existsSync(databaseFolder(DATA_DIR))) throw new SetupError(`${DATA_DIR} holds no data: check DATA_DIR.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists: choose another name.`);
  if (!existsSync(dirname(file))) throw new SetupError(`There is no folder ${dirname(file)}.`);

  const copy = await mkdtemp(`${file}.draft-`);
  try {
    await takeSnapshot(settings, copy);
    const draft = join(copy, "archive");
    await create({ file: draft, cwd: copy, gzip: { level: 1 }, mode: 0o600, strict: true }, await readdir(copy));
    await flush(draft);
    await rename(draft, file);
  } catch (error) {
    const isFull = (error as NodeJS.ErrnoException).code === "ENOSPC";
    throw isFull ? new SetupError(`${dirname(file)} needs room for two copies of the data.`) : error;
  } finally {
    await rm(copy, { recursive: true });
  }

  console.log(`Saved ${file}. Keep it as private as the receipts in it.`);
  if (FILE_KEY) console.log("FILE_KEY is not in it, and a restore is no use without that key.");
  if (S3_BUCKET) console.log("The files in your bucket are not in it.");
}

/** Synchronous, because otherwise tar goes on writing after it has reported a failure. */
function unpack(file: string, cwd: string): void {
  try {
    extract({ file, cwd, sync: true, strict: true, preserveOwner: false });
  } catch (error) {
    throw new SetupError(`${file} cannot be read as a backup (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** Unpacks aside and then renames, so that a bad or cut-off backup leaves nothing behind. */
export async function restore(path: string): Promise<void> {
  const { DATA_DIR, LOG_LEVEL } = embeddedSettings();
  const file = typedPath(path);
  const unlock = lockFolder(DATA_DIR);
  const draft = join(DATA_DIR, "restoring");
  try {
    await rm(draft, { recursive: true, force: true });
    if ((await readdir(DATA_DIR)).some((name) => name !== LOCK_FILE)) {
      throw new SetupError(`${DATA_DIR} is not empty: set DATA_DIR to an empty folder to restore into.`);
    }
    await mkdir(draft);
    unpack(file, draft);
    if (!existsSync(databaseFolder(draft))) throw new SetupError(`${file} is not a backup of this app.`);

    const { db, close } = await connectEmbedded(draft, createLogger(LOG_LEVEL));
    await renewEpoch(db).finally(close);
    await flushFolder(draft);
    // The database goes last, since it is what marks a folder as holding data.
    for (const name of CONTENTS.toReversed().filter((name) => existsSync(join(draft, name)))) {
      await rename(join(draft, name), join(DATA_DIR, name));
    }
    await flush(DATA_DIR);
  } finally {
    await rm(draft, { recursive: true, force: true });
    unlock();
  }
  console.log(`Restored into ${DATA_DIR}.`);
}

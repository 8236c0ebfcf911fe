import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { create, extract } from "tar";
import { createLogger } from "../config/logger";
import { readSettings, type Settings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { connectEmbedded } from "../db/embedded/connect";
import { LOCK_FILE, lockFolder } from "../db/embedded/folder-lock";
import { renewEpoch } from "../services/installation.service";
import { flush, flushFolder } from "../services/storage/durable-write";
import { typedPath } from "./typed-path";

const CONTENTS = ["database", "files", "file.key"];

function embeddedSettings(): Settings {
  const settings = readSettings();
  if (settings.DATABASE_URL) throw new SetupError("DATABASE_URL is set: use pg_dump and your bucket's own tools.");
  return settings;
}

export async function backUp(path: string): Promise<void> {
  const { DATA_DIR, FILE_KEY, S3_BUCKET } = embeddedSettings();
  const file = typedPath(path);
  if (!existsSync(join(DATA_DIR, "database"))) throw new SetupError(`${DATA_DIR} holds no data: check DATA_DIR.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists: choose another name.`);
  if (!existsSync(dirname(file))) throw new SetupError(`There is no folder ${dirname(file)}.`);

  const unlock = lockFolder(DATA_DIR);
  const draft = `${file}.draft`;
  const present = CONTENTS.filter((name) => existsSync(join(DATA_DIR, name)));
  await create({ file: draft, cwd: DATA_DIR, gzip: { level: 1 }, mode: 0o600, strict: true }, present).finally(unlock);
  await flush(draft);
  await rename(draft, file);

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
    if (!existsSync(join(draft, "database"))) throw new SetupError(`${file} is not a backup of this app.`);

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

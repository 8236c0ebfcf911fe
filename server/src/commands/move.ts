import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import { createLogger, type Logger } from "../config/logger";
import { readSettings, type Settings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { copyTables } from "../db/copy-tables";
import { connectEmbedded, databaseFolder } from "../db/embedded/connect";
import { connectPostgres } from "../db/postgres";
import { installation } from "../db/schema/system";
import type { Connection } from "../db/types";
import { startJobs, unfinishedJobs } from "../jobs/queue";
import { openInstallation } from "../services/installation.service";
import { bucketStorage } from "../services/storage/bucket";
import { filesFolder, listKeys } from "../services/storage/disk";

const FILES_AT_ONCE = 4;

/** Files go as they are stored, still encrypted, and each is read back. */
async function copyFiles(settings: Settings): Promise<number> {
  const bucket = await bucketStorage(settings);
  const folder = filesFolder(settings);
  const keys = await listKeys(folder);
  await pLimit(FILES_AT_ONCE).map(keys, async (key) => {
    const bytes = await readFile(join(folder, key));
    await bucket.put(key, bytes);
    const copy = await bucket.get(key);
    if (!copy || !bytes.equals(copy))
      throw new SetupError(`The bucket's copy of ${key} differs, so nothing was moved.`);
  });
  return keys.length;
}

/** One transaction holds the tables and the jobs, so a move that fails leaves PostgreSQL empty, and can be run again. */
async function copyDatabase(source: Connection, target: Connection, log: Logger) {
  const jobs = await startJobs(target, log);
  const copying = source.db.transaction((from) =>
    target.db.transaction(async (to) => {
      const counts = await copyTables(from, to);
      const waiting = await unfinishedJobs(from);
      for (const { name, data, ...options } of waiting) await jobs.add(to, name, data, options);
      return counts.set("unfinished jobs", waiting.length);
    }),
  );
  return copying.finally(jobs.stop);
}

async function moveBetween(source: Connection, target: Connection, settings: Settings, log: Logger) {
  // Refuses a FILE_KEY that would not open the files.
  await openInstallation(source.db, settings);
  if ((await target.db.$count(installation)) > 0) {
    throw new SetupError("The database at DATABASE_URL is already in use: name an empty one.");
  }
  const files = settings.S3_BUCKET ? await copyFiles(settings) : null;
  const counts = await copyDatabase(source, target, log);
  return files === null ? counts : counts.set("files", files);
}

export async function move(): Promise<void> {
  const settings = readSettings();
  const { DATA_DIR, DATABASE_URL, S3_BUCKET } = settings;
  if (!DATABASE_URL) throw new SetupError("Set DATABASE_URL to the PostgreSQL database to move to.");
  if (!existsSync(databaseFolder(DATA_DIR))) throw new SetupError(`${DATA_DIR} holds no data: check DATA_DIR.`);

  const log = createLogger(settings.LOG_LEVEL);
  const source = await connectEmbedded(DATA_DIR, log);
  const target = await connectPostgres(DATABASE_URL, log);
  const counts = await moveBetween(source, target, settings, log).finally(() =>
    Promise.all([source.close(), target.close()]),
  );

  for (const [name, count] of counts) console.log(`${String(count).padStart(9)}  ${name}`);
  console.log("Moved and verified. Start the server with these same settings.");
  console.log(S3_BUCKET ? `${DATA_DIR} is no longer used.` : `The files stay in ${DATA_DIR}, since no bucket is set.`);
}

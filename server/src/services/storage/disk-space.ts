// The database cannot even delete on a disk that is quite full, so new data is refused while there is still room.
import { existsSync, statfsSync } from "node:fs";
import { dirname } from "node:path";
import type { Logger } from "../../config/logger";
import type { Settings } from "../../config/settings";
import { SetupError } from "../../config/setup-error";
import { Outage } from "../outage";

const MB = 1024 * 1024;
const CHECK_INTERVAL_MS = 5000;

export class DiskFull extends Outage {
  constructor() {
    super("The server is out of storage space");
  }
}

/** A folder that is yet to be made will be on its parent's disk. */
function freeBytes(folder: string): number {
  if (!existsSync(folder)) return freeBytes(dirname(folder));
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** `comingBytes` are being written, and may not show yet. */
export function isDiskFull(settings: Settings, comingBytes = 0): boolean {
  const { DATA_DIR, DATABASE_URL, S3_BUCKET, MIN_FREE_MB } = settings;
  const usesDisk = !DATABASE_URL || !S3_BUCKET;
  return usesDisk && freeBytes(DATA_DIR) - comingBytes < MIN_FREE_MB * MB;
}

export function refuseToStartOnFullDisk(settings: Settings): void {
  if (!isDiskFull(settings)) return;
  const { DATA_DIR, MIN_FREE_MB } = settings;
  const free = Math.floor(freeBytes(DATA_DIR) / MB);
  throw new SetupError(
    `The disk that holds ${DATA_DIR} has ${free} MB free and needs ${MIN_FREE_MB}: free some space.`,
  );
}

/** Logs each time that the disk fills or has room again. Returns the function that stops it. */
export function watchDisk(settings: Settings, log: Logger): () => Promise<void> {
  let wasFull = false;
  const checks = setInterval(() => {
    const isFull = isDiskFull(settings);
    if (isFull && !wasFull) log.error("the disk is full, so new data is refused", { minFreeMb: settings.MIN_FREE_MB });
    if (!isFull && wasFull) log.info("the disk has room again");
    wasFull = isFull;
  }, CHECK_INTERVAL_MS);
  return async () => clearInterval(checks);
}

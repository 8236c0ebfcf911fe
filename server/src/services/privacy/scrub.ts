// A deleted row stays readable in PostgreSQL's files until they happen to be written over.
import type { Context } from "../../context";
import { daysFromNow, now } from "../../db/columns";
import { installation } from "../../db/schema/system";
import type { Db } from "../../db/types";
import { isDiskFull } from "../storage/disk-space";
import { sweepFiles } from "./sweep";

const SCRUB_EVERY_DAYS = 7;

/** Moves to the next file of the log, which fills the rest of this one with zeros. An untouched file would not move. */
async function finishLogFile(db: Db) {
  await db.execute("select pg_logical_emit_message(true, 'scrub', '')");
  await db.execute("select pg_switch_wal()");
}

/** Holds the database for as long as it takes to copy it once. */
async function scrubEmbeddedDatabase(db: Db) {
  // The planner's samples quote rows, and are not renewed for a table that has become empty.
  await db.execute("delete from pg_statistic");
  await db.execute("vacuum full");
  await db.execute("analyze");
  await finishLogFile(db);
  await db.execute("checkpoint");
  // Spent files of the log are kept for reuse, with what they held, so each is used once more.
  const { rows: logFiles } = await db.execute("select name from pg_ls_waldir()");
  for (let left = logFiles.length; left > 0; left--) await finishLogFile(db);
  await db.execute("checkpoint");
}

/** Called hourly, so that a server which is seldom on still does it in its first hour. */
export async function scrubIfDue(context: Context): Promise<void> {
  const { db, settings } = context;
  const [last] = await db.select({ at: installation.scrubbedAt }).from(installation);
  if (last?.at && last.at > daysFromNow(-SCRUB_EVERY_DAYS)) return;
  const startedAt = now();
  await sweepFiles(context);
  // Another database's files are its operator's to look after.
  if (!settings.DATABASE_URL) {
    const { rows } = await db.execute("select pg_database_size(current_database()) as bytes");
    const [size] = rows as { bytes: string }[];
    if (isDiskFull(settings, Number(size?.bytes))) return void context.log.warn("no room to scrub the database");
    await scrubEmbeddedDatabase(db);
  }
  await db.update(installation).set({ scrubbedAt: startedAt });
}

import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PgBoss } from "pg-boss";
import { expect, onTestFinished, test } from "vitest";
import { createLogger } from "../../src/config/logger";
import { connectEmbedded } from "../../src/db/embedded/connect";
import { startJobs, unfinishedJobs } from "../../src/jobs/queue";

test("work still waits after a year switched off, also when an earlier release queued it", async () => {
  const folder = await mkdtemp(join(tmpdir(), "tax-receipts-jobs-"));
  const log = createLogger("error");
  const connection = await connectEmbedded(folder, log);
  const { db, queueOptions } = connection;
  onTestFinished(() => connection.close().then(() => rm(folder, { recursive: true })));

  const before = await startJobs(connection, log);
  await before.add(db, "remove-files", { folder: "earlier" });
  await before.stop();
  await db.execute("update pgboss.job set keep_until = now() - interval '351 days'");

  const after = await startJobs(connection, log);
  await after.add(db, "remove-files", { folder: "later" });
  await after.stop();
  await db.execute("update pgboss.job set keep_until = keep_until - interval '1 year'");

  const sweeper = new PgBoss({ ...queueOptions, supervise: false, schedule: false });
  await sweeper.start();
  await sweeper.supervise();
  await sweeper.stop();
  expect(await unfinishedJobs(db)).toHaveLength(2);
}, 120_000);

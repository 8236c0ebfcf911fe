import { sql } from "drizzle-orm";
import { fromDrizzle, PgBoss } from "pg-boss";
import type { Logger } from "../config/logger";
import type { Connection, Db } from "../db/types";

/** Payloads hold ids only. A job may run more than once, so each handler is safe to repeat. */
export interface JobData {
  "analyse-document": { userId: string; documentId: string };
  "unpack-mail": { mailId: string; bytes: number };
  "rejudge-pending": { userId: string; afterId: string };
  "remove-files": { folder: string };
  "tidy-up": Record<string, never>;
}
type JobName = keyof JobData;

const JOB_NAMES: JobName[] = ["analyse-document", "rejudge-pending", "unpack-mail", "remove-files", "tidy-up"];

/** A job that throws, or whose process dies, runs again until it succeeds. Handlers count real failures themselves. */
const QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 10,
  retryLimit: 100_000,
  retryBackoff: true,
  retryDelayMax: 15,
  deleteAfterSeconds: 60,
};

const DRAIN_TIMEOUT_MS = 20_000;

export type Jobs = Awaited<ReturnType<typeof startJobs>>;

export async function startJobs({ queueOptions }: Connection, log: Logger) {
  const boss = new PgBoss({
    ...queueOptions,
    useListenNotify: true,
    openTelemetry: { enabled: false },
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 300,
  });
  boss.on("error", (error) => log.warn("job queue fault", { error }));
  await boss.start();
  for (const name of JOB_NAMES) await boss.createQueue(name, QUEUE_OPTIONS);
  // pg-boss looks a queue up on its own connection the first time, which inside a transaction would wait for ever.
  await Promise.all(JOB_NAMES.map((name) => boss.fetch(name, { maxPriority: -(2 ** 31) })));

  return {
    /** The job exists only if `tx` commits. */
    async add<Name extends JobName>(
      tx: Db,
      name: Name,
      data: JobData[Name],
      options: { priority?: number; startAfter?: number } = {},
    ) {
      await boss.send(name, data, { ...options, db: fromDrizzle(tx, sql) });
    },

    async work<Name extends JobName>(name: Name, concurrency: number, handle: (data: JobData[Name]) => Promise<void>) {
      for (let started = 0; started < concurrency; started++) {
        const worker = await boss.work<JobData[Name]>(name, { notifyPollingIntervalSeconds: 2 }, async (jobs) => {
          try {
            for (const job of jobs) await handle(job.data);
          } catch (error) {
            log.error("job failed", { job: name, error });
            // pg-boss stores what is thrown, and the real error may quote a receipt.
            throw new Error("See the log");
          } finally {
            // Without this a backlog waits a polling interval for each job.
            boss.notifyWorker(worker);
          }
        });
      }
    },

    hourly: (name: JobName) => boss.schedule(name, "0 * * * *", {}),

    /** Lets running jobs finish. */
    stop: () => boss.stop({ timeout: DRAIN_TIMEOUT_MS }),
  };
}

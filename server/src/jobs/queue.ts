import { sql } from "drizzle-orm";
import { fromDrizzle, PgBoss } from "pg-boss";
import type { Logger } from "../config/logger";
import { listenForSignals, signal } from "../db/signals";
import type { Connection, Db } from "../db/types";
import type { Shares } from "../services/fair-limit";
import { Consumer } from "./consumer";

/** Payloads hold ids only. A job may run more than once, so each handler is safe to repeat. */
export interface JobData {
  /** `busySince` is when the AI provider first asked this document to wait. */
  "analyse-document": { userId: string; documentId: string; busySince?: number };
  "unpack-mail": { userId: string; mailId: string; bytes: number };
  "rename-waiting": { userId: string; abn: string };
  "rejudge-pending": { userId: string; afterId: string };
  "upgrade-documents": { userId: string };
  "remove-files": { folder: string };
  "remove-spent-mail": { userId: string; documentId: string };
  "restore-text": Record<string, never>;
  "tidy-up": Record<string, never>;
}
type JobName = keyof JobData;

const JOB_NAMES: JobName[] = [
  "analyse-document",
  "rejudge-pending",
  "rename-waiting",
  "unpack-mail",
  "upgrade-documents",
  "remove-files",
  "remove-spent-mail",
  "restore-text",
  "tidy-up",
];

/** A job that throws, or whose process dies, runs again until it succeeds. Handlers count real failures themselves. */
const QUEUE_OPTIONS = {
  heartbeatSeconds: 10,
  retryLimit: 100_000,
  retryBackoff: true,
  retryDelayMax: 15,
  deleteAfterSeconds: 60,
};

/** pg-boss drops a job that has waited 14 days, as all have in an old backup, or on a server that was switched off. */
const RETENTION_SECONDS = 50 * 365 * 86_400;

/** Release 0.1 queued its jobs with that limit. */
const keepEarlierJobs = (db: Db) =>
  db.execute(sql`
    update pgboss.job set keep_until = now() + make_interval(secs => ${RETENTION_SECONDS})
    where state < 'completed' and name in ${JOB_NAMES} and keep_until < now() + interval '1 year'`);

const TICK_MS = 2000;

export async function unfinishedJobs(db: Db) {
  const { rows } = await db.execute(sql`
    select name, data, priority from pgboss.job where state < 'completed' and name in ${JOB_NAMES} order by created_on`);
  return rows as { name: JobName; data: JobData[JobName]; priority: number }[];
}

export type Jobs = Awaited<ReturnType<typeof startJobs>>;

export async function startJobs({ db, queueOptions }: Connection, log: Logger) {
  const boss = new PgBoss({
    ...queueOptions,
    openTelemetry: { enabled: false },
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 300,
  });
  boss.on("error", (error) => log.warn("job queue fault", { error }));
  await boss.start();
  await keepEarlierJobs(db);
  for (const name of JOB_NAMES) await boss.createQueue(name, QUEUE_OPTIONS);
  // pg-boss looks a queue up on its own connection the first time, which inside a transaction would wait for ever.
  await Promise.all(JOB_NAMES.map((name) => boss.fetch(name, { maxPriority: -(2 ** 31) })));

  const signals = await listenForSignals(boss.getDb());
  const consumers: Pick<Consumer<never>, "tick" | "stop">[] = [];
  const ticks = setInterval(() => consumers.forEach((consumer) => consumer.tick()), TICK_MS);

  return {
    signals,

    /** The job exists only if `tx` commits. It counts towards the share of the user that it names. */
    async add<Name extends JobName>(
      tx: Db,
      name: Name,
      data: JobData[Name],
      options: { priority?: number; startAfter?: number } = {},
    ) {
      const group = "userId" in data ? { id: data.userId } : undefined;
      await boss.send(name, data, { ...options, group, retentionSeconds: RETENTION_SECONDS, db: fromDrizzle(tx, sql) });
      await tx.execute(sql`select ${signal(`job ${name}`)}`);
    },

    work<Name extends JobName>(name: Name, shares: Shares, handle: (data: JobData[Name]) => Promise<void>): void {
      const consumer = new Consumer(boss, log, name, shares, handle);
      consumers.push(consumer);
      signals.subscribe(`job ${name}`, () => consumer.wake());
      consumer.wake();
    },

    hourly: (name: JobName) => boss.schedule(name, "0 * * * *", {}),

    /** Lets running jobs finish. */
    async stop() {
      await Promise.all(consumers.map((consumer) => consumer.stop()));
      clearInterval(ticks);
      await signals.close();
      await boss.stop();
    },
  };
}

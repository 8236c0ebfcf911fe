// pg-boss's own workers each query the database whenever a job is added, so a dozen would slow every receipt down.
import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import type { Job, PgBoss } from "pg-boss";
import type { Logger } from "../config/logger";
import type { Shares } from "../services/fair-limit";

const DRAIN_TIMEOUT_MS = 20_000;

/** Runs one queue's jobs in this process, taking no more of any one user's than their share. */
export class Consumer<Data> {
  private readonly running = new Map<Job<Data>, Promise<void>>();
  private readonly claims = pLimit(1);
  private isStopping = false;

  constructor(
    private readonly boss: PgBoss,
    private readonly log: Logger,
    private readonly name: string,
    private readonly shares: Shares,
    private readonly handle: (data: Data) => Promise<void>,
  ) {}

  /** Takes whatever is due and fits. */
  wake(): void {
    if (this.claims.pendingCount === 0) this.claims(() => this.claim()).catch(this.logFault);
  }

  /** Shows that the running jobs are alive, and finds those that fell due without a signal. */
  tick(): void {
    if (this.running.size > 0) this.boss.touch(this.name, [...this.running.keys()]).catch(this.logFault);
    this.wake();
  }

  /** Lets running jobs finish. One that takes too long runs again once its heartbeat is missed. */
  async stop(): Promise<void> {
    this.isStopping = true;
    const drained = this.claims(() => Promise.all(this.running.values()));
    await Promise.race([drained, sleep(DRAIN_TIMEOUT_MS, null, { ref: false })]);
  }

  private async claim(): Promise<void> {
    while (!this.isStopping && this.running.size < this.shares.total) {
      const [job] = await this.boss.fetch<Data>(this.name, { ignoreGroups: this.usersWithFullShare() });
      if (!job) return;
      const settled = this.run(job).catch(this.logFault);
      this.running.set(job, settled);
      void settled.then(() => {
        this.running.delete(job);
        this.wake();
      });
    }
  }

  private usersWithFullShare(): string[] {
    const users = [...this.running.keys()].flatMap((job) => job.groupId ?? []);
    return users.filter((user) => users.filter((other) => other === user).length >= this.shares.each);
  }

  private async run(job: Job<Data>): Promise<void> {
    try {
      await this.handle(job.data);
    } catch (error) {
      // The error may quote a receipt, so the queue is not given it to store.
      this.log.error("job failed", { job: this.name, error });
      await this.boss.fail(this.name, job);
      return;
    }
    await this.boss.complete(this.name, job);
  }

  private readonly logFault = (error: unknown) => void this.log.warn("job queue fault", { error });
}

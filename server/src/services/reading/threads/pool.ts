import { Piscina } from "piscina";
import { fairLimit, type FairLimit, type Shares } from "../../fair-limit";
import type { Turn } from "../types";
import { unwrap, type Call, type Reply, type Tasks } from "./messages";

const ENTRY = new URL("./thread-entry.js", import.meta.url);
const SPARE_THREAD_LIFE_MS = 30_000;

interface PoolOptions {
  threads: Shares;
  /** How many threads stay ready. The rest start when needed, and end when idle. */
  kept: number;
  /** A thread that takes longer over one task is taken to be stuck. */
  timeLimitMs: number;
  /** WebAssembly never gives memory back, so threads are replaced once one holds more than this. */
  maxBytes?: number;
  /** Given to each thread as `workerData.data`. */
  data?: unknown;
}

/** A pool as one piece of work sees it. */
export interface ThreadPool<T extends Tasks> {
  /** How many of its tasks can run at once. */
  size: number;
  run<Name extends keyof T & string>(name: Name, ...args: Parameters<T[Name]>): Promise<Awaited<ReturnType<T[Name]>>>;
}

/** Threads that run the `tasks` that a module exports, for users in turn. One that fails or sticks costs only its task. */
export class SharedPool<T extends Tasks> {
  private piscina: Piscina<Call | null, { reply: Reply; heldBytes: number }>;
  private readonly inTurn: FairLimit;

  constructor(
    private readonly module: URL,
    private readonly options: PoolOptions,
  ) {
    this.piscina = this.start();
    this.inTurn = fairLimit(options.threads);
  }

  /** Resolves once the kept threads have loaded. */
  async ready(): Promise<this> {
    await Promise.all(Array.from({ length: this.options.kept }, () => this.piscina.run(null)));
    return this;
  }

  /** Cancelled work starts no more tasks. One under way finishes, since a new thread would cost more. */
  for({ userId, signal }: Turn): ThreadPool<T> {
    return {
      size: this.options.threads.each,
      run: (name, ...args) =>
        this.inTurn(userId, async () => {
          signal?.throwIfAborted();
          return unwrap<never>(await this.ask({ name, args }));
        }),
    };
  }

  private start() {
    const { threads, kept, data } = this.options;
    const piscina = new Piscina({
      filename: ENTRY.href,
      workerData: { module: this.module.href, data },
      minThreads: kept,
      maxThreads: threads.total,
      idleTimeout: SPARE_THREAD_LIFE_MS,
      // A thread that waits on atomics never runs its event loop, and so never frees memory while idle.
      atomics: "disabled",
      recordTiming: false,
      closeTimeout: 2 * this.options.timeLimitMs,
    });
    // A thread that fails between tasks is replaced, and no task is the worse for it.
    return piscina.on("error", () => {});
  }

  private async ask(call: Call): Promise<Reply> {
    const { piscina } = this;
    const { timeLimitMs, maxBytes = Infinity } = this.options;
    const { reply, heldBytes } = await piscina.run(call, { signal: AbortSignal.timeout(timeLimitMs) });
    const isSpoilt = heldBytes > maxBytes || ("code" in reply && reply.code === "reader_failed");
    if (isSpoilt && piscina === this.piscina) {
      this.piscina = this.start();
      void piscina.close();
    }
    return reply;
  }
}

import { once } from "node:events";
import { getHeapStatistics } from "node:v8";
import { parentPort, Worker } from "node:worker_threads";
import { answer, ENTRY, unwrap, type Call, type Reply, type Tasks } from "./messages";

interface PoolOptions {
  size: number;
  /** A thread that takes longer over one task is taken to be stuck. */
  timeLimitMs: number;
  /** WebAssembly never gives memory back, so a thread that holds more than this is replaced. */
  maxBytes?: number;
  /** Given to each thread as `workerData.data`. */
  data?: unknown;
}

/** Makes this thread a member of a `ThreadPool`. Call it once the thread is ready for work. */
export function serve(tasks: Tasks): void {
  parentPort!.on("message", async (call: Call) => {
    parentPort!.postMessage([await answer(tasks, call), getHeapStatistics().external_memory]);
  });
  parentPort!.postMessage("ready");
}

/** Threads that take small tasks in turn. One that fails or sticks costs its own task, and is replaced. */
export class ThreadPool<T extends Tasks> {
  /** An empty place gets its thread when it is next needed. */
  private readonly free: (Worker | null)[];
  private readonly waiting: ((place: Worker | null) => void)[] = [];

  constructor(
    private readonly module: URL,
    private readonly options: PoolOptions,
  ) {
    this.free = new Array<null>(options.size).fill(null);
  }

  /** Starts every thread now. */
  async warm(): Promise<this> {
    await Promise.all(this.free.splice(0).map(async (place) => this.release(place ?? (await this.startThread()))));
    return this;
  }

  async run<Name extends keyof T & string>(name: Name, ...args: Parameters<T[Name]>) {
    let thread = await this.acquire();
    let isFit = false;
    try {
      thread ??= await this.startThread();
      const [reply, bytes] = await this.ask(thread, { name, args });
      isFit = bytes < (this.options.maxBytes ?? Infinity) && !("code" in reply && reply.code === "reader_failed");
      return unwrap<Awaited<ReturnType<T[Name]>>>(reply);
    } finally {
      if (!isFit) void thread?.terminate();
      this.release(isFit ? thread : null);
    }
  }

  private async startThread(): Promise<Worker> {
    const thread = new Worker(ENTRY, { workerData: { module: this.module.href, data: this.options.data } });
    await once(thread, "message");
    return thread;
  }

  private async ask(thread: Worker, call: Call): Promise<[Reply, number]> {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), this.options.timeLimitMs);
    thread.postMessage(call);
    return (await once(thread, "message", { signal: limit.signal }).finally(() => clearTimeout(timer)))[0];
  }

  private acquire(): Promise<Worker | null> {
    return new Promise((resolve) => (this.free.length > 0 ? resolve(this.free.pop()!) : this.waiting.push(resolve)));
  }

  private release(place: Worker | null): void {
    const next = this.waiting.shift();
    if (next) next(place);
    else this.free.push(place);
  }
}

import { once } from "node:events";
import { parentPort, Worker } from "node:worker_threads";
import { answer, ENTRY, unwrap, type Call, type Reply, type Tasks } from "./messages";

/** Makes this thread a member of a `ThreadPool`. */
export function serve(tasks: Tasks): void {
  parentPort!.on("message", async (call: Call) => parentPort!.postMessage(await answer(tasks, call)));
}

/** Threads that take small tasks in turn. One that dies takes the process with it, and the supervisor starts anew. */
export class ThreadPool<T extends Tasks> {
  private readonly idle: Worker[];
  private readonly waiting: ((thread: Worker) => void)[] = [];

  constructor(module: URL, size: number) {
    this.idle = Array.from({ length: size }, () => new Worker(ENTRY, { workerData: module.href }));
  }

  async run<Name extends keyof T & string>(name: Name, ...args: Parameters<T[Name]>) {
    const thread = this.idle.pop() ?? (await new Promise<Worker>((resolve) => this.waiting.push(resolve)));
    thread.postMessage({ name, args } satisfies Call);
    const [reply] = (await once(thread, "message")) as [Reply];
    const next = this.waiting.shift();
    if (next) next(thread);
    else this.idle.push(thread);
    return unwrap<Awaited<ReturnType<T[Name]>>>(reply);
  }
}

import { fork, type ChildProcess, type StdioOptions } from "node:child_process";
import { addAbortListener, once } from "node:events";
import { getPriority, setPriority } from "node:os";
import type { Turn } from "../types";
import { answer, type Call, type Reply, type Tasks } from "./messages";

const ENTRY = new URL("./process-entry.js", import.meta.url);
/** Every thread has a heap of its own, and by default each keeps up to 48 MB for short-lived objects. */
const HEAP_FLAGS = ["--max-semi-space-size=4"];
const HEARTBEAT_MS = 1000;
/** Counted rather than timed, so that a machine waking from sleep does not look like a hang. */
const MAX_MISSED_BEATS = 30;

type Order = (Call & { id: number; userId: string }) | { cancel: number };
type Message = { id: number; reply: Reply } | "ready" | "alive";

/** Makes this process the far end of a `HostProcess`. It ends when its parent does, however that ends. */
export async function host(start: () => Promise<(turn: Turn) => Tasks>): Promise<void> {
  // Its threads fill every core, and the server must still answer at once.
  setPriority(Math.min(getPriority() + 5, 19));
  const die = () => process.kill(process.pid, "SIGKILL");
  const send = (message: Message) => process.send!(message, undefined, {}, (error) => error && die());
  process.on("disconnect", die);
  // Ctrl-C and service managers signal the whole group. The server decides when reading stops.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
  setInterval(() => send("alive"), HEARTBEAT_MS);
  const tasksFor = await start();
  const underWay = new Map<number, AbortController>();
  process.on("message", async (order: Order) => {
    if ("cancel" in order) return underWay.get(order.cancel)?.abort();
    const cancelling = new AbortController();
    underWay.set(order.id, cancelling);
    const reply = await answer(tasksFor({ userId: order.userId, signal: cancelling.signal }), order);
    // A call that failed may have left tasks waiting.
    cancelling.abort();
    underWay.delete(order.id);
    send({ id: order.id, reply });
  });
  send("ready");
}

/** A child process that answers calls. It is killed if it stops responding. */
export class HostProcess {
  readonly ready: Promise<void>;
  isAlive = true;
  private readonly child: ChildProcess;
  private readonly ended: Promise<unknown>;
  private readonly pending = new Map<number, (reply: Reply | null) => void>();
  private lastId = 0;
  private isReady = false;

  constructor(module: URL, args: string[], env: NodeJS.ProcessEnv) {
    // The decoders print their complaints about bad files, which have no place in the server's log.
    const stdio: StdioOptions = ["ignore", "ignore", "inherit", "ipc"];
    this.child = fork(ENTRY, [module.href, ...args], { env, stdio, execArgv: HEAP_FLAGS, serialization: "advanced" });
    let missedBeats = 0;
    const watchdog = setInterval(() => ++missedBeats > MAX_MISSED_BEATS && this.child.kill("SIGKILL"), HEARTBEAT_MS);
    this.ended = once(this.child, "exit")
      .catch(() => {})
      .then(() => {
        this.isAlive = false;
        clearInterval(watchdog);
        for (const settle of this.pending.values()) settle(null);
      });
    this.ready = new Promise((resolve, reject) => {
      void this.ended.then(() => reject(new Error("The reader's process ended as it started.")));
      this.child.on("message", (message: Message) => {
        missedBeats = 0;
        this.isReady ||= message === "ready";
        if (message === "ready") resolve();
        else if (message !== "alive") this.pending.get(message.id)?.(message.reply);
      });
    });
    // A process that is started ahead of need may end with nobody waiting for it.
    this.ready.catch(() => {});
  }

  get isIdle(): boolean {
    return this.isReady && this.pending.size === 0;
  }

  /** Null if the process ends before it answers. */
  async call(call: Call, { userId, signal }: Turn): Promise<Reply | null> {
    await this.ready.catch(() => {});
    if (!this.isAlive) return null;
    const id = ++this.lastId;
    this.send({ id, userId, ...call });
    const cancelling = signal && addAbortListener(signal, () => this.send({ cancel: id }));
    const reply = await new Promise<Reply | null>((resolve) => this.pending.set(id, resolve));
    this.pending.delete(id);
    cancelling?.[Symbol.dispose]();
    return reply;
  }

  async kill(): Promise<void> {
    this.child.kill("SIGKILL");
    await this.ended;
  }

  /** A failed send means that the process is ending, which settles every call. */
  private send(order: Order): void {
    this.child.send(order, () => {});
  }
}

import { fork, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { getPriority, setPriority } from "node:os";
import { answer, ENTRY, type Call, type Reply, type Tasks } from "./messages";

const HEARTBEAT_MS = 1000;
/** Counted rather than timed, so that a machine waking from sleep does not look like a hang. */
const MAX_MISSED_BEATS = 30;

type Message = { id: number; reply: Reply } | "ready" | "alive";

/** Makes this process the far end of a `HostProcess`. It ends when its parent does, however that ends. */
export async function host(start: () => Promise<Tasks>): Promise<void> {
  // Its threads fill every core, and the server must still answer at once.
  setPriority(Math.min(getPriority() + 5, 19));
  const die = () => process.kill(process.pid, "SIGKILL");
  const send = (message: Message) => process.send!(message, undefined, {}, (error) => error && die());
  process.on("disconnect", die);
  // Ctrl-C and service managers signal the whole group. The server decides when reading stops.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
  setInterval(() => send("alive"), HEARTBEAT_MS);
  const tasks = await start();
  process.on("message", async (call: Call & { id: number }) => send({ id: call.id, reply: await answer(tasks, call) }));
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

  constructor(module: URL, args: string[], env: NodeJS.ProcessEnv) {
    // The decoders print their complaints about bad files, which have no place in the server's log.
    const stdio: StdioOptions = ["ignore", "ignore", "inherit", "ipc"];
    this.child = fork(ENTRY, [module.href, ...args], { env, stdio, execArgv: [], serialization: "advanced" });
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
        if (message === "ready") resolve();
        else if (message !== "alive") this.pending.get(message.id)?.(message.reply);
      });
    });
  }

  /** Null if the process ends before it answers. */
  async call(call: Call): Promise<Reply | null> {
    await this.ready.catch(() => {});
    if (!this.isAlive) return null;
    const id = ++this.lastId;
    // A failed send means that the process is ending, which settles the call.
    this.child.send({ id, ...call }, () => {});
    return new Promise<Reply | null>((resolve) => this.pending.set(id, resolve)).finally(() => this.pending.delete(id));
  }

  async kill(): Promise<void> {
    this.child.kill("SIGKILL");
    await this.ended;
  }
}

import pLimit from "p-limit";
import type { Turn } from "../types";
import type { HostProcess } from "./host-process";
import { unwrap, type Call, type Reply } from "./messages";

/** Keeps a process running. The calls that a crash cuts short are tried again one at a time, so only its cause fails. */
export class Supervisor {
  private process: HostProcess;
  private readonly alone = pLimit(1);
  private readonly rest?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly start: () => HostProcess,
    restAfterMs?: number,
  ) {
    this.process = start();
    if (restAfterMs) this.rest = setInterval(() => this.process.isIdle && this.process.kill(), restAfterMs);
  }

  get ready(): Promise<void> {
    return this.process.ready;
  }

  /** Puts off the process's rest. True if it had ended, and has now been started again. */
  wake(): boolean {
    if (this.isClosed) return false;
    this.rest?.refresh();
    if (this.process.isAlive) return false;
    this.process = this.start();
    return true;
  }

  async call<Value>(turn: Turn, name: string, ...args: unknown[]): Promise<Value> {
    const send = () => this.send({ name, args }, turn);
    // Waits for any calls that are being tried again.
    await this.alone(() => {});
    const reply = (await send()) ?? (await this.alone(send));
    turn.signal?.throwIfAborted();
    return unwrap(reply ?? { code: "reader_failed", cause: new Error("The reader's process ended.") });
  }

  close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.rest);
    return this.process.kill();
  }

  private send(call: Call, turn: Turn): Promise<Reply | null> {
    this.wake();
    return this.process.call(call, turn);
  }
}

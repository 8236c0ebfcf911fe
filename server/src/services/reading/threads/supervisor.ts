import pLimit from "p-limit";
import type { Turn } from "../types";
import type { HostProcess } from "./host-process";
import { unwrap, type Call, type Reply } from "./messages";

/** Keeps a process running. The calls that a crash cuts short are tried again one at a time, so only its cause fails. */
export class Supervisor {
  private process: HostProcess;
  private readonly alone = pLimit(1);
  private isClosed = false;

  constructor(private readonly start: () => HostProcess) {
    this.process = start();
  }

  get ready(): Promise<void> {
    return this.process.ready;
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
    return this.process.kill();
  }

  private send(call: Call, turn: Turn): Promise<Reply | null> {
    if (!this.process.isAlive && !this.isClosed) this.process = this.start();
    return this.process.call(call, turn);
  }
}

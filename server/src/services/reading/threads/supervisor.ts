import type { HostProcess } from "./host-process";
import { unwrap, type Call, type Reply } from "./messages";

/** Keeps a process running. The calls that a crash cuts short are tried again one at a time, so only its cause fails. */
export class Supervisor {
  private process: HostProcess;
  private retries = Promise.resolve();
  private isClosed = false;

  constructor(private readonly start: () => HostProcess) {
    this.process = start();
  }

  get ready(): Promise<void> {
    return this.process.ready;
  }

  async call<Value>(name: string, ...args: unknown[]): Promise<Value> {
    await this.retries;
    const reply = (await this.send({ name, args })) ?? (await this.retryAlone({ name, args }));
    return unwrap(reply ?? { code: "reader_failed", cause: new Error("The reader's process ended.") });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.process.kill();
  }

  private send(call: Call): Promise<Reply | null> {
    if (!this.process.isAlive && !this.isClosed) this.process = this.start();
    return this.process.call(call);
  }

  private retryAlone(call: Call): Promise<Reply | null> {
    const reply = this.retries.then(() => this.send(call));
    this.retries = reply.then(() => {});
    return reply;
  }
}

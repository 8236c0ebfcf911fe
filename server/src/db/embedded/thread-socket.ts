import { Duplex } from "node:stream";
import { Outage } from "../../services/outage";

/** What node-postgres takes for a socket. It writes each query's messages together, and they travel as one. */
export class ThreadSocket extends Duplex {
  constructor(private readonly exchange: (messages: Uint8Array) => Promise<Uint8Array>) {
    super();
  }

  connect(): void {
    process.nextTick(() => this.emit("connect"));
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}

  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: (error?: Error) => void): void {
    this.exchange(Buffer.concat(writes.map(({ chunk }) => chunk))).then(
      (reply) => {
        this.push(reply);
        done();
      },
      (cause) => done(new Outage("The database is unavailable", { cause })),
    );
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }
}

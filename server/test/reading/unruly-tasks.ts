// Stands in for decoders that misbehave, in a thread or as a process.
import { setTimeout as sleep } from "node:timers/promises";
import { isMainThread, threadId } from "node:worker_threads";
import { host } from "../../src/services/reading/threads/host-process";

const hoard = [];
export const tasks = {
  echo: (value, afterMs = 0) => sleep(afterMs, value),
  identify: () => (isMainThread ? process.pid : threadId),
  hang: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  crash: () => process.kill(process.pid, "SIGKILL"),
  throwLater: () => new Promise(() => setImmediate(() => JSON.parse("{"))),
  hoard: () => hoard.push(new Uint8Array(100e6)),
};

const untilCancelled = ({ signal }) => sleep(600_000, null, { signal });
if (isMainThread) await host(async () => (turn) => ({ ...tasks, untilCancelled: () => untilCancelled(turn) }));

import { HostProcess } from "./threads/host-process";
import { Supervisor } from "./threads/supervisor";
import type { Reader } from "./types";

const HOST = new URL("./host.ts", import.meta.url);

/** Resolves once the models are loaded. `workers` threads read pictures, and share each page between them. */
export async function startReader({ workers }: { workers: number }): Promise<Reader> {
  // libuv's threads decode pictures, and their number bounds the memory that this takes.
  const env = { ...process.env, ORT_DISABLE_TELEMETRY: "1", UV_THREADPOOL_SIZE: "3" };
  const supervisor = new Supervisor(() => new HostProcess(HOST, [String(workers)], env));
  await supervisor.ready;
  return {
    concurrency: workers + 1,
    read: (file, today) => supervisor.call("read", file, today),
    preview: (file, view) => supervisor.call("preview", file, view),
    close: () => supervisor.close(),
  };
}

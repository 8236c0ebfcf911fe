import { HostProcess } from "./threads/host-process";
import { Supervisor } from "./threads/supervisor";
import type { Reader } from "./types";

const HOST = new URL("./host.ts", import.meta.url);
const HOST_ENV = {
  ORT_DISABLE_TELEMETRY: "1",
  // These bound memory: how many pictures are decoded at once, and how much freed memory glibc keeps for threads.
  UV_THREADPOOL_SIZE: "3",
  MALLOC_ARENA_MAX: "2",
};
const OWN_TURN = { userId: "" };

/** Resolves once the models are loaded. `workers` threads read pictures, and share each page between them. */
export async function startReader({ workers }: { workers: number }): Promise<Reader> {
  const supervisor = new Supervisor(() => new HostProcess(HOST, [String(workers)], { ...process.env, ...HOST_ENV }));
  await supervisor.ready;
  return {
    read: (file, today, hints, turn = OWN_TURN) => supervisor.call(turn, "read", file, today, hints),
    preview: (file, view, turn = OWN_TURN) => supervisor.call(turn, "preview", file, view),
    mail: (name, args, turn = OWN_TURN) => supervisor.call(turn, "mail", name, args),
    close: () => supervisor.close(),
  };
}

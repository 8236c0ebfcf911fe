import { HostProcess } from "./threads/host-process";
import { Supervisor } from "./threads/supervisor";
import type { Reader } from "./types";
import { warmUp } from "./warm-up";

const HOST = new URL("./host.ts", import.meta.url);
const HOST_ENV = {
  ORT_DISABLE_TELEMETRY: "1",
  // These bound memory: how many pictures are decoded at once, and how much freed memory glibc keeps for threads.
  UV_THREADPOOL_SIZE: "3",
  MALLOC_ARENA_MAX: "2",
};
const OWN_TURN = { userId: "" };

interface ReaderOptions {
  /** Threads that read pictures. They share each page between them. */
  workers: number;
  /** With no call and no `wake` for this long, the process ends and gives its memory back. */
  restAfterMs?: number;
}

/** Resolves once the models are loaded. */
export async function startReader({ workers, restAfterMs }: ReaderOptions): Promise<Reader> {
  const start = () => new HostProcess(HOST, [String(workers)], { ...process.env, ...HOST_ENV });
  const supervisor = new Supervisor(start, restAfterMs);
  await supervisor.ready;
  const reader: Reader = {
    read: (file, today, hints, turn = OWN_TURN) => supervisor.call(turn, "read", file, today, hints),
    preview: (file, view, turn = OWN_TURN) => supervisor.call(turn, "preview", file, view),
    mail: (name, args, turn = OWN_TURN) => supervisor.call(turn, "mail", name, args),
    wake() {
      // A reader that cannot start fails the first real file, which logs it.
      if (supervisor.wake()) warmUp(reader).catch(() => {});
    },
    close: () => supervisor.close(),
  };
  return reader;
}

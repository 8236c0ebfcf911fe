import { fork } from "node:child_process";
import { ENTRY, unwrap, type Reply } from "./threads/messages";
import type { Reader } from "./types";

export async function startReader({ workers }: { workers: number }): Promise<Reader> {
  const child = fork(ENTRY, [new URL("./host.ts", import.meta.url).href, String(workers)], {
    execArgv: [],
    serialization: "advanced",
    env: { ...process.env, ORT_DISABLE_TELEMETRY: "1" },
  });
  const pending = new Map<number, (reply: Reply) => void>();
  let lastId = 0;
  const replyTo = <Value>(id: number) => new Promise<Reply>((resolve) => pending.set(id, resolve)).then(unwrap<Value>);
  child.on("message", ({ id, reply }: { id: number; reply: Reply }) => {
    pending.get(id)?.(reply);
    pending.delete(id);
  });
  child.on("exit", () => pending.forEach((settle) => settle({ code: "reader_failed", cause: "exit" })));
  const call = <Value>(name: string, ...args: unknown[]) => {
    child.send({ id: ++lastId, name, args });
    return replyTo<Value>(lastId);
  };
  await replyTo(0);
  return {
    concurrency: workers + 1,
    read: (file, today) => call("read", file, today),
    preview: (file, view) => call("preview", file, view),
    close: async () => void child.kill("SIGKILL"),
  };
}

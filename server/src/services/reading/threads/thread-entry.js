// Each thread of a pool starts here, because it does not inherit the TypeScript loader either.
import { getHeapStatistics } from "node:v8";
import { workerData } from "node:worker_threads";
import { register } from "tsx/esm/api";

register({ tsconfig: false });
const loading = Promise.all([import(workerData.module), import("./messages.ts")]);

/** With no call, it only shows that the thread is ready. */
export default async function runTask(call) {
  const [{ tasks }, { answer }] = await loading;
  return { reply: call && (await answer(tasks, call)), heldBytes: getHeapStatistics().external_memory };
}

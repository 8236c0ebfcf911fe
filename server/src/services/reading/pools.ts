import { loadModels } from "./ocr/models";
import type { Pools } from "./pages";
import { ThreadPool } from "./threads/pool";

export async function startPools(workers: number): Promise<Pools> {
  const pools: Pools = {
    ocr: new ThreadPool(new URL("./ocr/thread.ts", import.meta.url), workers),
    pdf: new ThreadPool(new URL("./files/pdf-thread.ts", import.meta.url), 1),
    heic: new ThreadPool(new URL("./files/heic-thread.ts", import.meta.url), 1),
  };
  const models = await loadModels();
  await Promise.all(Array.from({ length: workers }, () => pools.ocr.run("load", models)));
  return pools;
}

import type { HeicTasks } from "./files/heic-thread";
import type { PdfTasks } from "./files/pdf-thread";
import { loadModels } from "./ocr/models";
import type { OcrTasks } from "./ocr/thread";
import { ThreadPool } from "./threads/pool";

/** Each kind of work has its own threads, so that a text PDF never waits behind photos. */
export interface Pools {
  ocr: ThreadPool<OcrTasks>;
  pdf: ThreadPool<PdfTasks>;
  heic: ThreadPool<HeicTasks>;
}

const DECODER = { size: 1, maxBytes: 300e6 };
const at = (path: string) => new URL(path, import.meta.url);

export async function startPools(workers: number): Promise<Pools> {
  const [pdf, ocr] = await Promise.all([
    new ThreadPool<PdfTasks>(at("./files/pdf-thread.ts"), { ...DECODER, timeLimitMs: 20_000 }).warm(),
    loadModels().then((data) =>
      new ThreadPool<OcrTasks>(at("./ocr/thread.ts"), { size: workers, timeLimitMs: 60_000, data }).warm(),
    ),
  ]);
  // The app sends JPEGs, so HEIC is rare enough for its thread to start on demand.
  return { ocr, pdf, heic: new ThreadPool(at("./files/heic-thread.ts"), { ...DECODER, timeLimitMs: 60_000 }) };
}

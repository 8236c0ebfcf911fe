import type { MailTasks } from "../inbox/thread";
import type { HeicTasks } from "./files/heic-thread";
import type { PdfTasks } from "./files/pdf-thread";
import { loadModels } from "./ocr/models";
import type { OcrTasks } from "./ocr/thread";
import { SharedPool } from "./threads/pool";
import type { Turn } from "./types";

/** Each kind of work has its own threads, so that a text PDF never waits behind photos. */
export type Pools = ReturnType<Awaited<ReturnType<typeof startPools>>>;

/** A file can stall a decoder until its time limit, so no user may hold both threads. */
const DECODER = { threads: { total: 2, each: 1 }, maxBytes: 300e6 };
const at = (path: string) => new URL(path, import.meta.url);

async function startOcr(workers: number) {
  const options = { threads: { total: workers, each: workers }, kept: workers, timeLimitMs: 60_000 };
  return new SharedPool<OcrTasks>(at("./ocr/thread.ts"), { ...options, data: await loadModels() }).ready();
}

export async function startPools(workers: number) {
  const [pdf, mail, ocr] = await Promise.all([
    new SharedPool<PdfTasks>(at("./files/pdf-thread.ts"), { ...DECODER, kept: 1, timeLimitMs: 20_000 }).ready(),
    new SharedPool<MailTasks>(at("../inbox/thread.ts"), { ...DECODER, kept: 1, timeLimitMs: 60_000 }).ready(),
    startOcr(workers),
  ]);
  // The app sends JPEGs, so HEIC is rare enough for its thread to start on demand.
  const heic = new SharedPool<HeicTasks>(at("./files/heic-thread.ts"), { ...DECODER, kept: 0, timeLimitMs: 60_000 });
  return (turn: Turn) => ({ ocr: ocr.for(turn), pdf: pdf.for(turn), heic: heic.for(turn), mail: mail.for(turn) });
}

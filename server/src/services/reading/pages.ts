import { toPicture, toPreview, type Image } from "./files/image";
import type { TextBox } from "./geometry";
import { scanPage, type ScannedPage } from "./ocr/page";
import type { Pools } from "./pools";
import { share } from "./threads/messages";
import type { ReceiptFile } from "./types";

export interface Page extends Partial<ScannedPage> {
  boxes: TextBox[];
  /** The text layer of a page that was read from its picture instead. */
  unusedLayer?: TextBox[];
}

async function toImage(pools: Pools, { bytes, mimeType }: ReceiptFile): Promise<Image> {
  return mimeType === "image/heic" ? pools.heic.run("decode", share(bytes)) : bytes;
}

async function readPdfPage(pools: Pools, bytes: Uint8Array, index: number): Promise<Page> {
  const layer = await pools.pdf.run("readText", bytes, index);
  if (layer.isSound) return { boxes: layer.words };
  const scanned = await scanPage(pools.ocr, () => pools.pdf.run("renderGrey", bytes, index));
  return { ...scanned, unusedLayer: layer.words };
}

export async function readPages(pools: Pools, file: ReceiptFile): Promise<Page[]> {
  if (file.mimeType !== "application/pdf") {
    const picture = await toPicture(await toImage(pools, file));
    return [await scanPage(pools.ocr, async () => picture)];
  }
  const bytes = share(file.bytes);
  const count = await pools.pdf.run("countPages", bytes);
  const pages: Page[] = [];
  // One page at a time bounds memory, and lets other documents in between.
  for (let index = 0; index < count; index++) pages.push(await readPdfPage(pools, bytes, index));
  return pages;
}

export async function previewPage(pools: Pools, file: ReceiptFile, { page, width }: { page: number; width: number }) {
  const isPdf = file.mimeType === "application/pdf";
  const image = isPdf ? pools.pdf.run("renderColour", share(file.bytes), page - 1, width) : toImage(pools, file);
  return toPreview(await image, width);
}

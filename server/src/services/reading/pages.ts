import { AnalysisError } from "../analysis-error";
import { toFramedPreview, toPicture, toPreview, type Image } from "./files/image";
import { isInside, scaleBox, type Box, type Picture, type Size, type TextBox } from "./geometry";
import { scanLevelPicture, scanPage, type ScannedPage } from "./ocr/page";
import { findPaper } from "./paper";
import type { Pools } from "./pools";
import { matchesPicture } from "./spot-check";
import { share } from "./threads/messages";
import type { PreviewView, ReceiptFile } from "./types";

/** A logo's shapes are often read as letters, but seldom this surely. */
const LETTERHEAD_CONFIDENCE = 0.8;
/** Brings a letterhead's small print to the height that the detector likes. */
const LETTERHEAD_ZOOM = 0.8;

export interface Page extends Partial<ScannedPage> {
  boxes: TextBox[];
  /** In the unit of the boxes. */
  size: Size;
  /** Where the receipt lies on a page that was read from a picture. */
  paper?: Box;
  /** The text layer of a page that was read from its picture instead. */
  unusedLayer?: TextBox[];
  /** The text in the pictures at the head of a page of text. */
  readLetterhead?: () => Promise<TextBox[]>;
}

export interface OpenedFile {
  pages: Page[];
  /** False when only a range of its pages was read. */
  isWhole: boolean;
}

async function toImage(pools: Pools, { bytes, mimeType }: ReceiptFile): Promise<Image> {
  return mimeType === "image/heic" ? pools.heic.run("decode", share(bytes)) : bytes;
}

async function readPicture(pools: Pools, getPicture: () => Promise<Picture>): Promise<Page> {
  const picture = await getPicture();
  // Handed over once and not kept, so that a long PDF does not hold the pixels of all its pages.
  const unused = [picture];
  const scanned = await scanPage(pools.ocr, async () => unused.pop() ?? getPicture());
  const legible = scanned.boxes.filter((box) => box.text);
  return { ...scanned, size: { width: picture.width, height: picture.height }, paper: findPaper(picture, legible) };
}

async function readLetterhead(pools: Pools, bytes: Uint8Array, index: number, area: Box, words: Box[]) {
  const picture = await pools.pdf.run("renderLetterhead", bytes, index, area);
  const boxes = await scanLevelPicture(pools.ocr, picture, LETTERHEAD_ZOOM);
  const placed = boxes.map((box) => {
    const { x, y, ...shape } = scaleBox(box, area.width / picture.width);
    return { ...box, ...shape, x: x + area.x - area.width / 2, y: y + area.y - area.height / 2 };
  });
  const isInLayer = (box: Box) => words.some((word) => isInside(box, word));
  return placed.filter((box) => box.confidence >= LETTERHEAD_CONFIDENCE && !isInLayer(box));
}

/** Gives the function that reads a page of this PDF. The first unproven layer is checked, and stands for the rest. */
function pdfPageReader(pools: Pools, bytes: Uint8Array) {
  let areLettersRight: boolean | undefined;
  return async (index: number): Promise<Page> => {
    const { words, size, soundness, letterhead } = await pools.pdf.run("readText", bytes, index);
    const render = () => pools.pdf.run("renderGrey", bytes, index);
    if (soundness === "unproven") areLettersRight ??= await matchesPicture(pools, words, size, await render());
    const isUsable = soundness === "unproven" ? areLettersRight : soundness === "sound";
    if (!isUsable) return { ...(await readPicture(pools, render)), unusedLayer: words };
    if (!letterhead) return { boxes: words, size };
    return { boxes: words, size, readLetterhead: () => readLetterhead(pools, bytes, index, letterhead, words) };
  };
}

export async function readFile(pools: Pools, file: ReceiptFile): Promise<OpenedFile> {
  if (file.mimeType !== "application/pdf") {
    const picture = await toPicture(await toImage(pools, file));
    return { pages: [await readPicture(pools, async () => picture)], isWhole: true };
  }
  const bytes = share(file.bytes);
  const count = await pools.pdf.run("countPages", bytes);
  const { first, last } = file.pageRange ?? { first: 1, last: count };
  const readPage = pdfPageReader(pools, bytes);
  const pages: Page[] = [];
  // One page at a time bounds memory, and lets other documents in between.
  for (let page = first; page <= last; page++) pages.push(await readPage(page - 1));
  return { pages, isWhole: !file.pageRange };
}

function renderPdfPage(pools: Pools, { bytes, pageRange }: ReceiptFile, { page, width, frame }: PreviewView) {
  const inFile = page + (pageRange?.first ?? 1) - 1;
  if (pageRange && inFile > pageRange.last) throw new AnalysisError("file_broken");
  return pools.pdf.run("renderColour", share(bytes), inFile - 1, width / (frame?.width ?? 1));
}

export async function previewPage(pools: Pools, file: ReceiptFile, view: PreviewView) {
  const image = await (file.mimeType === "application/pdf" ? renderPdfPage(pools, file, view) : toImage(pools, file));
  return view.frame ? toFramedPreview(image, view.frame, view.width) : toPreview(image, view.width);
}

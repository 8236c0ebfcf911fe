import { AnalysisError } from "../../analysis-error";
import type { Picture } from "../geometry";
import { MAX_PAGES } from "../limits";
import { share } from "../threads/messages";
import { serve } from "../threads/pool";
import type { Colours } from "./image";
import { readTextLayer } from "./pdf-text";
import { heap, pageSize, pdfium, withDocument, withPage } from "./pdfium";
import { scaleFor } from "./sizes";

const BITMAP_FORMATS = { 1: 1, 4: 4 };
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;

function render(page: number, scale: number, channels: 1 | 4): Picture {
  const size = pageSize(page);
  // A width in fours leaves no padding at the end of a row.
  const width = Math.max(Math.floor((size.width * scale) / 4), 1) * 4;
  const height = Math.ceil(size.height * scale);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BITMAP_FORMATS[channels], 0, 0);
  if (!bitmap) throw new AnalysisError("too_many_pixels");
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    page,
    0,
    0,
    width,
    height,
    0,
    WITH_ANNOTATIONS | (channels === 4 ? RED_FIRST : 0),
  );
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = share(heap().subarray(start, start + width * height * channels));
  pdfium.FPDFBitmap_Destroy(bitmap);
  return { pixels, width, height };
}

const onPage = <Result>(bytes: Uint8Array, index: number, use: (page: number) => Result) =>
  withDocument(bytes, (document) => withPage(document, index, use));

const tasks = {
  countPages(bytes: Uint8Array): number {
    const count = withDocument(bytes, pdfium.FPDF_GetPageCount);
    if (count > MAX_PAGES) throw new AnalysisError("too_many_pages");
    return count;
  },

  readText: (bytes: Uint8Array, index: number) => onPage(bytes, index, readTextLayer),

  renderGrey: (bytes: Uint8Array, index: number, size: "overview" | "detail") =>
    onPage(bytes, index, (page) =>
      render(page, Math.min(scaleFor(pageSize(page), size), 2 * scaleFor(pageSize(page), "overview")), 1),
    ),

  renderColour: (bytes: Uint8Array, index: number, width: number) =>
    onPage(bytes, index, (page): Colours => {
      const size = pageSize(page);
      return { ...render(page, Math.min(width / size.width, scaleFor(size, "detail")), 4), channels: 4 };
    }),
};

export type PdfTasks = typeof tasks;
serve(tasks);

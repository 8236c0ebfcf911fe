import { AnalysisError } from "../../analysis-error";
import type { Box, Picture } from "../geometry";
import { MAX_PAGES } from "../limits";
import type { Colours } from "./image";
import { readTextLayer } from "./pdf-text";
import { pageSize, pdfium, render, withDocument, withPage } from "./pdfium";

/** About 250 dots an inch on A4, or more where that would leave a long docket too narrow. */
const FOR_READING = { pixels: 6e6, shortSide: 1000 };

/** The pixels across a page whose letterhead is read. */
const LETTERHEAD_WIDTH = 1400;

const onPage = <Result>(bytes: Uint8Array, index: number, use: (page: number) => Result) =>
  withDocument(bytes, (document) => withPage(document, index, use));

/** A banner often has light letters on a dark ground, and the recogniser expects ink on paper. */
function asDarkOnLight(picture: Picture): Picture {
  const { pixels } = picture;
  const dark = pixels.reduce((count, level) => count + Number(level < 128), 0);
  if (dark > pixels.length / 2) pixels.forEach((level, index) => (pixels[index] = 255 - level));
  return picture;
}

export const tasks = {
  countPages(bytes: Uint8Array): number {
    const count = withDocument(bytes, pdfium.FPDF_GetPageCount);
    if (count > MAX_PAGES) throw new AnalysisError("too_many_pages");
    return count;
  },

  readText: (bytes: Uint8Array, index: number) => onPage(bytes, index, readTextLayer),

  renderGrey: (bytes: Uint8Array, index: number) =>
    onPage(bytes, index, (page) => {
      const { width, height } = pageSize(page);
      const byArea = Math.sqrt(FOR_READING.pixels / width / height);
      return render(page, Math.max(byArea, FOR_READING.shortSide / Math.min(width, height)), 1);
    }),

  renderLetterhead: (bytes: Uint8Array, index: number, part: Box) =>
    onPage(bytes, index, (page) => asDarkOnLight(render(page, LETTERHEAD_WIDTH / pageSize(page).width, 1, part))),

  renderColour: (bytes: Uint8Array, index: number, width: number) =>
    onPage(bytes, index, (page): Colours => ({ ...render(page, width / pageSize(page).width, 4), channels: 4 })),
};

export type PdfTasks = typeof tasks;

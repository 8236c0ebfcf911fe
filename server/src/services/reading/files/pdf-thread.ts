import { AnalysisError } from "../../analysis-error";
import { MAX_PAGES } from "../limits";
import { serve } from "../threads/pool";
import type { Colours } from "./image";
import { readTextLayer } from "./pdf-text";
import { pageSize, pdfium, render, withDocument, withPage } from "./pdfium";
import { scaleFor } from "./sizes";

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

import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { init } from "@embedpdf/pdfium";
import { AnalysisError } from "../../analysis-error";
import { rotate, wholeOf, type Box, type Picture } from "../geometry";
import { WORKING_PIXELS } from "../limits";
import { share } from "../threads/messages";

const PASSWORD_ERRORS = [4, 5];
const BITMAP_FORMATS = { 1: 1, 4: 4 };
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;

const wasm = readFileSync(createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"));
export const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
pdfium.PDFiumExt_Init();

const { malloc, free } = pdfium.pdfium.wasmExports;
/** Fetched at each use, because the view is replaced when the memory grows. */
const heap = () => (pdfium.pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;

const scratch = malloc(6 * 4);

/** The floats that a PDFium function writes at the address it is given. */
export function readFloats(write: (address: number) => unknown) {
  write(scratch);
  return [...new Float32Array(heap().buffer, scratch, 6)] as [number, number, number, number, number, number];
}

export function withDocument<Result>(bytes: Uint8Array, use: (document: number) => Result): Result {
  const address = malloc(bytes.length);
  heap().set(bytes, address);
  const document = pdfium.FPDF_LoadMemDocument(address, bytes.length, "");
  try {
    if (document) return use(document);
    throw new AnalysisError(PASSWORD_ERRORS.includes(pdfium.FPDF_GetLastError()) ? "pdf_locked" : "file_broken");
  } finally {
    pdfium.FPDF_CloseDocument(document);
    free(address);
  }
}

function withBarePage<Result>(document: number, index: number, use: (page: number) => Result): Result {
  const page = pdfium.FPDF_LoadPage(document, index);
  if (!page) throw new AnalysisError("file_broken");
  try {
    return use(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}

/** Draws what was typed into a form onto the page itself, in memory only. */
function flattenForm(document: number, index: number): void {
  const info = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, info);
  try {
    withBarePage(document, index, (page) => {
      pdfium.FORM_OnAfterLoadPage(page, form);
      pdfium.FPDFPage_Flatten(page, 0);
      pdfium.FORM_OnBeforeClosePage(page, form);
    });
  } finally {
    pdfium.PDFiumExt_ExitFormFillEnvironment(form);
    pdfium.PDFiumExt_CloseFormFillInfo(info);
  }
}

export function withPage<Result>(document: number, index: number, use: (page: number) => Result): Result {
  if (pdfium.FPDF_GetFormType(document)) flattenForm(document, index);
  return withBarePage(document, index, use);
}

export function pageSize(page: number) {
  return { width: pdfium.FPDF_GetPageWidthF(page), height: pdfium.FPDF_GetPageHeightF(page) };
}

/** Moves a box from the page's own space, with y negated, to the page as it is shown: cropped and rotated. */
export function placeOnPage(page: number): (box: Box) => Box {
  const { width, height } = pageSize(page);
  const turn = (pdfium.FPDFPage_GetRotation(page) * Math.PI) / 2;
  pdfium.FPDF_PageToDevice(page, 0, 0, Math.round(width), Math.round(height), 0, 0, 0, scratch, scratch + 4);
  const [originX = 0, originY = 0] = new Int32Array(heap().buffer, scratch, 2);
  return (box) => {
    const { x, y } = rotate(box, turn);
    return { x: x + originX, y: y + originY, width: box.width, height: box.height, angle: box.angle + turn };
  };
}

/** `part` is a level box on the page as it is shown. */
export function render(page: number, wantedScale: number, channels: 1 | 4, part = wholeOf(pageSize(page))): Picture {
  const size = pageSize(page);
  const allowed = Math.min(wantedScale, Math.sqrt(WORKING_PIXELS / part.width / part.height));
  // A width in fours leaves no padding at the end of a row.
  const width = Math.max(Math.floor((part.width * allowed) / 4), 1) * 4;
  const scale = Math.min(allowed, width / part.width);
  const height = Math.ceil(part.height * scale);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BITMAP_FORMATS[channels], 0, 0);
  if (!bitmap) throw new AnalysisError("too_many_pixels");
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    page,
    Math.round((part.width / 2 - part.x) * scale),
    Math.round((part.height / 2 - part.y) * scale),
    Math.max(Math.round(size.width * scale), 1),
    Math.ceil(size.height * scale),
    0,
    WITH_ANNOTATIONS | (channels === 4 ? RED_FIRST : 0),
  );
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = share(heap().subarray(start, start + width * height * channels));
  pdfium.FPDFBitmap_Destroy(bitmap);
  return { pixels, width, height };
}

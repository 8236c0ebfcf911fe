// Invented receipts as PDFs and pictures, drawn with npm packages alone.
import { createHash } from "node:crypto";
import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import { pageSize, render, withDocument, withPage } from "../../src/services/reading/files/pdfium";

/** Each row is [centred text] or [left, right]. The first is the heading. */
export type Rows = string[][];

export const FONT = createRequire(import.meta.url).resolve("dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf");
const DOCKET_WIDTH = 260;
const LINE = 15;

interface Purchase {
  merchant?: string;
  /** As printed. */
  date?: string;
  items?: [description: string, cents: number][];
}

export const SAMPLE = { merchant: "Wombat Creek Hardware", docDate: "2025-08-14", totalCents: 8745, gstCents: 795 };

/** With no arguments, the receipt that `SAMPLE` describes. */
export function receiptRows({
  merchant = SAMPLE.merchant,
  date = "14/08/2025",
  items = [
    ["Safety glasses", 1895],
    ["Leather gloves", 2450],
    ["Claw hammer", 4400],
  ],
}: Purchase = {}): Rows {
  const dollars = (cents: number) => `$${(cents / 100).toFixed(2)}`;
  const total = items.reduce((sum, [, cents]) => sum + cents, 0);
  return [
    [merchant],
    ["27 Quarry Road, Bendigo VIC 3550"],
    ["TAX INVOICE"],
    [`Date: ${date}`, "10:42"],
    ...items.map(([description, cents]) => [description, dollars(cents)]),
    ["TOTAL", dollars(total)],
    ["GST included", dollars(Math.round(total / 11))],
    ["EFTPOS", dollars(total)],
    ["Thank you for shopping with us"],
  ];
}

export function makePdf(draw: (pdf: PDFKit.PDFDocument) => void, options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, font: FONT, ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function addDocket(pdf: PDFKit.PDFDocument, rows: Rows): void {
  pdf.addPage({ size: [DOCKET_WIDTH, LINE * (rows.length + 3)], margin: 0 });
  rows.forEach(([left = "", right], index) => {
    const put = (text: string, align: "left" | "center" | "right") =>
      pdf.text(text, 14, index ? LINE * (index + 1.5) : LINE, { width: DOCKET_WIDTH - 28, align });
    pdf.fontSize(index ? 10 : 15);
    put(left, right ? "left" : "center");
    if (right) put(right, "right");
  });
}

export const receiptPdf = (rows = receiptRows(), options?: PDFKit.PDFDocumentOptions) =>
  makePdf((pdf) => addDocket(pdf, rows), options);

/** A flat, clean scan as a PNG. */
export async function receiptScan(rows = receiptRows(), width = 800): Promise<Buffer> {
  const { pixels, ...size } = withDocument(await receiptPdf(rows), (document) =>
    withPage(document, 0, (page) => render(page, width / pageSize(page).width, 1)),
  );
  return sharp(pixels, { raw: { ...size, channels: 1 } })
    .png()
    .toBuffer();
}

/** A camera's noise around mid grey, the same on every run. */
const GRAIN = {
  input: createHash("shake256", { outputLength: 256 * 256 * 3 })
    .digest()
    .map((byte) => 108 + (byte % 41)),
  raw: { width: 256, height: 256, channels: 3 },
} as const;

/** A JPEG of the receipt lying tilted on a table, half in shadow. `fill` is its share of the frame. */
export async function receiptPhoto(rows = receiptRows(), { width = 1500, height = 2000, tilt = 4, fill = 0.85 } = {}) {
  const table = "#6b5440";
  const tilted = await sharp(await receiptScan(rows, Math.round(width * fill)))
    .rotate(tilt, { background: table })
    .toBuffer();
  const paper = await sharp(tilted)
    .resize(Math.round(width * fill), Math.round(height * fill), { fit: "inside" })
    .toBuffer();
  const shadow = `<svg width="${width}" height="${height}"><path d="M0 0H${width}L0 ${height}Z" opacity="0.3"/></svg>`;
  return sharp({ create: { width, height, channels: 3, background: table } })
    .composite([{ input: paper }, { input: Buffer.from(shadow) }, { ...GRAIN, tile: true, blend: "overlay" }])
    .jpeg({ quality: 85 })
    .toBuffer();
}

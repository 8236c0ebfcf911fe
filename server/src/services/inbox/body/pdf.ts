import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { runsOf } from "./marks";
import { type Drawn, FACES, SHEET, type Typesetter } from "./typeset";

const RULE_INK = "#c8ced8";
/** From the top of a line, as a share of the type's size. */
const STROKE_DEPTH = 0.58;

function draw(pdf: PDFKit.PDFDocument, { text, face, left, top, width, height, url }: Drawn) {
  const { font, size, ink } = FACES[face];
  pdf.font(font).fontSize(size).fillColor(ink);
  let at = left;
  for (const run of runsOf(text)) {
    const runWidth = pdf.widthOfString(run.text);
    pdf.text(run.text, at, top, { lineBreak: false });
    if (run.isStruck) pdf.rect(at, top + size * STROKE_DEPTH, runWidth, size / 12).fill(ink);
    at += runWidth;
  }
  if (url) pdf.link(left, top, width, height, url);
}

/** The same pages always give the same bytes. */
export function drawPdf({ pages, rules }: Typesetter): Promise<Buffer> {
  const pdf = new PDFDocument({ font: FACES.plain.font, autoFirstPage: false, info: { CreationDate: new Date(0) } });
  for (const [index, pieces] of pages.entries()) {
    pdf.addPage({ size: [SHEET.width, SHEET.height], margin: 0 });
    for (const piece of pieces) draw(pdf, piece);
    for (const { top } of rules.filter(({ page }) => page === index + 1)) {
      pdf.rect(SHEET.margin, top, SHEET.textWidth, 0.5).fill(RULE_INK);
    }
  }
  pdf.end();
  return buffer(pdf);
}

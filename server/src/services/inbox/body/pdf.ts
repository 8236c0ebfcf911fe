import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { setImmediate as nextTurn } from "node:timers/promises";
import PDFDocument from "pdfkit";
import { LIMITS } from "../limits";
import { findOriginal } from "./forward";
import { type Body, type Heading, type Link, lineToRow, type Row, rowText } from "./rows";

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf");
const BOLD = resolve("dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf");
const TYPE = {
  plain: { font: REGULAR, size: 9.5 },
  strong: { font: BOLD, size: 9.5 },
  heading: { font: BOLD, size: 14 },
};
const [INK, FAINT_INK, RULE] = ["#1a2233", "#555f70", "#c8ced8"];

const MARGIN = 50;
const WIDTH = 495;
const GUTTER = 16;
const FIGURE_WIDTH = 90;
const FIGURE_CHARACTERS = 12;
const MAX_COLUMNS = 7;
const MAX_LINKS = 20;
const CUT_NOTICE = "The rest of this mail was too long to include.";

/** Measuring text is slow and cannot be interrupted, so a very long paragraph or word is drawn in pieces. */
const PIECE = /.{1,1200}(?= |$)|.{1,1200}/gsu;
const breakLongWords = (text: string) => text.replace(/\S{70}(?=\S)/gu, "$&\n");

const isFigure = (cell: string, index: number) =>
  index > 0 && cell.split("\n").every((line) => line.length <= FIGURE_CHARACTERS);

/** Figures take equal slots at the right, so that they line up from row to row. Words share the rest. */
function columnWidths(cells: string[]): number[] {
  const figures = cells.filter(isFigure).length;
  const figureWidth = Math.min(FIGURE_WIDTH, (WIDTH + GUTTER) / cells.length);
  const wordsWidth = (WIDTH + GUTTER - figures * figureWidth) / (cells.length - figures);
  return cells.map((cell, index) => (isFigure(cell, index) ? figureWidth : wordsWidth) - GUTTER);
}

function drawRow(pdf: PDFKit.PDFDocument, { cells, style }: Row) {
  const texts = cells.map(breakLongWords);
  const widths = columnWidths(texts);
  pdf.font(TYPE[style].font).fontSize(TYPE[style].size);
  const height = Math.max(0, ...texts.map((text, index) => pdf.heightOfString(text, { width: widths[index] })));
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
  const top = pdf.y;
  let left = MARGIN;
  for (const [index, text] of texts.entries()) {
    const width = widths[index] ?? 0;
    const isRight = isFigure(text, index) || (index > 0 && index === texts.length - 1 && /\d\.\d\d\D{0,5}$/.test(text));
    pdf.text(text, left, top, { width, height: Infinity, align: isRight ? "right" : "left" });
    left += width + GUTTER;
  }
  pdf.y = top + height + 4;
}

/** A row too wide or too tall for a page is drawn as running text. */
function fitToPage(row: Row): Row[] {
  const text = rowText(row);
  if (row.cells.length <= MAX_COLUMNS && text.length <= 600) return [row];
  return (text.slice(0, LIMITS.bodyCharacters).match(PIECE) ?? []).map((piece) => ({ ...row, cells: [piece] }));
}

function drawLine(pdf: PDFKit.PDFDocument, text: string, link?: string) {
  if (pdf.y + pdf.currentLineHeight() > pdf.page.maxY()) pdf.addPage();
  const line = breakLongWords(rowText(lineToRow(text.slice(0, 200)))).replaceAll("\n", " ");
  pdf.text(line, MARGIN, pdf.y, { width: WIDTH, height: pdf.currentLineHeight(), ellipsis: true, link });
  pdf.y += 3;
}

function drawRule(pdf: PDFKit.PDFDocument) {
  pdf.rect(MARGIN, pdf.y + 6, WIDTH, 0.5).fill(RULE);
  pdf.y += 18;
}

function drawHeading(pdf: PDFKit.PDFDocument, { from, date, subject }: Heading) {
  pdf.fontSize(TYPE.plain.size).fillColor(FAINT_INK);
  for (const [label, value] of Object.entries({ From: from, Date: date, Subject: subject })) {
    if (value) drawLine(pdf, `${label}: ${value}`);
  }
  drawRule(pdf);
}

function drawLinks(pdf: PDFKit.PDFDocument, links: Link[]) {
  const labelled = links.filter(({ label, url }) => label.trim() && URL.canParse(url));
  const unique = [...new Map(labelled.map((link) => [link.url, link])).values()].slice(0, MAX_LINKS);
  if (unique.length === 0) return;
  drawRule(pdf);
  pdf.font(REGULAR).fontSize(7.5).fillColor(FAINT_INK);
  drawLine(pdf, "Links");
  for (const { label, url } of unique) {
    // The query is mostly tracking codes. It stays in the link's target.
    const { host, pathname, href } = new URL(url);
    drawLine(pdf, `${label.replace(/\s+/g, " ").slice(0, 50).trim()}: ${host}${pathname.slice(0, 40)}`, href);
  }
}

/** A mail as evidence. The same mail always gives the same bytes. */
export async function renderBody(sent: Heading, body: Body): Promise<Buffer> {
  const { heading, rows } = findOriginal(sent, body.rows);
  const pdf = new PDFDocument({ size: "A4", margin: MARGIN, font: REGULAR, info: { CreationDate: new Date(0) } });
  let pages = 1;
  pdf.on("pageAdded", () => pages++);
  drawHeading(pdf, heading);

  let isCut = body.isCut;
  for (const row of rows.flatMap(fitToPage)) {
    if (pages >= LIMITS.bodyPages) {
      isCut = true;
      break;
    }
    drawRow(pdf.fillColor(INK), row);
    await nextTurn();
  }
  if (isCut) drawRow(pdf.fillColor(INK), lineToRow(CUT_NOTICE, "strong"));
  drawLinks(pdf, body.links);
  pdf.end();
  return buffer(pdf);
}

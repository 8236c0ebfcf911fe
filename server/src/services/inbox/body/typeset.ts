// Sets a mail's rows on A4 pages. The PDF is drawn from the result, and the reader is told where each cell went.
import { createRequire } from "node:module";
import PDFDocument from "pdfkit";
import { MAX_PAGES } from "../../reading/limits";
import { meaningOf, runsOf } from "./marks";
import type { Row } from "./rows";

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf");
const BOLD = resolve("dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf");
const [INK, FAINT_INK] = ["#1a2233", "#555f70"];

export const FACES = {
  plain: { font: REGULAR, size: 9.5, ink: INK },
  strong: { font: BOLD, size: 9.5, ink: INK },
  heading: { font: BOLD, size: 14, ink: INK },
  header: { font: REGULAR, size: 9.5, ink: FAINT_INK },
  link: { font: REGULAR, size: 7.5, ink: FAINT_INK },
};
export type Face = keyof typeof FACES;

/** In points, as are all positions here. */
export const SHEET = { width: 595.28, height: 841.89, margin: 50, textWidth: 495 };

const GUTTER = 16;
const LINE_SPACING = 1.2;
const ROW_GAP = 4;
const FIGURE = { width: 74, characters: 12 };
const MIN_WORDS_WIDTH = 60;
/** A word is broken only if it is wider than its column, and then into pieces no longer than this. */
const WORD_PIECE = /(?:\P{M}\p{M}{0,4}){1,4}|\p{M}{1,4}/gu;
/** The reader takes cells of up to 240 characters, and a line holds about 110. */
const LINES_PER_READ_CELL = 2;

/** A line of text, by its top left corner. */
export interface Piece {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Drawn extends Piece {
  face: Face;
  url?: string;
}

/** Cells that share a line, as they are meant. */
export interface SetRow {
  /** From 1. */
  page: number;
  cells: Piece[];
}

interface Column {
  left: number;
  width: number;
  isRight: boolean;
}

let ruler: PDFKit.PDFDocument | undefined;

function widthOf(text: string, face: Face): number {
  ruler ??= new PDFDocument({ font: REGULAR, fontLayoutCache: false, autoFirstPage: false });
  ruler.font(FACES[face].font).fontSize(FACES[face].size);
  return runsOf(text).reduce((sum, run) => sum + ruler!.widthOfString(run.text), 0);
}

const isFigure = (cell: string, index: number) =>
  index > 0 && cell.split("\n").every((line) => meaningOf(line).length <= FIGURE.characters && line.length < 60);

export class Typesetter {
  readonly pages: Drawn[][] = [[]];
  /** Where a rule is drawn across a page. */
  readonly rules: { page: number; top: number }[] = [];
  private top = SHEET.margin;
  private readonly widths = new Map<string, number>();

  /** The last page is left for the notice and the links. */
  get isFull() {
    return this.pages.length >= MAX_PAGES;
  }

  /** Gives the row's cells as the reader takes them. */
  addRow({ cells, style }: Row): SetRow[] {
    if (cells.length === 0) this.top += ROW_GAP;
    const columns = this.columnsFor(cells, style);
    if (!columns) return this.addRow({ cells: [cells.join(" ")], style });

    const paragraphs = cells.map((cell) => cell.split("\n"));
    const depth = paragraphs.reduce((most, lines) => Math.max(most, lines.length), 0);
    const set: SetRow[] = [];
    for (let at = 0; at < depth; at++) {
      const wrapped = columns.map((column, index) => this.wrap(paragraphs[index]?.[at] ?? "", column.width, style));
      set.push(...this.addLines(wrapped, columns, style));
    }
    this.top += ROW_GAP;
    return set;
  }

  /** What does not fit on the line is left out. */
  addLine(text: string, face: Face, url?: string) {
    const [line = "", more] = this.wrap(text.slice(0, 200), SHEET.textWidth - GUTTER, face);
    const shown = more ? `${line} …` : line;
    this.startLine(face);
    this.place(shown, { left: SHEET.margin, width: SHEET.textWidth, isRight: false }, face).url = url;
    this.top += FACES[face].size * LINE_SPACING + 3;
  }

  addRule() {
    this.rules.push({ page: this.pages.length, top: this.top + 6 });
    this.top += 18;
  }

  private measure(text: string, face: Face): number {
    const key = `${face} ${text}`;
    const width = this.widths.get(key) ?? widthOf(text, face);
    this.widths.set(key, width);
    return width;
  }

  private lineWidth(line: string, face: Face): number {
    const space = this.measure(" ", face);
    return line.split(" ").reduce((sum, word) => sum + space + this.measure(word, face), -space);
  }

  /** Figures take slots at the right, so that they line up from row to row. Undefined when the cells cannot fit. */
  private columnsFor(cells: string[], face: Face): Column[] | undefined {
    const slot = Math.min(FIGURE.width, (SHEET.textWidth + GUTTER) / cells.length - GUTTER);
    const widest = (cell: string) => Math.max(slot, ...cell.split("\n").map((line) => this.lineWidth(line, face)));
    const slots = cells.map((cell, index) => (isFigure(cell, index) ? widest(cell) : 0));
    const room = SHEET.textWidth + GUTTER - slots.reduce((sum, width) => sum + width + GUTTER, 0);
    const wordsWidth = room / slots.filter((width) => !width).length;
    if (cells.length > 1 && wordsWidth < MIN_WORDS_WIDTH) return undefined;

    let left = SHEET.margin;
    return cells.map((cell, index) => {
      const endsInPrice = index > 0 && index === cells.length - 1 && /\d\.\d\d\D{0,5}$/.test(meaningOf(cell));
      const column = { left, width: slots[index] || wordsWidth, isRight: Boolean(slots[index]) || endsInPrice };
      left += column.width + GUTTER;
      return column;
    });
  }

  /** A line that ends inside a word keeps no space at its end, and every other line but the last does. */
  private wrap(text: string, width: number, face: Face): string[] {
    const fits = (word: string) => word.length < 200 && this.measure(word, face) <= width;
    const lines: string[] = [];
    let [line, used] = ["", 0];
    for (const word of text.split(" ")) {
      for (const piece of fits(word) ? [word] : (word.match(WORD_PIECE) ?? [])) {
        const pieceWidth = this.measure(piece, face);
        if (line && used + pieceWidth > width + 0.01) {
          lines.push(line);
          [line, used] = ["", 0];
        }
        line += piece;
        used += pieceWidth;
      }
      line += " ";
      used += this.measure(" ", face);
    }
    return [...lines, line.trimEnd()];
  }

  /** A cell that wraps is still one cell to the reader, where its first line stands. */
  private addLines(wrapped: string[][], columns: Column[], face: Face): SetRow[] {
    const depth = Math.max(...wrapped.map((lines) => lines.length));
    const linesPerCell = columns.length > 1 ? depth : LINES_PER_READ_CELL;
    const set: SetRow[] = [];
    for (let at = 0; at < depth && !this.isFull; at++) {
      this.startLine(face);
      const cells = columns.flatMap((column, index): Piece[] => {
        const lines = wrapped[index] ?? [];
        const line = lines[at];
        if (!line) return [];
        const { left, top, width, height } = this.place(line.trimEnd(), column, face);
        const text = at % linesPerCell === 0 ? meaningOf(lines.slice(at, at + linesPerCell).join("")) : "";
        return text ? [{ text, left, top, width, height }] : [];
      });
      if (cells.length > 0) set.push({ page: this.pages.length, cells });
      this.top += FACES[face].size * LINE_SPACING;
    }
    return set;
  }

  private startLine(face: Face) {
    if (this.top + FACES[face].size * LINE_SPACING <= SHEET.height - SHEET.margin) return;
    this.pages.push([]);
    this.top = SHEET.margin;
  }

  private place(text: string, column: Column, face: Face): Drawn {
    const width = this.lineWidth(text, face);
    const left = column.isRight ? column.left + column.width - width : column.left;
    const drawn = { text, face, left, top: this.top, width, height: FACES[face].size };
    this.pages.at(-1)!.push(drawn);
    return drawn;
  }
}

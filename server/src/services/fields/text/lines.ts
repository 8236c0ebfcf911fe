import type { TextCell, TextRow } from "../../reading/types";

export interface Line extends TextRow {
  /** Its index among the reader's rows. */
  row: number;
  text: string;
  /** From a PDF's own text, so no character is misread. */
  isExact: boolean;
}

/** A cell with its place: `lines[at].cells[column]`. */
export interface Spot {
  line: Line;
  at: number;
  cell: TextCell;
  column: number;
}

// No receipt prints more. With these bounds, no pattern's cost can grow with the size of the input.
const MAX_CELL_LENGTH = 240;
const MAX_CELLS = 16;

const MAX_HEADING_LENGTH = 32;
const VALUE = /^[A-Z]{0,3}\W{0,3}\d[\d\W]*$/;

const NUMBER_WITH_SLIPS = /(?<![a-z\d])[\dOIl]+(?:[.,/:-][\dOIl]+)+(?<![Il])(?![a-z])/gi;

/** Tills flag goods with "%" after the price. A rate is a round number with no dollar sign. */
const PRICE_WITH_TAX_MARK = /^(\$\d+\.\d\d|\d+\.(?!00)\d\d) ?%$/;
const SPACED_CAPITALS = /(?<!\S)(?:[A-Z] ){3,}[A-Z](?![A-Za-z])/g;
const WORD_WITH_ZEROS = /(?<![\w.$])(?=0?[a-z]0*[a-z])[a-z0]+(?![\w.%])/gi;

const SPACED_POINT = /(?<=\d)(?: ?\. | \.|, )(?=\d\d(?![\d:/.]| [a-z]{3}))/gi;
const MONTH_AND_DAY =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:t|\w*(?:ary|ch|il|e|y|ust|ber))?\.? ?\d\d?$/i;

/** "45.-" */
const DASH_FOR_CENTS = /(?<=(?<![\d.,/])\d{1,4})[.,]--?$/;

const tidied = (text: string) =>
  text
    .slice(0, MAX_CELL_LENGTH)
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[−–—]/g, "-")
    .replace(/[._=*-]{3,}(?!\d{4}\b)|\s/g, " ")
    .replace(/ +/g, " ")
    .replace(DASH_FOR_CENTS, ".00")
    .replace(PRICE_WITH_TAX_MARK, "$1")
    .replace(SPACED_CAPITALS, (word) => word.replaceAll(" ", ""))
    .trim();

const withLettersMended = (text: string) =>
  text
    .replace(WORD_WITH_ZEROS, (word) => word.replace(/^0/, "O").replaceAll("0", /[a-z]/.test(word) ? "o" : "O"))
    .replace(/(?<=[a-z]{2})1(?=[a-z]{2})/g, "l")
    .replace(/(?<=[A-Z]{2})1(?=[A-Z]{2})/g, "I");

const withDigitsMended = (text: string) =>
  text
    .replace(/(?<=\d[/-]2)[QCDU](?=[12]\d(?!\d))/g, "0")
    .replace(/(?<=RM|\$)O(?=\.\d)/g, "0")
    .replace(/(?<![a-wyzA-Z$])S(?=[\d,]+\.\d\d)/g, "$")
    .replace(NUMBER_WITH_SLIPS, (run) => (/\d/.test(run) ? run.replace(/o/gi, "0").replace(/[Il]/g, "1") : run))
    .replace(SPACED_POINT, (point, at: number, all: string) => (MONTH_AND_DAY.test(all.slice(0, at)) ? point : "."));

/** Below this, OCR's digit is wrong often enough to be worth a check. */
const SURE_DIGIT = 0.8;

export const isShaky = ({ weakestDigit = 1 }: TextCell) => weakestDigit < SURE_DIGIT;

export function toLines(rows: TextRow[]): Line[] {
  return rows.flatMap(({ cells: printed, ...place }, row) => {
    const isExact = printed.every((cell) => cell.confidence === 1);
    const cells = printed
      .slice(-MAX_CELLS)
      .map((cell) => ({
        ...cell,
        text: isExact ? tidied(cell.text) : withLettersMended(withDigitsMended(tidied(cell.text))),
      }))
      .filter((cell) => cell.text);
    return cells.length ? [{ ...place, row, cells, isExact, text: cells.map((cell) => cell.text).join(" ") }] : [];
  });
}

export const spotsOf = (lines: Line[]): Spot[] =>
  lines.flatMap((line, at) => line.cells.map((cell, column) => ({ line, at, cell, column })));

/** The next cell up (-1) or down (1) in the same block of text. Other columns may put lines in between. */
export function neighbour(lines: Line[], from: Spot, step: 1 | -1): Spot | undefined {
  for (const at of [from.at + step, from.at + 2 * step, from.at + 3 * step]) {
    const line = lines[at];
    if (line?.page !== from.line.page) return;
    const column = line.cells.findIndex((cell) => cell.left < from.cell.right && cell.right > from.cell.left);
    const cell = line.cells[column];
    if (!cell) continue;
    const isClose = Math.abs(line.top - from.line.top) < 3.2 * Math.max(cell.height, from.cell.height);
    return isClose ? { line, at, cell, column } : undefined;
  }
}

/** Up to `count` cells that go on from this one, nearest first. */
export function neighbours(lines: Line[], from: Spot, step: 1 | -1, count: number): Spot[] {
  const next = count > 0 && neighbour(lines, from, step);
  return next ? [next, ...neighbours(lines, next, step, count - 1)] : [];
}

/** The texts that may name a value, likeliest first: before it in its cell, to its left, and above it. */
export function labelsOf(lines: Line[], spot: Spot, textBefore: string): string[] {
  const left = spot.line.cells.slice(0, spot.column).findLast((cell) => cell.text !== ":");
  const above = neighbour(lines, spot, -1);
  const isHeading =
    above &&
    above.cell.text.length <= MAX_HEADING_LENGTH &&
    !VALUE.test(above.line.cells[above.column + 1]?.text ?? "");
  const around = [left, isHeading ? above.cell : undefined];
  // A neighbour with a number in it already has its own value.
  return [textBefore, ...around.flatMap((cell) => (cell && !/\d\d/.test(cell.text) ? [cell.text] : []))];
}

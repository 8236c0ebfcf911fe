import { sum, type TextBox } from "./geometry";
import { flatten, level } from "./straighten";
import type { TextCell, TextRow } from "./types";

/** Gaps, as shares of the text's height, that part two words and two cells. */
const WORD_GAP = 0.12;
const CELL_GAP = 0.8;
const MAX_SKEW = 0.45;
/** Comparing with no more than these keeps an absurdly long row from taking long. */
const MAX_NEIGHBOURS = 40;

/** A row, with the indexes of the boxes that it was built from. */
export interface PlacedRow {
  row: TextRow;
  boxes: number[];
  boxesByCell: number[][];
}

interface Piece extends TextBox {
  index: number;
}

const isExact = (box: TextBox) => box.confidence === 1;
const leftOf = (box: TextBox) => box.x - box.width / 2;
const rightOf = (box: TextBox) => box.x + box.width / 2;

/** The text that runs each way, levelled, with the main text first. A watermark or a note up the margin comes after. */
function byDirection(boxes: Piece[]): Piece[][] {
  if (boxes.length === 0) return [];
  const levelled = level(boxes);
  const isAskew = (box: Piece) => Math.abs(box.angle) > MAX_SKEW;
  return [levelled.filter((box) => !isAskew(box)), ...byDirection(levelled.filter(isAskew))];
}

function fitsRow(row: Piece[], box: Piece): boolean {
  const y = sum(row, (other) => other.y) / row.length;
  const height = sum(row, (other) => other.height) / row.length;
  const isStacked = (other: Piece) =>
    Math.min(rightOf(box), rightOf(other)) - Math.max(leftOf(box), leftOf(other)) > box.height &&
    Math.abs(box.y - other.y) > 0.3 * box.height;
  return Math.abs(box.y - y) < 0.3 * (height + box.height) && !row.some(isStacked);
}

function groupIntoRows(boxes: Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  for (const box of boxes.toSorted((a, b) => a.y - b.y)) {
    const last = rows.at(-1);
    if (last && fitsRow(last.slice(-MAX_NEIGHBOURS), box)) last.push(box);
    else rows.push([box]);
  }
  return rows;
}

function joinIntoCells(row: Piece[]) {
  const cells: TextCell[] = [];
  const boxesByCell: number[][] = [];
  for (const box of row.toSorted((a, b) => leftOf(a) - leftOf(b))) {
    const { text, height, confidence, weakestDigit } = box;
    const last = cells.at(-1);
    const gap = last ? (leftOf(box) - last.right) / Math.min(height, last.height) : Infinity;
    if (!last || gap > CELL_GAP) {
      cells.push({ text, left: leftOf(box), right: rightOf(box), height, confidence, weakestDigit });
      boxesByCell.push([box.index]);
      continue;
    }
    // Only a text layer is placed exactly enough to show that two pieces are one word.
    last.text += isExact(box) && Math.abs(gap) < WORD_GAP ? text : ` ${text}`;
    last.right = Math.max(last.right, rightOf(box));
    last.height = Math.max(last.height, height);
    last.confidence = Math.min(last.confidence, confidence);
    if (weakestDigit !== undefined) last.weakestDigit = Math.min(last.weakestDigit ?? 1, weakestDigit);
    boxesByCell.at(-1)!.push(box.index);
  }
  return { cells, boxesByCell };
}

/** Rebuilds a page's rows from where its text lies, so that a label stays with its amount. */
export function buildRows(boxes: TextBox[], page: number): PlacedRow[] {
  const groups = byDirection(boxes.map((box, index) => ({ ...box, index })).filter((box) => box.text));
  const main = groups[0] ?? [];
  const left = main.reduce((least, box) => Math.min(least, leftOf(box)), Infinity);
  const width = main.reduce((most, box) => Math.max(most, rightOf(box) - left), 1);
  const rows = groups.flatMap((pieces) => groupIntoRows(pieces.some(isExact) ? pieces : flatten(pieces)));
  const scaled = (cell: TextCell) => ({
    ...cell,
    left: (cell.left - left) / width,
    right: (cell.right - left) / width,
    height: cell.height / width,
  });
  return rows.map((row) => {
    const { cells, boxesByCell } = joinIntoCells(row);
    const top = (row[0]!.y - rows[0]![0]!.y) / width;
    return { boxes: boxesByCell.flat(), boxesByCell, row: { page, top, cells: cells.map(scaled) } };
  });
}

export const toText = (rows: TextRow[]) => rows.map((row) => row.cells.map((cell) => cell.text).join("  ")).join("\n");

import { startsWithRaisedCents } from "./marks";
import { hasAmount, lineToRow, type Row, rowText } from "./rows";

type Look = Omit<Row, "cells">;

export interface Column {
  side: "left" | "right";
  floats: boolean;
}

const BLANK: Row = { cells: [], style: "plain" };
/** A column that holds more is a part of the page. These also keep nested tables from being joined again and again. */
const MAX_CELL = { lines: 12, cells: 16, characters: 1200 };

const isFilled = (row: Row) => row.cells.length > 0;

const isPagePart = (rows: Row[]) =>
  rows.length > 2 * MAX_CELL.lines ||
  rows.filter(isFilled).length > MAX_CELL.lines ||
  rows.some(({ cells }) => cells.length > MAX_CELL.cells || cells.some((cell) => cell.length > MAX_CELL.characters));

/** Shops set a price's sign, dollars and cents in boxes of their own. */
function withPricesJoined(cells: string[]): string[] {
  const joined: string[] = [];
  for (const cell of cells) {
    const last = joined.at(-1) ?? "";
    const followsSign = /^-?[A-Z]{0,3}[$€£]$/.test(last) && /^\d/.test(cell);
    const followsDollars = /\d/.test(last.slice(-1)) && (startsWithRaisedCents(cell) || /^\.\d\d$/.test(cell));
    joined.push(followsSign || followsDollars ? joined.pop() + cell : cell);
  }
  return joined;
}

/** One row where the columns are a table's cells; one after another where they only lay out the page. */
function joinColumns(columns: Row[][]): Row[] {
  if (columns.length < 2) return columns[0] ?? [];
  const stacked = () => columns.flatMap((rows) => [...rows, BLANK]);
  if (columns.some(isPagePart)) return stacked();

  const filled = columns.map((rows) => rows.filter(isFilled));
  const holdsTable = (rows: Row[]) => rows.filter((row) => row.cells.length > 1).length > 1;
  // A table in the first column may only describe an item whose price stands in the last.
  if (filled.slice(hasAmount(filled.at(-1) ?? []) ? 1 : 0).some(holdsTable)) return stacked();

  const cells = filled.flatMap((rows) => (rows.length === 1 && rows[0]?.cells) || rows.map(rowText).join("\n"));
  const isStrong = filled.every((rows) => rows.every((row) => row.style !== "plain"));
  return [{ cells: withPricesJoined(cells), style: isStrong ? "strong" : "plain", isQuoted: filled[0]?.[0]?.isQuoted }];
}

/** Gathers text and columns into rows, as a browser would put them on lines. */
export class Flow {
  private readonly rows: Row[] = [];
  private columns = { left: [] as Row[][], right: [] as Row[][] };
  private holdsOnlyFloats = true;
  private text = "";
  private endsInSpace = false;
  private look?: Look;

  addText(text: string, look: Look) {
    for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
      if (index > 0) this.breakLine();
      // The spaces around neighbouring tags count as one, or they would look like a gap between columns.
      this.text += this.endsInSpace && /^ (?! )/.test(line) ? line.slice(1) : line;
      this.endsInSpace = line.endsWith(" ");
      if (line.trim()) this.look = (this.look ?? look).style === look.style ? look : { ...look, style: "plain" };
    }
  }

  addColumn(rows: Row[], { side, floats }: Column) {
    this.endText();
    if (!rows.some(isFilled)) return;
    this.columns[side].push(rows);
    this.holdsOnlyFloats &&= floats && rows.length === 1 && rows[0]?.cells.length === 1;
  }

  /** A word or a price that floats stays, to stand beside the block's first line. */
  startBlock({ spaced = false } = {}) {
    this.endText();
    const floats = this.columns.left.length + this.columns.right.length;
    if (!(this.holdsOnlyFloats && floats === 1)) this.endLine({ spaced });
  }

  /** Unlike the end of a block, a line break on an empty line leaves a gap. */
  breakLine() {
    const before = this.rows.length;
    this.endLine();
    if (this.rows.length === before) this.addGap();
  }

  endLine({ spaced = false } = {}) {
    this.endText();
    // Each box that floats right stands to the left of the one before it.
    for (const row of joinColumns([...this.columns.left, ...this.columns.right.reverse()])) {
      if (row === BLANK) this.addGap();
      else this.rows.push(row);
    }
    this.columns = { left: [], right: [] };
    this.holdsOnlyFloats = true;
    if (spaced) this.addGap();
  }

  finish(): Row[] {
    this.endLine();
    if (this.rows.at(-1) === BLANK) this.rows.pop();
    return this.rows;
  }

  private endText() {
    const row = { ...lineToRow(this.text), ...this.look };
    if (isFilled(row)) this.columns.left.push([row]);
    this.holdsOnlyFloats &&= !isFilled(row);
    this.text = "";
    this.look = undefined;
  }

  private addGap() {
    if (this.rows.length > 0 && this.rows.at(-1) !== BLANK) this.rows.push(BLANK);
  }
}

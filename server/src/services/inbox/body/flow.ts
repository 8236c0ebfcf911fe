import { hasAmount, lineToRow, type Row, rowText } from "./rows";

const BLANK: Row = { cells: [], style: "plain" };
const MAX_CELL_LINES = 12;

const isFilled = (row: Row) => row.cells.length > 0;

/** One row where the columns are a table's cells; one after another where they only lay out the page. */
function joinColumns(columns: Row[][]): Row[] {
  if (columns.length < 2) return columns[0] ?? [];
  const filled = columns.map((rows) => rows.filter(isFilled));
  const holdsTable = (rows: Row[]) => rows.filter((row) => row.cells.length > 1).length > 1;
  // A table in the first column may only describe an item whose price stands in the last.
  const others = filled.slice(hasAmount(filled.at(-1) ?? []) ? 1 : 0);
  if (filled.some((rows) => rows.length > MAX_CELL_LINES) || others.some(holdsTable)) {
    return columns.flatMap((rows) => [...rows, BLANK]);
  }
  const cells = filled.flatMap((rows) => (rows.length === 1 && rows[0]?.cells) || rows.map(rowText).join("\n"));
  const isStrong = filled.every((rows) => rows.every((row) => row.style !== "plain"));
  return [{ cells, style: isStrong ? "strong" : "plain" }];
}

/** Gathers text and columns into rows, as a browser would put them on lines. */
export class Flow {
  private readonly rows: Row[] = [];
  private columns = { left: [] as Row[][], right: [] as Row[][] };
  private text = "";
  private endsInSpace = false;
  private style?: Row["style"];

  addText(text: string, style: Row["style"]) {
    for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
      if (index > 0) this.breakLine();
      // The spaces around neighbouring tags count as one, or they would look like a gap between columns.
      this.text += this.endsInSpace && /^ (?! )/.test(line) ? line.slice(1) : line;
      this.endsInSpace = line.endsWith(" ");
      if (line.trim()) this.style = (this.style ?? style) === style ? style : "plain";
    }
  }

  addColumn(rows: Row[], side: "left" | "right") {
    this.endText();
    if (rows.some(isFilled)) this.columns[side].push(rows);
  }

  /** Unlike the end of a block, a line break on an empty line leaves a gap. */
  breakLine() {
    const before = this.rows.length;
    this.endLine();
    if (this.rows.length === before) this.addGap();
  }

  endLine({ spaced = false } = {}) {
    this.endText();
    for (const row of joinColumns([...this.columns.left, ...this.columns.right])) this.rows.push(row);
    this.columns = { left: [], right: [] };
    if (spaced) this.addGap();
  }

  finish(): Row[] {
    this.endLine();
    if (this.rows.at(-1) === BLANK) this.rows.pop();
    return this.rows;
  }

  private endText() {
    const row = lineToRow(this.text, this.style);
    if (isFilled(row)) this.columns.left.push([row]);
    this.text = "";
    this.style = undefined;
  }

  private addGap() {
    if (this.rows.length > 0 && this.rows.at(-1) !== BLANK) this.rows.push(BLANK);
  }
}

import { SMALLEST_CROP, type Crop } from "../framing";
import type { Grid } from "./grid";
import type { Paper } from "./paper";

/** In cells: the paper's edge itself, and a little of the table. */
const MARGIN = 2;

/** The range of rows or columns that holds the paper, widened for as long as any print lies just outside it. */
function span(paper: number[], print: number[], count: number): [number, number] {
  let first = paper.reduce((a, b) => Math.min(a, b));
  let last = paper.reduce((a, b) => Math.max(a, b));
  const printed = new Uint16Array(count);
  for (const line of print) printed[line]!++;
  const holdsPrint = (from: number, to: number) => printed.subarray(Math.max(from, 0), to).some((cells) => cells > 2);
  while (holdsPrint(first - MARGIN, first)) first--;
  while (holdsPrint(last + 1, last + 1 + MARGIN)) last++;
  const [from, to] = [Math.max(first - MARGIN, 0) / count, Math.min(last + 1 + MARGIN, count) / count];
  return to - from < SMALLEST_CROP ? [0, 1] : [from, to];
}

/** The smallest upright frame that holds the paper. */
export function cropTo({ cells, print }: Paper, { columns, rows }: Grid): Crop {
  const printed = [...print.keys()].filter((cell) => print[cell]);
  const columnOf = (cell: number) => cell % columns;
  const rowOf = (cell: number) => Math.floor(cell / columns);
  const [left, right] = span(cells.map(columnOf), printed.map(columnOf), columns);
  const [top, bottom] = span(cells.map(rowOf), printed.map(rowOf), rows);
  return { left, top, right, bottom };
}

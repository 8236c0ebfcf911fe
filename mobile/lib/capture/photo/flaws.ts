// What would stop the reader. Each limit was set on spoilt photos, with `bench/photos.ts`.
import { CELL, percentile, type Grid, type Pixels } from "./grid";
import type { Paper } from "./paper";

/** `runsOn` is no fault in a long receipt, nor in one that has only its footer left out. */
export type Flaw = "dark" | "blurred" | "cutOff" | "runsOn";

const LEAST_LIGHT = 25;
const LEAST_SHARPNESS = 0.19;
const SHARPNESS_SAMPLES = 500;
/** How many lines of print must run off a side, and how many cells of it off the bottom. */
const LINES_CUT = 3;
const CELLS_CUT = 8;

/** How quickly the print's light changes over two pixels, in four directions, as a share of the paper's light. */
function sharpness({ data, width }: Pixels, { columns, rows, light }: Grid, print: number[]) {
  const steps = [1, width, width + 1, width - 1].map((step) => 8 * step);
  const stride = Math.ceil(print.length / SHARPNESS_SAMPLES);
  let change = 0;
  let paperLight = 0;
  for (let index = 0; index < print.length; index += stride) {
    const cell = print[index]!;
    const [x, y] = [cell % columns, Math.floor(cell / columns)];
    if (x === 0 || y === 0 || x === columns - 1 || y === rows - 1) continue;
    for (let pixel = 0; pixel < CELL * CELL; pixel++) {
      const green = 4 * ((y * CELL + Math.floor(pixel / CELL)) * width + x * CELL + (pixel % CELL)) + 1;
      for (const step of steps) change += Math.abs(data[green - step]! + data[green + step]! - 2 * data[green]!);
    }
    paperLight += light[cell]! * CELL * CELL * steps.length;
  }
  return change / (paperLight || 1);
}

/** How many separate lines of print reach this column from the two beside it. The paper's own edge is one line. */
function linesReaching(column: number, inward: 1 | -1, { columns }: Grid, { surePrint, print }: Paper) {
  const reaching = surePrint.filter(
    (cell) => cell % columns === column && print[cell + inward] && print[cell + 2 * inward],
  );
  return reaching.filter((cell) => !reaching.includes(cell - columns)).length;
}

/** The worst flaw, or null for a good photo. */
export function findFlaw(pixels: Pixels, grid: Grid, paper: Paper | null): Flaw | null {
  const { columns, rows, light } = grid;
  if (percentile(light, 0.95) < LEAST_LIGHT) return "dark";
  if (
    !paper ||
    sharpness(
      pixels,
      grid,
      paper.cells.filter((cell) => paper.print[cell]),
    ) < LEAST_SHARPNESS
  )
    return "blurred";
  const linesCut = Math.max(linesReaching(0, 1, grid, paper), linesReaching(columns - 1, -1, grid, paper));
  if (linesCut >= LINES_CUT) return "cutOff";
  const inLastRows = paper.surePrint.filter((cell) => cell >= (rows - 3) * columns);
  return inLastRows.length >= CELLS_CUT ? "runsOn" : null;
}

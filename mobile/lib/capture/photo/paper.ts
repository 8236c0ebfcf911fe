// Finds the receipt: the even surface with the most print on it, with any like it that a fold or a shadow sets apart.
import { percentile, type Grid } from "./grid";

/** Across two cells, a greater change is an edge: of light, as a share of it and in levels, or of warmth. */
const EDGE_CONTRAST = 0.06;
const EDGE_LEVELS = 5;
const EDGE_WARMTH = 0.05;

/** In cells: a short word, and room for a few. */
const LEAST_PRINT = 6;
const LEAST_SURFACE = 80;
const LEAST_PRINTED_SHARE = 0.02;
/** Print is at least this share as dark as the receipt's usual print. Grain is fainter. */
const FAINTEST_PRINT = 0.7;
/** As shares of the paper's light. */
const GLARE = 1.1;
const SAME_LIGHT = 0.85;
/** Paper in shadow keeps this share of its light, and about its warmth. */
const DEEPEST_SHADOW = 0.3;
const SHADOW_WARMTH = 0.17;

export interface Paper {
  cells: number[];
  /** 1 for each cell of the grid that holds print, or may. */
  print: Uint8Array;
  /** The cells that surely do: dark marks on well-lit paper. */
  surePrint: number[];
}

function findEdges({ columns, rows, light, warmth }: Grid) {
  const differ = (a: number, b: number) =>
    Math.abs(light[a]! - light[b]!) > Math.max(EDGE_CONTRAST * light[a]!, EDGE_LEVELS) ||
    Math.abs(warmth[a]! - warmth[b]!) > EDGE_WARMTH;
  return light.map((_, cell) => {
    const [x, y] = [cell % columns, Math.floor(cell / columns)];
    const across = differ(x > 0 ? cell - 1 : cell, x < columns - 1 ? cell + 1 : cell);
    return Number(across || differ(y > 0 ? cell - columns : cell, y < rows - 1 ? cell + columns : cell));
  });
}

/** The areas that edges enclose. */
function findSurfaces(grid: Grid): number[][] {
  const { columns } = grid;
  const taken = findEdges(grid);
  const surfaces: number[][] = [];
  for (let start = taken.indexOf(0); start >= 0; start = taken.indexOf(0, start)) {
    const cells: number[] = [];
    const take = (cell: number) => {
      if (taken[cell] !== 0) return;
      taken[cell] = 1;
      cells.push(cell);
    };
    take(start);
    for (const cell of cells) {
      if (cell % columns > 0) take(cell - 1);
      if (cell % columns < columns - 1) take(cell + 1);
      take(cell - columns);
      take(cell + columns);
    }
    surfaces.push(cells);
  }
  return surfaces;
}

const sumOver = (cells: number[], valueOf: (cell: number) => number) =>
  cells.reduce((sum, cell) => sum + valueOf(cell), 0);

/** Print runs along a line, across or down, where a speck stands alone. */
function inRuns(marked: Uint8Array, columns: number) {
  const runs = new Uint8Array(marked.length);
  for (const step of [1, columns]) {
    for (let cell = step; cell < marked.length - step; cell++) {
      if (marked[cell] && marked[cell - step] && marked[cell + step])
        runs[cell - step] = runs[cell] = runs[cell + step] = 1;
    }
  }
  return runs;
}

/** Null when nothing has print on it. */
export function findPaper(grid: Grid): Paper | null {
  const { columns, light, ground, warmth, ink } = grid;
  const surfaces = findSurfaces(grid);
  const weights = surfaces.map((cells) => sumOver(cells, (cell) => (ink[cell]! * light[cell]!) ** 3));
  const main = surfaces[weights.indexOf(Math.max(...weights))] ?? [];
  const marks = main.filter((cell) => ink[cell]);
  if (marks.length < LEAST_PRINT) return null;

  const usual = (values: ArrayLike<number>, share = 0.5) =>
    percentile(
      marks.map((cell) => values[cell]!),
      share,
    );
  const faintest = FAINTEST_PRINT * usual(ink);
  const paperLight = usual(ground);
  const paperWarmth = usual(warmth);
  const marked = ground.map((level, cell) => {
    if (!ink[cell]) return 0;
    // Glare washes print out, and few tables are lighter than paper.
    if (level > GLARE * paperLight) return 1;
    const mayBePaper = level > DEEPEST_SHADOW * paperLight && Math.abs(warmth[cell]! - paperWarmth) < SHADOW_WARMTH;
    return Number(mayBePaper && ink[cell]! > faintest);
  });
  const print = inRuns(marked, columns);

  function isPaper(cells: number[]) {
    if (cells.length < LEAST_SURFACE) return false;
    const mean = (values: ArrayLike<number>) => sumOver(cells, (cell) => values[cell]!) / cells.length;
    // Beyond a fold, the same paper may hold one faint line.
    const isAlike = mean(ground) > SAME_LIGHT * paperLight && Math.abs(mean(warmth) - paperWarmth) < EDGE_WARMTH;
    return isAlike ? cells.some((cell) => ink[cell]) : mean(print) > LEAST_PRINTED_SHARE;
  }
  const cells = surfaces.filter((surface) => surface === main || isPaper(surface)).flat();
  const faintestSure = FAINTEST_PRINT * usual(ink, 0.8);
  const isSure = (cell: number) => print[cell] && ink[cell]! > faintestSure && ground[cell]! > paperLight / 2;
  return { cells, print, surePrint: cells.filter(isSure) };
}

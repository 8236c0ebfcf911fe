// A small copy of a photo, summed up in squares: what the surface is like under any print, and where print is.

/** Four bytes a pixel: red, green, blue and one that is ignored. */
export type Pixels = { data: ArrayLike<number>; width: number; height: number };

/** The long side of the copy, in pixels. Every size and limit in this folder holds at it. */
const COPY_SIDE = 512;

export function copySize({ width, height }: Omit<Pixels, "data">) {
  const scale = COPY_SIDE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The side of a cell, in pixels. */
export const CELL = 4;

/** Marks up to twice this many cells across are print. Anything larger is surface. */
const PRINT_RADIUS = 2;
/** How much darker than its surface a mark is: as a share of the surface's light, and in levels, to clear noise. */
const MARK_CONTRAST = 0.16;
const MARK_LEVELS = 7;

export interface Grid {
  columns: number;
  rows: number;
  /** From 0 to 255, with print wiped off. */
  light: Uint8Array;
  /** The lowest light nearby. On an edge, it is that of the darker side. */
  ground: Uint8Array;
  /** From -1 for blue to 1 for red, whatever the light. */
  warmth: Float32Array;
  /** How much darker than its surface a mark is, from 0 for none to 1 for black. Grain and crumbs are marks too. */
  ink: Float32Array;
}

/** Gives each cell the highest or lowest value within `PRINT_RADIUS`, across and then down. */
function spread(values: Uint8Array, columns: number, pick: (a: number, b: number) => number) {
  const across = values.slice();
  for (let cell = 0; cell < values.length; cell++) {
    for (let by = 1; by <= PRINT_RADIUS && by <= cell % columns; by++) {
      across[cell] = pick(across[cell]!, values[cell - by]!);
      across[cell - by] = pick(across[cell - by]!, values[cell]!);
    }
  }
  const down = across.slice();
  for (let cell = 0; cell < values.length; cell++) {
    for (let by = columns; by <= PRINT_RADIUS * columns && by <= cell; by += columns) {
      down[cell] = pick(down[cell]!, across[cell - by]!);
      down[cell - by] = pick(down[cell - by]!, across[cell]!);
    }
  }
  return down;
}

export function toGrid({ data, width, height }: Pixels): Grid {
  const [columns, rows] = [Math.floor(width / CELL), Math.floor(height / CELL)];
  const lightest = new Uint8Array(columns * rows);
  const darkest = new Uint8Array(columns * rows);
  const warmth = new Float32Array(columns * rows);

  for (let cell = 0; cell < lightest.length; cell++) {
    const corner = 4 * CELL * (Math.floor(cell / columns) * width + (cell % columns));
    let high = 0;
    let low = 255;
    let red = 0;
    let blue = 0;
    for (let start = corner; start < corner + 4 * CELL * width; start += 4 * width) {
      for (let at = start; at < start + 4 * CELL; at += 4) {
        const green = data[at + 1]!;
        if (green > high) high = green;
        if (green < low) low = green;
        red += data[at]!;
        blue += data[at + 2]!;
      }
    }
    lightest[cell] = high;
    darkest[cell] = low;
    // The constant keeps the noise of a black surface from looking like colour.
    warmth[cell] = (red - blue) / (red + blue + 40 * CELL * CELL);
  }

  const light = spread(spread(lightest, columns, Math.max), columns, Math.min);
  const ground = spread(light, columns, Math.min);
  const ink = Float32Array.from(ground, (level, cell) => {
    const depth = level - darkest[cell]!;
    return depth > Math.max(MARK_CONTRAST * level, MARK_LEVELS) ? depth / level : 0;
  });
  return { columns, rows, light, ground, warmth, ink };
}

export const percentile = (values: ArrayLike<number>, share: number) =>
  Float32Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;

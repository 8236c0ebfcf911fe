// The models take levels from -1 (black) to 1 (white). These bring up faded print and take out shadows on the way.

/** How far around a pixel the light is taken to be even. */
const RADIUS = 12;
/** Variation under this share of the brightness is the grain of the paper, and is not raised into text. */
const GRAIN = 0.03;
/** Blank paper comes out light grey, which leaves room for white letters on black. */
export const EVEN_LEVEL = 0.5;

function blurAlong(from: Float32Array, lines: number, length: number): Float32Array {
  const to = new Float32Array(from.length);
  for (let line = 0, start = 0; line < lines; line++, start += length) {
    let total = from[start]! * (RADIUS + 1);
    for (let at = 0; at < RADIUS; at++) total += from[start + Math.min(at, length - 1)]!;
    for (let at = 0; at < length; at++) {
      total += from[start + Math.min(at + RADIUS, length - 1)]! - from[start + Math.max(at - RADIUS - 1, 0)]!;
      to[at * lines + line] = total / (2 * RADIUS + 1);
    }
  }
  return to;
}

/** Each pass writes its rows as columns, so two of them blur both ways. */
const blur = (levels: Float32Array, width: number) =>
  blurAlong(blurAlong(levels, levels.length / width, width), width, levels.length / width);

/** Rates each pixel of a page against its surroundings. */
export function evenOut(levels: Float32Array, width: number): Float32Array {
  const light = blur(levels, width);
  const variation = new Float32Array(levels.length);
  for (let at = 0; at < levels.length; at++) variation[at] = Math.abs(levels[at]! - light[at]!);
  const contrast = blur(variation, width);
  for (let at = 0; at < levels.length; at++) {
    const level = EVEN_LEVEL + (levels[at]! - light[at]!) / (2 * (contrast[at]! + GRAIN * light[at]! + 1));
    levels[at] = Math.min(Math.max(level, -1), 1);
  }
  return levels;
}

/** Spreads the levels of one line over the whole range. */
export function stretch(levels: Float32Array): Float32Array {
  let darkest = 255;
  let lightest = 0;
  for (let at = 0; at < levels.length; at++) {
    darkest = Math.min(darkest, levels[at]!);
    lightest = Math.max(lightest, levels[at]!);
  }
  const gain = 2 / Math.max(lightest - darkest, 16);
  for (let at = 0; at < levels.length; at++) levels[at] = 1 - (lightest - levels[at]!) * gain;
  return levels;
}

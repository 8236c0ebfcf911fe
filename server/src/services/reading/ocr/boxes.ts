import { enclose, mainAngle, wrapAngle, type Box, type Point } from "../geometry";

const CORE_PROBABILITY = 0.3;
const MIN_CORE_SIDE = 1.5;
const MIN_MEAN_PROBABILITY = 0.5;
/** The detector marks a shrunken core of each line. This is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.5;
/** The ends get more, or a last digit can be cut in half. */
const END_MARGIN = 1.5;

interface Patch {
  /** The ends of its rows of pixels. */
  outline: Point[];
  longAxis: number;
}

/** Takes the patch of text that touches `start` out of the map. Null if the detector was unsure of it. */
function takePatch(map: Float32Array, width: number, start: number): Patch | null {
  const outline: Point[] = [];
  let [count, probability, sumX, sumY, sumXY, sumSquares] = [0, 0, 0, 0, 0, 0];
  for (const seeds = [start]; seeds.length > 0;) {
    const seed = seeds.pop()!;
    if (map[seed]! <= CORE_PROBABILITY) continue;
    const y = Math.floor(seed / width);
    let x = seed % width;
    while (x > 0 && map[y * width + x - 1]! > CORE_PROBABILITY) x--;
    outline.push({ x: x + 0.5, y: y + 0.5 });
    for (let at = y * width + x; x < width && map[at]! > CORE_PROBABILITY; x++, at++) {
      count++;
      probability += map[at]!;
      sumX += x;
      sumY += y;
      sumXY += x * y;
      sumSquares += x * x - y * y;
      map[at] = 0;
      if (y > 0) seeds.push(at - width);
      if (at + width < map.length) seeds.push(at + width);
    }
    outline.push({ x: x - 0.5, y: y + 0.5 });
  }
  const longAxis = Math.atan2(2 * (count * sumXY - sumX * sumY), count * sumSquares - sumX ** 2 + sumY ** 2) / 2;
  return probability / count >= MIN_MEAN_PROBABILITY ? { outline, longAxis } : null;
}

function unclip(core: Box): Box {
  const margin = (UNCLIP_RATIO * core.width * core.height) / (core.width + core.height);
  return { ...core, width: core.width + END_MARGIN * margin, height: core.height + margin };
}

/** The lines of text in the detector's map, which this empties. All point the same way, but may be upside down. */
export function findBoxes(map: Float32Array, width: number): Box[] {
  const patches: { points: Point[]; core: Box }[] = [];
  for (let index = 0; index < map.length; index++) {
    const patch = map[index]! > CORE_PROBABILITY && takePatch(map, width, index);
    if (patch) patches.push({ points: patch.outline, core: enclose(patch.outline, patch.longAxis) });
  }
  // A short patch has no direction of its own.
  const isLong = (core: Box) => core.width > 5 * core.height;
  const angle = mainAngle(patches.map(({ core }) => core).filter(isLong), Math.PI);
  return patches
    .map(({ points, core }) =>
      isLong(core) ? { ...core, angle: angle + wrapAngle(core.angle - angle, Math.PI) } : enclose(points, angle),
    )
    .filter((core) => Math.min(core.width, core.height) >= MIN_CORE_SIDE)
    .map(unclip);
}

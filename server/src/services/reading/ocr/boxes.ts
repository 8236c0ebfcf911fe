import { enclose, mainAngle, sum, wrapAngle, type Box, type Point } from "../geometry";

const CORE_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
/** The detector marks a shrunken core of each line. This is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.5;

/** Takes the patch of text that touches `start` out of the map. Null if the detector was unsure of it. */
function takePatch(map: Float32Array, width: number, start: number): Point[] | null {
  const points: Point[] = [];
  let total = 0;
  for (const stack = [start]; stack.length > 0;) {
    const index = stack.pop()!;
    if (index < 0 || index >= map.length || map[index]! <= CORE_PROBABILITY) continue;
    const x = index % width;
    total += map[index]!;
    map[index] = 0;
    points.push({ x: x + 0.5, y: (index - x) / width + 0.5 });
    stack.push(index - width, index + width, x > 0 ? index - 1 : -1, x < width - 1 ? index + 1 : -1);
  }
  return points.length >= 6 && total / points.length >= MIN_MEAN_PROBABILITY ? points : null;
}

function longAxis(points: Point[]): number {
  const meanX = sum(points, ({ x }) => x) / points.length;
  const meanY = sum(points, ({ y }) => y) / points.length;
  const spread = sum(points, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * sum(points, ({ x, y }) => (x - meanX) * (y - meanY)), spread) / 2;
}

function unclip(core: Box): Box {
  const margin = (UNCLIP_RATIO * core.width * core.height) / (core.width + core.height);
  return { ...core, width: core.width + margin, height: core.height + margin };
}

/** The lines of text in the detector's map, which this empties. All point the same way, but may be upside down. */
export function findBoxes(map: Float32Array, width: number): Box[] {
  const patches: { points: Point[]; core: Box }[] = [];
  for (let index = 0; index < map.length; index++) {
    const points = map[index]! > CORE_PROBABILITY && takePatch(map, width, index);
    if (points) patches.push({ points, core: enclose(points, longAxis(points)) });
  }
  // A short patch has no direction of its own.
  const isLong = (core: Box) => core.width > 5 * core.height;
  const angle = mainAngle(patches.map(({ core }) => core).filter(isLong), Math.PI);
  return patches.map(({ points, core }) =>
    unclip(isLong(core) ? { ...core, angle: angle + wrapAngle(core.angle - angle, Math.PI) } : enclose(points, angle)),
  );
}

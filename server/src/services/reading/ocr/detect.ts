import { pointIn, scaleBox, type Box, type Picture } from "../geometry";
import type { ThreadPool } from "../threads/pool";
import { findBoxes } from "./boxes";
import type { OcrTasks } from "./thread";

/** The detector takes sizes that are multiples of this. */
const GRID = 32;
/** Bands are cut the same way on any machine, so that the number of cores never changes a reading. */
const BANDS = 4;
const MAX_BAND_PIXELS = 200_000;
/** Rows that a band sees beyond its own, above and below. */
const OVERLAP = 16;

/** The lines of text in a part of the picture, looked at `zoom` times its size. Each thread takes a band of it. */
export async function detectLines(pool: ThreadPool<OcrTasks>, picture: Picture, frame: Box, zoom: number) {
  const width = Math.ceil((frame.width * zoom) / GRID) * GRID;
  const bands = Math.max(BANDS, Math.ceil((width * frame.height * zoom) / MAX_BAND_PIXELS));
  const bandHeight = Math.ceil((frame.height * zoom) / bands / GRID) * GRID;
  const height = bands * bandHeight;
  const inPicture = (box: Box): Box => ({
    ...scaleBox(box, 1 / zoom),
    ...pointIn(frame, { x: (box.x - width / 2) / zoom, y: (box.y - height / 2) / zoom }),
    angle: frame.angle + box.angle,
  });

  const map = new Float32Array(width * height);
  const detectBand = async (band: number) => {
    const seen = { x: width / 2, y: (band + 0.5) * bandHeight, width, height: bandHeight + 2 * OVERLAP, angle: 0 };
    const found = await pool.run("detect", picture, inPicture(seen), seen.width, seen.height);
    map.set(found.subarray(OVERLAP * width, -OVERLAP * width), band * bandHeight * width);
  };
  await Promise.all(Array.from({ length: bands }, (_, band) => detectBand(band)));
  return findBoxes(map, width).map(inPicture);
}

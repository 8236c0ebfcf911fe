import {
  corners,
  enclose,
  keepWithin,
  mainAngle,
  typical,
  wholeOf,
  wrapAngle,
  type Box,
  type Picture,
} from "../geometry";
import type { ThreadPool } from "../threads/pool";
import { detectLines } from "./detect";
import type { OcrTasks } from "./thread";

const FIRST_PASS = { pixels: 400_000, shortSide: 352 };
const MAX_PASS_PIXELS = 5e6;
/** For each further pass, how much closer it must look to be worth its time. */
const WORTHWHILE_ZOOMS = [1.4, 1.8];
/** The height of a line's box, in the detector's pixels, that a further pass aims at. */
const WANTED_LINE_HEIGHT = 23;
const MAX_TILT = 0.2;
/** With fewer lines than this, the text may be too small to have been seen at all. */
const MIN_LINES = 4;

/** Lines that are too small run together into tall boxes, so the lower boxes are the ones to go by. */
const lineHeight = (boxes: Box[]) => typical(boxes, (box) => box.height, 0.25);

const firstZoom = ({ width, height }: Box) =>
  Math.max(Math.sqrt(FIRST_PASS.pixels / width / height), FIRST_PASS.shortSide / Math.min(width, height));

/** The second limit is for a sliver of a picture, whose few rows would be padded to a whole band. */
const limitZoom = ({ width, height }: Box, zoom: number) =>
  Math.min(zoom, Math.sqrt(MAX_PASS_PIXELS / width / height), MAX_PASS_PIXELS / 256 / Math.max(width, height));

/** The part of the page around these lines, with room for others that a coarse pass missed. */
function frameAround(boxes: Box[], page: Box): Box {
  const angle = page.angle + wrapAngle(mainAngle(boxes, Math.PI) - page.angle, Math.PI);
  const text = enclose(boxes.flatMap(corners), angle);
  const roomy = { ...text, width: 1.5 * text.width, height: text.height + 0.3 * Math.max(text.width, text.height) };
  return keepWithin(roomy, page);
}

/**
 * Looks over the whole page, and again at its text alone while that is too small or not level.
 * `closeness` multiplies every zoom.
 */
export async function findLines(pool: ThreadPool<OcrTasks>, picture: Picture, closeness: number): Promise<Box[]> {
  const page = enclose(corners(wholeOf(picture)), picture.angle ?? 0);
  let last = { frame: page, zoom: limitZoom(page, closeness * firstZoom(page)) };
  let boxes = await detectLines(pool, picture, last.frame, last.zoom);

  for (const worthwhile of WORTHWHILE_ZOOMS) {
    const isLost = boxes.length < MIN_LINES;
    const frame = isLost ? page : frameAround(boxes, page);
    const wanted = isLost ? 2.5 * firstZoom(page) : WANTED_LINE_HEIGHT / lineHeight(boxes);
    // A small frame is cheap to enlarge, and its boxes may be clumps of lines.
    const zoom = limitZoom(frame, closeness * Math.max(wanted, Math.min(firstZoom(frame), 2 * wanted)));
    const isTurned = Math.abs(wrapAngle(frame.angle - last.frame.angle, Math.PI)) > MAX_TILT;
    if (!isTurned && zoom < worthwhile * last.zoom) break;
    last = { frame, zoom };
    boxes = await detectLines(pool, picture, frame, zoom);
  }
  return boxes;
}

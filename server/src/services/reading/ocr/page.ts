import { corners, enclose, mainAngle, scaleBox, sum, typical } from "../geometry";
import type { Box, Picture, TextBox } from "../geometry";
import type { ThreadPool } from "../threads/pool";
import type { LineReading } from "./decode";
import { detectLines } from "./detect";
import type { Look, OcrTasks } from "./thread";

/** A page as pixels. The overview is quick to get; the detail is as sharp as the file allows. */
export type PageSource = (size: "overview" | "detail") => Promise<Picture>;

export interface ScannedPage {
  boxes: TextBox[];
  /** All the boxes, with those at these indexes read again more closely. */
  lookAgain(indexes: number[]): Promise<TextBox[]>;
}

type Pool = ThreadPool<OcrTasks>;

const FIRST_PASS = { pixels: 400_000, shortSide: 352 };
const MAX_PASS_PIXELS = 5e6;
/** Heights of a line's box in the detector's pixels: too small to trust at all, just enough, and what a zoom aims at. */
const LINE_HEIGHT = { lost: 9, enough: 15, wanted: 22 };
/** Below this height in the overview, a line is read from the detail. */
const SHARP_LINE_HEIGHT = 24;
const MAX_TILT = 0.2;
const UPRIGHT_CONFIDENCE = 0.85;
const MIN_CONFIDENCE = 0.5;

const lineHeight = (boxes: Box[]) => typical(boxes, (box) => box.height);
const limitZoom = (frame: Box, zoom: number) => Math.min(zoom, Math.sqrt(MAX_PASS_PIXELS / frame.width / frame.height));

/** The text's own rectangle, with room for fainter lines that a coarse pass missed. */
function frameAround(boxes: Box[], whole: Box): Box {
  const text = enclose(boxes.flatMap(corners), mainAngle(boxes, Math.PI));
  const margin = 0.3 * Math.max(text.width, text.height);
  const frame = { ...text, width: text.width + margin, height: text.height + margin };
  const all = enclose(corners(whole), text.angle);
  return frame.width * frame.height < all.width * all.height ? frame : all;
}

/** Looks over the whole page, and again at its text alone if that is small or not level. */
async function findLines(pool: Pool, source: PageSource): Promise<{ picture: Picture; boxes: Box[] }> {
  const overview = await source("overview");
  const { width, height } = overview;
  const whole = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const byArea = Math.sqrt(FIRST_PASS.pixels / width / height);
  let zoom = limitZoom(whole, Math.max(byArea, FIRST_PASS.shortSide / Math.min(width, height)));
  let boxes = await detectLines(pool, overview, whole, zoom);
  if (boxes.length < 4 || lineHeight(boxes) * zoom < LINE_HEIGHT.lost) {
    zoom = limitZoom(whole, zoom * 2.5);
    boxes = await detectLines(pool, overview, whole, zoom);
  }
  if (boxes.length === 0) return { picture: overview, boxes };

  const picture = lineHeight(boxes) < SHARP_LINE_HEIGHT ? await source("detail") : overview;
  const scale = picture.width / width;
  const frame = scaleBox(frameAround(boxes, whole), scale);
  if (lineHeight(boxes) * zoom >= LINE_HEIGHT.enough && Math.abs(frame.angle) < MAX_TILT) {
    return { picture, boxes: boxes.map((box) => scaleBox(box, scale)) };
  }
  const closer = limitZoom(frame, LINE_HEIGHT.wanted / (lineHeight(boxes) * scale));
  return { picture, boxes: await detectLines(pool, picture, frame, closer) };
}

/** Reads boxes that come longest first. If the first few read badly, the page may be upside down. */
async function readUpright(pool: Pool, picture: Picture, boxes: Box[]) {
  const read = (some: Box[]) => Promise.all(some.map((box) => pool.run("recognise", picture, box, "quick")));
  const quality = (readings: LineReading[]) => sum(readings, (reading) => reading.confidence) / readings.length;
  const firstFew = await read(boxes.slice(0, 4));
  if (quality(firstFew) < UPRIGHT_CONFIDENCE) {
    const turned = boxes.map((box) => ({ ...box, angle: box.angle + Math.PI }));
    const turnedFew = await read(turned.slice(0, 4));
    if (quality(turnedFew) > quality(firstFew)) {
      return { boxes: turned, readings: [...turnedFew, ...(await read(turned.slice(4)))] };
    }
  }
  return { boxes, readings: [...firstFew, ...(await read(boxes.slice(4)))] };
}

/** The detector's box has a margin around the letters. Only a text layer may claim a confidence of 1. */
function toTextBox(box: Box, { text, confidence }: LineReading): TextBox {
  return {
    ...box,
    width: Math.max(box.width - 0.3 * box.height, 1),
    height: 0.8 * box.height,
    text: confidence < MIN_CONFIDENCE ? "" : text,
    confidence: Math.min(confidence, 0.999),
  };
}

export async function scanPage(pool: Pool, source: PageSource): Promise<ScannedPage> {
  const found = await findLines(pool, source);
  const pageWidth = found.picture.width;
  const longestFirst = found.boxes.toSorted((a, b) => b.width / b.height - a.width / a.height);
  const { boxes, readings } = await readUpright(pool, found.picture, longestFirst);
  const look: Look = "close";
  return {
    boxes: boxes.map((box, index) => toTextBox(box, readings[index]!)),
    async lookAgain(indexes) {
      const detail = await source("detail");
      const reread = (box: Box) => pool.run("recognise", detail, scaleBox(box, detail.width / pageWidth), look);
      return Promise.all(
        boxes.map(async (box, index) => toTextBox(box, indexes.includes(index) ? await reread(box) : readings[index]!)),
      );
    },
  };
}

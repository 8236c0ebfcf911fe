import { sum, wholeOf, type Box, type Picture, type TextBox } from "../geometry";
import type { ThreadPool } from "../threads/pool";
import { detectLines } from "./detect";
import { findLines } from "./find-lines";
import { recogniseLines, type Line } from "./recognise";
import type { Look, OcrTasks } from "./thread";

export interface ScannedPage {
  boxes: TextBox[];
  /** All the boxes, with those at these indexes read again more closely. */
  lookAgain(indexes: number[]): Promise<TextBox[]>;
  /** The page found and read anew, all of it closely. */
  startOver(): Promise<TextBox[]>;
}

type Pool = ThreadPool<OcrTasks>;

const UPRIGHT_CONFIDENCE = 0.85;
const LINES_TO_TRY_TURNED = 4;
/** More than a page of small print has. A picture of gravel can seem to have thousands. */
const MAX_LINES = 1500;
const MIN_CONFIDENCE = 0.5;
/** A figure below this is read again before anything is made of it. */
const SURE_FIGURE = 0.75;
/** Words above this would read no better for a closer look. */
const SURE_WORDS = 0.95;
const CLOSENESS: Record<Look, number> = { quick: 1, close: 1.5 };

const quality = (lines: Line[]) =>
  sum(lines, (line) => line.confidence * line.width) / sum(lines, (line) => line.width);
const isShakyFigure = (line: Line) => line.confidence < SURE_FIGURE && /\d.?\d/.test(line.text);
const mayImprove = (line: Line) => line.confidence < SURE_WORDS || /\d/.test(line.text);

/** Reads boxes that come longest first. If they read badly, the page may be upside down. */
async function readUpright(boxes: Box[], read: (boxes: Box[]) => Promise<Line[]>): Promise<Line[]> {
  const lines = await read(boxes);
  if (quality(lines) >= UPRIGHT_CONFIDENCE) return lines;
  const readTurned = (some: Box[]) => read(some.map((box) => ({ ...box, angle: box.angle + Math.PI })));
  const trial = await readTurned(boxes.slice(0, LINES_TO_TRY_TURNED));
  const isUpsideDown = quality(trial) > quality(lines.slice(0, LINES_TO_TRY_TURNED));
  return isUpsideDown ? [...trial, ...(await readTurned(boxes.slice(LINES_TO_TRY_TURNED)))] : lines;
}

/** The detector's box has a margin around the letters. Only a text layer may claim a confidence of 1. */
function toTextBox(line: Line): TextBox {
  return {
    ...line,
    width: Math.max(line.width - 0.5 * line.height, 1),
    height: 0.8 * line.height,
    text: line.confidence < MIN_CONFIDENCE ? "" : line.text,
    confidence: Math.min(line.confidence, 0.999),
  };
}

/** The closer reading of each of these lines. */
async function readClosely(pool: Pool, picture: Picture, lines: Line[]): Promise<Map<Line, Line>> {
  const closer = await recogniseLines(pool, picture, lines, "close");
  return new Map(lines.map((line, index) => [line, closer[index]!]));
}

async function readLines(pool: Pool, picture: Picture, look: Look): Promise<Line[]> {
  const boxes = await findLines(pool, picture, CLOSENESS[look]);
  const longestFirst = boxes.toSorted((a, b) => b.width / b.height - a.width / a.height).slice(0, MAX_LINES);
  const lines = await readUpright(longestFirst, (some) => recogniseLines(pool, picture, some, look));
  if (look === "close") return lines;
  const closer = await readClosely(pool, picture, lines.filter(isShakyFigure));
  return lines.map((line) => {
    const close = closer.get(line) ?? line;
    return close.confidence > line.confidence ? close : line;
  });
}

/** The picture is asked for at each use, so that a long PDF does not hold the pixels of all its pages. */
export async function scanPage(pool: Pool, getPicture: () => Promise<Picture>): Promise<ScannedPage> {
  const lines = await readLines(pool, await getPicture(), "quick");
  return {
    boxes: lines.map(toTextBox),
    async lookAgain(indexes) {
      const doubtful = lines.filter((line, at) => indexes.includes(at) && mayImprove(line));
      const closer = await readClosely(pool, await getPicture(), doubtful);
      return lines.map((line) => toTextBox(closer.get(line) ?? line));
    },
    startOver: async () => (await readLines(pool, await getPicture(), "close")).map(toTextBox),
  };
}

/** Reads an upright picture whose size of print is known, in one close look. `zoom` is for the detector. */
export async function scanLevelPicture(pool: Pool, picture: Picture, zoom: number): Promise<TextBox[]> {
  const boxes = (await detectLines(pool, picture, wholeOf(picture), zoom)).slice(0, MAX_LINES);
  return (await recogniseLines(pool, picture, boxes, "close")).map(toTextBox);
}

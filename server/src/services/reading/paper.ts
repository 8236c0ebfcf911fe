// Where the receipt lies in a picture of it, so that a preview can be upright and trimmed.
import {
  corners,
  enclose,
  mainAngle,
  keepWithin,
  pointIn,
  wholeOf,
  wrapAngle,
  type Box,
  type Picture,
  type Size,
} from "./geometry";
import { sample } from "./ocr/sample";

/** How far past the text the paper is looked for, as shares of the text's width. Logos and barcodes lie at the ends. */
const REACH = { sides: 0.2, ends: 0.6 };
const LEAST_MARGIN = 0.04;
const STEPS = 24;
const POINTS_ALONG_EDGE = 48;
/** A point counts as paper at this share of the brightness beside the text, and a line at this share of such points. */
const PAPER_BRIGHTNESS = 0.8;
const PAPER_SHARE = 0.2;
/** Turning by less would only blur the picture. */
const LEAST_TILT = 0.005;

const QUARTER = Math.PI / 2;

/** How far the paper goes on below `text`. It takes the last paper in reach, so that a dark logo does not end it. */
function paperBelow(picture: Picture, text: Box, reach: number): number {
  const strip = { ...text, ...pointIn(text, { x: 0, y: (text.height + reach) / 2 }), height: reach };
  const levels = sample(picture, strip, POINTS_ALONG_EDGE, STEPS);
  const lineAt = (step: number) => levels.slice(step * POINTS_ALONG_EDGE, (step + 1) * POINTS_ALONG_EDGE);
  const paperLevel = lineAt(0).sort()[Math.floor(POINTS_ALONG_EDGE * 0.7)]!;
  const isPaper = (step: number) =>
    lineAt(step).filter((level) => level >= PAPER_BRIGHTNESS * paperLevel).length >= PAPER_SHARE * POINTS_ALONG_EDGE;

  let steps = STEPS;
  while (steps > 0 && !isPaper(steps - 1)) steps--;
  return (reach * steps) / STEPS;
}

/** The paper around these lines of text. Where its edge does not show, a wide margin stands in for it. */
export function findPaper(picture: Picture, lines: Box[]): Box {
  if (lines.length === 0) return wholeOf(picture);
  const text = enclose(lines.flatMap(corners), mainAngle(lines));
  const sideways = { ...text, width: text.height, height: text.width };
  const edges = [0, 1, 2, 3].map((quarters) => {
    const isEnd = quarters % 2 === 0;
    const turned = { ...(isEnd ? text : sideways), angle: text.angle + quarters * QUARTER };
    const paper = paperBelow(picture, turned, text.width * (isEnd ? REACH.ends : REACH.sides));
    return pointIn(turned, { x: 0, y: turned.height / 2 + Math.max(paper, LEAST_MARGIN * text.width) });
  });
  return enclose(edges, text.angle);
}

/** The part of a page to show: its paper and all of its text, turned as the text runs. */
export function frameOf(size: Size, lines: Box[], paper = wholeOf(size)): Box {
  const direction = lines.length > 0 ? mainAngle(lines) : 0;
  const tilt = wrapAngle(direction, QUARTER);
  const angle = Math.abs(tilt) < LEAST_TILT ? direction - tilt : direction;
  return keepWithin(enclose([paper, ...lines].flatMap(corners), angle), wholeOf(size));
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle about its centre. `angle` is the direction of its text, in radians clockwise. */
export interface Box extends Point, Size {
  angle: number;
}

export interface TextBox extends Box {
  text: string;
  confidence: number;
  weakestDigit?: number;
}

/** Grey pixels, row by row. */
export interface Picture extends Size {
  pixels: Uint8Array;
  /** Which way the camera says that the text runs. */
  angle?: number;
}

export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function scaleBox(box: Box, scale: number): Box {
  return { x: box.x * scale, y: box.y * scale, width: box.width * scale, height: box.height * scale, angle: box.angle };
}

/** The point that lies `offset` from a box's centre, along and across its text. */
export function pointIn(box: Box, offset: Point): Point {
  const { x, y } = rotate(offset, box.angle);
  return { x: box.x + x, y: box.y + y };
}

export function corners(box: Box): Point[] {
  return [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((down) => pointIn(box, { x: across * box.width, y: down * box.height })),
  );
}

/** The smallest box at this angle that holds the points. */
export function enclose(points: Point[], angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const centre = rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export const wholeOf = ({ width, height }: Size): Box => ({ x: width / 2, y: height / 2, width, height, angle: 0 });

/** How far a point lies from a box's centre, along and across its text. */
export const offsetIn = (box: Box, { x, y }: Point) => rotate({ x: x - box.x, y: y - box.y }, -box.angle);

export function isInside(box: Box, point: Point): boolean {
  const { x, y } = offsetIn(box, point);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/** The box without what reaches past the page's furthest corners. */
export function keepWithin(box: Box, page: Box): Box {
  const all = enclose(corners(page), box.angle);
  const clamp = (value: number, size: number) => Math.min(Math.max(value, -size / 2), size / 2);
  const inside = corners(box).map((corner) => {
    const { x, y } = offsetIn(all, corner);
    return pointIn(all, { x: clamp(x, all.width), y: clamp(y, all.height) });
  });
  return enclose(inside, box.angle);
}

/** `angle` as a turn of at most half a `period` either way. */
export function wrapAngle(angle: number, period = 2 * Math.PI): number {
  return angle - period * Math.round(angle / period);
}

export function sum<Item>(items: Item[], value: (item: Item) => number): number {
  return items.reduce((total, item) => total + value(item), 0);
}

/** The value with this share of the boxes' combined width below it, so that specks count for little. */
export function typical<Item extends Box>(boxes: Item[], value: (box: Item) => number, share = 0.5): number {
  const sorted = boxes.toSorted((a, b) => value(a) - value(b));
  let remaining = sum(boxes, (box) => box.width) * share;
  const middle = sorted.find((box) => (remaining -= box.width) <= 0);
  return middle ? value(middle) : 0;
}

/** The direction of most of the text. With a `period` of π, a direction and its reverse are the same. */
export function mainAngle(boxes: Box[], period = 2 * Math.PI): number {
  const turns = (2 * Math.PI) / period;
  const pull = (part: (angle: number) => number) => sum(boxes, (box) => box.width * part(box.angle * turns));
  const mean = Math.atan2(pull(Math.sin), pull(Math.cos)) / turns;
  return mean + typical(boxes, (box) => wrapAngle(box.angle - mean, period));
}

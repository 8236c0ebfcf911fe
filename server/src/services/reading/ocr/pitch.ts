import type { Box, Picture } from "../geometry";
import { EVEN_LEVEL, evenOut } from "./contrast";
import { sample } from "./sample";

/** The line is looked at this many pixels to its height, along a few tracks through the middle of the letters. */
const RESOLUTION = 64;
const TRACKS = 4;
const TRACKED_SHARE = 0.3;
const USUAL_PITCH = 0.3;
/** A pitch above this more likely means that faint strokes were missed. */
const MAX_PITCH = 0.42;

/** The distance between a line's upright strokes, as a share of its height. It tells narrow print from wide. */
export function strokePitch(picture: Picture, box: Box): number {
  const width = Math.ceil((box.width / box.height) * RESOLUTION);
  const levels = evenOut(sample(picture, { ...box, height: box.height * TRACKED_SHARE }, width, TRACKS), width);
  // A short line has too few strokes to go by, so it leans on the usual pitch.
  let [total, count] = [USUAL_PITCH * RESOLUTION * TRACKS, TRACKS];
  let lastStroke = -Infinity;
  let isInk = false;
  for (let at = 0; at < levels.length; at++) {
    if (levels[at]! > EVEN_LEVEL + 0.1) isInk = false;
    if (isInk || levels[at]! > EVEN_LEVEL - 0.25) continue;
    isInk = true;
    if (at - lastStroke < 0.8 * RESOLUTION) [total, count] = [total + at - lastStroke, count + 1];
    lastStroke = at;
  }
  return Math.min(total / count / RESOLUTION, MAX_PITCH);
}

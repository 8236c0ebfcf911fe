import type { Box, Picture } from "../geometry";
import type { ThreadPool } from "../threads/pool";
import type { LineReading } from "./decode";
import type { Look, OcrTasks } from "./thread";

export type Line = Box & LineReading;

/** The threads take boxes in order from a counter that they share, so none stands idle between two lines. */
export async function recogniseLines(pool: ThreadPool<OcrTasks>, picture: Picture, boxes: Box[], look: Look) {
  const taken = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const lines = new Array<Line>(boxes.length);
  async function takeTurns() {
    while (Atomics.load(taken, 0) < boxes.length) {
      const readings = await pool.run("recognise", picture, boxes, look, taken);
      for (const [index, reading] of readings) lines[index] = { ...boxes[index]!, ...reading };
    }
  }
  await Promise.all(Array.from({ length: Math.min(pool.size, boxes.length) }, takeTurns));
  return lines;
}

import { workerData } from "node:worker_threads";
import { InferenceSession, Tensor } from "onnxruntime-node";
import type { Box, Picture } from "../geometry";
import { evenOut, stretch } from "./contrast";
import { decodeLine, type LineReading } from "./decode";
import type { Models } from "./models";
import { strokePitch } from "./pitch";
import { sample } from "./sample";

/**
 * How a line is cut out for the recogniser, whose time grows with the pixels that it gets: the height, the share of
 * the box that fills it, the pixels from one stroke to the next, and the grey after the end that it was trained to see.
 */
const LOOKS = {
  quick: { height: 32, crop: 0.86, pitch: 11.5, padding: 8 },
  close: { height: 48, crop: 1.05, pitch: 15, padding: 32 },
};
export type Look = keyof typeof LOOKS;

const MAX_LINE_WIDTH = 3200;
/** A receipt's share for one thread, and few enough that a page of small print keeps nobody else waiting long. */
const LINES_PER_TURN = 24;

const models: Models = workerData.data;
const open = (bytes: Uint8Array) =>
  InferenceSession.create(new Uint8Array(bytes), { intraOpNumThreads: 1, enableMemPattern: false });
const detector = await open(models.detector);
const recogniser = await open(models.recogniser);

async function infer(model: InferenceSession, levels: Float32Array, width: number): Promise<Float32Array> {
  const outputs = await model.run({ x: new Tensor(levels, [1, 1, levels.length / width, width]) });
  return outputs[model.outputNames[0]!]!.data as Float32Array;
}

async function readLine(picture: Picture, box: Box, look: Look): Promise<LineReading> {
  const { height, crop, pitch, padding } = LOOKS[look];
  const strokes = box.width / box.height / strokePitch(picture, box);
  const width = Math.min(Math.max(Math.round((strokes * pitch) / 8) * 8, 32), MAX_LINE_WIDTH);
  const line = stretch(sample(picture, { ...box, height: box.height * crop }, width, height));
  const padded = new Float32Array((width + padding) * height);
  for (let y = 0; y < height; y++) padded.set(line.subarray(y * width, (y + 1) * width), y * (width + padding));
  return decodeLine(await infer(recogniser, padded, width + padding), models.alphabet);
}

export const tasks = {
  /** For each pixel of the resized box, the probability that it lies in the core of a line of text. */
  detect: (picture: Picture, box: Box, width: number, height: number) =>
    infer(detector, evenOut(sample(picture, box, width, height), width), width),

  /** Reads the boxes that no other thread has taken, counted by `taken`, until it has had its turn. */
  async recognise(picture: Picture, boxes: Box[], look: Look, taken: Int32Array) {
    const readings = new Map<number, LineReading>();
    while (readings.size < LINES_PER_TURN) {
      const index = Atomics.add(taken, 0, 1);
      if (index >= boxes.length) break;
      readings.set(index, await readLine(picture, boxes[index]!, look));
    }
    return readings;
  },
};

export type OcrTasks = typeof tasks;

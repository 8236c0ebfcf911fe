import { workerData } from "node:worker_threads";
import { InferenceSession, Tensor } from "onnxruntime-node";
import type { Box, Picture } from "../geometry";
import { serve } from "../threads/pool";
import { decodeLine, type LineReading } from "./decode";
import type { Models } from "./models";
import { normalise, sample } from "./sample";

/** How a line is cut out for the recogniser, whose time grows with the pixels that it gets. */
const LOOKS = {
  quick: { height: 32, crop: 0.78 },
  close: { height: 48, crop: 1 },
};
export type Look = keyof typeof LOOKS;

/** The recogniser gives at most one character for every 8 pixels, and drops some when they stand this close. */
const CRAMPED_PITCH = 13;
const ROOMY_PITCH = 19;
const MAX_LINE_WIDTH = 3200;

const models: Models = workerData.data;
const open = (bytes: Uint8Array) =>
  InferenceSession.create(new Uint8Array(bytes), { intraOpNumThreads: 1, enableMemPattern: false });
const detector = await open(models.detector);
const recogniser = await open(models.recogniser);

async function infer(model: InferenceSession, picture: Picture, box: Box, width: number, height: number) {
  const x = new Tensor(normalise(sample(picture, box, width, height)), [1, 1, height, width]);
  return (await model.run({ x }))[model.outputNames[0]!]!.data as Float32Array;
}

const tasks = {
  /** For each pixel of the resized box, the probability that it lies in the core of a line of text. */
  detect: (picture: Picture, box: Box, width: number, height: number) => infer(detector, picture, box, width, height),

  async recognise(picture: Picture, box: Box, look: Look): Promise<LineReading> {
    const { height, crop } = LOOKS[look];
    const cut = { ...box, height: box.height * crop };
    const readAt = async (wanted: number) => {
      const width = Math.min(Math.max(Math.round(wanted / 8) * 8, 32), MAX_LINE_WIDTH);
      return decodeLine(await infer(recogniser, picture, cut, width, height), models.alphabet);
    };
    const width = (cut.width / cut.height) * height;
    const natural = await readAt(width);
    if (width >= natural.text.length * CRAMPED_PITCH) return natural;
    const stretched = await readAt(natural.text.length * ROOMY_PITCH);
    return stretched.confidence > natural.confidence - 0.03 ? stretched : natural;
  },
};

export type OcrTasks = typeof tasks;
serve(tasks);

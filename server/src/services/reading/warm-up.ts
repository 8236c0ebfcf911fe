import { readFile } from "node:fs/promises";
import { sydneyDate } from "@tax-receipts/core";
import type { Reader } from "./types";

const SAMPLE = new URL("../../../data/reading/warm-up.jpg", import.meta.url);
const ROUNDS = 3;

/** JavaScript is compiled for speed only after it has run, so the first receipts would take twice as long. */
export async function warmUp(reader: Reader): Promise<void> {
  const file = { bytes: await readFile(SAMPLE), mimeType: "image/jpeg" } as const;
  for (let round = 0; round < ROUNDS; round++) await reader.read(file, sydneyDate());
}

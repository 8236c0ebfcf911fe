import { detectMimeType } from "@tax-receipts/core";
import { afterAll, beforeAll } from "vitest";
import { startReader } from "../../src/services/reading/reader";
import type { Reader } from "../../src/services/reading/types";

/** A real reader for the length of a test file. */
export function useReader() {
  let reader: Reader;
  beforeAll(async () => void (reader = await startReader({ workers: 2 })));
  afterAll(() => reader.close());
  const toFile = (bytes: Uint8Array) => ({ bytes, mimeType: detectMimeType(bytes)! });
  return {
    read: (bytes: Uint8Array) => reader.read(toFile(bytes), "2026-01-15"),
    preview: (bytes: Uint8Array, view: { page: number; width: number }) => reader.preview(toFile(bytes), view),
  };
}

import { AnalysisError } from "../analysis-error";

export const MAX_PAGES = 100;
/** Above the 108 MP that phone cameras save. */
const MAX_PIXELS = 120e6;
/** A larger picture is shrunk to this before it is read. */
export const WORKING_PIXELS = 27e6;

export function checkPixels({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_PIXELS) throw new AnalysisError("too_many_pixels");
}

export function rejectAsBroken(cause: unknown): never {
  throw new AnalysisError("file_broken", { cause });
}

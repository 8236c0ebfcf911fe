import type { ErrorCode } from "@tax-receipts/core";

/** Why a document could not be analysed. It carries no text from the document. */
export class AnalysisError extends Error {
  constructor(
    readonly code: ErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

/** For work that can go on without the reader's answer. Any other fault still rejects. */
export const nullIfUnreadable = <Value>(reading: Promise<Value>) =>
  reading.catch((error: unknown) => (error instanceof AnalysisError ? null : Promise.reject(error)));

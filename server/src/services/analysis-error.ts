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

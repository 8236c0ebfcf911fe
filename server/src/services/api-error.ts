import { FILE_REFUSALS, type FileRefusal } from "@tax-receipts/core";

/** A refusal that the caller is told about, in words fit to show a user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const notSignedIn = (message = "Sign in to continue.") => new ApiError(401, "not_signed_in", message);

export const needsSubscription = () => new ApiError(402, "needs_subscription", "This needs the subscription.");

/** Also for what belongs to someone else, so that nobody learns which ids exist. */
export const notFound = (what: string) => new ApiError(404, "not_found", `There is no such ${what}.`);

export const invalidValue = (message: string) => new ApiError(422, "invalid_value", message);

export const refusedFile = (refusal: FileRefusal) =>
  new ApiError(refusal === "file_too_large" ? 413 : 415, refusal, FILE_REFUSALS[refusal]);

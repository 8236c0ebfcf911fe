import type { ErrorReply } from "@tax-receipts/core";
import type { ErrorRequestHandler, Request } from "express";
import { ZodError } from "zod";
import type { Logger } from "../config/logger";
import { ApiError, refusedFile } from "../services/api-error";
import { isOutage, Outage } from "../services/outage";
import { DiskFull } from "../services/storage/disk-space";

const OUTAGE_RETRY_SECONDS = 5;
const FULL_DISK_RETRY_SECONDS = 30;

function fromSchemaIssue({ issues: [issue] }: ZodError): ApiError {
  const field = issue?.path.join(".");
  if (field === "mimeType") return refusedFile("file_unsupported");
  // Our own messages are whole sentences. The library's need the field's name.
  const message = issue?.message.endsWith(".") ? issue.message : `${field || "body"}: ${issue?.message}.`;
  return new ApiError(422, "invalid_value", message);
}

/** Express's own errors carry a status. Their messages quote the request, so they are not passed on. */
function fromExpress(status: number, request: Request): ApiError {
  if (status !== 413) return new ApiError(status, "bad_request", "The request could not be read.");
  if (request.path.endsWith("/file")) return refusedFile("file_too_large");
  return new ApiError(413, "too_large", "The request is too large.");
}

function asApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return fromSchemaIssue(error);
  if (error instanceof DiskFull) {
    return new ApiError(503, "disk_full", `${error.message}. Try again later.`, FULL_DISK_RETRY_SECONDS);
  }
  if (isOutage(error)) {
    const cause = error instanceof Outage ? error.message : "The database is unavailable";
    return new ApiError(503, "unavailable", `${cause}. Try again shortly.`, OUTAGE_RETRY_SECONDS);
  }
  const { status = 500 } = error as { status?: number };
  return status < 500
    ? fromExpress(status, request)
    : new ApiError(500, "internal", "Something went wrong on our side.");
}

export const replyWithError =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, retryAfterSeconds } = asApiError(error, request);
    // A full disk is logged once, and not for each request that it turns away.
    if (status >= 500 && code !== "disk_full")
      log.error("request failed", { requestId: response.locals.requestId, error });
    if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
    response.status(status).type("json");
    response.json({ error: { code, message } } satisfies ErrorReply);
  };

import type { ErrorReply } from "@tax-receipts/core";
import type { ErrorRequestHandler, Request } from "express";
import { ZodError } from "zod";
import type { Logger } from "../config/logger";
import { ApiError, refusedFile } from "../services/api-error";
import { isOutage, Outage } from "../services/outage";

const OUTAGE_RETRY_SECONDS = 5;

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
  if (isOutage(error)) {
    const cause = error instanceof Outage ? error.message : "The database is unavailable";
    return new ApiError(503, "unavailable", `${cause}. Try again shortly.`);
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
    const { status, code, message } = asApiError(error, request);
    if (status >= 500) log.error("request failed", { requestId: response.locals.requestId, error });
    if (status === 503) response.set("Retry-After", String(OUTAGE_RETRY_SECONDS));
    response.status(status).type("json");
    response.json({ error: { code, message } } satisfies ErrorReply);
  };

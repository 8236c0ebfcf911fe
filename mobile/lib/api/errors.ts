import { ZodError } from "zod";
import { Refusal } from "../sync/refusal";

const SENTENCES = {
  offline: "You're offline",
  garbled: "The server's reply made no sense. Try again.",
  unsent: "Some changes have not reached the server yet. The waiting list on Home says why.",
  unknown: "Something went wrong. Try again.",
};

interface ServerError {
  status: number;
  code: string;
  message: string;
  retryAfterMs?: number;
}

/** Our server's own refusal, with its status, or the reason why there was no usable answer. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly retryAfterMs?: number;

  constructor(reason: keyof typeof SENTENCES | ServerError) {
    const known = typeof reason === "string" ? { code: reason, message: SENTENCES[reason], status: null } : reason;
    super(known.message);
    this.code = known.code;
    this.status = known.status;
    if ("retryAfterMs" in known) this.retryAfterMs = known.retryAfterMs;
  }
}

export const hasStatus = (error: unknown, status: number) => error instanceof ApiError && error.status === status;

/** Any error, as something to tell the user. */
export function describeError(error: unknown): {
  offline: boolean;
  status: number | null;
  code: string;
  message: string;
  retryAfterMs?: number;
} {
  const local = { offline: false, status: null };
  if (error instanceof Refusal) return { ...local, code: error.code, message: error.message };
  if (error instanceof ZodError) return { ...local, code: "invalid", message: error.issues[0]?.message ?? "" };
  const { status, code, message, retryAfterMs } = error instanceof ApiError ? error : new ApiError("unknown");
  return { offline: code === "offline", status, code, message, retryAfterMs };
}

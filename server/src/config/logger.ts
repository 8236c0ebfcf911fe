import { maskText } from "@tax-receipts/core";
import winston from "winston";
import type { Settings } from "./settings";

export type Logger = winston.Logger;

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/** Only the innermost error is described, since a failed query's own message lists its values. */
export function describeError(error: unknown) {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { message: "unknown" };
  const { name, message, stack = "", code } = cause as NodeJS.ErrnoException;
  const frames = stack.split("\n").filter((line) => line.startsWith("    at "));
  return { name, code, message: maskText(message.slice(0, 300)), stack: frames.map((frame) => frame.trim()) };
}

const describeErrorField = winston.format((entry) =>
  "error" in entry ? Object.assign(entry, { error: describeError(entry.error) }) : entry,
);

/** One JSON object a line. Give it ids and counts, never users' text, and a failure as `{ error }`. */
export const createLogger = (level: Settings["LOG_LEVEL"]): Logger =>
  winston.createLogger({
    level,
    format: winston.format.combine(describeErrorField(), winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });

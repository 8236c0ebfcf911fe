import { describeError } from "../api/errors";
import type { Waiting } from "./types";

const WAITS_MS = [1, 5, 30].map((minutes) => minutes * 60_000);

/** A connection that keeps breaking on one change, while the server answers others, is that change's failure. */
const FREE_DROPS = 3;

/** How a change has fared since the app started. */
export interface Trouble {
  failures: number;
  drops: number;
  /** Infinity waits for the next foreground. */
  dueAt: number;
  why: Extract<Waiting["why"], "server" | "refused" | "file_missing">;
  message: string | null;
}

export const NO_TROUBLE: Trouble = { failures: 0, drops: 0, dueAt: 0, why: "server", message: null };

/** The server has refused it, or has failed on it at every try so far. */
export const isPersistent = ({ why, failures }: Trouble) => why === "refused" || failures >= WAITS_MS.length;

export function afterFailure({ failures, drops }: Trouble, error: unknown, now: number): Trouble {
  const { offline, status, code, message, retryAfterMs } = describeError(error);
  if (offline && drops < FREE_DROPS) return { ...NO_TROUBLE, failures, drops: drops + 1 };
  if (retryAfterMs) return { ...NO_TROUBLE, failures, dueAt: now + retryAfterMs, message };
  const refused = status !== null && status < 500;
  return {
    failures: failures + 1,
    drops: 0,
    dueAt: now + (WAITS_MS[failures] ?? Infinity),
    why: code === "file_missing" ? code : refused ? "refused" : "server",
    message: offline ? null : message,
  };
}

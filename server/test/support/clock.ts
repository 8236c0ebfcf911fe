import { systemClock } from "pg-boss";
import { onTestFinished, vi } from "vitest";

// The job queue's timers keep real time, or a jump back of months would stall them for as long.
systemClock.now = Date.now;

/** Sets the date, for an in-process server too, until the test ends. */
export function setClock(moment) {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date(moment), shouldAdvanceTime: true });
  vi.setSystemTime(new Date(moment));
  onTestFinished(() => void vi.useRealTimers());
}

export const inDays = (days) => Date.now() + days * 86_400_000;

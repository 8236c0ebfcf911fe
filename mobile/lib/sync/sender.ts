import { describeError } from "../api/errors";
import type { Lane, Parcel } from "./parcels";
import type { Clock, Connection } from "./ports";
import { afterFailure, isPersistent, NO_TROUBLE, type Trouble } from "./retry";
import type { Waiting } from "./types";

/**
 * An edit never waits behind a backlog of photos, nor a deletion behind what a full server has put off. Records go
 * singly, since each is checked against those before it.
 */
const WIDTHS: Record<Lane, number> = { files: 2, changes: 2, deletions: 2, records: 1 };

interface Needs {
  clock: Clock;
  connection: Connection;
  onSettled(id: string): void;
  /** The waiting list may have changed. */
  onAdvance(): void;
}

/** Sends each document's and record's changes in order. Trouble with one never holds up another. */
export function createSender({ clock, connection, onSettled, onAdvance }: Needs) {
  const queue = new Map<string, Parcel>();
  const sending = new Map<string, { lane: Lane; done: Promise<void> }>();
  // Kept by change, so that a delete or a correction starts afresh.
  const troubles = new WeakMap<object, Trouble>();
  /** When the server asks for a pause, it would tell the rest of that lane the same. */
  const pauses = new Map<Lane, Trouble>();
  let cancelTimer = () => {};
  let stopped = false;

  function troubleOf({ head, lane }: Parcel): Trouble {
    const own = troubles.get(head) ?? NO_TROUBLE;
    const pause = pauses.get(lane);
    return pause && pause.dueAt > own.dueAt ? { ...own, dueAt: pause.dueAt, message: pause.message } : own;
  }

  /** Whether later changes should go ahead of the first. An allowance can keep a file back for a day. */
  function isStuck(parcel: Parcel) {
    const isPaused = (pauses.get(parcel.lane)?.dueAt ?? 0) > clock.now();
    return troubleOf(parcel).why !== "server" || (parcel.lane === "files" && isPaused);
  }

  async function send(parcel: Parcel) {
    try {
      await parcel.send();
    } catch (error) {
      const trouble = afterFailure(troubleOf(parcel), error, clock.now());
      troubles.set(parcel.head, trouble);
      if (describeError(error).retryAfterMs) pauses.set(parcel.lane, trouble);
      const stuck = [...queue.values()].filter(isStuck);
      // Should a write fail, the next try makes it again.
      await Promise.allSettled(stuck.map(({ unblock }) => unblock?.()));
    }
    sending.delete(parcel.id);
    onSettled(parcel.id);
    advance();
  }

  function startDue() {
    const now = clock.now();
    const idle = [...queue.values()].filter(({ id }) => !sending.has(id));
    const due = idle.filter((parcel) => troubleOf(parcel).dueAt <= now);
    const room = { ...WIDTHS };
    for (const { lane } of sending.values()) room[lane]--;
    for (const parcel of due.sort((a, b) => troubleOf(a).drops - troubleOf(b).drops)) {
      if (room[parcel.lane] <= 0 || parcel.waitsForAnother?.()) continue;
      room[parcel.lane]--;
      sending.set(parcel.id, { lane: parcel.lane, done: send(parcel) });
    }
    const nextAt = Math.min(...idle.map((parcel) => troubleOf(parcel).dueAt).filter((at) => at > now));
    if (nextAt < Infinity) cancelTimer = clock.after(nextAt - now, advance);
  }

  function standingOf(parcel: Parcel): Waiting {
    const { id, subject, what } = parcel;
    const trouble = troubleOf(parcel);
    const { dueAt, why, message } = trouble;
    const item = { ...subject, id, what, message: null, nextTryAt: null, canDiscard: false };
    if (sending.has(id)) return { ...item, why: "sending" };
    if (dueAt <= clock.now()) return { ...item, why: connection.getState().online ? "next" : "offline" };
    const canDiscard = Boolean(parcel.discard) && isPersistent(trouble);
    return { ...item, why, message, canDiscard, nextTryAt: dueAt < Infinity ? dueAt : null };
  }

  function advance() {
    cancelTimer();
    if (stopped) return;
    if (connection.getState().online) startDue();
    onAdvance();
  }

  return {
    advance,
    count: () => queue.size,
    waiting: () => [...queue.values()].map(standingOf),
    /** Takes what each id now has waiting, or null. */
    track(parcels: [id: string, parcel: Parcel | null][]) {
      for (const [id, parcel] of parcels) {
        if (parcel) queue.set(id, parcel);
        else queue.delete(id);
      }
      advance();
    },
    isStuck(id: string) {
      const parcel = queue.get(id);
      return parcel !== undefined && isStuck(parcel);
    },
    /** Gives up the first change that waits, unless it has gone through since the user was asked. */
    async discard(id: string) {
      await sending.get(id)?.done;
      const parcel = queue.get(id);
      if (parcel && isPersistent(troubleOf(parcel))) await parcel.discard?.();
    },
    skipWaits() {
      pauses.clear();
      for (const parcel of queue.values()) troubles.set(parcel.head, { ...troubleOf(parcel), dueAt: 0, drops: 0 });
      advance();
    },
    /** True once nothing that matches is left, or false once nothing more can be sent for now. */
    async drain(matches: (parcel: Parcel) => boolean): Promise<boolean> {
      const isAnyLeft = () => [...queue.values()].some(matches);
      while (sending.size && isAnyLeft()) {
        await Promise.race([...sending.values()].map(({ done }) => done));
      }
      return !isAnyLeft();
    },
    stop() {
      stopped = true;
      cancelTimer();
    },
  };
}

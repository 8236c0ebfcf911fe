import type { Document } from "@tax-receipts/core";
import type { Entries } from "./entries";
import { confirm, isDeleted, waitsTo, withChanges } from "./entry";
import type { Clock, Connection } from "./ports";
import { afterFailure, NO_TROUBLE, type Trouble } from "./retry";
import type { Change, Entry, Waiting } from "./types";
import { unblock } from "./unblock";

/** Files and small changes have lanes of their own, so that an edit never waits behind a backlog of photos. */
const LANES = 2;

interface Needs {
  entries: Entries;
  clock: Clock;
  connection: Connection;
  deliver(document: Document, change: Change): Promise<Document>;
  onSettled(id: string): void;
  onWaiting(waiting: Waiting[]): void;
}

/** Sends each document's changes in order. One document's trouble never holds up another. */
export function createSender({ entries, clock, connection, deliver, onSettled, onWaiting }: Needs) {
  const queue = new Map<string, { entry: Entry; head: Change; document: Document }>();
  const sending = new Map<string, { isFile: boolean; done: Promise<void> }>();
  // Kept by change, so that a delete or a correction starts afresh.
  const troubles = new WeakMap<Change, Trouble>();
  const troubleOf = (change: Change) => troubles.get(change) ?? NO_TROUBLE;
  /** Waiting will not mend it. */
  const isStuck = (change: Change) => troubleOf(change).why !== "server";
  let cancelTimer = () => {};
  let stopped = false;

  async function send({ document }: Entry, change: Change) {
    const settle = (outcome: (entry: Entry) => Entry) =>
      entries.update(() => {
        const entry = entries.get(document.id);
        // A delete or a correction may have overtaken the change.
        return entry?.changes.includes(change) ? [outcome(entry)] : [];
      });
    try {
      const reply = await deliver(document, change);
      await settle((entry) => confirm(entry, change, reply, entries.position().run));
    } catch (error) {
      troubles.set(change, afterFailure(troubleOf(change), error, clock.now()));
      // Should this write fail, the next try makes it again.
      await settle((entry) => unblock(entry, isStuck)).catch(() => {});
    }
    sending.delete(document.id);
    onSettled(document.id);
    advance();
  }

  function startDue() {
    const now = clock.now();
    const idle = [...queue].filter(([id]) => !sending.has(id));
    const due = idle.filter(([, { head }]) => troubleOf(head).dueAt <= now);
    due.sort(([, a], [, b]) => troubleOf(a.head).drops - troubleOf(b.head).drops);
    for (const [id, { entry, head }] of due) {
      const isFile = head.kind === "upload";
      const busy = [...sending.values()].filter((other) => other.isFile === isFile).length;
      if (busy < LANES) sending.set(id, { isFile, done: send(entry, head) });
    }
    const nextAt = Math.min(...idle.map(([, { head }]) => troubleOf(head).dueAt).filter((at) => at > now));
    if (nextAt < Infinity) cancelTimer = clock.after(nextAt - now, advance);
  }

  function waiting(): Waiting[] {
    const { online } = connection.getState();
    return [...queue].map(([id, { entry, head, document }]) => {
      const what = isDeleted(entry) ? "delete" : waitsTo(entry, "upload") ? "upload" : "changes";
      const { dueAt, why, message } = troubleOf(head);
      const item = { document, what, message: null, nextTryAt: null } as const;
      if (sending.has(id)) return { ...item, why: "sending" };
      if (dueAt > clock.now()) return { ...item, why, message, nextTryAt: dueAt < Infinity ? dueAt : null };
      return { ...item, why: online ? "next" : "offline" };
    });
  }

  function advance() {
    cancelTimer();
    if (stopped) return;
    if (connection.getState().online) startDue();
    onWaiting(waiting());
  }

  return {
    advance,
    track(changed: Entry[]) {
      for (const entry of changed) {
        const [head] = entry.changes;
        if (head) queue.set(entry.document.id, { entry, head, document: withChanges(entry) });
        else queue.delete(entry.document.id);
      }
      advance();
    },
    isStuck,
    skipWaits() {
      for (const { head } of queue.values()) troubles.set(head, { ...troubleOf(head), dueAt: 0, drops: 0 });
      advance();
    },
    /** True once no entry that matches is left, or false once nothing more can be sent for now. */
    async drain(matches: (entry: Entry) => boolean): Promise<boolean> {
      const left = () => [...queue.values()].filter(({ entry }) => matches(entry));
      while (sending.size && left().length) {
        await Promise.race([...sending.values()].map(({ done }) => done));
      }
      return left().length === 0;
    },
    stop() {
      stopped = true;
      cancelTimer();
    },
  };
}

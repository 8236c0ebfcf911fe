// Wakes whoever waits for a change, in any process. A signal carries only its topic: the waiter then looks for itself.
import { EventEmitter } from "node:events";
import { type Placeholder, sql } from "drizzle-orm";
import type { Db as Driver } from "pg-boss";

export const SIGNAL_CHANNEL = "tax_receipts";

export type Topic = `user ${string}` | `job ${string}`;

/** An expression that sends the signal when its transaction commits. */
export const signal = (topic: Topic | Placeholder) => sql`pg_notify(${SIGNAL_CHANNEL}, ${topic})`;

export type Signals = Awaited<ReturnType<typeof listenForSignals>>;

/** All of a process's waiters share one connection, which pg-boss's driver keeps alive. */
export async function listenForSignals(driver: Driver) {
  const topics = new EventEmitter().setMaxListeners(0);
  // Signals are lost while the connection is down, so everyone looks again when it comes back.
  const wakeAll = () => topics.eventNames().forEach((topic) => topics.emit(topic));
  const { close } = await driver.listen!(SIGNAL_CHANNEL, (topic) => topics.emit(topic), wakeAll);
  return {
    /** Returns the function that unsubscribes. */
    subscribe(topic: Topic, wake: () => void): () => void {
      topics.on(topic, wake);
      return () => void topics.off(topic, wake);
    },
    subscribers: (topic: Topic) => topics.listenerCount(topic),
    close,
  };
}

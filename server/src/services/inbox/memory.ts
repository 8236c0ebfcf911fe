const LARGE_MESSAGE_BYTES = 2 * 1024 * 1024;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Storing or unpacking a message makes several copies of it, so a process works on one large message at a time. */
export function sparingMemory<T>(messageBytes: number, work: () => Promise<T>): Promise<T> {
  if (messageBytes < LARGE_MESSAGE_BYTES) return work();
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

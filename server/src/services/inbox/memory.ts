import pLimit from "p-limit";

const LARGE_MESSAGE_BYTES = 2 * 1024 * 1024;

// Apart, so that a message that is slow to unpack keeps no sender waiting for its reply.
const turns = { storing: pLimit(1), unpacking: pLimit(1) };

/** Storing or unpacking a message makes several copies of it, so a process does each for one large message at a time. */
export const sparingMemory = <T>(step: keyof typeof turns, messageBytes: number, work: () => Promise<T>) =>
  messageBytes < LARGE_MESSAGE_BYTES ? work() : turns[step](work);

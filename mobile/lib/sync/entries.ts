import { decode, documentKeys, encode, positionKey } from "./layout";
import type { Records } from "./ports";
import { Refusal } from "./refusal";
import { createQueue } from "./turns";
import type { Entry, Run } from "./types";

/** How far syncing has come. */
interface Position {
  cursor?: string;
  run: Run;
  /** The number of the last run that reached the end of the server's list. */
  finished: number;
}

const START: Position = { run: { number: 0, epoch: "" }, finished: 0 };

export type Entries = Awaited<ReturnType<typeof loadEntries>>;

/** A user's entries, in memory and on disk. Memory changes only after the disk has. Rejects when it cannot be read. */
export async function loadEntries(records: Records, userId: string) {
  const prefix = documentKeys(userId);
  const [stored, storedPosition] = await Promise.all([records.entries(prefix), records.get(positionKey(userId))]);
  const all = new Map<string, Entry>();
  for (const [, text] of stored) {
    const entry = decode<Entry>(text);
    if (entry) all.set(entry.document.id, entry);
  }

  let position = decode<Position>(storedPosition) ?? START;
  // A sync from the start brings back whatever a garbled record held.
  if (all.size < stored.length) position = { ...position, cursor: undefined };

  const inTurn = createQueue();
  let listener: (changed: Entry[]) => void = () => {};
  let closed = false;

  const write: Records["setMany"] = (pairs) =>
    records.setMany(pairs).catch((error) => Promise.reject(new Refusal("disk_full", error)));

  /** `work` sees the outcome of every earlier update, and returns the entries to store. */
  const update = (work: () => Entry[], nextPosition?: Position) =>
    inTurn(async () => {
      if (closed) throw new Refusal("signed_out");
      const changed = work().filter((entry) => entry !== all.get(entry.document.id));
      const hasMoved = nextPosition && encode(nextPosition) !== encode(position);
      if (!changed.length && !hasMoved) return;

      if (changed.length) await write(changed.map((entry) => [prefix + entry.document.id, encode(entry)]));
      for (const entry of changed) all.set(entry.document.id, entry);
      try {
        // Written after them, since a position that got ahead of its documents would skip them for good.
        if (hasMoved) await write([[positionKey(userId), encode(nextPosition)]]);
        position = nextPosition ?? position;
      } finally {
        listener(changed);
      }
    });

  return {
    get: (id: string) => all.get(id),
    all: () => [...all.values()],
    position: () => position,
    update,
    watch: (onChange: typeof listener) => void (listener = onChange),
    /** Lets earlier updates finish and refuses later ones. */
    close: () => inTurn(async () => void (closed = true)),
  };
}

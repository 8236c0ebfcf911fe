import { upgradeDeduction, upgradeDocument } from "@tax-receipts/core";
import { decode, documentKeys, encode, positionKey, recordKeys } from "./layout";
import type { TextStorage } from "./ports";
import { Refusal } from "./refusal";
import { createQueue } from "./turns";
import type { AnyEntry, Change, DocumentEntry, RecordEntry, Run } from "./types";
import { understanding } from "./understanding";

/** How far syncing has come. */
export interface Position {
  cursor?: string;
  run: Run;
  /** The number of the last run that reached the end of the server's list. */
  finished: number;
  /** What the app understood when it read this far. */
  understanding?: string;
  /** The ids of what it then could not. */
  skipped: string[];
}

const START: Position = { run: { number: 0, epoch: "" }, finished: 0, skipped: [] };

export type Entries = Awaited<ReturnType<typeof loadEntries>>;

export const idOf = (entry: AnyEntry) => ("document" in entry ? entry.document : entry.record).id;

const decodeAll = <T>(pairs: [string, string][]) => pairs.flatMap(([, text]) => decode<T>(text) ?? []);

const upgradeChange = (change: Change): Change =>
  change.kind === "editDeduction" ? { ...change, result: upgradeDeduction(change.result) } : change;

const upgrade = ({ document, run, changes }: DocumentEntry): DocumentEntry => ({
  document: upgradeDocument(document),
  run,
  changes: changes.map(upgradeChange),
});

/** A user's entries, in memory and on disk. Memory changes only after the disk has. Rejects when it cannot be read. */
export async function loadEntries(storage: TextStorage, userId: string) {
  const [storedDocuments, storedRecords, storedPosition] = await Promise.all([
    storage.entries(documentKeys(userId)),
    storage.entries(recordKeys(userId)),
    storage.get(positionKey(userId)),
  ]);
  const documents = new Map(decodeAll<DocumentEntry>(storedDocuments).map((entry) => [idOf(entry), upgrade(entry)]));
  const records = new Map(decodeAll<RecordEntry>(storedRecords).map((entry) => [idOf(entry), entry]));

  let position = { ...START, ...decode<Position>(storedPosition) };
  // A sync from the start brings back whatever a garbled entry held, and whatever an older app skipped or dropped.
  const isAnyGarbled = documents.size + records.size < storedDocuments.length + storedRecords.length;
  if (isAnyGarbled || position.understanding !== understanding()) {
    position = { ...position, cursor: undefined, understanding: understanding() };
  }

  const inTurn = createQueue();
  let listener: (changed: AnyEntry[]) => void = () => {};
  let closed = false;

  const keyOf = (entry: AnyEntry) => ("document" in entry ? documentKeys : recordKeys)(userId) + idOf(entry);
  const isHeld = (entry: AnyEntry) => entry === ("document" in entry ? documents : records).get(idOf(entry));

  function hold(entry: AnyEntry) {
    if ("document" in entry) documents.set(idOf(entry), entry);
    else records.set(idOf(entry), entry);
  }

  const write: TextStorage["setMany"] = (pairs) =>
    storage.setMany(pairs).catch((error) => Promise.reject(new Refusal("disk_full", error)));

  /** `work` sees the outcome of every earlier update, and returns the entries to store. */
  const update = (work: () => AnyEntry[], nextPosition?: Position) =>
    inTurn(async () => {
      if (closed) throw new Refusal("signed_out");
      const changed = work().filter((entry) => !isHeld(entry));
      const hasMoved = nextPosition && encode(nextPosition) !== encode(position);
      if (!changed.length && !hasMoved) return;

      if (changed.length) await write(changed.map((entry) => [keyOf(entry), encode(entry)]));
      changed.forEach(hold);
      try {
        // Written after them, since a position that got ahead of its documents would skip them for good.
        if (hasMoved) await write([[positionKey(userId), encode(nextPosition)]]);
        position = nextPosition ?? position;
      } finally {
        listener(changed);
      }
    });

  return {
    get: (id: string) => documents.get(id),
    all: () => [...documents.values()],
    getRecord: (id: string) => records.get(id),
    allRecords: () => [...records.values()],
    position: () => position,
    update,
    watch: (onChange: typeof listener) => void (listener = onChange),
    /** Lets earlier updates finish and refuses later ones. */
    close: () => inTurn(async () => void (closed = true)),
  };
}

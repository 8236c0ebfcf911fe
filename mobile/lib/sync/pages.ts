// Takes a page of the server's changes into the phone's entries.
import type { Document, TaxRecord } from "@tax-receipts/core";
import type { Page } from "../api/page";
import { type Entries, idOf } from "./entries";
import { receive, tombstone } from "./document-entry";
import { receiveRecord } from "./record-entry";
import { mayBeForgotten, rejoin, rejoinRecord } from "./restore";
import type { DocumentEntry } from "./types";

export async function storePage(page: Page, entries: Entries, heldOriginals: () => Promise<Set<string>>) {
  const { documents, records, unknown, cursor, hasMore, restarted, epoch } = page;
  const before = entries.position();
  const run = restarted || epoch !== before.run.epoch ? { number: before.run.number + 1, epoch } : before.run;
  const isRunFinished = run.number === before.finished;
  const held = isRunFinished ? new Set() : await heldOriginals();

  const skipped = new Set(before.skipped);
  for (const { id } of [...documents, ...records, ...unknown]) skipped.delete(id);
  for (const { id, deleted } of unknown) if (!deleted) skipped.add(id);
  const position = { ...before, cursor, run, skipped: [...skipped] };

  const rejoined = (entry: DocumentEntry | undefined, theirs: Document | null) =>
    entry && mayBeForgotten(entry, theirs, run) ? rejoin(entry, theirs, run, held.has(entry.document.id)) : null;

  function takeDocument(theirs: Document) {
    const entry = entries.get(theirs.id);
    return rejoined(entry, theirs) ?? receive(entry, theirs, run);
  }

  function takeRecord(theirs: TaxRecord) {
    const entry = entries.getRecord(theirs.id);
    return (entry && rejoinRecord(entry, theirs, run)) ?? receiveRecord(entry, theirs, run);
  }

  /** A deletion needs no understanding. */
  function takeUnknown({ id, deleted }: Page["unknown"][number]) {
    const entry = entries.get(id);
    return deleted && entry ? [tombstone(entry.document)] : [];
  }

  await entries.update(
    () => [...documents.map(takeDocument), ...records.map(takeRecord), ...unknown.flatMap(takeUnknown)],
    position,
  );
  if (hasMore || isRunFinished) return;

  // The server has now been read from start to end, so it lacks whatever it has not mentioned.
  const lacking = () =>
    [
      ...entries.all().flatMap((entry) => rejoined(entry, null) ?? []),
      ...entries.allRecords().flatMap((entry) => rejoinRecord(entry, null, run) ?? []),
    ].filter((entry) => !skipped.has(idOf(entry)));
  await entries.update(lacking, { ...position, finished: run.number });
}

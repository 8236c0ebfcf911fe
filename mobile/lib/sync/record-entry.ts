// How one record's entry changes. No I/O.
import { joinSaves, mergeRecord, type RecordInput, type RecordSave, type TaxRecord } from "@tax-receipts/core";
import type { RecordStamp } from "../api/documents";
import type { RecordEntry, Run } from "./types";

const NEVER = new Date(0).toISOString();

/** Stands for a record that the server has yet to see. */
export const blankRecordEntry = (id: string): RecordEntry => ({
  record: { kind: "hidden", id, revision: 0, updatedAt: NEVER, deleted: false },
  run: null,
  change: null,
});

/** The record as the user should see it. */
export function withChange({ record, change }: RecordEntry): TaxRecord {
  if (!change) return record;
  if (change.kind === "delete") return { ...record, deleted: true };
  const { revision, updatedAt } = record;
  return { ...mergeRecord(record, change.input), revision, updatedAt, deleted: false };
}

export const withSave = (entry: RecordEntry, input: RecordSave): RecordEntry => ({
  ...entry,
  change: { kind: "save", input: entry.change?.kind === "save" ? joinSaves(entry.change.input, input) : input },
});

/** So that a record keeps its identity until it changes. */
const shown = new WeakMap<RecordEntry, TaxRecord>();

export function liveRecords(entries: RecordEntry[]): TaxRecord[] {
  return entries.flatMap((entry) => {
    const record = shown.get(entry) ?? withChange(entry);
    shown.set(entry, record);
    return record.deleted || record.kind === "hidden" ? [] : record;
  });
}

export const vehicleIdOf = (record: RecordInput | TaxRecord) =>
  record.kind === "trip" || record.kind === "asset" ? record.vehicleId : null;

/** Takes in the server's copy, from the database that the entry already follows. */
export function receiveRecord(entry: RecordEntry | undefined, record: TaxRecord, run: Run): RecordEntry {
  if (entry && record.revision < entry.record.revision) return entry;
  return { record, run, change: record.deleted ? null : (entry?.change ?? null) };
}

/** Moves a change that the server has taken into the phone's copy. As with a document, the reply only dates it. */
export function confirmRecord(entry: RecordEntry, stamp: RecordStamp, run: Run): RecordEntry {
  const held = entry.record;
  const isKnown = held.revision >= stamp.revision && held.updatedAt >= stamp.updatedAt;
  const contents = stamp.deleted ? { kind: "hidden" as const, id: held.id } : withChange(entry);
  return { record: isKnown ? held : { ...contents, ...stamp }, run: entry.run ?? run, change: null };
}

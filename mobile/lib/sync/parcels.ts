// What a document or a record has waiting, in the one form that the sender knows.
import type { TaxRecord } from "@tax-receipts/core";
import type { Delivery } from "./deliver";
import type { Entries } from "./entries";
import { confirm, isEdit, withChanges } from "./document-entry";
import { confirmRecord, vehicleIdOf, withChange } from "./record-entry";
import type { AnyEntry, DocumentEntry, RecordEntry, Subject, Waiting } from "./types";
import { discardChange, isDiscardable, unblock } from "./unblock";
import { whatWaits } from "./unsent";

export type Lane = "files" | "changes" | "deletions" | "records";

export interface Parcel {
  id: string;
  subject: Subject;
  what: Waiting["what"];
  /** The change that goes next. */
  head: object;
  lane: Lane;
  /** Whether it changes what a report would say. */
  hasEdits: boolean;
  /** Whether another parcel must reach the server first. */
  waitsForAnother?(): boolean;
  /** Sends the head, and stores that the server has it. */
  send(): Promise<void>;
  /** Lets later changes past the head, where they can go. */
  unblock?(): Promise<void>;
  discard?(): Promise<void>;
}

export function createParcels(entries: Entries, delivery: Delivery) {
  const currentRun = () => entries.position().run;

  function ofDocument(entry: DocumentEntry): Parcel | null {
    const { id } = entry.document;
    const [head] = entry.changes;
    const what = whatWaits(entry);
    if (!head || !what) return null;
    const settle = (outcome: (entry: DocumentEntry) => DocumentEntry) =>
      entries.update(() => {
        const latest = entries.get(id);
        // A delete or a correction may have overtaken the change.
        return latest?.changes.includes(head) ? [outcome(latest)] : [];
      });
    return {
      id,
      head,
      subject: { document: withChanges(entry) },
      what,
      lane: head.kind === "upload" ? "files" : head.kind === "delete" ? "deletions" : "changes",
      hasEdits: entry.changes.some(isEdit),
      async send() {
        const stamp = await delivery.ofDocument(entry.document, head);
        await settle((latest) => confirm(latest, head, stamp, currentRun()));
      },
      unblock: () => settle((latest) => (latest.changes[0] === head ? unblock(latest) : latest)),
      discard: isDiscardable(head) ? () => settle((latest) => discardChange(latest, head)) : undefined,
    };
  }

  function isUnsent(recordId: string | null | undefined) {
    const entry = recordId ? entries.getRecord(recordId) : undefined;
    return entry?.change?.kind === "save" && entry.record.revision === 0;
  }

  /** Whether the server has yet to hear that a trip or an asset has left this vehicle. */
  const isVehicleInUse = ({ id, kind }: TaxRecord) =>
    kind === "vehicle" && entries.allRecords().some(({ record, change }) => change && vehicleIdOf(record) === id);

  function ofRecord(entry: RecordEntry): Parcel | null {
    const { id } = entry.record;
    const head = entry.change;
    const what = whatWaits(entry);
    if (!head || !what) return null;
    const record = withChange(entry);
    const settle = (outcome: (entry: RecordEntry) => RecordEntry) =>
      entries.update(() => {
        const latest = entries.getRecord(id);
        return latest?.change === head ? [outcome(latest)] : [];
      });
    return {
      id,
      head,
      subject: { record },
      what,
      lane: "records",
      hasEdits: true,
      waitsForAnother: () => (head.kind === "save" ? isUnsent(vehicleIdOf(head.input)) : isVehicleInUse(record)),
      async send() {
        const stamp = await delivery.ofRecord(entry.record, head);
        await settle((latest) => confirmRecord(latest, stamp, currentRun()));
      },
      discard: () => settle((latest) => ({ ...latest, change: null })),
    };
  }

  return (entry: AnyEntry) => ("document" in entry ? ofDocument(entry) : ofRecord(entry));
}

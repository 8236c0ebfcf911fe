import { deletionRefusal, mergeRecord, recordRefusal, type RecordSave, recordSaveSchema } from "@tax-receipts/core";
import type { Entries } from "./entries";
import { blankRecordEntry, liveRecords, withChange, withSave } from "./record-entry";
import { Refusal } from "./refusal";
import type { RecordEntry } from "./types";

interface Needs {
  entries: Entries;
  save(work: () => RecordEntry[]): Promise<void>;
}

function refuseIf(reason: string | null | undefined) {
  if (reason) throw new Refusal("record_invalid", undefined, reason);
}

/** Each action is one write, and resolves once it is on disk. If any record in it is refused, none is saved. */
export function createRecordActions({ entries, save }: Needs) {
  const liveById = () => new Map(liveRecords(entries.allRecords()).map((record) => [record.id, record]));

  return {
    /** Each is checked against those before it, so a vehicle may come with its trips. */
    async saveRecords(typed: RecordSave[]) {
      const inputs = typed.map((input) => recordSaveSchema.parse(input));
      await save(() => {
        const live = liveById();
        const changed = new Map<string, RecordEntry>();
        for (const input of inputs) {
          const entry = changed.get(input.id) ?? entries.getRecord(input.id) ?? blankRecordEntry(input.id);
          if (withChange(entry).deleted) throw new Refusal("record_gone");
          refuseIf(recordRefusal(mergeRecord(live.get(input.id), input), [...live.values()])?.message);
          const saved = withSave(entry, input);
          changed.set(input.id, saved);
          live.set(input.id, withChange(saved));
        }
        return [...changed.values()];
      });
    },

    /** Whether a record has this id, or had it until it was deleted. */
    isRecordIdTaken(id: string) {
      const record = withChange(entries.getRecord(id) ?? blankRecordEntry(id));
      return record.deleted || record.kind !== "hidden";
    },

    deleteRecords: (ids: string[]) =>
      save(() => {
        const live = liveById();
        const deleted = ids.flatMap((id) => (live.delete(id) && entries.getRecord(id)) || []);
        const remaining = [...live.values()];
        for (const { record } of deleted) refuseIf(deletionRefusal(record.id, remaining));
        return deleted.map((entry) => ({ ...entry, change: { kind: "delete" } }));
      }),
  };
}

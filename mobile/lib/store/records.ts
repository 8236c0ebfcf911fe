import { type RecordBody, type RecordSave, type YearChoices, yearRecordId } from "@tax-receipts/core";
import { newId } from "../device/ids";
import { outbox, useOutboxView } from "./outbox";

/** A new record has no id yet. */
type Draft = RecordBody & { id?: string };

/** Live records in no set order, with waiting changes applied. The list and each record stay the same until changed. */
export const useRecords = () => useOutboxView((view) => view.records);
export const getRecords = () => useOutboxView.getState().records;

const withId = (draft: Draft): RecordSave => ({
  ...draft,
  id: draft.kind === "year" ? yearRecordId(draft.fy) : (draft.id ?? newId()),
});

/** One write for them all. If any is refused, none is saved, and the error's message says why. */
export const saveRecords = async (drafts: Draft[]) => outbox().saveRecords(drafts.map(withId));

/** Resolves to the record's id. */
export async function saveRecord(draft: Draft): Promise<string> {
  const input = withId(draft);
  await saveRecords([input]);
  return input.id;
}

/** Give only the choices that changed, so that those made on another device stand. */
export const saveChoices = (fy: number, choices: YearChoices) => saveRecords([{ kind: "year", fy, ...choices }]);

/** Deletion is final: to undo one, save the record again without its id. */
export const deleteRecords = async (ids: string[]) => outbox().deleteRecords(ids);
export const deleteRecord = (id: string) => deleteRecords([id]);

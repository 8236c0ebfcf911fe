import type { DeductionEdit, DeductionInput, Document, DocumentEdit, Side } from "@tax-receipts/core";
import { newId } from "../device/ids";
import type { Capture } from "../sync/actions";
import type { DeductionChange } from "../sync/steps";
import { refreshAccount } from "./account";
import { outbox, syncDocuments, useOutboxView } from "./outbox";

/** Newest first, with waiting changes applied. */
export const useDocuments = () => useOutboxView((view) => view.documents);
export const getDocuments = () => useOutboxView.getState().documents;
export const useDocument = (id: string | null | undefined) => useOutboxView((view) => view.byId.get(id ?? ""));
export const useWaiting = () => useOutboxView((view) => view.waiting);
export const useUploadProgress = (id: string) => useOutboxView((view) => view.progress[id]);
export const useFirstSync = () => useOutboxView((view) => view.firstSync);
/** Whether the server holds anything that this version of the app cannot show. */
export const useNeedsUpdate = () => useOutboxView((view) => view.skipped > 0);

export const addDocument = async ({ id = newId(), ...capture }: Omit<Capture, "id"> & { id?: string }) =>
  outbox().addDocument({ id, ...capture });

/** `opened` is the document as a form found it, so that what another device changed meanwhile is not lost. */
export const editDocument = async (id: string, edit: DocumentEdit, opened?: Document) =>
  outbox().editDocument(id, edit, opened);

export const settleConflict = async (shown: Document, conflictId: string, side: Side) =>
  outbox().settleConflict(shown, conflictId, side);

/** One write for them all. If any is refused, none is saved. */
export const editDeductions = async (changes: DeductionChange[]) => outbox().editDeductions(changes);

export const editDeduction = (documentId: string, deductionId: string, edit: DeductionEdit) =>
  editDeductions([{ documentId, deductionId, edit }]);

export const addDeduction = async (input: Omit<DeductionInput, "id"> & { id?: string }) =>
  outbox().addDeduction({ id: newId(), ...input });

export const deleteDocuments = async (ids: string[]) => outbox().deleteDocuments(ids);
export const deleteDocument = (id: string) => deleteDocuments([id]);
export const discardWaiting = async (id: string) => outbox().discard(id);
export const retryAnalysis = async (id: string) => outbox().retryAnalysis(id);
export const retryAllFailed = async () => outbox().retryAllFailed();
export const sendNow = async () => outbox().sendNow();
export const flush = async () => outbox().flush();

/** The masked text that was read, and what the AI saw. Fetched each time and never stored. */
export const getDocumentDetail = async (id: string) => outbox().detail(id);

export async function refresh() {
  await Promise.all([syncDocuments(), refreshAccount()]);
}

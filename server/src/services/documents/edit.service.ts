import {
  blankDocument,
  type DeductionEdit,
  type DeductionInput,
  type DocumentEdit,
  editDeduction,
  editDocument,
  putDeduction,
} from "@tax-receipts/core";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { documents } from "../../db/schema/documents";
import { type Account, taxpayerOf } from "../accounts/account.service";
import { judge } from "../analysis/judge";
import { notFound } from "../api-error";
import { withDuplicateLink } from "./duplicates";
import { documentFolder } from "./intake.service";
import { type Ledger, withLedger } from "./ledger";
import {
  hasDeduction,
  NOTHING_READ,
  requireDocument,
  requireLiveDocument,
  selectDocuments,
  type StoredDocument,
} from "./stored-document";

/** Documents that were marked as copies of this one may no longer be. */
async function relinkCopies({ tx, userId, save }: Ledger, originalId: string) {
  for (const copy of await selectDocuments(tx, userId, eq(documents.duplicateOf, originalId))) {
    const relinked = await withDuplicateLink(tx, copy);
    if (relinked.duplicateOf !== copy.duplicateOf) await save(relinked);
  }
}

/** The suggestions still pending are made again, since they rest on the fields. */
export function updateDocument({ db }: Context, account: Account, id: string, edit: DocumentEdit) {
  return withLedger(db, account.user.id, async (ledger) => {
    const { tx, userId, save } = ledger;
    const before = await requireLiveDocument(tx, userId, id);
    const edited = await withDuplicateLink(tx, { ...before, ...editDocument(before, edit) });
    const saved = await save(await judge(tx, edited, taxpayerOf(account)));
    await relinkCopies(ledger, id);
    return saved;
  });
}

export function updateDeduction({ db }: Context, userId: string, id: string, edit: DeductionEdit) {
  return withLedger(db, userId, async ({ tx, save }): Promise<StoredDocument> => {
    const [document] = await selectDocuments(tx, userId, hasDeduction({ id }));
    if (!document) throw notFound("deduction");
    return save({ ...document, ...editDeduction(document, id, edit) });
  });
}

export function addDeduction({ db }: Context, userId: string, input: DeductionInput) {
  return withLedger(db, userId, async ({ tx, save }): Promise<StoredDocument> => {
    const document = await requireLiveDocument(tx, userId, input.documentId);
    return save({ ...document, ...putDeduction(document, input) });
  });
}

/** Leaves an empty tombstone, so that every phone hears of it and no late upload or result brings it back. */
export function deleteDocument({ db, jobs }: Context, userId: string, id: string): Promise<void> {
  return withLedger(db, userId, async (ledger) => {
    const document = await requireDocument(ledger.tx, userId, id);
    if (document.deleted) return;
    const blank = blankDocument({ ...document, fileName: null, sender: null });
    await ledger.save({ ...blank, ...NOTHING_READ, userId, revision: document.revision, deleted: true });
    await jobs.add(ledger.tx, "remove-files", { folder: documentFolder(document) });
    await relinkCopies(ledger, id);
  });
}

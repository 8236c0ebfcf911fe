import { isDeepStrictEqual } from "node:util";
import {
  blankDocument,
  deductionRefusal,
  type Document,
  isUsersOwn,
  type DeductionEdit,
  type DeductionInput,
  type DocumentEdit,
  mergeAddition,
  mergeDecision,
  mergeEdit,
  type Seen,
} from "@tax-receipts/core";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { documents } from "../../db/schema/documents";
import { type Account, taxpayerOf } from "../accounts/account.service";
import { learnName } from "../analysis/renaming";
import { suggestAgain } from "../analysis/suggestions";
import { invalidValue, notFound } from "../api-error";
import { sources } from "../tax-data";
import { withLinks } from "../documents/links";
import { documentFolder } from "../documents/file-keys";
import { type Ledger, withLedger } from "../documents/ledger";
import {
  hasDeduction,
  NOTHING_READ,
  requireDocument,
  requireLiveDocument,
  selectDocuments,
  type StoredDocument,
} from "../documents/stored-document";
import { learnHabits } from "./habits";
import { withYearLock } from "./year-lock";

/** Documents that were marked as copies of this one may no longer be. */
async function relinkCopies({ tx, userId, save }: Ledger, originalId: string) {
  const copies = await selectDocuments(tx, userId, eq(documents.duplicateOf, originalId));
  for (const copy of copies.sort((a, b) => a.createdAt.localeCompare(b.createdAt))) {
    const relinked = await withLinks(tx, copy);
    if (relinked.duplicateOf !== copy.duplicateOf) await save(relinked);
  }
}

/** The suggestions still pending are made again, since they rest on the fields. */
export function updateDocument({ db, jobs }: Context, account: Account, id: string, edit: DocumentEdit, seen?: Seen) {
  return withLedger(db, account.user.id, async (ledger) => {
    const { tx, userId, save } = ledger;
    const before = await requireLiveDocument(tx, userId, id);
    const edited = await withLinks(tx, { ...before, ...mergeEdit(before, edit, seen) });
    const saved = await save(withYearLock(account, before, await suggestAgain(tx, edited, taxpayerOf(account))));
    await learnName(jobs, ledger, before, saved);
    await relinkCopies(ledger, id);
    return saved;
  });
}

function refuseDecision(document: StoredDocument, edit: DeductionEdit) {
  const refusal = deductionRefusal(document, edit);
  if (refusal) throw invalidValue(refusal);
}

/** What a decision frees, such as an undone suggestion or a line that it gave up, is suggested afresh. */
async function saveDecision(ledger: Ledger, account: Account, before: StoredDocument, after: Document, id: string) {
  const [was, decided] = [before, after].map(({ deductions }) => deductions.find((deduction) => deduction.id === id));
  const isUndone = decided && !decided.carried && !isUsersOwn(decided);
  const hasMovedLines = decided?.basis.kind === "lines" && !isDeepStrictEqual(was?.basis, decided.basis);
  if (decided) await learnHabits(ledger, after, decided);
  const changed = { ...before, ...after };
  const judged = isUndone || hasMovedLines ? await suggestAgain(ledger.tx, changed, taxpayerOf(account)) : changed;
  return ledger.save(withYearLock(account, before, judged));
}

export function updateDeduction({ db }: Context, account: Account, id: string, edit: DeductionEdit, seen?: Seen) {
  return withLedger(db, account.user.id, async (ledger): Promise<StoredDocument> => {
    const [document] = await selectDocuments(ledger.tx, ledger.userId, hasDeduction({ id }));
    if (!document) throw notFound("deduction");
    refuseDecision(document, edit);
    return saveDecision(ledger, account, document, mergeDecision(document, id, edit, seen), id);
  });
}

export function addDeduction({ db }: Context, account: Account, input: DeductionInput, seen?: Seen) {
  return withLedger(db, account.user.id, async (ledger): Promise<StoredDocument> => {
    const document = await requireLiveDocument(ledger.tx, ledger.userId, input.documentId);
    refuseDecision(document, input);
    // A source is shown as ours, so only ours are kept.
    const source = Object.values(sources).find(({ url }) => url === input.source?.url) ?? null;
    return saveDecision(ledger, account, document, mergeAddition(document, { ...input, source }, seen), input.id);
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
    if (document.source === "email") await jobs.add(ledger.tx, "remove-spent-mail", { userId, documentId: id });
    await relinkCopies(ledger, id);
  });
}

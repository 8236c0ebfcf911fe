// What a caller may see of a stored document.
import {
  blankDocument,
  completeDeduction,
  type Deduction,
  type Document,
  documentSchema,
  isRecentCapture,
} from "@tax-receipts/core";
import type { Account } from "../accounts/account.service";

const PUBLIC_FIELDS = documentSchema.keyof().options;

export const isLockedYear = (account: Account, fy: number) => !account.isSubscriber && fy < account.freeFy;

export const isLocked = (account: Account, document: Document) =>
  !document.deleted && isLockedYear(account, document.fy);

/** A recent capture stays open, so that a misread year never swallows a receipt. */
export const mayOpenFile = (account: Account, document: Document) =>
  !isLocked(account, document) || isRecentCapture(document);

export function showDocument(account: Account, document: Document): Document {
  if (!isLocked(account, document)) {
    return Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, document[field]])) as Document;
  }
  const { status, errorCode, fy, docDate, sha256, pageCount, revision, updatedAt } = document;
  return {
    ...blankDocument({ ...document, fileName: null, sender: null }),
    ...{ status, errorCode, fy, docDate, sha256, pageCount, revision, updatedAt },
    deductions: document.deductions.filter((deduction) => !isLockedYear(account, deduction.fy)),
    locked: true,
  };
}

/** A change to a locked year's deduction is taken, but the reply shows nothing of it. */
export function showDeduction(account: Account, stored: Document, id: string): Deduction & { document: Document } {
  const document = showDocument(account, stored);
  const hidden = completeDeduction({ id, documentId: document.id, fy: document.fy, category: "none", workUsePct: 0 });
  return { ...(document.deductions.find((deduction) => deduction.id === id) ?? hidden), document };
}

// What a caller may see of a stored document.
import {
  blankDocument,
  completeDeduction,
  type Deduction,
  type Document,
  documentSchema,
  isCorrectable,
  isLockedYear,
} from "@tax-receipts/core";
import type { Account } from "../accounts/account.service";

const PUBLIC_FIELDS = documentSchema.keyof().options;

export type Showable = Document & { staysLocked?: boolean };

export const isLocked = (account: Account, document: Showable) =>
  !document.deleted && (isLockedYear(account, document.fy) || (!account.isSubscriber && document.staysLocked === true));

/** For a while it stays open, so that a wrong year never swallows a receipt. */
export const mayOpenFile = (account: Account, document: Showable) =>
  !isLocked(account, document) || isCorrectable(document);

export function showDocument(account: Account, document: Showable): Document {
  if (!isLocked(account, document)) {
    return Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, document[field]])) as Document;
  }
  const { status, errorCode, fy, docDate, sha256, pageCount, revision, updatedAt } = document;
  const { kind, statementFy, datedAt, duplicateOf, isSecondPurchase } = document;
  const isOpen = ({ fy, earlierFigure }: Deduction) =>
    !document.staysLocked && !isLockedYear(account, Math.max(fy, earlierFigure?.fy ?? 0));
  return {
    ...blankDocument({ ...document, fileName: null, sender: null }),
    ...{ status, errorCode, fy, docDate, sha256, pageCount, revision, updatedAt },
    ...{ kind, statementFy, datedAt, duplicateOf, isSecondPurchase },
    deductions: document.deductions.filter(isOpen),
    locked: true,
  };
}

/** A change to a locked year's deduction is taken, but the reply shows nothing of it. */
export function showDeduction(account: Account, stored: Document, id: string): Deduction & { document: Document } {
  const document = showDocument(account, stored);
  const hidden = completeDeduction({ id, documentId: document.id, fy: document.fy, category: "none", workUsePct: 0 });
  return { ...(document.deductions.find((deduction) => deduction.id === id) ?? hidden), document };
}

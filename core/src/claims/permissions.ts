import { SOLD_BEFORE_BOUGHT } from "../records/refusals";
import type { DeductionEdit } from "../schemas/deduction";
import type { Document } from "../schemas/document";

/** Only a purchase, or a statement of payments, can be claimed. */
export const isClaimable = ({ kind }: Pick<Document, "kind">) => kind === "purchase" || kind === "statement";

/** Money went out, and did not come back. */
export const isPurchase = (document: Document) => isClaimable(document) && !document.isRefund;

/** Nothing can be accepted before its amount in Australian dollars is known. A stub's later years have theirs. */
export const canAccept = (document: Document) => document.locked || document.totalCents !== null;

/** Why a change to a deduction cannot be made, in words for the user. The phone asks first, and the server again. */
export function deductionRefusal(document: Document, { userDecision, sold }: DeductionEdit): string | null {
  if (sold && document.docDate && sold.date < document.docDate) return SOLD_BEFORE_BOUGHT;
  if (userDecision !== "accepted" || canAccept(document)) return null;
  return document.foreign
    ? "Enter the amount charged in Australian dollars first."
    : "Enter the receipt's total first.";
}

export const CORRECTION_DAYS = 30;

/** For this long after it was put in its year, a stub's file can be seen and its date corrected. */
export const isCorrectable = ({ datedAt, createdAt }: Pick<Document, "datedAt" | "createdAt">) =>
  Date.now() - Date.parse(datedAt ?? createdAt) < CORRECTION_DAYS * 86_400_000;

import { daysBetween, isClaimable, merchantKeyOf } from "@tax-receipts/core";
import { and, desc, eq, isNull, ne, or } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import type { StoredDocument } from "./stored-document";

/** Shorter than any month, so that one month's payment is not tied to the last month's bill. */
const PAYMENT_WINDOW_DAYS = 27;
const MAX_CANDIDATES = 400;

const { id, sha256, pageRange, merchantKey, abn, docDate, referenceHash, isUnpaid, isRefund, kind } = documents;
const COMPARED = { id, sha256, pageRange, merchantKey, abn, docDate, referenceHash, isUnpaid, isRefund, kind };
type Compared = Pick<StoredDocument, keyof typeof COMPARED>;

/** For two documents with one total: the same receipt twice, or an invoice and the receipt for paying it. */
function isSamePurchase(a: Compared, b: Compared): boolean {
  const share = (field: keyof Compared) => a[field] !== null && a[field] === b[field];
  // The invoices of one file all hold the whole of it.
  if (share("sha256")) return (a.pageRange?.first ?? 1) === (b.pageRange?.first ?? 1);
  if (!(share("merchantKey") || share("abn")) || !share("isRefund")) return false;
  // A quote is no copy of the invoice that follows it.
  if (isClaimable(a) !== isClaimable(b)) return false;
  if (share("docDate")) return true;

  const [invoice, payment] = a.isUnpaid ? [a, b] : [b, a];
  const days = invoice.docDate && payment.docDate ? daysBetween(invoice.docDate, payment.docDate) : 0;
  const isClose = Math.abs(days) <= PAYMENT_WINDOW_DAYS;
  // Monthly bills may all quote one account number, so a shared number alone is not enough for two of a kind.
  if (share("isUnpaid")) return share("referenceHash") && isClose && a.docDate !== null && b.docDate !== null;
  return share("referenceHash") || (days > 0 && isClose);
}

/** The document with its `merchantKey` and `duplicateOf` brought up to date. A copy points at the first, never at a copy. */
export async function withDuplicateLink(db: Db, stored: StoredDocument): Promise<StoredDocument> {
  const document = { ...stored, merchantKey: merchantKeyOf(stored.merchant) };
  const alike = or(
    document.sha256 ? eq(documents.sha256, document.sha256) : undefined,
    document.totalCents ? eq(documents.totalCents, document.totalCents) : undefined,
  );
  const candidates = !alike
    ? []
    : await db
        .select(COMPARED)
        .from(documents)
        .where(
          and(
            eq(documents.userId, document.userId),
            ne(documents.id, document.id),
            isNull(documents.duplicateOf),
            alike,
          ),
        )
        .orderBy(desc(documents.createdAt))
        .limit(MAX_CANDIDATES);
  const original = candidates.findLast((other) => isSamePurchase(document, other));
  return { ...document, duplicateOf: original?.id ?? null };
}

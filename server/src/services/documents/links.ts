// Ties a document to others by what only the server knows: its file's hash and its invoice number.
import { documentFy } from "@tax-receipts/core";
import { and, eq, isNull, or } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import { withDuplicateLink } from "./duplicates";
import { selectDocuments, type StoredDocument } from "./stored-document";

/** The seller's one purchase with the number that this refund quotes. A year that may have been lodged is left alone. */
async function quotedPurchaseId(db: Db, refund: StoredDocument): Promise<string | null> {
  const { userId, referenceHash, abn, merchantKey } = refund;
  if (!referenceHash || !(abn || merchantKey)) return null;
  const isQuoted = and(
    eq(documents.referenceHash, referenceHash),
    or(abn ? eq(documents.abn, abn) : undefined, merchantKey ? eq(documents.merchantKey, merchantKey) : undefined),
    eq(documents.fy, documentFy(refund)),
    eq(documents.isRefund, false),
    isNull(documents.duplicateOf),
  );
  const [purchase, another] = (await selectDocuments(db, userId, isQuoted)).filter(({ id }) => id !== refund.id);
  return purchase && !another ? purchase.id : null;
}

export async function withLinks(db: Db, stored: StoredDocument): Promise<StoredDocument> {
  const document = await withDuplicateLink(db, stored);
  if (document.editedFields.includes("refundOf")) return document;
  return { ...document, refundOf: document.isRefund ? await quotedPurchaseId(db, document) : null };
}

// Where a document stands for its owner, which is more than its status on the way to being read.
import {
  type Deduction,
  type Document,
  type FieldName,
  formatDate,
  fyName,
  isClaim,
  isClaimable,
  localDate,
  sumCents,
} from "@tax-receipts/core";
import { t } from "@/lib/i18n";

export const STANDINGS = ["review", "claimed", "unclaimed", "queued", "reading", "failed", "locked"] as const;
export type Standing = (typeof STANDINGS)[number];

/** Something plainly private needs no decision. Something that was not recognised does. */
export const awaitsDecision = ({ userDecision, category, confidence, editedByUser }: Deduction) =>
  userDecision === "pending" && (category !== "none" || (confidence === "low" && !editedByUser));

export const hasClaim = (document: Document) => isClaimable(document) && document.deductions.some(isClaim);

/** A claim's amount rests on the total and the lines, and its year on the date. A stub has none of them to check. */
function hasUnsureClaim(document: Document): boolean {
  const { locked, docDate, doubtfulFields, lineItems } = document;
  const matters = (name: FieldName) =>
    name === "totalCents" || name === "docDate" || (name === "lineItems" && lineItems.length > 0);
  return hasClaim(document) && !locked && (!docDate || doubtfulFields.some(matters));
}

export const needsReview = (document: Document) =>
  isClaimable(document) && (document.deductions.some(awaitsDecision) || hasUnsureClaim(document));

export const claimedCents = (document: Document) =>
  sumCents(document.deductions.filter(isClaim).map((claim) => claim.deductibleCents));

export function standingOf(document: Document): Standing {
  const { status } = document;
  if (status === "queued" || status === "uploading") return "queued";
  if (document.locked && !document.deductions.length) return "locked";
  if (status === "uploaded" || status === "analysing") return "reading";
  if (status === "failed" && !hasClaim(document)) return "failed";
  if (needsReview(document)) return "review";
  return hasClaim(document) ? "claimed" : "unclaimed";
}

/** Analysis has ended, one way or the other. */
export const isSettled = ({ status }: Document) => status === "analysed" || status === "failed";

export function titleOf(document: Document): string {
  if (document.locked) return t("documents.lockedTitle", { year: fyName(document.fy) });
  return document.merchant || document.fileName || t(isSettled(document) ? "documents.unnamed" : "documents.new");
}

export const addedOn = ({ createdAt }: Document) => formatDate(localDate(new Date(createdAt)));

/** The next document down the list that needs review, going round to the top. */
export function nextToReview(documents: Document[], afterId: string): Document | undefined {
  const index = documents.findIndex(({ id }) => id === afterId);
  return [...documents.slice(index + 1), ...documents.slice(0, Math.max(0, index))].find(needsReview);
}

/** The other copies of a purchase. Each later copy points at the first. */
export function copiesOf(document: Document, documents: Document[]): Document[] {
  const firstId = document.duplicateOf ?? document.id;
  return documents.filter(({ id, duplicateOf }) => id !== document.id && (id === firstId || duplicateOf === firstId));
}

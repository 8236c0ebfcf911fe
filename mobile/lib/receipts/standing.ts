// Where a document stands for its owner, which is more than its status on the way to being read.
import {
  type Document,
  type FieldName,
  formatDate,
  formatMoney,
  fyName,
  hasClaim,
  localDate,
  needsReview,
} from "@tax-receipts/core";
import { t } from "@/lib/i18n";

export const STANDINGS = ["review", "claimed", "unclaimed", "queued", "reading", "failed", "locked"] as const;
export type Standing = (typeof STANDINGS)[number];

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
  const firstOf = ({ id, duplicateOf, isSecondPurchase }: Document) => (!isSecondPurchase && duplicateOf) || id;
  return documents.filter((other) => other.id !== document.id && firstOf(other) === firstOf(document));
}

/** A value as read, with a question mark if its field is in doubt. */
export const withDoubt = ({ doubtfulFields }: Document, name: FieldName, text: string) =>
  doubtfulFields.includes(name) ? t("documents.unsure", { text }) : text;

/** The total of an overseas receipt, in its own money. */
export function foreignTotalOf(document: Document): string | null {
  const { foreign } = document;
  return foreign && withDoubt(document, "totalCents", formatMoney(foreign.totalCents, foreign.currency));
}

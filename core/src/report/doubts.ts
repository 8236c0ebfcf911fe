// What a reader must not take as sure.
import { hasClaim } from "../claims/standing";
import { formatMoney } from "../money";
import type { Document, FieldName } from "../schemas/document";
import type { Claim, Year } from "../year/types";
import { sentences } from "./tables";

const DOUBTS: Partial<Record<FieldName, string>> = {
  totalCents: "The total is doubtful.",
  docDate: "The date is doubtful.",
  lineItems: "The items are doubtful.",
  gstCents: "The GST is doubtful.",
  merchant: "The merchant is doubtful.",
  abn: "The ABN is doubtful.",
};

export const PROVISIONAL = "The rate is provisional for this year.";

function documentDoubts({ doubtfulFields, docDate, statementFy, foreign, readKind }: Document) {
  return [
    ...doubtfulFields.map((name) => DOUBTS[name]),
    !docDate && statementFy === null && "No date was read.",
    foreign && `Printed as ${formatMoney(foreign.totalCents, foreign.currency)}.`,
    readKind === "bank-statement" && "A bank record, which needs other evidence.",
  ];
}

export const doubtsAbout = ({ document, isProvisional, confidence }: Claim) =>
  sentences([
    ...(document ? documentDoubts(document) : []),
    isProvisional && PROVISIONAL,
    confidence === "low" && "Rated low as a work expense.",
  ]);

/** A receipt that is not read yet has no date, so it may belong to any year. */
export function waitingNotice(year: Year, documents: readonly Document[], unsent: number): string | null {
  const count = (...statuses: Document["status"][]) => documents.filter((one) => statuses.includes(one.status)).length;
  const unreadable = documents.filter((one) => one.fy === year.fy && one.status === "failed" && !hasClaim(one));
  const counts = [
    [year.toReview.documentIds.length, "to review"],
    [Math.max(unsent, count("queued", "uploading")), "waiting to upload"],
    [count("uploaded", "analysing"), "being read"],
    [unreadable.length, "that could not be read"],
  ] as const;
  const parts = counts.flatMap(([n, state]) => (n ? `${n} ${n === 1 ? "receipt" : "receipts"} ${state}` : []));
  return parts.length ? `These totals may still change: ${parts.join(", ")}.` : null;
}

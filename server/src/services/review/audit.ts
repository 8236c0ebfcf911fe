// Our own check of a year's claims. It is not the tax office's risk model.
import {
  type AuditIssue,
  type AuditReport,
  type ClaimCategory,
  type Document,
  formatDate,
  formatMoney,
  merchantKeyOf,
  openConflicts,
  RETURN_LABELS,
  type Year,
} from "@tax-receipts/core";

const POINTS = { lowConfidence: 15, overBenchmark: 10, duplicate: 5 };
const MAX_LINKED_DOCUMENTS = 5;

type Benchmark = (category: ClaimCategory) => number;
type Finding = Pick<AuditIssue, "kind" | "severity" | "points" | "message">;

const issueOf = (finding: Finding, [documentId, ...relatedDocumentIds]: string[]): AuditIssue => ({
  ...finding,
  documentId: documentId ?? null,
  relatedDocumentIds,
});

const unscored = (kind: string, message: string, documentIds: string[]) =>
  issueOf({ kind, message, severity: "low", points: 0 }, documentIds);

const nameOf = (document: Document) => document.merchant ?? "A receipt";

function lowConfidenceClaims({ claims }: Year): AuditIssue[] {
  const message =
    "Claimed with low confidence. Note how it relates to your work, or reject it. Ordinary clothing and commuting stay low.";
  const finding: Finding = { kind: "low-confidence", severity: "high", points: POINTS.lowConfidence, message };
  return claims.flatMap(({ confidence, document }) =>
    confidence === "low" && document ? issueOf(finding, [document.id]) : [],
  );
}

function largeCategories({ totals, claims }: Year, benchmark: Benchmark): AuditIssue[] {
  return totals.flatMap(({ category, cents }) => {
    if (cents <= 2 * benchmark(category)) return [];
    const ofCategory = claims.filter((claim) => claim.category === category && !claim.forBusiness);
    ofCategory.sort((a, b) => b.deductibleCents - a.deductibleCents);
    const largest = [...new Set(ofCategory.flatMap(({ document }) => document?.id ?? []))];
    const { label, heading } = RETURN_LABELS[category];
    const message =
      `${label} ${heading}: ${formatMoney(cents)} is over twice our estimate of ${formatMoney(benchmark(category))} ` +
      "for your occupation. That can be right, so check the work use and evidence of the largest claims.";
    const finding: Finding = { kind: "over-benchmark", severity: "medium", points: POINTS.overBenchmark, message };
    return issueOf(finding, largest.slice(0, MAX_LINKED_DOCUMENTS));
  });
}

/** Without a date, equal totals may be one bill after another. */
function duplicates({ byId }: Year): AuditIssue[] {
  const groups = new Map<string, Set<Document>>();
  for (const { isAccepted, document } of byId.values()) {
    if (!isAccepted || !document?.docDate) continue;
    const key = [merchantKeyOf(document.merchant), document.docDate, document.totalCents].join(" ");
    groups.set(key, (groups.get(key) ?? new Set<Document>()).add(document));
  }
  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    if (!first?.docDate || group.size === 1) return [];
    const message =
      `${nameOf(first)}: ${formatMoney(first.totalCents ?? 0)} on ${formatDate(first.docDate)} is claimed ` +
      `${group.size} times. If it was one purchase, keep one claim and reject the rest.`;
    const finding: Finding = {
      kind: "duplicate",
      severity: "low",
      points: POINTS.duplicate * (group.size - 1),
      message,
    };
    return issueOf(
      finding,
      [...group].map(({ id }) => id),
    );
  });
}

/** All else that the year knows. It adds no points, since the score's formula is fixed. */
function otherFindings(year: Year, documents: readonly Document[], scored: AuditIssue[]): AuditIssue[] {
  const copies = scored.filter(({ kind }) => kind === "duplicate");
  const scoredIds = new Set(copies.flatMap((issue) => [issue.documentId, ...issue.relatedDocumentIds]));
  const known = year.issues.filter(
    ({ code, documentIds }) => code !== "duplicate" || !documentIds.every((id) => scoredIds.has(id)),
  );

  const idsOf = (matches: (document: Document) => boolean) =>
    documents.filter((document) => document.fy === year.fy && matches(document)).map(({ id }) => id);
  const isUnread = ({ status, deductions }: Document) => status !== "analysed" && deductions.length === 0;
  const lists = [
    unscored("to-review", "These still wait for your review.", year.toReview.documentIds),
    unscored("unread", "These have not been read yet, or could not be.", idsOf(isUnread)),
    unscored(
      "conflict",
      "Two of your devices disagree about these.",
      idsOf((one) => openConflicts(one).length > 0),
    ),
  ];
  return [
    ...known.map(({ code, message, documentIds }) => unscored(code, message, documentIds)),
    ...lists.filter(({ documentId }) => documentId),
  ];
}

export function scoreYear(
  year: Year,
  documents: readonly Document[],
  benchmark: Benchmark,
): Pick<AuditReport, "score" | "band" | "issues"> {
  const scored = [...lowConfidenceClaims(year), ...largeCategories(year, benchmark), ...duplicates(year)];
  const score = Math.min(
    100,
    scored.reduce((sum, { points }) => sum + points, 0),
  );
  const band = score <= 33 ? "low" : score <= 66 ? "medium" : "high";
  return { score, band, issues: [...scored, ...otherFindings(year, documents, scored)] };
}

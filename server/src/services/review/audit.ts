// Our own check of a year's claims. It is not the tax office's risk model.
import {
  type AuditIssue,
  type AuditReport,
  type ClaimCategory,
  claimsIn,
  type Document,
  formatDate,
  formatMoney,
  merchantKeyOf,
  RETURN_LABELS,
  sumCents,
  totalsByCategory,
} from "@tax-receipts/core";

const POINTS = { lowConfidence: 15, overBenchmark: 10, duplicate: 5 };
const MAX_LINKED_DOCUMENTS = 5;

type Finding = AuditIssue & { points: number };

const nameOf = (document: Document) => document.merchant ?? "A receipt";

function lowConfidenceClaims(documents: Document[], fy: number): Finding[] {
  return documents.flatMap((document) =>
    claimsIn(document, fy)
      .filter((claim) => claim.confidence === "low")
      .map((claim) => ({
        points: POINTS.lowConfidence,
        severity: "high" as const,
        documentId: document.id,
        relatedDocumentIds: [],
        message:
          `${nameOf(document)}: ${formatMoney(claim.deductibleCents)} is claimed with low confidence. ` +
          "Check that you can show how it relates to your work, or reject it.",
      })),
  );
}

function largeCategories(documents: Document[], fy: number, benchmark: (category: ClaimCategory) => number): Finding[] {
  const totals = totalsByCategory(documents.flatMap((document) => claimsIn(document, fy)));
  return totals.flatMap(({ category, cents }) => {
    if (cents <= 2 * benchmark(category)) return [];
    const [largest, ...others] = documents
      .map((document) => {
        const claims = claimsIn(document, fy).filter((claim) => claim.category === category);
        return { id: document.id, claimed: sumCents(claims.map((claim) => claim.deductibleCents)) };
      })
      .filter(({ claimed }) => claimed > 0)
      .sort((a, b) => b.claimed - a.claimed)
      .slice(0, MAX_LINKED_DOCUMENTS)
      .map(({ id }) => id);
    const { label, heading } = RETURN_LABELS[category];
    const message =
      `${label} ${heading}: ${formatMoney(cents)} is over twice our estimate of ${formatMoney(benchmark(category))} ` +
      "for your occupation. That can be right, so check the work use and evidence of the largest claims.";
    const finding = { points: POINTS.overBenchmark, severity: "medium" as const, relatedDocumentIds: others, message };
    return largest ? { ...finding, documentId: largest } : [];
  });
}

function duplicates(documents: Document[]): Finding[] {
  const groups = new Map<string, Document[]>();
  for (const document of documents) {
    const key = [merchantKeyOf(document.merchant), document.docDate, document.totalCents].join(" ");
    // With neither a merchant nor a date, an equal total says nothing.
    if (document.merchant || document.docDate) groups.set(key, [...(groups.get(key) ?? []), document]);
  }
  return [...groups.values()].flatMap(([first, ...copies]) => {
    if (!first || copies.length === 0) return [];
    const when = first.docDate ? ` on ${formatDate(first.docDate)}` : "";
    return {
      points: POINTS.duplicate * copies.length,
      severity: "low" as const,
      documentId: first.id,
      relatedDocumentIds: copies.map((copy) => copy.id),
      message:
        `${nameOf(first)}: ${formatMoney(first.totalCents ?? 0)}${when} is claimed ${copies.length + 1} times. ` +
        "If it was one purchase, keep one claim and reject the rest.",
    };
  });
}

/** `documents` are those with an accepted deduction in the year. */
export function scoreClaims(
  documents: Document[],
  fy: number,
  benchmark: (category: ClaimCategory) => number,
): Pick<AuditReport, "score" | "band" | "issues"> {
  const findings = [
    ...lowConfidenceClaims(documents, fy),
    ...largeCategories(documents, fy, benchmark),
    ...duplicates(documents),
  ];
  const score = Math.min(
    100,
    findings.reduce((sum, { points }) => sum + points, 0),
  );
  const band = score <= 33 ? "low" : score <= 66 ? "medium" : "high";
  return { score, band, issues: findings.map(({ points, ...issue }) => issue) };
}

// Our own check of a year's claims. It is not the tax office's risk model.
import {
  type AuditIssue,
  type AuditReport,
  type ClaimCategory,
  type Document,
  formatDate,
  formatMoney,
  merchantKeyOf,
  RETURN_LABELS,
  type Year,
} from "@tax-receipts/core";

const POINTS = { lowConfidence: 15, overBenchmark: 10, duplicate: 5 };
const MAX_LINKED_DOCUMENTS = 5;

type Finding = AuditIssue & { points: number };

const nameOf = (document: Document) => document.merchant ?? "A receipt";

function lowConfidenceClaims({ claims }: Year): Finding[] {
  return claims.flatMap(({ confidence, document, deductibleCents }) => {
    if (confidence !== "low" || !document) return [];
    const message =
      `${nameOf(document)}: ${formatMoney(deductibleCents)} is claimed with low confidence. ` +
      "Check that you can show how it relates to your work, or reject it.";
    const finding = { points: POINTS.lowConfidence, severity: "high" as const, relatedDocumentIds: [], message };
    return { ...finding, documentId: document.id };
  });
}

function largeCategories({ totals, claims }: Year, benchmark: (category: ClaimCategory) => number): Finding[] {
  return totals.flatMap(({ category, cents }) => {
    if (cents <= 2 * benchmark(category)) return [];
    const dearestFirst = claims.filter((claim) => claim.category === category).sort((a, b) => b.deductibleCents - a.deductibleCents);
    const [largest, ...others] = [...new Set(dearestFirst.flatMap(({ document }) => document?.id ?? []))].slice(0, MAX_LINKED_DOCUMENTS);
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

export function scoreClaims(
  year: Year,
  benchmark: (category: ClaimCategory) => number,
): Pick<AuditReport, "score" | "band" | "issues"> {
  const accepted = new Set([...year.byId.values()].flatMap(({ isAccepted, document }) => (isAccepted && document) || []));
  const findings = [...lowConfidenceClaims(year), ...largeCategories(year, benchmark), ...duplicates([...accepted])];
  const score = Math.min(
    100,
    findings.reduce((sum, { points }) => sum + points, 0),
  );
  const band = score <= 33 ? "low" : score <= 66 ? "medium" : "high";
  return { score, band, issues: findings.map(({ points, ...issue }) => issue) };
}

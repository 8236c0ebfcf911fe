import { sumCents } from "../money";
import { CLAIM_CATEGORIES, type ClaimCategory, type Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import type { ClaimRow } from "../schemas/review";
import { isDepreciated } from "./depreciation";

export const DISCLAIMER = "General information, not tax advice. We are not a registered tax agent.";

/** Where each category goes in the return. */
export const RETURN_LABELS: Record<ClaimCategory, { label: string; heading: string }> = {
  D1: { label: "D1", heading: "Work-related car expenses" },
  D2: { label: "D2", heading: "Work-related travel expenses" },
  D3: { label: "D3", heading: "Work-related clothing, laundry and dry-cleaning expenses" },
  D4: { label: "D4", heading: "Work-related self-education expenses" },
  D5: { label: "D5", heading: "Other work-related expenses" },
  gifts: { label: "D9", heading: "Gifts or donations" },
  D10: { label: "D10", heading: "Cost of managing tax affairs" },
  D15: { label: "D15", heading: "Other deductions: income protection" },
};

export type Claim = Deduction & { category: ClaimCategory };

/** Only these count toward any total. */
export const isClaim = (deduction: Deduction): deduction is Claim =>
  deduction.userDecision === "accepted" && deduction.category !== "none";

export const claimsIn = (document: Document, fy: number) =>
  document.deleted ? [] : document.deductions.filter(isClaim).filter((claim) => claim.fy === fy);

export interface CategoryTotal {
  category: ClaimCategory;
  cents: number;
  count: number;
}

/** In the return's order, leaving out categories with no claim. Takes claims or report rows. */
export function totalsByCategory(claims: Pick<Claim, "category" | "deductibleCents">[]): CategoryTotal[] {
  return CLAIM_CATEGORIES.flatMap((category) => {
    const amounts = claims.filter((claim) => claim.category === category).map((claim) => claim.deductibleCents);
    return amounts.length ? { category, cents: sumCents(amounts), count: amounts.length } : [];
  });
}

/** Work expenses (D1 to D5), split into what the standard deduction replaces and what is claimed on top of it. */
export function workExpenses(claims: Claim[]): { coveredCents: number; onTopCents: number } {
  const work = claims.filter(({ category }) => category !== "gifts" && category !== "D10");
  const sum = (onTop: boolean) =>
    sumCents(work.filter((claim) => claim.onTopOfStandard === onTop).map((claim) => claim.deductibleCents));
  return { coveredCents: sum(false), onTopCents: sum(true) };
}

/** A year's claims as the rows of every export, by return label and then by date, with undated ones last. */
export function claimRows(documents: Document[], fy: number): ClaimRow[] {
  const rows = documents.flatMap((document) =>
    claimsIn(document, fy).map((claim) => ({
      documentId: document.id,
      category: claim.category,
      date: document.docDate,
      merchant: document.merchant ?? "",
      abn: document.abn,
      description: claim.label,
      totalCents: document.totalCents,
      baseCents: claim.baseCents,
      depreciated: isDepreciated(claim),
      workUsePct: claim.workUsePct,
      deductibleCents: claim.deductibleCents,
    })),
  );
  const order = (row: ClaimRow) => `${CLAIM_CATEGORIES.indexOf(row.category)} ${row.date ?? "~"} ${row.documentId}`;
  return rows.sort((a, b) => (order(a) < order(b) ? -1 : order(a) > order(b) ? 1 : 0));
}

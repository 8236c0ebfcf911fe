import { sumCents } from "../money";
import { CLAIM_CATEGORIES, type ClaimCategory } from "../schemas/deduction";
import type { CategoryTotal, Claim } from "./types";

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

/** In the return's order, leaving out categories with no claim. Takes claims or report rows. */
export function totalsByCategory(claims: Pick<Claim, "category" | "deductibleCents">[]): CategoryTotal[] {
  return CLAIM_CATEGORIES.flatMap((category) => {
    const amounts = claims.filter((claim) => claim.category === category).map((claim) => claim.deductibleCents);
    return amounts.length ? { category, cents: sumCents(amounts), count: amounts.length } : [];
  });
}

import type { ClaimRow } from "../schemas/report";
import type { Year } from "../year/types";

/** What a year lodges at its labels, as plain rows for callers of the API. */
export const claimRows = ({ claims }: Year): ClaimRow[] =>
  claims
    .filter((claim) => !claim.forBusiness)
    .map(({ document, category, date, label, baseCents, assets, workUsePct, deductibleCents }) => ({
      documentId: document?.id ?? null,
      category,
      date,
      merchant: document?.merchant ?? "",
      abn: document?.abn ?? null,
      description: label,
      totalCents: document?.totalCents ?? null,
      baseCents,
      depreciated: assets.length > 0,
      workUsePct,
      deductibleCents,
    }));

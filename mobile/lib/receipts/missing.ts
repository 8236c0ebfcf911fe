import type { Document, OftenMissed } from "@tax-receipts/core";

/** What this occupation often claims and none of the year's receipts shows. */
export function stillMissing(oftenMissed: OftenMissed[], documents: Document[], fy: number): OftenMissed[] {
  const bought = new Set(
    documents.flatMap(({ deductions }) =>
      deductions.flatMap((deduction) => (deduction.fy === fy ? deduction.itemKinds : [])),
    ),
  );
  return oftenMissed.filter(({ itemKinds }) => !itemKinds.some((kind) => bought.has(kind)));
}

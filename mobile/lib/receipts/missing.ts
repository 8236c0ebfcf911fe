import type { Books, OftenMissed } from "@tax-receipts/core";
import { diaryEntries } from "../records/diary";

/** What this occupation often claims and none of the year's receipts or records shows. */
export function stillMissing(oftenMissed: OftenMissed[], { documents, records }: Books, fy: number): OftenMissed[] {
  const bought = new Set(
    documents.flatMap(({ deductions }) =>
      deductions.flatMap((deduction) => (deduction.fy === fy ? deduction.itemKinds : [])),
    ),
  );
  const isRecorded = ({ record }: OftenMissed) => record && diaryEntries(records, record, fy).length > 0;
  return oftenMissed.filter((tip) => !tip.itemKinds.some((kind) => bought.has(kind)) && !isRecorded(tip));
}

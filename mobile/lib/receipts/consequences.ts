// What to ask before an edit that would cost the user a claim, or the sight of their receipt.
import {
  CORRECTION_DAYS,
  type Document,
  type DocumentEdit,
  editDocument,
  formatMoney,
  fyLabel,
  isClaim,
  isPossibleGst,
  sumCents,
} from "@tax-receipts/core";
import { t } from "@/lib/i18n";

const countedClaims = ({ deductions }: Document) => deductions.filter((one) => isClaim(one) && one.deductibleCents > 0);

/** One sentence for each consequence. `isOpen` says which years this user may see. */
export function consequencesOf(document: Document, edit: DocumentEdit, isOpen: (fy: number) => boolean): string[] {
  const edited = editDocument(document, edit);
  const warnings: string[] = [];

  const kept = new Set(countedClaims(edited).map(({ id }) => id));
  const lost = countedClaims(document).filter(({ id }) => !kept.has(id));
  if (lost.length) {
    const amount = formatMoney(sumCents(lost.map((claim) => claim.deductibleCents)));
    warnings.push(t("deductions.consequence.lost", { amount }));
  }
  if (isOpen(document.fy) && !isOpen(edited.fy)) {
    warnings.push(t("deductions.consequence.locked", { year: fyLabel(edited.fy), days: CORRECTION_DAYS }));
  }
  const { gstCents, totalCents } = edited;
  const touchesGst = "gstCents" in edit || "totalCents" in edit;
  if (touchesGst && gstCents && totalCents !== null && !isPossibleGst(gstCents, totalCents)) {
    warnings.push(t("deductions.consequence.gst", { gst: formatMoney(gstCents), total: formatMoney(totalCents) }));
  }
  return warnings;
}

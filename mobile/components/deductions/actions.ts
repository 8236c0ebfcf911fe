import { type Deduction, type DeductionEdit, type Document } from "@tax-receipts/core";
import { confirm } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { copiesOf, hasClaim } from "@/lib/receipts/standing";
import { editDeduction, getDocuments } from "@/lib/store/documents";

export interface DeductionProps {
  document: Document;
  deduction: Deduction;
}

/** Asks before the first claim on a receipt whose copy is already claimed. */
export async function mayClaim(document: Document): Promise<boolean> {
  if (hasClaim(document) || !copiesOf(document, getDocuments()).some(hasClaim)) return true;
  return confirm({
    title: t("deductions.duplicate.title"),
    message: t("deductions.duplicate.message"),
    confirmLabel: t("deductions.duplicate.confirm"),
  });
}

export function useDeductionChange({ document, deduction }: DeductionProps) {
  const [change] = useAction(async (edit: DeductionEdit) => {
    if (edit.userDecision === "accepted" && !(await mayClaim(document))) return;
    await editDeduction(document.id, deduction.id, edit);
  });
  return change;
}

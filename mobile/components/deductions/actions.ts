import { type Deduction, type DeductionEdit, deductionRefusal, type Document, hasClaim } from "@tax-receipts/core";
import { confirm, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { copiesOf } from "@/lib/receipts/standing";
import { addDeduction, editDeduction, editDocument, getDocuments } from "@/lib/store/documents";

export interface DeductionProps {
  document: Document;
  deduction: Deduction;
}

/** Of two copies, the mark goes on the later, which points at the other. A receipt beside a statement takes it itself. */
export const markSecondPurchase = (document: Document, other: Document) =>
  editDocument(other.duplicateOf === document.id ? other.id : document.id, { isSecondPurchase: true });

/** Asks before the first claim on a receipt whose copy is already claimed. */
export async function mayClaim(document: Document): Promise<boolean> {
  const claimed = hasClaim(document) ? undefined : copiesOf(document, getDocuments()).find(hasClaim);
  if (!claimed) return true;
  const isSecond = await confirm({
    title: t("deductions.duplicate.title"),
    message: t("deductions.duplicate.message"),
    confirmLabel: t("deductions.duplicate.confirm"),
  });
  if (isSecond) await markSecondPurchase(document, claimed);
  return isSecond;
}

/** A later year that only identical items bring is not stored until the user has a say in it. */
async function store({ document, deduction }: DeductionProps) {
  const stored = getDocuments().find(({ id }) => id === document.id);
  if (deduction.carried && !stored?.deductions.some(({ id }) => id === deduction.id)) await addDeduction(deduction);
}

export function useDeductionChange({ document, deduction }: DeductionProps) {
  const [change] = useAction(async (edit: DeductionEdit) => {
    const refusal = deductionRefusal(document, edit);
    if (refusal) return toast.error(refusal);
    if (edit.userDecision === "accepted" && !(await mayClaim(document))) return;
    await store({ document, deduction });
    await editDeduction(document.id, deduction.id, edit);
  });
  return change;
}

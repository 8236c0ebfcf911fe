import type { Category } from "@tax-receipts/core";
import { PickerSheet } from "@/components/ui";
import { t } from "@/lib/i18n";
import { type DeductionProps, useDeductionChange } from "./actions";
import { CATEGORY_OPTIONS } from "./categories";

export function CategoryPicker({ onClose, ...props }: DeductionProps & { onClose: () => void }) {
  const change = useDeductionChange(props);
  const current = props.deduction.category;
  // Something called private has yet to be accepted as a claim.
  const pick = (category: Category) =>
    category !== current && change(current === "none" ? { category, userDecision: "pending" } : { category });
  return (
    <PickerSheet
      title={t("deductions.category")}
      options={CATEGORY_OPTIONS}
      value={current}
      onPick={pick}
      onClose={onClose}
    />
  );
}

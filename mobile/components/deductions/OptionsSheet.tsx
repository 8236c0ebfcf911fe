import { type Claim, fyLabel, fyOf, isOverInstantLimit, sydneyDate } from "@tax-receipts/core";
import { useState } from "react";
import { Button, Checkbox, Chips, Labelled, Sheet } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { type DeductionProps, useDeductionChange } from "./actions";
import { EquipmentSheet } from "./EquipmentSheet";

/** The choices that few claims need: its year, and whether it is equipment. */
export function OptionsSheet({ claim, onClose, ...props }: DeductionProps & { claim: Claim; onClose: () => void }) {
  const { document, deduction } = props;
  const change = useDeductionChange(props);
  const { isOpen } = useYear();
  const [editsEquipment, setEditsEquipment] = useState(false);
  if (editsEquipment) return <EquipmentSheet {...props} onClose={onClose} />;

  const isChoosable = (fy: number) => isOpen(fy) && fy <= fyOf(sydneyDate());
  const nearby = [document.fy - 1, document.fy, document.fy + 1].filter(isChoosable);
  const years = [...new Set([...nearby, deduction.fy])].sort((a, b) => a - b);
  const mayBeEquipment = deduction.category !== "gifts" && deduction.category !== "D15";
  const isCheapEquipment = deduction.equipment && !isOverInstantLimit(deduction.costCents);
  return (
    <Sheet title={t("deductions.options.title")} onClose={onClose}>
      {!deduction.carried && (
        <Labelled label={t("deductions.options.year")} hint={t("deductions.options.yearHint")}>
          <Chips
            label={t("deductions.options.year")}
            options={years.map((value) => ({ value, label: fyLabel(value) }))}
            value={deduction.fy}
            onChange={(fy) => change({ chosenFy: fy === document.fy ? null : fy })}
          />
        </Labelled>
      )}
      {mayBeEquipment && (isCheapEquipment || deduction.inSet !== null) && (
        <Checkbox
          label={t("deductions.options.inSet")}
          checked={deduction.inSet === true}
          onChange={(inSet) => change({ inSet })}
        />
      )}
      {mayBeEquipment && !claim.assets.length && (
        <Button
          label={t(deduction.equipment ? "deductions.asset.edit" : "deductions.asset.isEquipment")}
          variant="secondary"
          onPress={() => setEditsEquipment(true)}
        />
      )}
      <Button label={t("deductions.options.done")} onPress={onClose} />
    </Sheet>
  );
}

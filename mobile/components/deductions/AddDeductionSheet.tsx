import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Category,
  categorySchema,
  deductionSchema,
  type Document,
  formatMoney,
  parseAmount,
} from "@tax-receipts/core";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Button, Checkbox, FormField, Select, Sheet } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { ASSUMED_EQUIPMENT, couldBeAsset } from "@/lib/receipts/equipment";
import { basisForAmount, unclaimedCents } from "@/lib/receipts/lines";
import { amountText, typedAmount } from "@/lib/receipts/typed";
import { addDeduction } from "@/lib/store/documents";
import { mayClaim } from "./actions";
import { CATEGORY_OPTIONS } from "./categories";
import { typedWorkUse } from "./WorkUse";

const formSchema = (mostCents: number) =>
  z.object({
    category: categorySchema,
    label: deductionSchema.shape.label,
    costCents: typedAmount
      .refine((cents) => cents > 0, t("deductions.add.tooLittle"))
      .refine((cents) => cents <= mostCents, t("deductions.add.tooMuch", { amount: formatMoney(mostCents) })),
    workUsePct: typedWorkUse,
  });

export function AddDeductionSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const mostCents = unclaimedCents(document);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema(mostCents)),
    defaultValues: { category: "D5" as Category, label: "", costCents: amountText(mostCents), workUsePct: "100" },
  });
  const category = useController({ control, name: "category" }).field;
  const costCents = parseAmount(useWatch({ control, name: "costCents" })) ?? 0;
  const asksEquipment = couldBeAsset({ category: category.value, costCents });
  const [isEquipment, setIsEquipment] = useState(false);

  const [add, adding] = useAction(
    handleSubmit(async (values) => {
      if (!(await mayClaim(document))) return;
      const basis = basisForAmount(document, values.costCents);
      const equipment = asksEquipment && isEquipment ? ASSUMED_EQUIPMENT : null;
      await addDeduction({ ...values, basis, equipment, documentId: document.id, userDecision: "accepted" });
      onClose();
    }),
  );
  return (
    <Sheet title={t("deductions.add.title")} onClose={onClose}>
      <FormField control={control} name="label" label={t("deductions.add.what")} />
      <Select
        label={t("deductions.category")}
        options={CATEGORY_OPTIONS.filter(({ value }) => value !== "none")}
        value={category.value}
        onChange={category.onChange}
      />
      <FormField
        control={control}
        name="costCents"
        label={t("deductions.add.amount")}
        hint={t("deductions.add.amountHint", { amount: formatMoney(mostCents) })}
        inputMode="decimal"
      />
      {asksEquipment && (
        <Checkbox label={t("deductions.add.equipment")} checked={isEquipment} onChange={setIsEquipment} />
      )}
      <FormField control={control} name="workUsePct" label={t("deductions.shareField")} inputMode="numeric" />
      <Button label={t("deductions.add.confirm")} busy={adding} onPress={add} />
    </Sheet>
  );
}

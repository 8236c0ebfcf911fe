import { zodResolver } from "@hookform/resolvers/zod";
import {
  ASSUMED_EQUIPMENT,
  type Basis,
  type Category,
  categorySchema,
  deductionSchema,
  type Document,
  formatMoney,
  isOverInstantLimit,
  isUsersOwn,
  type LineItem,
  linesBasis,
  parseAmount,
  typeableCents,
  unclaimedLines,
} from "@tax-receipts/core";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Button, Checkbox, FormField, Labelled, Select, Sheet } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { amountText, typedAmount } from "@/lib/receipts/typed";
import { addDeduction } from "@/lib/store/documents";
import { mayClaim } from "./actions";
import { CATEGORY_OPTIONS } from "./categories";
import { typedWorkUse } from "./WorkUse";

/** `mostCents` is null when lines are picked in place of an amount. */
const formSchema = (mostCents: number | null) =>
  z.object({
    category: categorySchema,
    label: deductionSchema.shape.label,
    costCents:
      mostCents === null
        ? z.string().transform(() => 0)
        : typedAmount
            .refine((cents) => cents > 0, t("deductions.add.tooLittle"))
            .refine((cents) => cents <= mostCents, t("deductions.add.tooMuch", { amount: formatMoney(mostCents) })),
    workUsePct: typedWorkUse,
  });

/** A claim on the whole receipt follows its total. Beside earlier decisions, only a fixed amount is sure to be met. */
const basisForAmount = (document: Document, cents: number): Basis =>
  cents === document.totalCents && !document.deductions.some(isUsersOwn)
    ? { kind: "remainder" }
    : { kind: "amount", cents };

export function AddDeductionSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const lines = unclaimedLines(document);
  const mostCents = typeableCents(document);
  const [picked, setPicked] = useState<LineItem[]>([]);
  const [typesAmount, setTypesAmount] = useState(lines.length === 0);
  const [isEquipment, setIsEquipment] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema(typesAmount ? mostCents : null)),
    defaultValues: { category: "D5" as Category, label: "", costCents: amountText(mostCents), workUsePct: "100" },
  });
  const category = useController({ control, name: "category" }).field;
  const typedCents = parseAmount(useWatch({ control, name: "costCents" })) ?? 0;
  const asksEquipment = typesAmount && isOverInstantLimit(typedCents) && ["D4", "D5"].includes(category.value);

  const [add, adding] = useAction(
    handleSubmit(async ({ costCents, label, ...choices }) => {
      if (!(await mayClaim(document))) return;
      const covers = typesAmount
        ? { label, basis: basisForAmount(document, costCents) }
        : { basis: linesBasis(picked) };
      const treated = asksEquipment && { equipment: isEquipment ? ASSUMED_EQUIPMENT : null, equipmentByUser: true };
      await addDeduction({ ...choices, ...covers, ...treated, documentId: document.id, userDecision: "accepted" });
      onClose();
    }),
  );
  const pick = (line: LineItem, isPicked: boolean) =>
    setPicked(isPicked ? [...picked, line] : picked.filter(({ id }) => id !== line.id));

  return (
    <Sheet title={t("deductions.add.title")} onClose={onClose}>
      {typesAmount ? (
        <>
          <FormField control={control} name="label" label={t("deductions.add.what")} />
          <FormField
            control={control}
            name="costCents"
            label={t("deductions.add.amount")}
            hint={t("deductions.add.amountHint", { amount: formatMoney(mostCents) })}
            inputMode="decimal"
          />
        </>
      ) : (
        <Labelled label={t("deductions.add.lines")}>
          {lines.map((line) => (
            <Checkbox
              key={line.id}
              label={`${line.description} ${formatMoney(line.amountCents, document.foreign?.currency)}`}
              checked={picked.some(({ id }) => id === line.id)}
              onChange={(isPicked) => pick(line, isPicked)}
            />
          ))}
          {mostCents > 0 && (
            <Button label={t("deductions.add.notListed")} variant="link" onPress={() => setTypesAmount(true)} />
          )}
        </Labelled>
      )}
      <Select
        label={t("deductions.category")}
        options={CATEGORY_OPTIONS.filter(({ value }) => value !== "none")}
        value={category.value}
        onChange={category.onChange}
      />
      {asksEquipment && (
        <Checkbox label={t("deductions.add.equipment")} checked={isEquipment} onChange={setIsEquipment} />
      )}
      <FormField control={control} name="workUsePct" label={t("deductions.shareField")} inputMode="numeric" />
      <Button
        label={t("deductions.add.confirm")}
        disabled={!typesAmount && !picked.length}
        busy={adding}
        onPress={add}
      />
    </Sheet>
  );
}

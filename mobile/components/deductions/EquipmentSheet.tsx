import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Asset,
  ASSUMED_EQUIPMENT,
  centsSchema,
  deductionRefusal,
  equipmentSchema,
  formatMoney,
  pastDateSchema,
} from "@tax-receipts/core";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Button, FormCheckbox, FormChips, FormDate, FormField, Sheet, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { amountText, typedAmount, typedNumber } from "@/lib/receipts/typed";
import { type DeductionProps, useDeductionChange } from "./actions";
import { Schedule } from "./Schedule";

export const METHODS = (["diminishing", "prime"] as const).map((value) => ({
  value,
  label: t(`deductions.asset.${value}`),
}));

const typedLife = typedNumber.pipe(equipmentSchema.shape.lifeYears);
const common = {
  lifeYears: typedLife,
  quantity: typedNumber.pipe(equipmentSchema.shape.quantity),
  method: equipmentSchema.shape.method.unwrap(),
};
const formSchema = z.discriminatedUnion("isSold", [
  z.object({ ...common, isSold: z.literal(false), date: z.string(), proceedsCents: z.string() }),
  z.object({ ...common, isSold: z.literal(true), date: pastDateSchema, proceedsCents: typedAmount.pipe(centsSchema) }),
]);

interface Props extends DeductionProps {
  /** Missing while it is claimed at once. */
  asset?: Asset;
  onClose: () => void;
}

/** Makes a deduction equipment, or changes how it is depreciated. The schedule follows what is typed. */
export function EquipmentSheet({ asset, onClose, ...props }: Props) {
  const { document, deduction } = props;
  const change = useDeductionChange(props);
  const equipment = deduction.equipment ?? ASSUMED_EQUIPMENT;
  const startingLife = asset?.lifeYears ?? equipment.lifeYears;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      lifeYears: String(startingLife),
      quantity: String(equipment.quantity),
      method: equipment.method ?? "diminishing",
      isSold: deduction.sold !== null,
      date: deduction.sold?.date ?? "",
      proceedsCents: amountText(deduction.sold?.proceedsCents ?? 0),
    },
  });
  const [life, method, isSold] = useWatch({ control, name: ["lifeYears", "method", "isSold"] });

  const save = handleSubmit(({ lifeYears, quantity, method, ...sale }) => {
    const sold = sale.isSold ? { date: sale.date, proceedsCents: sale.proceedsCents } : null;
    const refusal = deductionRefusal(document, { sold });
    if (refusal) return setError("date", { message: refusal });
    onClose();
    const lifeAssumed = equipment.lifeAssumed && lifeYears === startingLife;
    void change({ equipment: { lifeYears, lifeAssumed, quantity, method }, sold });
  });
  function claimAtOnce() {
    onClose();
    void change({ equipment: null, sold: null });
  }

  return (
    <Sheet title={t("deductions.asset.title")} onClose={onClose}>
      <Text variant="small" color="muted">
        {t("deductions.asset.rule", { cost: formatMoney(asset?.costCents ?? deduction.costCents) })}
      </Text>
      <FormField
        control={control}
        name="lifeYears"
        label={t("deductions.asset.life")}
        hint={equipment.lifeAssumed ? t("deductions.asset.lifeAssumed") : undefined}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="quantity"
        label={t("deductions.asset.quantity")}
        hint={t("deductions.asset.quantityHint")}
        inputMode="numeric"
      />
      <FormChips
        control={control}
        name="method"
        label={t("deductions.asset.method")}
        hint={t("deductions.asset.methodHint")}
        options={METHODS}
      />
      {asset && (
        <Schedule {...props} asset={{ ...asset, method, lifeYears: typedLife.safeParse(life).data ?? startingLife }} />
      )}
      <FormCheckbox control={control} name="isSold" label={t("deductions.asset.isSold")} />
      {isSold && (
        <>
          <FormDate control={control} name="date" label={t("deductions.asset.soldOn")} />
          <FormField
            control={control}
            name="proceedsCents"
            label={t("deductions.asset.proceeds")}
            hint={t("deductions.asset.proceedsHint")}
            inputMode="decimal"
          />
        </>
      )}
      <Button label={t("common.save")} onPress={save} />
      {deduction.equipment && (
        <Button label={t("deductions.asset.notEquipment")} variant="link" onPress={claimAtOnce} />
      )}
    </Sheet>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import {
  assetSchema,
  type CalendarDate,
  formatDate,
  fyStart,
  type RecordOf,
  recordsOfKind,
  vehicleLifeYears,
} from "@tax-receipts/core";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { METHODS } from "@/components/deductions/EquipmentSheet";
import { typedWorkUse } from "@/components/deductions/WorkUse";
import { Banner, FormCheckbox, FormChips, FormDate, FormField } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { amountText, blankAsNull, typedAmount, typedNumber } from "@/lib/receipts/typed";
import { numberText, typedDay } from "@/lib/records/typed";
import { useRecords } from "@/lib/store/records";
import { annotationFields, BusinessField, NoteField, useStartsForBusiness, whenTicked } from "./fields";
import { RecordForm } from "./RecordForm";

const rules = assetSchema.shape;
const amount = typedAmount.pipe(rules.costCents);

const fieldsSchema = z.object({
  name: rules.name,
  costCents: amount,
  lifeYears: typedNumber.pipe(rules.lifeYears),
  method: rules.method,
  vehicleId: z.string().nullable(),
  workUsePct: blankAsNull.pipe(typedWorkUse.nullable()),
  sold: whenTicked(z.object({ date: typedDay, proceedsCents: amount })),
  ...annotationFields,
});

/** A purchase of the year in view needs its receipt. A date that was already saved may stay. */
const formSchema = (fy: number, savedDate?: CalendarDate) =>
  fieldsSchema.extend({
    firstUsed: typedDay.refine(
      (date) => date === savedDate || date < fyStart(fy),
      t("records.asset.needsReceipt", { date: formatDate(fyStart(fy)) }),
    ),
  });

/** Equipment from an earlier year. `ofVehicleId` starts a new one as that vehicle's purchase. */
export function AssetForm({ asset, ofVehicleId }: { asset?: RecordOf<"asset">; ofVehicleId?: string }) {
  const { fy } = useYear();
  const vehicles = recordsOfKind(useRecords(), "vehicle");
  const vehicle = vehicles.find(({ id }) => id === ofVehicleId);
  const startsForBusiness = useStartsForBusiness();
  const form = useForm({
    resolver: zodResolver(formSchema(fy, asset?.firstUsed)),
    defaultValues: {
      name: (asset ?? vehicle)?.name ?? "",
      firstUsed: asset?.firstUsed ?? "",
      costCents: amountText(asset?.costCents ?? null),
      lifeYears: numberText(asset?.lifeYears ?? (vehicle && vehicleLifeYears[vehicle.isCar ? "car" : "ute"])),
      method: asset?.method ?? "diminishing",
      vehicleId: asset?.vehicleId ?? vehicle?.id ?? null,
      workUsePct: numberText(asset?.workUsePct),
      sold: {
        isTicked: Boolean(asset?.sold),
        date: asset?.sold?.date ?? "",
        proceedsCents: amountText(asset?.sold?.proceedsCents ?? 0),
      },
      note: asset?.note ?? "",
      forBusiness: asset ? (asset.forBusiness ?? false) : startsForBusiness,
    },
  });
  const { control, setValue } = form;
  const [vehicleId, sold] = useWatch({ control, name: ["vehicleId", "sold"] });
  // A vehicle has its own share, and a hidden field must neither count nor hold up the save.
  useEffect(() => {
    if (vehicleId) setValue("workUsePct", "", { shouldValidate: true });
  }, [vehicleId, setValue]);
  return (
    <RecordForm
      title={t(asset ? "records.asset.edit" : "records.asset.add")}
      form={form}
      record={asset}
      toRecords={(values) => [{ ...values, kind: "asset" }]}
      lastDate={sold.isTicked ? sold.date : undefined}
    >
      {!asset && <Banner text={t("records.asset.rule")} />}
      <FormField control={control} name="name" label={t("records.asset.name")} />
      <FormDate control={control} name="firstUsed" label={t("records.asset.firstUsed")} />
      <FormField control={control} name="costCents" label={t("records.asset.cost")} inputMode="decimal" />
      <FormField
        control={control}
        name="lifeYears"
        label={t("deductions.asset.life")}
        hint={t("records.asset.lifeHint")}
        inputMode="decimal"
      />
      <FormChips
        control={control}
        name="method"
        label={t("deductions.asset.method")}
        hint={t("deductions.asset.methodHint")}
        options={METHODS}
      />
      {vehicles.length > 0 && (
        <FormChips
          control={control}
          name="vehicleId"
          label={t("records.asset.isVehicle")}
          options={[
            { value: null, label: t("records.asset.noVehicle") },
            ...vehicles.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {!vehicleId && (
        <FormField control={control} name="workUsePct" label={t("deductions.shareField")} inputMode="numeric" />
      )}
      <FormCheckbox control={control} name="sold.isTicked" label={t("deductions.asset.isSold")} />
      {sold.isTicked && (
        <>
          <FormDate control={control} name="sold.date" label={t("deductions.asset.soldOn")} />
          <FormField
            control={control}
            name="sold.proceedsCents"
            label={t("deductions.asset.proceeds")}
            hint={t("deductions.asset.proceedsHint")}
            inputMode="decimal"
          />
        </>
      )}
      <BusinessField />
      <NoteField />
    </RecordForm>
  );
}

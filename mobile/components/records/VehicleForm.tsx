import { zodResolver } from "@hookform/resolvers/zod";
import {
  choicesFor,
  fyName,
  localDate,
  logbookSchema,
  logbookStanding,
  type RecordFields,
  recordsOfKind,
  type Vehicle,
  vehicleSchema,
} from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, useFormContext, useWatch } from "react-hook-form";
import { z } from "zod";
import { typedWorkUse } from "@/components/deductions/WorkUse";
import { Banner, Button, FormCheckbox, FormChips, FormDate, FormField, Text } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { blankAsNull } from "@/lib/receipts/typed";
import { numberText, typedDay, typedKm } from "@/lib/records/typed";
import { useRecords } from "@/lib/store/records";
import { usePricedYear } from "@/lib/store/year";
import { depreciatedIn } from "./EquipmentList";
import { NoteField, typedNote, whenTicked } from "./fields";
import { RecordForm } from "./RecordForm";

const TYPES = [
  { value: true, label: t("records.vehicle.car") },
  { value: false, label: t("records.vehicle.other") },
];

const share = blankAsNull.pipe(typedWorkUse.nullable());
const reading = typedKm.pipe(logbookSchema.shape.odometerStart);

const formSchema = z.object({
  name: vehicleSchema.shape.name,
  isCar: z.boolean(),
  workUsePct: share,
  yearShare: share,
  logbook: whenTicked(
    z.object({
      from: typedDay,
      odometerStart: reading,
      end: whenTicked(z.object({ to: typedDay, odometerEnd: reading })),
    }),
  ),
  note: typedNote,
});

function toVehicle({ name, isCar, workUsePct, note, logbook: typed }: z.output<typeof formSchema>) {
  const logbook = typed && { from: typed.from, odometerStart: typed.odometerStart, ...typed.end };
  return { kind: "vehicle" as const, name, isCar, workUsePct, note, logbook };
}

export function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const { fy } = useYear();
  const records = useRecords();
  // As the form opened, so that a share which another device sets meanwhile is not taken for the user's change.
  const [yearShare] = useState((vehicle && choicesFor(records, fy).vehicleShares?.[vehicle.id]) ?? null);
  const logbook = vehicle?.logbook;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: vehicle?.name ?? "",
      isCar: vehicle?.isCar ?? true,
      workUsePct: numberText(vehicle?.workUsePct),
      yearShare: numberText(yearShare),
      logbook: {
        isTicked: Boolean(logbook),
        from: logbook?.from ?? localDate(),
        odometerStart: numberText(logbook?.odometerStart),
        end: { isTicked: Boolean(logbook?.to), to: logbook?.to ?? "", odometerEnd: numberText(logbook?.odometerEnd) },
      },
      note: vehicle?.note ?? "",
    },
  });
  const { control } = form;
  const isCar = useWatch({ control, name: "isCar" });

  function toRecords(values: z.output<typeof formSchema>, id: string): [RecordFields, ...RecordFields[]] {
    if (values.yearShare === yearShare) return [toVehicle(values)];
    return [toVehicle(values), { kind: "year", fy, vehicleShares: { [id]: values.yearShare } }];
  }

  const hasReceipt = depreciatedIn(usePricedYear(fy)).some((claim) => claim.vehicle?.id === vehicle?.id);
  const hasPurchase = hasReceipt || recordsOfKind(records, "asset").some(({ vehicleId }) => vehicleId === vehicle?.id);
  return (
    <RecordForm
      title={t(vehicle ? "records.vehicle.edit" : "records.vehicle.add")}
      form={form}
      record={vehicle}
      toRecords={toRecords}
      fieldNames={{ "logbook.to": "logbook.end.to", "logbook.odometerEnd": "logbook.end.odometerEnd" }}
    >
      <FormField
        control={control}
        name="name"
        label={t("records.vehicle.name")}
        placeholder={t("records.vehicle.nameExample")}
        autoCapitalize="words"
      />
      <FormChips
        control={control}
        name="isCar"
        label={t("records.vehicle.type")}
        hint={t("records.vehicle.typeHint")}
        options={TYPES}
      />
      <FormField
        control={control}
        name="workUsePct"
        label={t("records.vehicle.share")}
        hint={t(isCar ? "records.vehicle.carShareHint" : "records.vehicle.shareHint")}
        inputMode="numeric"
      />
      {vehicle && (
        <FormField
          control={control}
          name="yearShare"
          label={t("records.vehicle.yearShare", { year: fyName(fy) })}
          hint={t("records.vehicle.yearShareHint")}
          inputMode="numeric"
        />
      )}
      <LogbookFields vehicle={vehicle} />
      <NoteField />
      {vehicle && !hasPurchase && (
        <Button
          label={t("records.vehicle.addPurchase")}
          variant="link"
          onPress={() => router.push(`/records/asset?vehicle=${vehicle.id}`)}
        />
      )}
    </RecordForm>
  );
}

function LogbookFields({ vehicle }: { vehicle?: Vehicle }) {
  const { control } = useFormContext();
  const [isKept, isEnded] = useWatch({ control, name: ["logbook.isTicked", "logbook.end.isTicked"] });
  return (
    <>
      <FormCheckbox control={control} name="logbook.isTicked" label={t("records.vehicle.keepsLogbook")} />
      {isKept && (
        <>
          <Text variant="small" color="muted">
            {t("records.vehicle.logbookText")}
          </Text>
          {vehicle && <Standing vehicle={vehicle} />}
          <FormDate control={control} name="logbook.from" label={t("records.vehicle.from")} />
          <FormField
            control={control}
            name="logbook.odometerStart"
            label={t("records.vehicle.odometerStart")}
            inputMode="decimal"
          />
          <FormCheckbox control={control} name="logbook.end.isTicked" label={t("records.vehicle.isEnded")} />
        </>
      )}
      {isKept && isEnded && (
        <>
          <FormDate control={control} name="logbook.end.to" label={t("records.vehicle.to")} />
          <FormField
            control={control}
            name="logbook.end.odometerEnd"
            label={t("records.vehicle.odometerEnd")}
            inputMode="decimal"
          />
        </>
      )}
    </>
  );
}

function Standing({ vehicle }: { vehicle: Vehicle }) {
  const standing = logbookStanding(vehicle, recordsOfKind(useRecords(), "trip"));
  if (!standing) return null;
  const { workKm: work, totalKm: total, sharePct: percent, lacks } = standing;
  if (lacks) return <Banner tone="warning" text={t("records.vehicle.logbookOpen", { work, lacks })} />;
  return <Banner tone="success" text={t("records.vehicle.logbookDone", { work, total: total ?? 0, percent })} />;
}

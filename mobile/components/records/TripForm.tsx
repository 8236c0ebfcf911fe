import { zodResolver } from "@hookform/resolvers/zod";
import { recordsOfKind, type Trip, tripSchema } from "@tax-receipts/core";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Banner, Button, FormChips, FormDate, FormField } from "@/components/ui";
import { t } from "@/lib/i18n";
import { blankAsNull } from "@/lib/receipts/typed";
import { diaryEntries, isLoggedToday } from "@/lib/records/diary";
import { numberText, typedDay, typedKm } from "@/lib/records/typed";
import { useRecords } from "@/lib/store/records";
import { annotationFields, BusinessField, NoteField, useStartsForBusiness } from "./fields";
import { RecordForm, useStartingDate } from "./RecordForm";
import { openRecord } from "./routes";

const rules = tripSchema.shape;
const reading = blankAsNull.pipe(typedKm.pipe(rules.odometerStart.unwrap().unwrap()).nullable());

const formSchema = z
  .object({
    date: typedDay,
    km: blankAsNull.pipe(typedKm.pipe(rules.km).nullable()),
    purpose: rules.purpose,
    vehicleId: z.string().min(1, t("records.trip.noVehicle")),
    odometerStart: reading,
    odometerEnd: reading,
    ...annotationFields,
  })
  .refine(({ km, odometerStart, odometerEnd }) => km !== null || (odometerStart !== null && odometerEnd !== null), {
    path: ["km"],
    error: t("records.trip.noKm"),
  });

const drivenKm = ({ odometerStart, odometerEnd }: Pick<Trip, "odometerStart" | "odometerEnd">) =>
  Number(((odometerEnd ?? 0) - (odometerStart ?? 0)).toFixed(1));

const toTrip = ({ km, ...trip }: z.output<typeof formSchema>) => ({
  ...trip,
  kind: "trip" as const,
  km: km ?? drivenKm(trip),
});

/** With `repeatsLast`, a new trip starts as a copy of the latest. */
export function TripForm({ trip, repeatsLast }: { trip?: Trip; repeatsLast: boolean }) {
  const records = useRecords();
  const vehicles = recordsOfKind(records, "vehicle");
  const [last] = diaryEntries(records, "trip");
  const copied = trip ?? (repeatsLast ? last : undefined);
  // Kilometres that came from the readings stay empty, so that they follow new ones.
  const followsReadings = trip
    ? trip.km === drivenKm(trip)
    : isLoggedToday(vehicles.find(({ id }) => id === last?.vehicleId));
  const startingDate = useStartingDate();
  const startsForBusiness = useStartsForBusiness(last);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      date: trip?.date ?? startingDate,
      km: followsReadings ? "" : numberText(copied?.km),
      purpose: copied?.purpose ?? "",
      vehicleId: (trip ?? last)?.vehicleId ?? "",
      odometerStart: numberText(trip?.odometerStart),
      odometerEnd: numberText(trip?.odometerEnd),
      note: trip?.note ?? "",
      forBusiness: copied ? (copied.forBusiness ?? false) : startsForBusiness,
    },
  });
  const { control, setValue } = form;
  const [date, vehicleId, start, end] = useWatch({
    control,
    name: ["date", "vehicleId", "odometerStart", "odometerEnd"],
  });

  // The first vehicle may be added while this form waits.
  const firstVehicleId = vehicles[0]?.id;
  useEffect(() => {
    if (firstVehicleId && !vehicleId) setValue("vehicleId", firstVehicleId, { shouldValidate: true });
  }, [firstVehicleId, vehicleId, setValue]);

  const hasLogbook = Boolean(vehicles.find(({ id }) => id === vehicleId)?.logbook);
  const asksOdometer = hasLogbook || Boolean(start || end) || trip?.odometerStart != null;
  return (
    <RecordForm
      title={t(trip ? "records.trip.edit" : "records.trip.add")}
      form={form}
      record={trip}
      toRecords={(values) => [toTrip(values)]}
      lastDate={date}
    >
      <Banner text={t("records.trip.rule")} />
      <FormChips
        control={control}
        name="vehicleId"
        label={t("records.vehicle.edit")}
        options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {!vehicles.length && (
        <Button label={t("records.vehicle.add")} icon="add" variant="secondary" onPress={() => openRecord("vehicle")} />
      )}
      <FormDate control={control} name="date" label={t("records.date")} />
      <FormField
        control={control}
        name="purpose"
        label={t("records.trip.purpose")}
        placeholder={t("records.trip.purposeExample")}
      />
      {asksOdometer && (
        <>
          <FormField
            control={control}
            name="odometerStart"
            label={t("records.trip.odometerStart")}
            hint={t("records.trip.odometerHint")}
            inputMode="decimal"
          />
          <FormField control={control} name="odometerEnd" label={t("records.trip.odometerEnd")} inputMode="decimal" />
        </>
      )}
      <FormField
        control={control}
        name="km"
        label={t("records.trip.km")}
        hint={asksOdometer ? t("records.trip.kmHint") : undefined}
        inputMode="decimal"
      />
      <BusinessField />
      <NoteField />
    </RecordForm>
  );
}

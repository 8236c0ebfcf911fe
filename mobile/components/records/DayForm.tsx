import { zodResolver } from "@hookform/resolvers/zod";
import { homeHoursSchema, laundrySchema, type RecordOf } from "@tax-receipts/core";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Banner, FormCheckbox, FormDate, FormField } from "@/components/ui";
import { t } from "@/lib/i18n";
import { typedNumber } from "@/lib/receipts/typed";
import { diaryEntries, measureOf } from "@/lib/records/diary";
import { hoursText, typedDay, typedHours } from "@/lib/records/typed";
import { dayEntry, type WeeklyKind } from "@/lib/records/weeks";
import { useRecords } from "@/lib/store/records";
import { annotationFields, BusinessField, NoteField, useStartsForBusiness } from "./fields";
import { RecordForm, useStartingDate } from "./RecordForm";

/** How a day's hours or loads are typed. A decimal keypad has no colon for "7:30". */
export const DAY_AMOUNTS = {
  home: { schema: typedHours.pipe(homeHoursSchema.shape.hours), keyboardType: "numbers-and-punctuation" },
  laundry: { schema: typedNumber.pipe(laundrySchema.shape.loads), keyboardType: "number-pad" },
} as const;

const formSchema = (kind: WeeklyKind) =>
  z.object({ date: typedDay, amount: DAY_AMOUNTS[kind].schema, mixed: z.boolean(), ...annotationFields });

/** One day's home hours or laundry. */
export function DayForm({ kind, day }: { kind: WeeklyKind; day?: RecordOf<"home"> | RecordOf<"laundry"> }) {
  const [last] = diaryEntries(useRecords(), kind);
  const like = day ?? last;
  const startingDate = useStartingDate();
  const startsForBusiness = useStartsForBusiness(last);
  const form = useForm({
    resolver: zodResolver(formSchema(kind)),
    defaultValues: {
      date: day?.date ?? startingDate,
      amount: day ? hoursText(measureOf(day)) : "",
      mixed: like?.kind === "laundry" && like.mixed,
      note: day?.note ?? "",
      forBusiness: day ? (day.forBusiness ?? false) : startsForBusiness,
    },
  });
  const { control } = form;
  return (
    <RecordForm
      title={t(`records.${kind}.${day ? "edit" : "add"}`)}
      form={form}
      record={day}
      toRecords={({ date, amount, note, ...how }) => [{ ...dayEntry({ kind, ...how }, date, amount), note }]}
      fieldNames={{ hours: "amount" }}
      lastDate={useWatch({ control, name: "date" })}
    >
      <Banner text={t(`records.${kind}.rule`)} />
      <FormDate control={control} name="date" label={t("records.date")} />
      <FormField
        control={control}
        name="amount"
        label={t(`records.${kind}.amount`)}
        hint={kind === "home" ? t("records.home.amountHint") : undefined}
        keyboardType={DAY_AMOUNTS[kind].keyboardType}
      />
      {kind === "laundry" && <FormCheckbox control={control} name="mixed" label={t("records.laundry.mixed")} />}
      <BusinessField />
      <NoteField />
    </RecordForm>
  );
}

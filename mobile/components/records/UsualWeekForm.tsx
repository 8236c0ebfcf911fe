import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { FormCheckbox, FormField, FormScreen, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { hoursText } from "@/lib/records/typed";
import { WEEKDAYS, type WeeklyKind } from "@/lib/records/weeks";
import { setUsualWeek, useUsualWeek } from "@/lib/store/usual-weeks";
import { space } from "@/lib/theme";
import { DAY_AMOUNTS } from "./DayForm";
import { BusinessField, useStartsForBusiness } from "./fields";

function formSchema(kind: WeeklyKind) {
  const dayOffAsNull = z.string().transform((typed) => (/^[\s0]*$/.test(typed) ? null : typed));
  const amount = dayOffAsNull.pipe(DAY_AMOUNTS[kind].schema.nullable()).transform((value) => value ?? 0);
  return z
    .object({ amounts: z.array(amount), mixed: z.boolean(), forBusiness: z.boolean() })
    .refine(({ amounts }) => amounts.some(Boolean), { path: ["amounts", 0], error: t("records.weeks.noDays") });
}

export function UsualWeekForm({ kind }: { kind: WeeklyKind }) {
  const usual = useUsualWeek(kind);
  const startsForBusiness = useStartsForBusiness();
  const form = useForm({
    resolver: zodResolver(formSchema(kind)),
    defaultValues: {
      amounts: WEEKDAYS.map((weekday) => (usual?.amounts[weekday] ? hoursText(usual.amounts[weekday]) : "")),
      mixed: usual?.mixed ?? false,
      forBusiness: usual?.forBusiness ?? startsForBusiness,
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t("records.weeks.usual")}
      form={form}
      onSave={async (week) => setUsualWeek({ kind, ...week })}
      savedText={t("records.saved")}
    >
      <Text variant="strong">{t(`records.${kind}.usual`)}</Text>
      <Text variant="small" color="muted">
        {t("records.weeks.usualHint")}
      </Text>
      <Inline wrap gap={space.md} style={{ alignItems: "flex-start" }}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={{ width: "47%" }}>
            <FormField
              control={control}
              name={`amounts.${weekday}`}
              label={t(`records.weeks.day.${weekday}`)}
              keyboardType={DAY_AMOUNTS[kind].keyboardType}
            />
          </View>
        ))}
      </Inline>
      {kind === "laundry" && <FormCheckbox control={control} name="mixed" label={t("records.laundry.mixed")} />}
      <BusinessField />
    </FormScreen>
  );
}

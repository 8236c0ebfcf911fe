import { abnSchema, fyLabel, profileInputSchema, selectableYears } from "@tax-receipts/core";
import { useController, useFormContext } from "react-hook-form";
import { z } from "zod";
import { Chips, FormField, Labelled, Select } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";

export const profileFormSchema = profileInputSchema
  .omit({ disclaimerAcceptedAt: true })
  .extend({
    abn: z
      .string()
      .nullish()
      .transform((typed) => typed?.trim() || null)
      .pipe(abnSchema.nullable()),
  })
  .refine(({ occupation, occupationOther }) => occupation !== "other" || occupationOther, {
    path: ["occupationOther"],
    error: t("auth.occupationOtherMissing"),
  })
  .overwrite((profile) => (profile.occupation === "other" ? profile : { ...profile, occupationOther: null }));

const EMPLOYMENT_TYPES = profileInputSchema.shape.employmentType.options.map((value) => ({
  value,
  label: t(`auth.employment.${value}`),
}));

/** The fields of `profileFormSchema`, for use inside a `FormProvider`. */
export function ProfileFields() {
  const { control, setValue } = useFormContext<z.input<typeof profileFormSchema>>();
  const occupations = useAccount((account) => account.reference?.occupations) ?? [];
  const occupation = useController({ control, name: "occupation" });
  const second = useController({ control, name: "secondOccupation" }).field;
  const employment = useController({ control, name: "employmentType" }).field;
  const year = useController({ control, name: "currentFy" }).field;

  function chooseOccupation(id: string) {
    occupation.field.onChange(id);
    if (id === second.value) second.onChange(null);
    // A field that is no longer shown must not fail the form.
    if (id !== "other") setValue("occupationOther", "", { shouldValidate: true });
  }

  // Only the main occupation can be described in the user's own words.
  const seconds = occupations.filter(({ id }) => id !== "other" && id !== occupation.field.value);
  return (
    <>
      <Select
        label={t("auth.occupation")}
        placeholder={t("auth.occupationPlaceholder")}
        options={occupations.map(({ id, name }) => ({ value: id, label: name }))}
        value={occupation.field.value}
        onChange={chooseOccupation}
        error={occupation.fieldState.error?.message}
      />
      {occupation.field.value === "other" && (
        <FormField
          control={control}
          name="occupationOther"
          label={t("auth.occupationOther")}
          placeholder={t("auth.occupationOtherPlaceholder")}
        />
      )}
      <Select
        label={t("records.secondOccupation")}
        hint={t("records.secondOccupationHint")}
        options={[
          { value: null, label: t("records.noSecondOccupation") },
          ...seconds.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={second.value ?? null}
        onChange={second.onChange}
      />
      <Labelled label={t("auth.employmentType")}>
        <Chips
          label={t("auth.employmentType")}
          options={EMPLOYMENT_TYPES}
          value={employment.value}
          onChange={employment.onChange}
        />
      </Labelled>
      <FormField
        control={control}
        name="abn"
        label={t("kinds.abn")}
        hint={t("kinds.abnHint")}
        keyboardType="number-pad"
      />
      <Labelled label={t("auth.year")} hint={t("auth.yearHint", { start: year.value, end: year.value + 1 })}>
        <Chips
          label={t("auth.year")}
          options={selectableYears().map((value) => ({ value, label: fyLabel(value) }))}
          value={year.value}
          onChange={year.onChange}
        />
      </Labelled>
    </>
  );
}

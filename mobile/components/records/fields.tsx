// The fields that the record forms share.
import { freeText } from "@tax-receipts/core";
import { type FieldValues, useFormContext } from "react-hook-form";
import { z } from "zod";
import { FormCheckbox, FormField } from "@/components/ui";
import { t } from "@/lib/i18n";
import { blankAsNull } from "@/lib/receipts/typed";
import { useAccount } from "@/lib/store/account";

export const typedNote = blankAsNull.pipe(freeText(500).nullable());

export const annotationFields = { note: typedNote, forBusiness: z.boolean() };

/** A contractor's records start as the business's. Someone with both starts where their `last` such record was. */
export function useStartsForBusiness(last?: { forBusiness?: boolean }): boolean {
  const employmentType = useAccount(({ profile }) => profile?.employmentType);
  return employmentType === "mixed" ? (last?.forBusiness ?? false) : employmentType === "contractor";
}

/** Only someone with a business is asked. */
export function BusinessField() {
  const { control, formState } = useFormContext<{ forBusiness: boolean }>();
  const isEmployee = useAccount(({ profile }) => profile?.employmentType === "employee");
  if (isEmployee && !formState.defaultValues?.forBusiness) return null;
  return <FormCheckbox control={control} name="forBusiness" label={t("deductions.forBusiness")} />;
}

export function NoteField() {
  const { control } = useFormContext<{ note: string }>();
  return <FormField control={control} name="note" label={t("records.note")} hint={t("records.noteHint")} multiline />;
}

/** A group of fields behind its own `isTicked` checkbox. Unticked, it is null, whatever its hidden fields hold. */
export const whenTicked = <Parsed,>(group: z.ZodType<Parsed, FieldValues>) =>
  z
    .custom<FieldValues>()
    .transform((typed) => (typed.isTicked ? typed : null))
    .pipe(group.nullable());

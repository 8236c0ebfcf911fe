// The controls that the record forms share, each tied to a react-hook-form field.
import { freeText } from "@tax-receipts/core";
import { type Control, type FieldPath, type FieldValues, useController, useFormContext } from "react-hook-form";
import { z } from "zod";
import { Checkbox, Chips, DateInput, FormField, Labelled, type Option } from "@/components/ui";
import { t } from "@/lib/i18n";
import { blankAsNull } from "@/lib/receipts/typed";
import { useAccount } from "@/lib/store/account";

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
}

export function FormDate<Values extends FieldValues, Parsed>({ label, ...props }: Props<Values, Parsed>) {
  const { field, fieldState } = useController(props);
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DateInput label={label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function FormCheckbox<Values extends FieldValues, Parsed>({ label, ...props }: Props<Values, Parsed>) {
  const { field } = useController(props);
  return <Checkbox label={label} checked={field.value} onChange={field.onChange} />;
}

export function FormChips<Values extends FieldValues, Parsed>({
  label,
  hint,
  options,
  ...props
}: Props<Values, Parsed> & { hint?: string; options: Option<unknown>[] }) {
  const { field, fieldState } = useController(props);
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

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

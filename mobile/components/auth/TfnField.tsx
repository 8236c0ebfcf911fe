import { useFormContext } from "react-hook-form";
import { FormField } from "@/components/ui";
import { t } from "@/lib/i18n";

/** The `tfn` field, for use inside a `FormProvider`. Autofill is off, so that nothing remembers the number. */
export function TfnField({ optional }: { optional?: boolean }) {
  const { control } = useFormContext<{ tfn: string }>();
  return (
    <FormField
      control={control}
      name="tfn"
      label={t(optional ? "auth.tfnOptional" : "auth.tfn")}
      hint={t("auth.tfnHint")}
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
    />
  );
}

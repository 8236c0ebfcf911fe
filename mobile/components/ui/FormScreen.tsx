import { useEffect, useState, type ReactNode } from "react";
import { FormProvider, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useAction } from "@/lib/hooks/useAction";
import { useDiscardGuard } from "@/lib/hooks/useDiscardGuard";
import { t } from "@/lib/i18n";
import { useOnline } from "@/lib/store/connection";
import { Button } from "./Button";
import { goBack, Screen } from "./Screen";
import { Text } from "./Text";
import { toast } from "./Toasts";

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  /** Resolving to false keeps the form open. */
  onSave: (values: Parsed) => Promise<boolean | void>;
  savedText: string;
  /** It saves straight to the server. */
  needsConnection?: boolean;
  children: ReactNode;
}

/** A screen that saves, then closes. A failed save keeps what was typed, and leaving without one asks first. */
export function FormScreen<Values extends FieldValues, Parsed>({
  title,
  form,
  onSave,
  savedText,
  needsConnection,
  children,
}: Props<Values, Parsed>) {
  const online = useOnline();
  const [saved, setSaved] = useState(false);
  const [save, saving] = useAction(
    form.handleSubmit(async (values) => {
      if ((await onSave(values)) === false) return;
      toast.success(savedText);
      setSaved(true);
    }),
  );

  useDiscardGuard(form.formState.isDirty && !saved);
  // Leaves only once the guard is down.
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 && (
        <Text variant="small" color="danger">
          {t("common.checkFields")}
        </Text>
      )}
      {needsConnection && !online && (
        <Text variant="small" color="muted" center>
          {t("settings.needsConnection")}
        </Text>
      )}
      <Button label={t("common.save")} busy={saving} onPress={save} />
    </>
  );
  return (
    <Screen title={title} back footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

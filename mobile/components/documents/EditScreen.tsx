import { zodResolver } from "@hookform/resolvers/zod";
import { type Document, type FieldName } from "@tax-receipts/core";
import { useEffect, useState } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { Button, Checkbox, DateInput, FormField, goBack, Labelled, Screen, Text, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { useDiscardGuard } from "@/lib/hooks/useDiscardGuard";
import { t } from "@/lib/i18n";
import { changedFields, editFormSchema, toEditForm } from "@/lib/receipts/edit-form";
import { editDocument } from "@/lib/store/documents";
import { LineItemFields } from "./LineItemFields";

export function EditScreen({ document }: { document: Document }) {
  const [opened] = useState(document);
  const [saved, setSaved] = useState(false);
  const form = useForm({ resolver: zodResolver(editFormSchema), defaultValues: toEditForm(opened) });
  const { control, formState } = form;

  const [save, saving] = useAction(
    form.handleSubmit(async (values) => {
      const edit = changedFields(opened, values);
      if (Object.keys(edit).length) await editDocument(document.id, edit);
      toast.success(t("documents.saved"));
      setSaved(true);
    }),
  );
  useDiscardGuard(formState.isDirty && !saved);
  // Leaves only after a render without the guard.
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  const hintFor = (name: FieldName) => (opened.doubtfulFields.includes(name) ? t("documents.doubtHint") : undefined);
  const field = (name: "merchant" | "totalCents" | "gstCents" | "abn") => ({ control, name, hint: hintFor(name) });
  const date = (
    <Controller
      control={control}
      name="docDate"
      render={({ field: { value, onChange }, fieldState }) => (
        <Labelled label={t("documents.field.date")} hint={hintFor("docDate")} error={fieldState.error?.message}>
          <DateInput label={t("documents.field.date")} value={value} onChange={onChange} />
        </Labelled>
      )}
    />
  );

  return (
    <Screen
      title={t("documents.edit")}
      back
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Text variant="small" color="danger">
              {t("common.checkFields")}
            </Text>
          )}
          <Button label={t("common.save")} busy={saving} onPress={save} />
        </>
      }
    >
      {opened.locked ? (
        date
      ) : (
        <FormProvider {...form}>
          <FormField {...field("merchant")} label={t("documents.field.merchant")} autoCapitalize="words" />
          {date}
          <FormField
            {...field("totalCents")}
            label={t(opened.foreign ? "documents.field.totalAud" : "documents.field.total")}
            inputMode="decimal"
          />
          <FormField {...field("gstCents")} label={t("documents.field.gst")} inputMode="decimal" />
          <FormField {...field("abn")} label={t("documents.field.abn")} inputMode="numeric" />
          <Controller
            control={control}
            name="isRefund"
            render={({ field: { value, onChange } }) => (
              <Checkbox label={t("documents.field.isRefund")} checked={value} onChange={onChange} />
            )}
          />
          <LineItemFields />
        </FormProvider>
      )}
    </Screen>
  );
}

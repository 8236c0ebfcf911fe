import { zodResolver } from "@hookform/resolvers/zod";
import { type Document, type FieldName } from "@tax-receipts/core";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import type { z } from "zod";
import { Checkbox, DateInput, FormField, FormScreen, Labelled } from "@/components/ui";
import { t } from "@/lib/i18n";
import { changedFields, editFormSchema, toEditForm } from "@/lib/receipts/edit-form";
import { LineItemFields } from "./LineItemFields";
import { useCheckedEdit } from "./useCheckedEdit";

export function EditScreen({ document }: { document: Document }) {
  const [opened] = useState(document);
  const form = useForm({ resolver: zodResolver(editFormSchema), defaultValues: toEditForm(opened) });
  const { control } = form;
  const saveEdit = useCheckedEdit(document, opened);

  async function save(values: z.output<typeof editFormSchema>) {
    const edit = changedFields(opened, values);
    return Object.keys(edit).length === 0 || saveEdit(edit);
  }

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
    <FormScreen title={t("documents.edit")} form={form} onSave={save} savedText={t("documents.saved")}>
      {opened.locked ? (
        date
      ) : (
        <>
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
        </>
      )}
    </FormScreen>
  );
}

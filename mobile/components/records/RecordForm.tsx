import {
  type CalendarDate,
  changedFields,
  deletionRefusal,
  fyLabel,
  fyOf,
  localDate,
  mergeRecord,
  type RecordFields,
  recordFieldsSchema,
  type RecordOf,
  recordRefusal,
  type RecordRefusal,
  type RecordSave,
  recordsOfKind,
} from "@tax-receipts/core";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { Banner, Button, confirm, EmptyState, FormScreen, goBack, Screen, toast } from "@/components/ui";
import { newId } from "@/lib/device/ids";
import { useAction } from "@/lib/hooks/useAction";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { deleteRecord, getRecords, saveRecords, useRecords } from "@/lib/store/records";

/** Gives a form the record that its route names, as it was when the form opened. A blank id is a new record. */
export function WithRecord<Kind extends RecordFields["kind"]>(props: {
  kind: Kind;
  children: (record?: RecordOf<Kind>) => ReactNode;
}) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const found = recordsOfKind(useRecords(), props.kind).find((record) => record.id === id);
  const [opened, setOpened] = useState(found);
  if (found && !opened) setOpened(found);
  if (!id || opened) return props.children(opened);
  return (
    <Screen title={t("records.title")} back>
      <EmptyState icon="document-outline" title={t("records.gone")} text={t("records.goneText")} />
    </Screen>
  );
}

/** Today, unless the user is looking at another year. */
export function useStartingDate(): CalendarDate {
  return useYear().fy === fyOf(localDate()) ? localDate() : "";
}

/** Asks before a record goes into a year that the user could not then open. */
function useLockWarning() {
  const { isOpen } = useYear();
  return async (date: CalendarDate | undefined) =>
    !date ||
    isOpen(fyOf(date)) ||
    confirm({
      title: t("records.locked.title", { year: fyLabel(fyOf(date)) }),
      message: t("records.locked.message"),
      confirmLabel: t("records.locked.confirm"),
    });
}

/** What the server would say, of the record as it will stand and of any value that was worked out rather than typed. */
function refusalOf(save: RecordSave): RecordRefusal | null {
  const records = getRecords();
  const merged = mergeRecord(
    records.find(({ id }) => id === save.id),
    save,
  );
  const [issue] = recordFieldsSchema.safeParse(merged).error?.issues ?? [];
  return recordRefusal(merged, records) ?? (issue ? { field: issue.path.join("."), message: issue.message } : null);
}

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  record?: { id: string; kind: RecordFields["kind"] };
  /** The record first, then anything that is saved with it. */
  toRecords: (values: Parsed, id: string) => [RecordFields, ...RecordFields[]];
  /** The last day that it bears on, if it has one. */
  lastDate?: CalendarDate;
  /** The form's names for the record's fields, where they differ. */
  fieldNames?: Record<string, string>;
  children: ReactNode;
}

export function RecordForm<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { title, form, record, toRecords, lastDate, fieldNames, children } = props;
  const [id] = useState(() => record?.id ?? newId());
  const { fy } = useYear();
  const maySaveOn = useLockWarning();

  async function save(values: Parsed) {
    const [fields, ...others] = toRecords(values, id);
    const saved = { ...fields, id, changed: record && changedFields(record, fields) };
    const refusal = refusalOf(saved);
    if (refusal) {
      const name = (fieldNames?.[refusal.field] ?? refusal.field) as FieldPath<Values>;
      form.setError(name, { message: refusal.message }, { shouldFocus: true });
    }
    if (refusal || !(await maySaveOn(lastDate))) return false;
    await saveRecords([saved, ...others]);
  }

  const isElsewhere = lastDate && fyOf(lastDate) !== fy;
  const savedText = isElsewhere ? t("records.savedIn", { year: fyLabel(fyOf(lastDate)) }) : t("records.saved");
  return (
    <FormScreen title={title} form={form} onSave={save} savedText={savedText}>
      {children}
      {record && <DeleteButton record={record} dropChanges={() => form.reset()} />}
    </FormScreen>
  );
}

function DeleteButton({ record, dropChanges }: { record: { id: string; kind: string }; dropChanges: () => void }) {
  const [deleted, setDeleted] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [remove] = useAction(async () => {
    const reason = deletionRefusal(record.id, getRecords());
    setRefusal(reason);
    if (reason) return;
    const isSure = await confirm({
      title: t("records.remove.title"),
      message: t(record.kind === "vehicle" ? "records.remove.vehicle" : "records.remove.message"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!isSure) return;
    dropChanges();
    await deleteRecord(record.id);
    toast.success(t("records.deleted"));
    setDeleted(true);
  });
  // Leaves only once the form has stopped guarding what was typed.
  useEffect(() => {
    if (deleted) goBack();
  }, [deleted]);
  return (
    <>
      {refusal && <Banner tone="danger" text={refusal} />}
      <Button label={t("common.delete")} variant="danger" onPress={remove} />
    </>
  );
}

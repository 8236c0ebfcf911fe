import { zodResolver } from "@hookform/resolvers/zod";
import type { Document } from "@tax-receipts/core";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { Button, Group, Row, Sheet } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { editDocument } from "@/lib/store/documents";
import { NoteField, typedNote } from "./fields";

const formSchema = z.object({ note: typedNote });

export function DocumentNote({ document }: { document: Document }) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Group>
        <Row
          icon="create-outline"
          title={t(document.note ? "records.noteTitle" : "records.addNote")}
          subtitle={document.note ?? undefined}
          onPress={() => setEditing(true)}
        />
      </Group>
      {editing && <NoteSheet document={document} onClose={() => setEditing(false)} />}
    </>
  );
}

function NoteSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const [opened] = useState(document);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { note: opened.note ?? "" } });
  // Closing saves too, so that a stray tap outside the sheet loses nothing.
  const [save, saving] = useAction(
    form.handleSubmit(async ({ note }) => {
      if (note !== opened.note) await editDocument(opened.id, { note }, opened);
      onClose();
    }),
  );
  return (
    <Sheet title={t("records.noteTitle")} onClose={() => save()}>
      <FormProvider {...form}>
        <NoteField />
      </FormProvider>
      <Button label={t("common.save")} busy={saving} onPress={save} />
    </Sheet>
  );
}

import type { Document, DocumentEdit } from "@tax-receipts/core";
import { confirm } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { consequencesOf } from "@/lib/receipts/consequences";
import { editDocument } from "@/lib/store/documents";

/** Saves an edit, asking first when it has a consequence. Resolves to false when the user backs out. */
export function useCheckedEdit(document: Document, opened = document) {
  const { isOpen } = useYear();
  return async (edit: DocumentEdit): Promise<boolean> => {
    const message = consequencesOf(document, edit, isOpen).join("\n\n");
    const question = { title: t("deductions.consequence.title"), confirmLabel: t("deductions.consequence.confirm") };
    if (message && !(await confirm({ ...question, message }))) return false;
    await editDocument(document.id, edit, opened);
    return true;
  };
}

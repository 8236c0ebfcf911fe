import { router } from "expo-router";
import { showDocuments } from "@/components/documents/filter-state";
import { toast } from "@/components/ui";
import { t } from "@/lib/i18n";

/** Says that receipts are saved, and opens the new document, or the whole list if there are several. */
export function showSaved(ids: string[], { replace = false } = {}) {
  const [first] = ids;
  if (!first) return;
  toast.success(t("capture.saved", { count: ids.length }));
  if (ids.length === 1) return replace ? router.replace(`/document/${first}`) : router.push(`/document/${first}`);
  showDocuments({});
}

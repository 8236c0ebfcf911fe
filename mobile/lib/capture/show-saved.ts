import { router } from "expo-router";
import { showDocuments } from "@/components/documents/filter-state";
import { toast } from "@/components/ui";
import { t } from "@/lib/i18n";

/** Says that receipts are saved, and opens the new document, or the whole list if there are several. */
export function showSaved(ids: string[], move: "push" | "replace" | "stay") {
  const [first] = ids;
  if (!first) return;
  toast.success(t("capture.saved", { count: ids.length }));
  if (move === "stay") return;
  if (ids.length === 1) return router[move](`/document/${first}`);
  showDocuments({});
}

import { type Document, formatMoney } from "@tax-receipts/core";
import { confirm, toast } from "@/components/ui";
import { t } from "@/lib/i18n";
import { claimedCents, hasClaim, titleOf } from "@/lib/receipts/standing";
import { deleteDocument } from "@/lib/store/documents";

/** Resolves to whether the user went ahead. */
export async function deleteAfterAsking(document: Document): Promise<boolean> {
  const facts = { title: titleOf(document), amount: formatMoney(claimedCents(document)) };
  // A locked document does not say whether it was claimed.
  const warning = document.locked ? "locked" : hasClaim(document) ? "claimed" : "message";
  const confirmed = await confirm({
    title: t("documents.delete.title"),
    message: t(`documents.delete.${warning}`, facts),
    confirmLabel: t("common.delete"),
    destructive: true,
  });
  if (!confirmed) return false;
  await deleteDocument(document.id);
  toast.success(t("documents.delete.done"));
  return true;
}

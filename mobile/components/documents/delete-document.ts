import { type Document, formatMoney, hasClaim, isClaim, sumCents } from "@tax-receipts/core";
import { confirm, toast } from "@/components/ui";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { deleteDocument } from "@/lib/store/documents";
import { claimFor, getBooks } from "@/lib/store/year";

/** Resolves to whether the user went ahead. */
export async function deleteAfterAsking(document: Document): Promise<boolean> {
  const claimed = document.deductions.filter(isClaim).map((one) => claimFor(getBooks(), one)?.deductibleCents ?? 0);
  const facts = { title: titleOf(document), amount: formatMoney(sumCents(claimed)) };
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

import { formatMoney, needsReview, type Year } from "@tax-receipts/core";
import { router } from "expo-router";
import { showDocuments } from "@/components/documents/filter-state";
import { Banner } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useDocuments } from "@/lib/store/documents";

/** What waits in this year, in receipts and dollars, and in other years. */
export function ToReview({ year: { toReview } }: { year: Year }) {
  const { documentIds, cents, unsharedCents } = toReview;
  const sentences = [
    cents > 0 && t("home.reviewAmount", { amount: formatMoney(cents) }),
    unsharedCents > 0 && t("home.reviewUnshared", { amount: formatMoney(unsharedCents) }),
  ];
  const inYear = new Set(documentIds);
  const elsewhere = useDocuments().filter((document) => !inYear.has(document.id) && needsReview(document)).length;
  return (
    <>
      {documentIds.length > 0 && (
        <Banner
          tone="warning"
          icon="reader-outline"
          title={t("home.review", { count: documentIds.length })}
          text={sentences.filter(Boolean).join(" ") || t("home.reviewText")}
          onPress={() => router.push(documentIds.length > 1 ? "/to-review" : `/document/${documentIds[0]}`)}
        />
      )}
      {elsewhere > 0 && (
        <Banner
          icon="reader-outline"
          title={t("home.reviewElsewhere", { count: elsewhere })}
          onPress={() => showDocuments({ standing: "review" })}
        />
      )}
    </>
  );
}

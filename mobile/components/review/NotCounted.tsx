import { router } from "expo-router";
import { showDocuments } from "@/components/documents/filter-state";
import { Banner } from "@/components/ui";
import { t } from "@/lib/i18n";
import { isInYear } from "@/lib/receipts/list";
import { standingOf } from "@/lib/receipts/standing";
import { useDocuments } from "@/lib/store/documents";
import { usePricedYear } from "@/lib/store/year";

const UNFINISHED = ["review", "queued", "reading", "failed"] as const;

/** The year's documents that could still change its totals. */
export function NotCounted({ fy }: { fy: number }) {
  const { toReview } = usePricedYear(fy);
  const standings = useDocuments()
    .filter((document) => isInYear(document, fy))
    .map(standingOf);
  return UNFINISHED.map((standing) => {
    const count = (standing === "review" ? toReview.documentIds : standings.filter((other) => other === standing))
      .length;
    return (
      count > 0 && (
        <Banner
          key={standing}
          tone={standing === "failed" ? "danger" : "warning"}
          icon="hourglass-outline"
          title={t(`review.notCounted.${standing}`, { count })}
          text={t("review.notCounted.text")}
          onPress={() => (standing === "review" ? router.push("/to-review") : showDocuments({ fy, standing }))}
        />
      )
    );
  });
}

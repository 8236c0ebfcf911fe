import { type Document, formatMoney, fyName, isClaim, sumCents } from "@tax-receipts/core";
import { Badge } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { useLinkedDocument, usePricedYear } from "@/lib/store/year";
import { useListQuery } from "./filter-state";

/** What a document adds to one year: the list's, or else the one on Home, or else the first that it is claimed in. */
export function ClaimedBadge({ document }: { document: Document }) {
  const listedFy = useListQuery(({ filters }) => filters.fy);
  const { fy: viewedFy } = useYear();
  const claims = useLinkedDocument(document).deductions.filter(isClaim);
  const years = claims.map((claim) => (claim.earlierFigure ?? claim).fy);
  const fy = listedFy ?? (years.includes(viewedFy) ? viewedFy : (years[0] ?? viewedFy));
  const { byId } = usePricedYear(fy);

  const cents = sumCents(claims.map(({ id }) => byId.get(id)?.deductibleCents ?? 0));
  if (cents === 0) return <Badge label={t("documents.addsNothing", { year: fyName(fy) })} />;
  const namesYear = fy !== document.fy || years.some((other) => other !== fy);
  const amount = formatMoney(cents);
  return (
    <Badge
      label={t(namesYear ? "documents.claimedIn" : "documents.claimed", { amount, year: fyName(fy) })}
      tone="success"
    />
  );
}

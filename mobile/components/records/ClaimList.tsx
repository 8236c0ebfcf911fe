import { type Claim, formatDate, formatMoney, fyLabel, sumCents, type Year } from "@tax-receipts/core";
import { Card, EmptyState, Row, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { centsIn, claimsBehind, type Figure, isUnconfirmed, lodgingEntries } from "@/lib/records/lodging";
import { usePricedYear } from "@/lib/store/year";
import { ListScreen } from "./ListScreen";
import { openClaim } from "./routes";

function subtitleOf(year: Year, claim: Claim): string {
  const { document, date, label, recordIds, workUsePct, baseCents } = claim;
  const facts = [
    date ? formatDate(date) : !document && t("records.claims.entries", { count: recordIds.length }),
    document && label,
    workUsePct < 100 && t("deductions.shareOf", { percent: workUsePct, amount: formatMoney(baseCents) }),
    claim.isProvisional && t("records.guide.provisional"),
    isUnconfirmed(year, claim) && t("records.guide.unconfirmed"),
  ];
  return facts.filter(Boolean).join(" · ");
}

/** Exactly the claims that add up to one figure. */
export function ClaimList({ fy, figure, part }: { fy: number; figure: Figure; part?: string }) {
  const year = usePricedYear(fy);
  const isLabel = figure !== "business" && figure !== "income";
  const entry = isLabel && part ? lodgingEntries(year, figure).find((one) => one.part === part) : undefined;
  const claims = part ? (entry?.claims ?? []) : claimsBehind(year, figure);
  return (
    <ListScreen
      title={isLabel ? t(`common.category.${figure}`) : t(`records.guide.${figure}`)}
      items={claims}
      empty={<EmptyState icon="list-outline" title={t("records.claims.empty")} text={t("records.claims.emptyText")} />}
      row={(claim) => (
        <Row
          title={claim.document ? titleOf(claim.document) : claim.label}
          subtitle={subtitleOf(year, claim)}
          value={formatMoney(centsIn(figure, claim))}
          onPress={() => openClaim(claim)}
        />
      )}
    >
      <Card role="summary">
        <Text variant="small" color="muted">
          {[entry?.title, t("records.claims.total", { year: fyLabel(fy) })].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="amount" figures>
          {formatMoney(sumCents(claims.map((claim) => centsIn(figure, claim))))}
        </Text>
      </Card>
    </ListScreen>
  );
}

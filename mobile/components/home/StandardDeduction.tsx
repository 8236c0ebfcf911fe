import { formatMoney, type Year } from "@tax-receipts/core";
import { Bar, Card, Section, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";

/** How a year's work expenses stand against the standard deduction, in years that have one. It changes no total. */
export function StandardDeduction({ year }: { year: Year }) {
  const { cents, coveredCents, onTopCents } = year.standard;
  // It is for people on wages, and business income does not qualify.
  const contractor = useAccount(({ profile }) => profile?.employmentType === "contractor");
  if (!cents || contractor) return null;

  const amounts = { covered: formatMoney(coveredCents), standard: formatMoney(cents).replace(/\.00$/, "") };
  const side = coveredCents > cents ? "over" : "under";
  return (
    <Section label={t("records.standard.label")}>
      <Card>
        <Text variant="strong">{t(`records.standard.${side}.title`, amounts)}</Text>
        <Bar share={coveredCents / cents} color={side === "under" ? "gold" : "successStripe"} />
        <Text variant="small" color="muted">
          {t(`records.standard.${side}.text`, amounts)}
          {onTopCents > 0 && ` ${t("records.standard.onTop", { amount: formatMoney(onTopCents) })}`}
        </Text>
      </Card>
    </Section>
  );
}

import { type CategoryTotal, formatMoney, plainAmount, RETURN_LABELS, type Year } from "@tax-receipts/core";
import { StyleSheet } from "react-native";
import { showDocuments } from "@/components/documents/filter-state";
import { Banner, Card, CopyButton, Group, Inline, Row, Section, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";
import { space } from "@/lib/theme";

const NOT_COVERED = [
  ["kilometres", "car-outline"],
  ["homeHours", "home-outline"],
  ["laundry", "shirt-outline"],
] as const;

/** Each total under the label that it has in the return. */
export function MyTaxGuide({ year: { fy, totals } }: { year: Year }) {
  const employmentType = useAccount(({ profile }) => profile?.employmentType ?? "employee");
  return (
    <Section label={t("review.guide.label")}>
      {totals.length ? (
        <Group>
          {totals.map((total) => (
            <LabelTotal key={total.category} total={total} fy={fy} />
          ))}
        </Group>
      ) : (
        <Card>
          <Text variant="strong">{t("review.guide.empty")}</Text>
          <Text variant="small" color="muted">
            {t("review.guide.emptyText")}
          </Text>
        </Card>
      )}
      {employmentType !== "employee" && (
        <Banner tone="warning" title={t("review.guide.contractor")} text={t("review.guide.contractorText")} />
      )}
    </Section>
  );
}

function LabelTotal({ total: { category, cents, count }, fy }: { total: CategoryTotal; fy: number }) {
  const { label, heading } = RETURN_LABELS[category];
  return (
    <Inline gap={0} style={styles.row}>
      <Touchable onPress={() => showDocuments({ fy, category })} style={styles.total}>
        <Inline wrap gap={space.xs} style={styles.figures}>
          <Text variant="strong">{t("review.guide.count", { label, count })}</Text>
          <Text variant="strong" figures>
            {formatMoney(cents)}
          </Text>
        </Inline>
        <Text variant="small" color="muted">
          {heading}
        </Text>
      </Touchable>
      <CopyButton label={t("review.guide.copy", { label })} text={plainAmount(cents)} />
    </Inline>
  );
}

export function LodgingNotes() {
  return (
    <Section label={t("review.notCovered.label")}>
      <Group>
        {NOT_COVERED.map(([subject, icon]) => (
          <Row
            key={subject}
            icon={icon}
            title={t(`review.notCovered.${subject}`)}
            subtitle={t(`review.notCovered.${subject}Text`)}
          />
        ))}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  total: { flex: 1, paddingLeft: 14, paddingVertical: 10 },
  figures: { justifyContent: "space-between" },
});

import { type CategoryTotal, formatMoney, RETURN_LABELS, type Year } from "@tax-receipts/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { showClaims } from "@/components/records/routes";
import { Badge, Card, CopyButton, Group, Inline, Section, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import {
  claimsBehind,
  type LodgingEntry,
  lodgingEntries,
  type Marks,
  marksOf,
  wholeDollars,
} from "@/lib/records/lodging";
import { space, TOUCH } from "@/lib/theme";

/** What myTax asks for, under its own headings. */
export function MyTaxGuide({ year }: { year: Year }) {
  const { fy, totals, businessCents, incomeCents } = year;
  const elsewhere = [
    ["business", businessCents],
    ["income", incomeCents],
  ] as const;
  return (
    <Section label={t("records.guide.label")}>
      {totals.map((total) => (
        <Label key={total.category} total={total} year={year} />
      ))}
      {totals.length > 0 ? (
        <Small>{t("records.guide.howTo")}</Small>
      ) : (
        <Card>
          <Text variant="strong">{t("records.guide.empty")}</Text>
          <Small>{t("records.guide.emptyText")}</Small>
        </Card>
      )}
      {elsewhere.map(
        ([figure, cents]) =>
          cents > 0 && (
            <Group key={figure}>
              <Amount name={t(`records.guide.${figure}`)} cents={cents} onPress={() => showClaims(fy, figure)}>
                <Text variant="strong">{t(`records.guide.${figure}`)}</Text>
                <Small>{t(`records.guide.${figure}Text`)}</Small>
                <MarkLines {...marksOf(year, claimsBehind(year, figure))} />
              </Amount>
            </Group>
          ),
      )}
    </Section>
  );
}

function Label({ total: { category, cents, count }, year }: { total: CategoryTotal; year: Year }) {
  const { label, heading } = RETURN_LABELS[category];
  const entries = lodgingEntries(year, category);
  return (
    <View role="group" aria-label={heading}>
      <Group>
        <Amount name={t("records.guide.total", { label })} cents={cents} onPress={() => showClaims(year.fy, category)}>
          <Text variant="strong">{heading}</Text>
          <Small>{t("records.guide.count", { label, count })}</Small>
        </Amount>
        {entries.map((entry) => (
          <View key={entry.part}>
            {entries.length > 1 && (
              <Amount name={entry.title} cents={entry.cents} onPress={() => showClaims(year.fy, category, entry.part)}>
                <Text>{entry.title}</Text>
              </Amount>
            )}
            <Details entry={entry} />
          </View>
        ))}
      </Group>
    </View>
  );
}

interface AmountProps {
  /** What the copy button calls it. */
  name: string;
  cents: number;
  onPress: () => void;
  children: ReactNode;
}

function Amount({ name, cents, onPress, children }: AmountProps) {
  return (
    <Inline gap={0} style={styles.row}>
      <Touchable onPress={onPress} style={styles.amount}>
        <View style={styles.words}>{children}</View>
        <View style={styles.figures}>
          <Text variant="strong" figures>
            {formatMoney(cents).slice(0, -".00".length)}
          </Text>
          <Small>{t("records.guide.exact", { amount: formatMoney(cents) })}</Small>
        </View>
      </Touchable>
      <CopyButton label={t("records.guide.copy", { what: name })} text={wholeDollars(cents)} />
    </Inline>
  );
}

function Details({ entry: { title, description, details, ...marks } }: { entry: LodgingEntry }) {
  return (
    <Inline gap={0} style={[styles.row, styles.details]}>
      <View style={styles.words}>
        <Text variant="small">{description}</Text>
        {details.map(({ label, value }) => (
          <Small key={label}>
            {label}: <Text variant="smallStrong">{value}</Text>
          </Small>
        ))}
        <MarkLines {...marks} />
      </View>
      <CopyButton
        label={t("records.guide.copy", { what: t("records.guide.descriptionOf", { title }) })}
        text={description}
      />
    </Inline>
  );
}

function MarkLines({ isProvisional, isUnconfirmed }: Marks) {
  const marks = [isProvisional && ("provisional" as const), isUnconfirmed && ("unconfirmed" as const)];
  return marks.map(
    (mark) =>
      mark && (
        <Inline key={mark} wrap gap={space.xs}>
          <Badge label={t(`records.guide.${mark}`)} tone="warning" />
          <Small>{t(`records.guide.${mark}Text`)}</Small>
        </Inline>
      ),
  );
}

const Small = ({ children }: { children: ReactNode }) => (
  <Text variant="small" color="muted">
    {children}
  </Text>
);

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: space.xs },
  amount: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: TOUCH, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: "flex-end", maxWidth: "50%" },
  details: { paddingVertical: space.sm },
});

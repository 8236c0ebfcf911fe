import { formatMoney, type Year } from "@tax-receipts/core";
import { StyleSheet } from "react-native";
import { showClaims } from "@/components/records/routes";
import { Bar, Group, Inline, Section, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { space } from "@/lib/theme";

const SHOWN = 3;

export function TopCategories({ year: { fy, totals } }: { year: Year }) {
  const top = [...totals].sort((a, b) => b.cents - a.cents).slice(0, SHOWN);
  const largest = top[0]?.cents;
  if (!largest) return null;
  return (
    <Section label={t("home.topCategories")}>
      <Group>
        {top.map(({ category, cents }) => (
          <Touchable key={category} onPress={() => showClaims(fy, category)} style={styles.row}>
            <Inline>
              <Text grow>{t(`common.category.${category}`)}</Text>
              <Text variant="strong" figures>
                {formatMoney(cents)}
              </Text>
            </Inline>
            <Bar share={cents / largest} />
          </Touchable>
        ))}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, paddingHorizontal: 14, paddingVertical: space.md } });

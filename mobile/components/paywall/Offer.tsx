import { View } from "react-native";
import { Group, Row, Section, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";

const FEATURES = [
  ["export", "share-outline"],
  ["pack", "archive-outline"],
  ["audit", "shield-checkmark-outline"],
  ["pastYears", "calendar-outline"],
] as const;

export function Offer() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.hero}>
        <Text variant="strong" color="gold">
          {t("paywall.period")}
        </Text>
        <Text variant="amount" color="onHeader">
          {t("paywall.plan")}
        </Text>
        <Text color="onHeaderMuted">{t("paywall.pitch")}</Text>
      </View>
      <Group>
        {FEATURES.map(([feature, icon]) => (
          <Row
            key={feature}
            icon={icon}
            title={t(`paywall.features.${feature}`)}
            subtitle={t(`paywall.features.${feature}Text`)}
          />
        ))}
      </Group>
      <Text variant="small">{t("paywall.staysFree")}</Text>
      <Section label={t("paywall.terms")}>
        <Text variant="small" color="muted">
          {t("paywall.termsText")}
        </Text>
      </Section>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { padding: space.lg, gap: space.xs, backgroundColor: colors.header },
}));

import { DISCLAIMER, type Source } from "@tax-receipts/core";
import { Linking, StyleSheet } from "react-native";
import { t } from "@/lib/i18n";
import { space, TOUCH } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SourceLink({ source }: { source: Source }) {
  return (
    <Touchable
      role="link"
      aria-label={t("common.source", { title: source.title })}
      onPress={() => void Linking.openURL(source.url)}
      style={styles.link}
    >
      <Icon name="open-outline" size={16} color="link" />
      <Text variant="small" color="link" grow>
        {source.title}
      </Text>
    </Touchable>
  );
}

export function Disclaimer() {
  return (
    <Text variant="small" color="muted" center style={styles.disclaimer}>
      {DISCLAIMER}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: TOUCH, paddingVertical: space.xs },
  disclaimer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

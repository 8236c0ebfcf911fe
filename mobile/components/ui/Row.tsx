import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  right?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function Row({ title, subtitle, icon, value, right, onPress, danger, disabled }: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? "danger" : "muted"} />}
      <View style={styles.words}>
        <Text color={danger ? "danger" : "text"}>{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="strong" figures={value.startsWith("$")} style={styles.value}>
          {value}
        </Text>
      )}
      {right ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
});

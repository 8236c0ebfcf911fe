import { StyleSheet } from "react-native";
import { Icon, type IconName, Text, Touchable } from "@/components/ui";
import { space, TOUCH } from "@/lib/theme";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** An icon over its name, for the navy bar under a picture. */
export function Tool({ icon, label, onPress, disabled }: Props) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} size={24} color="onHeader" />
      <Text variant="caption" color="onHeader" center maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, minHeight: TOUCH, alignItems: "center", paddingVertical: space.sm, gap: 2 },
});

import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { type ColorName, typography, useColors } from "@/lib/theme";

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
  /** Digits of one width, for amounts. Inter widens hyphens too, so it does not suit words. */
  figures?: boolean;
}

export function Text({ variant = "body", color = "text", center, grow, figures, style, ...props }: Props) {
  const colors = useColors();
  const isDisplay = variant === "hero" || variant === "amount";
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? 1.3 : 2}
      style={[
        typography[variant],
        { color: colors[color] },
        center && styles.center,
        grow && styles.grow,
        figures && styles.figures,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: "center" },
  grow: { flex: 1, minWidth: 0 },
  figures: { fontVariant: ["tabular-nums"] },
});

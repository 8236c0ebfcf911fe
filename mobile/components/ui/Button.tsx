import { ActivityIndicator } from "react-native";
import { type ColorName, makeStyles, space, TOUCH, useColors } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = { primary: "onGold", secondary: "text", danger: "danger", link: "link" } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({ label, onPress, variant = "primary", icon, disabled, busy, grow, accessibilityLabel }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const isLink = variant === "link";
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={isLink ? 18 : 20} color={color} />
      )}
      <Text variant={isLink ? "smallStrong" : "strong"} color={color} center={!isLink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<Props, "label" | "onPress" | "disabled"> {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color = "link", disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.iconButton}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => {
  const box = { minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm, borderWidth: 1 };
  return {
    button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
    primary: { ...box, backgroundColor: colors.gold, borderColor: colors.gold },
    secondary: { ...box, backgroundColor: colors.card, borderColor: colors.outline },
    danger: { ...box, backgroundColor: colors.card, borderColor: colors.dangerStripe },
    link: {
      minHeight: TOUCH,
      minWidth: TOUCH,
      maxWidth: "100%",
      alignSelf: "flex-start",
      justifyContent: "flex-start",
      gap: 6,
    },
    grow: { flexGrow: 1, flexShrink: 1 },
    label: { flexShrink: 1 },
    iconButton: { width: TOUCH, height: TOUCH, alignItems: "center", justifyContent: "center" },
  };
});

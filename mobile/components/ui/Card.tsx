import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { makeStyles, space, type Tone, useColors } from "@/lib/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function Card({ stripe, onPress, style, ...props }: ViewProps & { stripe?: Tone; onPress?: () => void }) {
  const styles = useStyles();
  const colors = useColors();
  const edge = stripe && { borderLeftWidth: 4, borderLeftColor: colors[`${stripe}Stripe`] };
  const cardStyle = [styles.card, styles.padded, edge, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

/** A card of rows with a line between each. */
export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

export function Section({ label, children }: { label: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" color="muted" role="heading" aria-level={2}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  padded: { padding: 14, gap: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  section: { marginTop: space.sm, gap: space.sm },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { space, type Tone } from "@/lib/theme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  onPress?: () => void;
  /** Actions, shown under the words. */
  children?: ReactNode;
}

export function Banner({
  tone = "neutral",
  icon = "information-circle-outline",
  title,
  text,
  onPress,
  children,
}: Props) {
  return (
    <Card stripe={tone} onPress={onPress}>
      <Inline gap={space.md}>
        <Icon name={icon} size={24} color={tone} />
        <View style={{ flex: 1 }}>
          {!!title && <Text variant="strong">{title}</Text>}
          {!!text && (
            <Text variant="small" color="muted">
              {text}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Inline>
      {children}
    </Card>
  );
}

import { View } from "react-native";
import { space, type Tone, useColors } from "@/lib/theme";
import { Text } from "./Text";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View style={{ backgroundColor, paddingHorizontal: space.sm, paddingVertical: 2 }}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

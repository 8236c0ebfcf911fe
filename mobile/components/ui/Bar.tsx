import { View } from "react-native";
import { type ColorName, useColors } from "@/lib/theme";

/** Shows a share from 0 to 1. The figure itself belongs in the words beside it. */
export function Bar({ share, color = "selected" }: { share: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ height: 5, backgroundColor: colors.neutralSoft }}>
      <View style={{ flex: 1, width: `${Math.min(1, share) * 100}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

import { View, type ViewProps } from "react-native";
import { space } from "@/lib/theme";

export function Inline({ gap = space.sm, wrap, style, ...props }: ViewProps & { gap?: number; wrap?: boolean }) {
  const flexWrap = wrap ? "wrap" : "nowrap";
  return <View style={[{ flexDirection: "row", alignItems: "center", gap, flexWrap }, style]} {...props} />;
}

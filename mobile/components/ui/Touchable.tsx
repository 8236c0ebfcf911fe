import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export function Touchable({ style, ...props }: Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, { opacity: props.disabled ? 0.45 : pressed ? 0.65 : 1 }]}
      {...props}
    />
  );
}

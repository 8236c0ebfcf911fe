import Ionicons from "@expo/vector-icons/Ionicons";
import { type ColorName, useColors } from "@/lib/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, color = "text" }: { name: IconName; size?: number; color?: ColorName }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

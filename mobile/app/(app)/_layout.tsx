import { Stack } from "expo-router";
import { useColors } from "@/lib/theme";

/** A link straight to a document still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }} />;
}

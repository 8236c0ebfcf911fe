import { Platform, type TextStyle } from "react-native";

/** A browser loads only Inter's Latin letters, and takes any others from the system's typeface. */
const family = (name: string) => (Platform.OS === "web" ? `${name}, System` : name);

const regular = family("Inter_400Regular");
const semibold = family("Inter_600SemiBold");
const bold = family("Inter_700Bold");

export const typography = {
  hero: { fontFamily: bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.5 },
  amount: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: bold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.9, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

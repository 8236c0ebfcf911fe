import type { TextStyle } from "react-native";

const regular = "Inter_400Regular";
const semibold = "Inter_600SemiBold";
const bold = "Inter_700Bold";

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

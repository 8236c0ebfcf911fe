import { StyleSheet, useColorScheme } from "react-native";
import { type Colors, dark, light } from "./colors";

export type { ColorName, Tone } from "./colors";
export { typography } from "./typography";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

/** The app keeps a phone's shape in a wide window. */
export const column = { width: "100%", maxWidth: 480, alignSelf: "center" } as const;

export const useColors = () => (useColorScheme() === "dark" ? dark : light);

/** Builds a style sheet for each colour scheme once, and gives the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles() {
    return useColors() === dark ? darkStyles : lightStyles;
  };
}

import { StyleSheet, useColorScheme } from "react-native";
import { dark, light, type Palette } from "./palette";

export { dark, fixed, tint, type Tone } from "./palette";
export { GUTTER, radius, space, TOUCH_TARGET } from "./sizes";

export function usePalette(): Palette {
  return useColorScheme() === "dark" ? dark : light;
}

/** Builds a style sheet for each theme, and gives the hook that picks the phone's. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(describe(light));
  const darkStyles = StyleSheet.create(describe(dark));

  return function useStyles() {
    return usePalette() === dark ? darkStyles : lightStyles;
  };
}

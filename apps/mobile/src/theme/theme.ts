import { createContext, use } from "react";
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";
import { PALETTES, type Palette, type Scheme } from "./tokens";

/** Read from the system once, at the root: `useColorScheme` adds a listener for every caller. */
export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => use(SchemeContext);
export const usePalette = (): Palette => PALETTES[useScheme()];

/** A hook that gives a component its style sheet for the current theme. */
export function themedStyles<
  const Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (palette: Palette) => Sheet): () => Readonly<Sheet> {
  const sheets: Partial<Record<Scheme, Readonly<Sheet>>> = {};
  const sheetFor = (scheme: Scheme): Readonly<Sheet> =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

import { useWindowDimensions } from "react-native";
import { BAR_TEXT_SCALE } from "../../theme/tokens";

/** The window's width in points of ordinary text, so large text makes it smaller. */
export function useTextRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Past what a bar would allow, so a line of a page has to be split too. */
export const useIsTextLarge = (): boolean => useWindowDimensions().fontScale > BAR_TEXT_SCALE;

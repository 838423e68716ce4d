import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { READING_WIDTH, SPACE } from "../../theme/tokens";

/** A `Page` from edge to edge. */
export function usePageWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, READING_WIDTH);
}

/** How many tiles of at least `least` points fit across a `Page`, and how wide each then is. */
export function useColumns(least: number, gap: number): { columns: number; width: number } {
  const room = usePageWidth() - SPACE.l * 2 + gap;
  const columns = Math.max(1, Math.floor(room / (least + gap)));
  return { columns, width: Math.floor(room / columns - gap) };
}

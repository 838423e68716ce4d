import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const NARROWEST_CHIP = 76;
/** Once a row moves, it is drawn this many of its widths past its left edge. */
const AHEAD = 2;

interface ChipsInReach {
  count: number;
  onScroll(this: void, event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** How many chips a row draws: those in view, and more as it scrolls. A new `period` starts again. */
export function useChipsInReach(width: number, period?: string): ChipsInReach {
  const [reached, setReached] = useState({ period, widths: 1 });
  if (reached.period !== period) setReached({ period, widths: 1 });
  return {
    count: Math.ceil((reached.widths * width) / NARROWEST_CHIP),
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      const widths = Math.ceil(contentOffset.x / width) + AHEAD;
      if (contentOffset.x > 0 && widths > reached.widths) setReached({ period, widths });
    },
  };
}

import { packBubbles, type Bubble, type MetFriend } from "@meetup/model";
import { useWindowDimensions } from "react-native";
import { roughWidth } from "../../theme/text-width";
import { SPACE, TOUCH, TYPE } from "../../theme/tokens";
import { useCardWidth } from "./StatsCard";

const ROOM = { maxHeight: 340, maxRadius: 88 };
/** What a line of the legend needs beside its name. */
const LEGEND_ROOM = 88;
/** The least that the bars, the period, the total and the card's title take of the window. */
const TAKEN = 480;

export interface BubbleLayout {
  bubbles: Bubble<MetFriend>[];
  height: number;
  /** The rank, from 0, at the top of each of the legend's columns. */
  columnStarts: number[];
  /** The legend's last line is out of view, so that even a keyboard scrolls to reach it. */
  overflows: boolean;
}

/** Where the top friends go in their card, known before any layout. */
export function useBubbleLayout(friends: readonly MetFriend[]): BubbleLayout {
  const width = useCardWidth();
  const window = useWindowDimensions();
  const { bubbles, height } = packBubbles(friends, ({ meetupCount }) => meetupCount, {
    ...ROOM,
    width,
  });
  const widest = Math.max(...friends.map(({ name }) => roughWidth(name, TYPE.excerpt.fontSize)));
  const hasColumns = (widest + LEGEND_ROOM) * window.fontScale * 2 + SPACE.l <= width;
  const lines = hasColumns ? Math.ceil(friends.length / 2) : friends.length;
  return {
    bubbles,
    height,
    columnStarts: hasColumns ? [0, lines] : [0],
    overflows: lines > 0 && TAKEN + height + (lines - 1) * TOUCH > window.height,
  };
}

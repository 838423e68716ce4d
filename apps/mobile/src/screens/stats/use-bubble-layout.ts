import { packBubbles, type Bubble, type MetFriend } from "@meetup/model";
import { useWindowDimensions } from "react-native";
import { roughWidth } from "../../theme/text-width";
import { SPACE, TYPE } from "../../theme/tokens";
import { useCardWidth } from "./StatsCard";

const ROOM = { maxHeight: 340, maxRadius: 88 };
/** What a line of the legend needs beside its name. */
const LEGEND_ROOM = 88;

interface BubbleLayout {
  bubbles: Bubble<MetFriend>[];
  height: number;
  /** The rank, from 0, at the top of each of the legend's columns. */
  columnStarts: number[];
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
  return { bubbles, height, columnStarts: hasColumns ? [0, lines] : [0] };
}

import { packSiblings } from "d3-hierarchy";

export interface Bubble<Item> {
  item: Item;
  /** The centre. */
  x: number;
  y: number;
  radius: number;
}

export interface BubbleRoom {
  width: number;
  maxHeight: number;
  maxRadius: number;
}

/** The space kept around each bubble, as a share of the largest radius. */
const MARGIN = 0.035;

/** Packs the items, largest first, so that each one's area is in proportion to its count. */
export function packBubbles<Item>(
  items: readonly Item[],
  countOf: (item: Item) => number,
  { width, maxHeight, maxRadius }: BubbleRoom,
): { bubbles: Bubble<Item>[]; height: number } {
  if (items.length === 0) return { bubbles: [], height: 0 };
  const most = Math.max(...items.map(countOf));
  const circles = packSiblings(
    items.map((item) => ({ item, r: Math.sqrt(countOf(item) / most) + MARGIN })),
  );

  const left = Math.min(...circles.map(({ x, r }) => x - r));
  const top = Math.min(...circles.map(({ y, r }) => y - r));
  const across = Math.max(...circles.map(({ x, r }) => x + r)) - left;
  const down = Math.max(...circles.map(({ y, r }) => y + r)) - top;
  const scale = Math.min(width / across, maxHeight / down, maxRadius);
  const indent = (width - across * scale) / 2;

  return {
    bubbles: circles.map(({ item, x, y, r }) => ({
      item,
      x: indent + (x - left) * scale,
      y: (y - top) * scale,
      radius: (r - MARGIN) * scale,
    })),
    height: down * scale,
  };
}

export const TILE_GAP = 12;

export interface Grid {
  columns: number;
  /** Of a tile, which is square. */
  size: number;
  /** How many photos it holds. */
  count: number;
}

export interface Point {
  x: number;
  y: number;
}

export function cornerOf(place: number, { columns, size }: Grid): Point {
  const step = size + TILE_GAP;
  return { x: (place % columns) * step, y: Math.floor(place / columns) * step };
}

/** The place that a dragged tile is nearest to, also when it has left the grid. */
export function placeAt({ x, y }: Point, { columns, size, count }: Grid): number {
  "worklet";
  const step = size + TILE_GAP;
  const column = Math.min(Math.max(Math.round(x / step), 0), columns - 1);
  const row = Math.min(Math.max(Math.round(y / step), 0), Math.ceil(count / columns) - 1);
  return Math.min(row * columns + column, count - 1);
}

import { GRID_COLUMNS, GRID_ROWS, type GridDay } from "@meetup/model";
import { PixelRatio } from "react-native";

/** The grid's measures, in points. */
export interface Geometry {
  width: number;
  /** The margin on each side of the seven columns. */
  inset: number;
  cellWidth: number;
  rowHeight: number;
  numberSize: number;
  /** The side of the square at the top of a cell that holds the day's number. */
  badge: number;
  /** The side of the square beneath it that holds the faces. */
  stage: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Square extends Point {
  size: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Their width, as a share of the text's size. */
const TWO_DIGITS = 1.2;
const SMALLEST_MARK = 12;
const BADGE_TOP = 3;
const STAGE_MARGIN = 4;
const MOST_TEXT_SCALE = 1.6;

const textScaleOf = (fontScale: number): number => Math.min(fontScale, MOST_TEXT_SCALE);

/** Below this the page scrolls, and the faces shrink no further. */
export const leastGridHeight = (fontScale: number): number =>
  GRID_ROWS * (34 + 19 * textScaleOf(fontScale));

export const gridInset = (width: number): number => (width < 360 ? 4 : 8);

export function measureGrid(width: number, height: number, fontScale: number): Geometry {
  const inset = gridInset(width);
  const cellWidth = (width - inset * 2) / GRID_COLUMNS;
  // Whole pixels, because Android rounds the height of each line of text.
  const rowHeight = Math.floor((height / GRID_ROWS) * PixelRatio.get()) / PixelRatio.get();
  const baseSize = rowHeight < 66 ? 12 : cellWidth > 80 && rowHeight > 110 ? 17 : 15;
  const numberSize = Math.round(baseSize * textScaleOf(fontScale));
  const badge = 2 * Math.round(numberSize * 0.82);
  const stage = Math.floor(
    Math.min(cellWidth - STAGE_MARGIN * 1.5, rowHeight - BADGE_TOP - badge - STAGE_MARGIN),
  );
  return { width, inset, cellWidth, rowHeight, numberSize, badge, stage };
}

export function cellCorner({ inset, cellWidth, rowHeight }: Geometry, place: GridDay): Point {
  return { x: inset + place.column * cellWidth, y: place.row * rowHeight };
}

/** How far below the top of its row the middle of a number is. */
export const numberMiddle = ({ badge }: Geometry): number => BADGE_TOP + badge / 2;

export function badgeOf(geometry: Geometry, place: GridDay): Square {
  const { cellWidth, badge } = geometry;
  const { x, y } = cellCorner(geometry, place);
  return { x: x + (cellWidth - badge) / 2, y: y + BADGE_TOP, size: badge };
}

export function stageOf(geometry: Geometry, place: GridDay): Square {
  const { cellWidth, rowHeight, badge, stage } = geometry;
  const { x, y } = cellCorner(geometry, place);
  const spare = rowHeight - BADGE_TOP - badge - stage;
  return {
    x: Math.round(x + (cellWidth - stage) / 2),
    y: Math.round(y + BADGE_TOP + badge + spare * 0.3),
    size: stage,
  };
}

/** Beside the day's number. Large text pushes it a little out of its cell. */
export function markBeside(geometry: Geometry, place: GridDay, side: "left" | "right"): Square {
  const { cellWidth, badge, numberSize } = geometry;
  const { x, y } = cellCorner(geometry, place);
  const room = Math.floor((cellWidth - numberSize * TWO_DIGITS) / 2);
  const size = Math.max(SMALLEST_MARK, Math.min(numberSize + 1, room));
  const margin = size > room ? (room - size) / 2 : Math.max(0, (cellWidth - badge) / 2 - size);
  return {
    x: side === "left" ? x + margin : x + cellWidth - margin - size,
    y: y + numberMiddle(geometry) - size / 2,
    size,
  };
}

/** A day's photo fills its cell, but for a narrow margin. */
export function coverBox(geometry: Geometry, place: GridDay): Box {
  const { x, y } = cellCorner(geometry, place);
  return { left: x + 1, top: y + 2, width: geometry.cellWidth - 2, height: geometry.rowHeight - 3 };
}

/** The faces stand in a row at a cover's foot, and "+n" above the third, where it can be read. */
export function seatsOnCover({ left, top, width, height }: Box, faceCount: number): Square[] {
  const size = Math.floor(Math.min((width - 4) / 3, height / 4));
  const inRow = Math.min(faceCount, 3);
  const [x, y] = [left + (width - inRow * size) / 2, top + height - size - 2];
  const row = Array.from({ length: inRow }, (_, index) => ({ x: x + index * size, y, size }));
  return faceCount > inRow ? [...row, { x: x + 2 * size, y: y - size - 1, size }] : row;
}

// For one to four occupants, as shares of the stage: their size, then each one's corner.
// prettier-ignore
const SEATING = [
  { size: 0.8, corners: [[0.1, 0.1]] },
  { size: 0.56, corners: [[0.01, 0.01], [0.43, 0.43]] },
  { size: 0.49, corners: [[0.255, 0.01], [0, 0.5], [0.51, 0.5]] },
  { size: 0.49, corners: [[0, 0], [0.51, 0], [0, 0.51], [0.51, 0.51]] },
] as const;

/** Where each of a day's faces sits. With more than three, the fourth seat is for "+n". */
export function seatsOn(stage: Square, faceCount: number): Square[] {
  const { size, corners } = SEATING[faceCount - 1] ?? SEATING[3];
  return corners.map(([x, y]) => ({
    x: Math.round(stage.x + x * stage.size),
    y: Math.round(stage.y + y * stage.size),
    size: size * stage.size,
  }));
}

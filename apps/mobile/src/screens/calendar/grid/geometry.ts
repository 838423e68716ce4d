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

/** Its width, as a share of the text's size. */
const DIGIT = 0.6;
/** As a share of the cell's width. It leaves room for a cake beside two digits. */
const LARGEST_NUMBER = 0.43;
const SMALLEST_MARK = 12;
const CAKE_GAP = 2;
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
  const numberSize = Math.round(
    Math.min(baseSize * textScaleOf(fontScale), cellWidth * LARGEST_NUMBER),
  );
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

/** To the right of the day's number. Large text pushes it a little out of its cell. */
export function markBeside(geometry: Geometry, place: GridDay): Square {
  const { cellWidth, badge, numberSize } = geometry;
  const { x, y } = cellCorner(geometry, place);
  const room = Math.floor(cellWidth / 2 - numberSize * DIGIT);
  const size = Math.max(SMALLEST_MARK, Math.min(numberSize + 1, room));
  const margin = size > room ? (room - size) / 2 : Math.max(0, (cellWidth - badge) / 2 - size);
  return { x: x + cellWidth - margin - size, y: y + numberMiddle(geometry) - size / 2, size };
}

const cakeSize = ({ cellWidth, numberSize }: Geometry): number =>
  Math.max(
    SMALLEST_MARK,
    Math.min(numberSize, Math.floor(cellWidth / 2 - numberSize * DIGIT - CAKE_GAP)),
  );

/** What lies behind today's number, or a cover's. On a birthday it stretches to hold the cake. */
export function pillOf(
  geometry: Geometry,
  hasCake: boolean,
): { width: number; paddingLeft: number } {
  const paddingLeft = hasCake ? cakeSize(geometry) + CAKE_GAP : 0;
  const width = geometry.badge + (hasCake ? paddingLeft + CAKE_GAP : 0);
  return { width: Math.min(width, geometry.cellWidth - 2), paddingLeft };
}

/** Close before the digits, so that it can't be taken for the day before's. */
export function cakeOf(geometry: Geometry, place: GridDay, isInPill: boolean): Square {
  const { x, y } = cellCorner(geometry, place);
  const size = cakeSize(geometry);
  const digits = String(place.number).length * DIGIT * geometry.numberSize;
  const digitsLeft = x + (geometry.cellWidth - digits + pillOf(geometry, isInPill).paddingLeft) / 2;
  return { x: digitsLeft - CAKE_GAP - size, y: y + numberMiddle(geometry) - size * 0.58, size };
}

/** "+n" keeps a legible size on the smallest seat, and its disc widens to hold it. */
export function measureCount(seatSize: number, count: number): { fontSize: number; width: number } {
  const fontSize = Math.max(seatSize, 17) * (count < 10 ? 0.56 : count < 100 ? 0.46 : 0.38);
  return { fontSize, width: Math.max(seatSize, `+${count}`.length * DIGIT * fontSize + 4) };
}

/** A day's photo fills its cell, but for a narrow margin. */
export function coverBox(geometry: Geometry, place: GridDay): Box {
  const { x, y } = cellCorner(geometry, place);
  return { left: x + 1, top: y + 2, width: geometry.cellWidth - 2, height: geometry.rowHeight - 3 };
}

/** A row at a cover's foot. With more than three faces, the third seat is for "+n". */
export function seatsOnCover({ left, top, width, height }: Box, faceCount: number): Square[] {
  const size = Math.floor(Math.min((width - 4) / 3, height / 4));
  const inRow = Math.min(faceCount, 3);
  const extra = faceCount > inRow ? measureCount(size, faceCount - 2).width - size : 0;
  // The faces shrink a little to make room for a wide count.
  const side = Math.min(size, Math.floor((width - 2 - size - extra) / 2));
  const x = left + (width - (inRow - 1) * side - size - extra) / 2;
  const foot = top + height - 3;
  return Array.from({ length: inRow }, (_, index) =>
    index < inRow - 1
      ? { x: x + index * side, y: foot - side, size: side }
      : { x: x + index * side + extra / 2, y: foot - size, size },
  );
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

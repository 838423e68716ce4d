import {
  isDimmed,
  shownFaces,
  type Birthdays,
  type DateKey,
  type FriendFace,
  type GridDay,
  type MetDay,
  type MetDays,
} from "@meetup/model";
import { ICONS } from "../../../components/controls/Icon";
import type { Arrival } from "../../../state/slices/calendar";
import { CAKE, HAT } from "../../../theme/prop-art";
import type { Palette } from "../../../theme/tokens";
import { createBrush } from "./brush";
import {
  badgeOf,
  cakeOf,
  coverBox,
  markBeside,
  measureCount,
  seatsOn,
  seatsOnCover,
  stageOf,
  type Geometry,
  type Square,
} from "./geometry";
import { strengthOf, type Layer } from "./layers";
import { placed, roundedSquare } from "./outlines";

/** What the diary has on a month's days. */
export interface MonthContents {
  days: MetDays;
  birthdays: Birthdays;
  passedPlanDays: readonly DateKey[];
}

export interface Scene {
  geometry: Geometry;
  contents: MonthContents;
  today: DateKey;
  spotlightId: string | null;
  showsPhotos: boolean;
  arrival: Arrival | null;
}

export interface Overflow extends Square {
  count: number;
  fontSize: number;
  isDimmed: boolean;
}

export interface ArrivingFace extends Square {
  friend: FriendFace;
  opacity: number;
  hasHat: boolean;
}

export interface MonthDrawing {
  layers: Layer[];
  overflows: Overflow[];
  /** Left out of the layers, so that they can move. */
  arriving: ArrivingFace[];
}

const ICON_GRID = 24;
const QUESTION_MARK = "M8 8.5a4 4 0 1 1 6 3.5q-2 1-2 2.8M12 19.2v.1";

/** A whole month of faces and marks, as a few paths. */
export function drawMonth(grid: readonly GridDay[], scene: Scene, palette: Palette): MonthDrawing {
  const { geometry, contents, today, spotlightId, showsPhotos, arrival } = scene;
  const brush = createBrush();
  const overflows: Overflow[] = [];
  const arriving: ArrivingFace[] = [];

  function drawFaces(day: DateKey, met: MetDay, seats: Square[], dimmed: boolean): void {
    const celebratedIds = contents.birthdays.get(day)?.map(({ id }) => id) ?? [];
    const room = seats.length < met.faces.length ? seats.length - 1 : undefined;
    const faces = shownFaces(met, [spotlightId, ...celebratedIds], room);
    seats.forEach((seat, index) => {
      const friend = faces[index];
      if (friend === undefined) {
        const count = met.faces.length - index;
        const { fontSize, width } = measureCount(seat.size, count);
        if (!dimmed) brush.disc(seat, palette.divider, width);
        overflows.push({ ...seat, count, fontSize, isDimmed: dimmed });
        return;
      }
      const { isPlanned } = friend ?? met;
      const opacity = strengthOf(isPlanned, dimmed);
      const hasHat = friend !== null && celebratedIds.includes(friend.id);
      if (friend && arrival?.day === day && arrival.friendIds.includes(friend.id)) {
        arriving.push({ ...seat, friend, opacity, hasHat });
      } else {
        brush.face(friend, seat, opacity);
        if (hasHat) brush.prop(HAT, seat, opacity);
      }
    });
  }

  function drawWithoutCover(place: GridDay, met: MetDay, isCornerTaken: boolean): void {
    // Among covers the other days step back, unless they are the spotlit friend's.
    const dimmed = spotlightId === null ? showsPhotos : isDimmed(met, spotlightId);
    const paint = { color: palette.secondary, opacity: dimmed ? 0.3 : 1, width: 1 };
    const stage = stageOf(geometry, place);
    drawFaces(place.day, met, seatsOn(stage, met.faces.length), dimmed);
    if (met.isPlanned) {
      const frame = { x: stage.x - 1.5, y: stage.y - 1.5, size: stage.size + 3 };
      brush.line(roundedSquare(frame, Math.round(stage.size / 5)), { ...paint, isDashed: true });
    }
    if (met.hasPhotos && !isCornerTaken) {
      const { x, y, size } = badgeOf(geometry, place);
      const side = Math.min(size / 2, (geometry.cellWidth - size) / 2);
      brush.line(placed(ICONS.photo, side / ICON_GRID, { x: x + size, y }), paint);
    }
  }

  for (const place of grid) {
    const met = contents.days.get(place.day);
    const isCovered = showsPhotos && Boolean(met?.cover);
    const asks = contents.passedPlanDays.includes(place.day);
    const hasCake = contents.birthdays.has(place.day);
    const isToday = place.day === today;
    if (met && isCovered)
      drawFaces(place.day, met, seatsOnCover(coverBox(geometry, place), met.faces.length), false);
    else if (met) drawWithoutCover(place, met, asks || (hasCake && isToday));

    if (hasCake) {
      const spot = cakeOf(geometry, place, isCovered || isToday);
      brush.edge(CAKE, spot);
      brush.prop(CAKE, spot, 1);
    }
    if (asks) {
      const spot = markBeside(geometry, place);
      const paint = { color: palette.accent, opacity: 1, width: spot.size / 9 };
      if (isCovered) brush.disc(spot, palette.page);
      brush.line(placed(QUESTION_MARK, spot.size / ICON_GRID, spot), paint);
    }
  }
  return { layers: brush.layers(), overflows, arriving };
}

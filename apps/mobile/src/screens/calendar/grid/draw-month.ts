import { isDimmed, shownFaces, type FriendFace, type GridDay, type MetDays } from "@meetup/model";
import { ICONS } from "../../../components/controls/Icon";
import type { Arrival } from "../../../state/slices/calendar";
import { artOf, INK, LINE_WIDTH } from "../../../theme/character-art";
import { PALETTES, type Scheme } from "../../../theme/tokens";
import { badgeOf, seatsOn, stageOf, type Geometry, type Square } from "./geometry";
import { createLayers, strengthOf, type Layer } from "./layers";
import { circle, placed, roundedSquare } from "./outlines";

export interface Scene {
  geometry: Geometry;
  days: MetDays;
  spotlightId: string | null;
  arrival: Arrival | null;
}

export interface Overflow extends Square {
  count: number;
  isDimmed: boolean;
}

export interface ArrivingFace extends Square {
  friend: FriendFace;
  opacity: number;
}

export interface MonthDrawing {
  layers: Layer[];
  overflows: Overflow[];
  /** Left out of the layers, so that they can move. */
  arriving: ArrivingFace[];
}

const FACE_GRID = 48;
const ICON_GRID = 24;

/** A whole month of faces, as one path for each colour and a few for the ink. */
export function drawMonth(
  grid: readonly GridDay[],
  { geometry, days, spotlightId, arrival }: Scene,
  scheme: Scheme,
): MonthDrawing {
  const palette = PALETTES[scheme];
  const [below, above] = [createLayers(), createLayers()];
  const overflows: Overflow[] = [];
  const arriving: ArrivingFace[] = [];

  for (const place of grid) {
    const met = days.get(place.day);
    if (!met) continue;
    const dimmed = isDimmed(met, spotlightId);
    // Fading turns a colour pale on paper, but muddy on a dark page, where the dashes are enough.
    const opacity = strengthOf(met.isPlanned && scheme === "light", dimmed);
    const markPaint = { color: palette.secondary, opacity: dimmed ? 0.3 : 1, width: 1 };
    const stage = stageOf(geometry, place);
    const faces = shownFaces(met, spotlightId);

    seatsOn(stage, met.faces.length).forEach((seat, index) => {
      const friend = faces[index];
      if (friend === undefined) {
        const radius = seat.size / 2;
        const disc = circle({ x: seat.x + radius, y: seat.y + radius }, radius);
        if (!dimmed) below.add(disc, { color: palette.divider, opacity: 1 });
        overflows.push({ ...seat, count: met.faces.length - index, isDimmed: dimmed });
      } else if (friend && arrival?.day === place.day && arrival.friendIds.includes(friend.id)) {
        arriving.push({ ...seat, friend, opacity });
      } else {
        const { color, face } = artOf(friend);
        const scale = seat.size / FACE_GRID;
        below.add(placed(face.body, scale, seat), { color: color.hex, opacity });
        above.add(placed(face.fill, scale, seat), { color: INK, opacity });
        above.add(placed(face.line, scale, seat), {
          color: INK,
          opacity,
          width: LINE_WIDTH * scale,
        });
      }
    });

    if (met.isPlanned) {
      const frame = { x: stage.x - 1.5, y: stage.y - 1.5, size: stage.size + 3 };
      above.add(roundedSquare(frame, Math.round(stage.size / 5)), { ...markPaint, isDashed: true });
    }
    if (met.hasPhotos) {
      const { x, y, size } = badgeOf(geometry, place);
      const side = Math.min(size / 2, (geometry.cellWidth - size) / 2);
      above.add(placed(ICONS.photo, side / ICON_GRID, { x: x + size, y }), markPaint);
    }
  }
  return { layers: [...below.list(), ...above.list()], overflows, arriving };
}

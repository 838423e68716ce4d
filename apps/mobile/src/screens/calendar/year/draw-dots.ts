import { isDimmed, type GridDay, type MetDays } from "@meetup/model";
import { artOf } from "../../../theme/character-art";
import type { Palette } from "../../../theme/tokens";
import { createLayers, strengthOf, type Layer } from "../grid/layers";
import { circle } from "../grid/outlines";

export interface DotScene {
  days: MetDays;
  today: string;
  spotlightId: string | null;
  /** The distance from one dot to the next. */
  pitch: number;
}

/** A speck for each day, and a dot in the first friend's colour for each day with a meetup. */
export function drawDots(
  grid: readonly GridDay[],
  { days, today, spotlightId, pitch }: DotScene,
  palette: Palette,
): Layer[] {
  const layers = createLayers();
  for (const { day, row, column } of grid) {
    const middle = { x: (column + 0.5) * pitch, y: (row + 0.5) * pitch };
    const met = days.get(day);
    if (met) {
      const lead = met.faces.find((face) => face?.id === spotlightId) ?? met.faces[0] ?? null;
      const color = artOf(lead).color.hex;
      const opacity = strengthOf(false, isDimmed(met, spotlightId));
      const radius = pitch * (day === today ? 0.3 : 0.39);
      // A planned day is a ring, still to be filled in.
      if (met.isPlanned) layers.add(circle(middle, radius - 1), { color, opacity, width: 2 });
      else layers.add(circle(middle, radius), { color, opacity });
    } else {
      layers.add(circle(middle, pitch * 0.12), { color: palette.outline, opacity: 1 });
    }
    if (day === today)
      layers.add(circle(middle, pitch / 2 - 1), { color: palette.accent, opacity: 1, width: 1.5 });
  }
  return layers.list();
}

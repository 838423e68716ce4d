import { monthGrid, type DateKey, type MonthKey, type YearDay } from "@meetup/model";
import { artOf } from "../../../theme/character-art";
import type { Palette } from "../../../theme/tokens";
import type { Point } from "../grid/geometry";
import { createLayers, strengthOf, type Layer } from "../grid/layers";
import { circle } from "../grid/outlines";

interface DotScene {
  days: ReadonlyMap<DateKey, YearDay>;
  today: DateKey;
  firstWeekday: number;
  /** The distance from one dot to the next. */
  pitch: number;
}

/** A stroke of no length, which its round ends make a disc. */
const dot = ({ x, y }: Point): string => `M${x} ${y}h.01`;

/** A speck for each day, and a dot in a friend's colour for each day with a meetup. */
export function drawDots(
  months: readonly { month: MonthKey; corner: Point }[],
  { days, today, firstWeekday, pitch }: DotScene,
  palette: Palette,
): Layer[] {
  const layers = createLayers();
  const along = (start: number, steps: number): number =>
    Math.round((start + (steps + 0.5) * pitch) * 10) / 10;
  let specks = "";
  for (const { month, corner } of months) {
    for (const { day, row, column } of monthGrid(month, firstWeekday)) {
      const middle = { x: along(corner.x, column), y: along(corner.y, row) };
      const met = days.get(day);
      if (met) {
        const color = artOf(met.lead).color.hex;
        const opacity = strengthOf(met.isPlanned, met.isDimmed);
        const width = pitch * (day === today ? 0.6 : 0.8);
        // A planned day is a pale ring, still to be filled in.
        if (met.isPlanned) layers.add(circle(middle, width / 2 - 1), { color, opacity, width: 2 });
        else layers.add(dot(middle), { color, opacity, width });
      } else specks += dot(middle);
      if (day === today) {
        const ring = { color: palette.accent, opacity: 1, width: 1.5 };
        layers.add(circle(middle, pitch / 2 - 1), ring);
      }
    }
  }
  layers.add(specks, { color: palette.outline, opacity: 1, width: pitch * 0.24 });
  return layers.list();
}

import svgpath from "svgpath";
import type { Point, Square } from "./geometry";

// Outlines that can be joined into one path, which is far cheaper than an element for each.

const MOST_SIZES = 12;
const bySize = new Map<number, Map<string, string>>();

/** Moves a drawing to a corner at a scale. Each drawing is scaled once, and kept. */
export function placed(drawing: string, scale: number, { x, y }: Point): string {
  if (drawing === "") return "";
  let scaled = bySize.get(scale);
  if (!scaled) {
    // A window that is being resized passes through many sizes.
    if (bySize.size >= MOST_SIZES) bySize.clear();
    scaled = new Map();
    bySize.set(scale, scaled);
  }
  let steps = scaled.get(drawing);
  if (steps === undefined) {
    // With every step relative, the first one included, the drawing starts wherever the pen is.
    steps = svgpath(`M0 0h0${drawing}`).scale(scale).rel().round(2).toString().slice(6);
    scaled.set(drawing, steps);
  }
  return `M${x} ${y}${steps}`;
}

export function circle({ x, y }: Point, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${radius * 2} 0${half} ${-radius * 2} 0`;
}

export function roundedSquare({ x, y, size }: Square, radius: number): string {
  const side = size - radius * 2;
  const turn = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${side}${turn(1, 1)}v${side}${turn(-1, 1)}h${-side}${turn(-1, -1)}v${-side}${turn(1, -1)}z`;
}

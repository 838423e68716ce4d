import svgpath from "svgpath";
import type { Point, Square } from "./geometry";

// Outlines that can be joined into one path, which is far cheaper than an element for each.

type Step = readonly [command: string, ...values: number[]];

const MOST_SCALES = 12;
const parsed = new Map<string, Step[]>();
const byScale = new Map<number, Map<string, string>>();

function kept<Key, Value>(map: Map<Key, Value>, key: Key, make: () => Value): Value {
  const value = map.get(key) ?? make();
  map.set(key, value);
  return value;
}

/** With every step relative, the first one included, a drawing starts wherever the pen is. */
function relativeSteps(drawing: string): Step[] {
  return svgpath(`M0 0${drawing}`).rel().segments.slice(1);
}

// svgpath can scale too, but its general matrices slow the grid's first drawing.
function scaled(steps: readonly Step[], scale: number): string {
  let text = "";
  for (const step of steps) {
    text += step[0];
    for (let index = 1; index < step.length; index += 1) {
      // An arc's third to fifth values are its angle and its flags.
      const factor = step[0] === "a" && index >= 3 && index <= 5 ? 1 : scale;
      text += ` ${Math.round(Number(step[index]) * factor * 100) / 100}`;
    }
  }
  return text;
}

/** Moves a drawing to a corner at a scale. Each drawing is scaled once, and kept. */
export function placed(drawing: string, scale: number, { x, y }: Point): string {
  if (drawing === "") return "";
  // A window that is being resized passes through many scales.
  if (byScale.size > MOST_SCALES) byScale.clear();
  const atScale = kept(byScale, scale, () => new Map<string, string>());
  const steps = kept(atScale, drawing, () =>
    scaled(
      kept(parsed, drawing, () => relativeSteps(drawing)),
      scale,
    ),
  );
  return `M${x} ${y}${steps}`;
}

/** With a `stretch`, it is a pill that much wider. */
export function circle({ x, y }: Point, radius: number, stretch = 0): string {
  const half = `a${radius} ${radius} 0 0 1 0`;
  return `M${x + stretch / 2} ${y - radius}${half} ${radius * 2}h${-stretch}${half} ${-radius * 2}`;
}

export function roundedSquare({ x, y, size }: Square, radius: number): string {
  const side = size - radius * 2;
  const turn = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${side}${turn(1, 1)}v${side}${turn(-1, 1)}h${-side}${turn(-1, -1)}v${-side}${turn(1, -1)}z`;
}

import { roughWidth } from "../../theme/text-width";

export interface Bar {
  /** What a screen reader calls it. */
  name: string;
  /** The short name under it. */
  tick: string;
  /** Null leaves its place blank. */
  count: number | null;
}

export interface Tick {
  index: number;
  label: string;
  /** 1 for the lower of two lines. */
  line: number;
}

const LABEL_GAP = 3;

/** How many bars apart these labels have to be, so that no two touch. */
export function spacingOf(labels: readonly string[], slot: number, fontSize: number): number {
  const widths = labels.map((label) => roughWidth(label, fontSize));
  const pairs = widths.map((width, index) => (width + (widths[index + 1] ?? 0)) / 2);
  return Math.ceil((Math.max(...pairs) + LABEL_GAP) / slot);
}

/**
 * Names every bar: in full if there is room, else briefly, else on two lines. Only past some thirty
 * bars are any skipped, evenly and counted from the last.
 */
export function placeTicks(
  full: readonly string[],
  briefOf: ((index: number) => string) | undefined,
  slot: number,
  fontSize: number,
): Tick[] {
  const isBrief = briefOf && spacingOf(full, slot, fontSize) > 1;
  const labels = isBrief ? full.map((_, index) => briefOf(index)) : full;
  const spacing = spacingOf(labels, slot, fontSize);
  return labels.flatMap((label, index) => {
    const place = (labels.length - 1 - index) % spacing;
    if (spacing === 2) return { index, label, line: place };
    return place === 0 ? { index, label, line: 0 } : [];
  });
}

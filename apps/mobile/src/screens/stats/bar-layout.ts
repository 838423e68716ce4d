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
function spacingOf(labels: readonly string[], slot: number, fontSize: number): number {
  const widths = labels.map((label) => roughWidth(label, fontSize));
  const pairs = widths.map((width, index) => (width + (widths[index + 1] ?? 0)) / 2);
  return Math.ceil((Math.max(...pairs) + LABEL_GAP) / slot);
}

/**
 * Names the bars in full if there is room. Otherwise they take their brief names, of which some are
 * skipped if need be, evenly and counted from the last. Bars with no brief names take two lines.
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
    if (spacing === 2 && !briefOf) return { index, label, line: place };
    return place === 0 ? { index, label, line: 0 } : [];
  });
}

/**
 * How high each bar's count stands, or 0 to leave it out. Counts that are wider than their bars would
 * run into the next ones, so then only the chosen or tallest bar has one, clear of its neighbours.
 */
export function placeCounts(
  counts: readonly string[],
  heights: readonly number[],
  chosen: number | undefined,
  slot: number,
  fontSize: number,
): readonly number[] {
  const widest = Math.max(...counts.map((count) => roughWidth(count, fontSize)));
  if (widest <= slot) return heights;
  const only = chosen ?? heights.indexOf(Math.max(...heights));
  const beneath = heights.filter((_, index) => Math.abs(index - only) < (widest / slot + 1) / 2);
  return heights.map((_, index) => (index === only ? Math.max(...beneath) : 0));
}

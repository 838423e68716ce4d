const GAP = 12;
/** Of the largest size: two friends or more stand a little back, and a crowd further. */
const SHARE = { alone: 1, together: 0.8, crowd: 0.56 };
const SMALLEST = 36;

export interface SceneLayout<Member> {
  /** From back to front. */
  rows: Member[][];
  /** Of each one's place, and of the character in it. */
  placeWidth: number;
  size: number;
}

interface Room {
  width: number;
  /** What the names need. */
  leastPlace: number;
  largest: number;
}

/** Rows as even as they can be, with a place kept in the front one for the purpose's thing. */
export function sceneLayout<Member>(
  cast: readonly Member[],
  { width, leastPlace, largest }: Room,
): SceneLayout<Member> {
  const places = cast.length + 1;
  const columns = Math.max(3, Math.floor(width / leastPlace));
  const rowCount = Math.ceil(places / columns);
  const startOf = (row: number): number => Math.floor((row * places) / rowCount);
  const rows = Array.from({ length: rowCount }, (_, row) =>
    cast.slice(startOf(row), startOf(row + 1)),
  );
  const share = rowCount > 1 ? SHARE.crowd : cast.length > 1 ? SHARE.together : SHARE.alone;
  const widest = Math.floor(width / Math.ceil(places / rowCount));
  const size = Math.min(Math.max(SMALLEST, Math.round(largest * share)), widest - GAP);
  return { rows, size, placeWidth: Math.min(widest, Math.max(leastPlace, size + GAP)) };
}

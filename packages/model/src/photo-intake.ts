import { wallTimeField } from "./records/fields.ts";
import type { WallTime } from "./wall-time.ts";

/** The most pixels along a stored photo's longer side. */
export const PHOTO_LONG_EDGE = 1600;

/** EXIF writes the camera's wall clock as `2027:01:12 19:04:30`, or as zeros if it was never set. */
export function wallTimeOfExif(stamp: unknown): WallTime | null {
  if (typeof stamp !== "string") return null;
  const time = stamp.replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T").slice(0, 16);
  return wallTimeField.safeParse(time).data ?? null;
}

/** The list with one item taken out and put back at `place`, or at the nearer end. */
export function withItemAt<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  place: number,
): Item[] {
  const others = items.filter((item) => item.id !== id);
  others.splice(Math.max(0, place), 0, ...items.filter((item) => item.id === id));
  return others;
}

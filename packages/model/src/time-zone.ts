// Hermes's `Date` stays in the zone that the app started in, so no local `Date` is ever read.
import { fromUtcDate, toUtcDate, type WallTime } from "./wall-time.ts";

/** An IANA name, such as `Asia/Seoul`. */
export type TimeZone = string;

const DAY_MS = 86_400_000;

const IN_FIGURES: Intl.DateTimeFormatOptions = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  hourCycle: "h23",
};

// A formatter is slow to build on a phone.
const clocks: Record<TimeZone, Intl.DateTimeFormat> = {};

function clockIn(timeZone: TimeZone): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", { ...IN_FIGURES, timeZone });
  } catch {
    // A device can be in a zone that Intl won't take by name, such as "GMT+09:00".
    return new Intl.DateTimeFormat("en-US", IN_FIGURES);
  }
}

/** What a clock in `zone` shows at an instant, which is in epoch milliseconds. */
export function wallTimeAt(instant: number, zone: TimeZone): WallTime {
  const shown = (clocks[zone] ??= clockIn(zone)).format(instant);
  const [month = 1, day, year = 0, hour, minute] = shown.match(/\d+/g)?.map(Number) ?? [];
  return fromUtcDate(new Date(Date.UTC(year, month - 1, day, hour, minute)));
}

/** A time that a clock change repeats is its first instant; one that it skips, that much later. */
export function instantOf(time: WallTime, zone: TimeZone): number {
  const asUtc = toUtcDate(time).getTime();
  const byOffsetAt = (instant: number): number =>
    asUtc - (toUtcDate(wallTimeAt(instant, zone)).getTime() - instant);
  const before = byOffsetAt(asUtc - DAY_MS);
  if (wallTimeAt(before, zone) === time) return before;
  const after = byOffsetAt(asUtc + DAY_MS);
  return wallTimeAt(after, zone) === time ? after : before;
}

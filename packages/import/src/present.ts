import {
  dateKeyOf,
  fromUtcDate,
  remember,
  toUtcDate,
  wallTimeAt,
  type TimeZone,
} from "@meetup/model";
import type { Present } from "./entry.ts";

const WEEK_MS = 7 * 86_400_000;

/** What the clocks in `zone` show at a time in UTC. */
export function createUtcConverter(zone: TimeZone): Present["fromUtc"] {
  // Asking Intl is slow on a phone, and in most weeks the clocks don't change.
  const offsetInWeek = remember(
    (week: number) => toUtcDate(wallTimeAt(week * WEEK_MS, zone)).getTime() - week * WEEK_MS,
  );
  return (time) => {
    const instant = toUtcDate(time).getTime();
    const week = Math.floor(instant / WEEK_MS);
    const offset = offsetInWeek(week);
    return offset === offsetInWeek(week + 1)
      ? fromUtcDate(new Date(instant + offset))
      : wallTimeAt(instant, zone);
  };
}

/** `now` is in epoch milliseconds. */
export function presentIn(zone: TimeZone, now: number): Present {
  return { today: dateKeyOf(wallTimeAt(now, zone)), fromUtc: createUtcConverter(zone) };
}

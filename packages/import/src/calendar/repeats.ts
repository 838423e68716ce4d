import { dateKeyOf, timeOfDayOf, type WallTime } from "@meetup/model";
import type { CalendarEvent } from "./event.ts";
import { timesOfRule } from "./rule.ts";
import { readStamp, type Stamp, type ZoneConverter } from "./zones.ts";

// The standard allows an event one rule, and its first edition allowed several.
const MOST_RULES = 3;

/** Null for an end that can't be read. */
function endOf(rule: string, start: Stamp, last: WallTime, inZone: ZoneConverter): WallTime | null {
  const [, written] = /\bUNTIL=([^;]*)/.exec(rule) ?? [];
  if (written === undefined) return last;
  const until = readStamp(written);
  if (!until) return null;
  const end = until.isWholeDay ? `${dateKeyOf(until.time)}T23:59` : inZone(until, start.zone);
  return end < last ? end : last;
}

interface Repeats {
  /** In the event's own zone. */
  times: WallTime[];
  /** If not, a rule added nothing to the first day. */
  isFollowed: boolean;
}

/** The starts of a repeating event through `last`, less those in `removed`. */
export function repeatsOf(
  { rules, addedDates, removesByRule }: CalendarEvent,
  start: Stamp,
  removed: readonly Stamp[],
  last: WallTime,
  inZone: ZoneConverter,
): Repeats {
  // A whole day removes whatever falls on it.
  const gone = new Set(
    removed.map((stamp) =>
      stamp.isWholeDay || start.isWholeDay ? dateKeyOf(stamp.time) : inZone(stamp, start.zone),
    ),
  );
  const added = addedDates.map((stamp) =>
    stamp.isWholeDay
      ? `${dateKeyOf(stamp.time)}T${timeOfDayOf(start.time)}`
      : inZone(stamp, start.zone),
  );
  const ruled = rules.map((rule) => {
    const end = endOf(rule, start, last, inZone);
    return end && !removesByRule && rules.length <= MOST_RULES
      ? timesOfRule(rule, start.time, end)
      : null;
  });
  const all = new Set([start.time, ...added, ...ruled.flatMap((times) => times ?? [])]);
  return {
    times: [...all].filter((time) => time <= last && !gone.has(time) && !gone.has(dateKeyOf(time))),
    isFollowed: !ruled.includes(null),
  };
}

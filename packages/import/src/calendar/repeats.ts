import { dateKeyOf, fromUtcDate, timeOfDayOf, toUtcDate, type WallTime } from "@meetup/model";
import ICAL from "ical.js";
import { twoDigits } from "../day-key.ts";
import { IMPORT_LIMITS, ImportError } from "../problems.ts";
import type { CalendarEvent } from "./event.ts";
import { UTC, type Stamp, type ZoneConverter } from "./zones.ts";

// A rule may try several days for each one that it keeps.
const MOST_TRIES = 2 * IMPORT_LIMITS.entries;
const STEP_SECONDS: Record<string, number> = {
  SECONDLY: 1,
  MINUTELY: 60,
  HOURLY: 3600,
  DAILY: 86_400,
  WEEKLY: 604_800,
};

function wallTimeOf({ year, month, day, hour, minute }: ICAL.Time): WallTime {
  const date = `${String(year).padStart(4, "0")}-${twoDigits(month)}-${twoDigits(day)}`;
  return `${date}T${twoDigits(hour)}:${twoDigits(minute)}`;
}

function endOf({ until }: ICAL.Recur, start: Stamp, inZone: ZoneConverter): WallTime | null {
  if (!until) return null;
  if (until.isDate) return `${dateKeyOf(wallTimeOf(until))}T23:59`;
  const zone = until.zone === ICAL.Timezone.utcTimezone ? UTC : null;
  return inZone({ time: wallTimeOf(until), zone, isWholeDay: false }, start.zone);
}

/** It runs on wall time, so 19:00 stays 19:00 across a clock change. */
function* timesOf(
  rule: ICAL.Recur,
  start: WallTime,
  end: WallTime,
  spend: (tries: number) => void,
): Generator<WallTime> {
  const isPlain = Object.keys(rule.parts).length === 0;
  const stepMs = (STEP_SECONDS[rule.freq] ?? 0) * rule.interval * 1000;
  // Even steps can be counted first, so too many are refused at once.
  if (isPlain && stepMs > 0) {
    const from = toUtcDate(start).getTime();
    const fitting = Math.floor((toUtcDate(end).getTime() - from) / stepMs) + 1;
    const count = Math.min(fitting, rule.count ?? Infinity);
    spend(Math.max(0, count));
    for (let n = 0; n < count; n += 1) yield fromUtcDate(new Date(from + n * stepMs));
    return;
  }

  rule.until = ICAL.Time.fromDateTimeString(`${end}:59`);
  const iterator = rule.iterator(ICAL.Time.fromDateTimeString(`${start}:00`));
  // The library looks for ever for a day that never comes, such as 30 February. Passing a day
  // beyond the end makes it stop.
  const isKept = iterator.check_contracting_rules.bind(iterator);
  iterator.check_contracting_rules = () => {
    spend(1);
    return isKept() || wallTimeOf(iterator.last) > end;
  };
  for (let next = iterator.next(); next; next = iterator.next()) {
    const time = wallTimeOf(next);
    // It also moves a yearly 29 February on to 1 March, where the standard skips the year.
    if (!isPlain || time.slice(8, 10) === start.slice(8, 10)) yield time;
  }
}

/** The starts of a repeating event in its own zone, through `last`, less those in `removed`. */
export type Expander = (
  event: CalendarEvent,
  start: Stamp,
  removed: readonly Stamp[],
  last: WallTime,
) => Generator<WallTime>;

/** One for a whole file, as the limit is on all of its rules together. */
export function createExpander(inZone: ZoneConverter): Expander {
  let tried = 0;
  function spend(tries: number): void {
    tried += tries;
    if (tried > MOST_TRIES) throw new ImportError({ cause: "tooManyEntries" });
  }

  return function* expand({ rules, addedDates }, start, removed, last) {
    // A whole day removes whatever falls on it.
    const passed = new Set(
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
      const end = endOf(rule, start, inZone);
      return timesOf(rule, start.time, end && end < last ? end : last, spend);
    });
    for (const times of [[start.time], added, ...ruled]) {
      for (const time of times) {
        if (time > last || passed.has(time) || passed.has(dateKeyOf(time))) continue;
        passed.add(time);
        yield time;
      }
    }
  };
}

import {
  fromUtcDate,
  instantOf,
  remember,
  toUtcDate,
  wallTimeAt,
  type WallTime,
} from "@meetup/model";
import ICAL from "ical.js";

export const UTC = "UTC";

/** A time as a calendar writes it. */
export interface Stamp {
  /** A whole day starts at 00:00. */
  time: WallTime;
  /** Null for a whole day, and for a time in no zone. */
  zone: string | null;
  isWholeDay: boolean;
}

interface Zone {
  instantOf(time: WallTime): number;
  timeAt(instant: number): WallTime;
}

const UTC_ZONE: Zone = {
  instantOf: (time) => toUtcDate(time).getTime(),
  timeAt: (instant) => fromUtcDate(new Date(instant)),
};

function namedZone(name: string): Zone | null {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
  } catch {
    return null;
  }
  return { instantOf: (time) => instantOf(time, name), timeAt: (at) => wallTimeAt(at, name) };
}

/** Outlook has names of its own, such as "Pacific Standard Time", which the file defines. */
function definedZone(definition: string | undefined): Zone | null {
  // Real zones change yearly, and the library would expand any other rule without end.
  if (!definition || /FREQ=(?!YEARLY)/i.test(definition)) return null;
  const zone = new ICAL.Timezone(ICAL.Component.fromString(definition));
  const offsetAt = (time: WallTime): number =>
    zone.utcOffset(ICAL.Time.fromDateTimeString(`${time}:00`)) * 1000;
  return {
    instantOf: (time) => UTC_ZONE.instantOf(time) - offsetAt(time),
    timeAt: (instant) => {
      const roughly = UTC_ZONE.timeAt(instant + offsetAt(UTC_ZONE.timeAt(instant)));
      return UTC_ZONE.timeAt(instant + offsetAt(roughly));
    },
  };
}

/** What the clock in `zone` shows at a stamp. A zone that nobody knows leaves it as written. */
export type ZoneConverter = (stamp: Stamp, zone: string | null) => WallTime;

/** `definitions` are the file's VTIMEZONE blocks. */
export function createZoneConverter(definitions: Iterable<string>): ZoneConverter {
  const byName = new Map(
    [...definitions].map((block) => [
      /^TZID:(.*?)\r?$/im.exec(block)?.[1]?.replaceAll("\\", ""),
      block,
    ]),
  );
  const zoneOf = remember((name: string) =>
    name === UTC ? UTC_ZONE : (namedZone(name) ?? definedZone(byName.get(name))),
  );
  return ({ time, zone: from }, to) => {
    if (from === to || from === null || to === null) return time;
    const [source, target] = [zoneOf(from), zoneOf(to)];
    return source && target ? target.timeAt(source.instantOf(time)) : time;
  };
}

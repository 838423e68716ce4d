import {
  compareKeys,
  fromUtcDate,
  instantOf,
  LAST_YEAR,
  remember,
  toUtcDate,
  wallTimeAt,
  type WallTime,
} from "@meetup/model";
import { timesOfRule } from "./rule.ts";

export const UTC = "UTC";

/** A time as a calendar writes it. */
export interface Stamp {
  /** A whole day starts at 00:00. */
  time: WallTime;
  /** Null for a whole day, and for a time in no zone. */
  zone: string | null;
  isWholeDay: boolean;
}

const STAMP = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d))?/;
const UTC_NAMES = /^(Etc\/)?(UTC|GMT|Z)$/i;

/** From "20240305T190000Z", with or without dashes and colons, and the TZID beside it. */
export function readStamp(text: string, zoneName = ""): Stamp | null {
  const [, year, month, day, hour, minute] = STAMP.exec(text) ?? [];
  if (!year) return null;
  const zone = text.endsWith("Z") || UTC_NAMES.test(zoneName) ? UTC : zoneName;
  const time = `${year}-${month}-${day}T${hour ?? "00"}:${minute ?? "00"}`;
  return { time, zone: (hour && zone) || null, isWholeDay: !hour };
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

/** The zone that a calendar says it is kept in. UTC is nobody's home: it stands for none. */
export function homeZoneOf(calendar: string): string | null {
  const [, name] = /^X-WR-TIMEZONE[^:\n]*:(\S+)/m.exec(calendar) ?? [];
  return name && !UTC_NAMES.test(name) && namedZone(name) ? name : null;
}

/** When the clocks go over to one of a zone's offsets, which is in milliseconds. */
function clockChangesIn(season: string): { time: WallTime; offset: number }[] {
  const [, sign, hours, minutes] = /^TZOFFSETTO:([+-])(\d\d)(\d\d)/m.exec(season) ?? [];
  const start = readStamp(/^DTSTART.*:(.*)/m.exec(season)?.[1] ?? "");
  if (!sign || !start) return [];
  const offset = (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  const [, rule = ""] = /^RRULE:(.*FREQ=YEARLY.*)/m.exec(season) ?? [];
  const [, lastYear = LAST_YEAR] = /UNTIL=(\d{4})/.exec(rule) ?? [];
  const listed = [...season.matchAll(/^RDATE.*:(.*)/gm)]
    .flatMap(([, dates = ""]) => dates.split(","))
    .flatMap((date) => readStamp(date)?.time ?? []);
  const ruled = timesOfRule(rule, start.time, `${lastYear}-12-31T23:59`) ?? [];
  return [start.time, ...listed, ...ruled].map((time) => ({ time, offset }));
}

/** Outlook has names of its own, such as "Pacific Standard Time", which the file defines. */
function definedZone(definition = ""): Zone | null {
  const latestFirst = definition
    .split("\nBEGIN:")
    .flatMap(clockChangesIn)
    .sort((a, b) => compareKeys(b.time, a.time));
  const earliest = latestFirst.at(-1);
  if (!earliest) return null;
  const offsetAt = (time: WallTime): number =>
    (latestFirst.find((change) => change.time <= time) ?? earliest).offset;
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

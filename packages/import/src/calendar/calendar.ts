import {
  addDays,
  dateKeyOf,
  groupBy,
  remember,
  timeOfDayOf,
  yearOf,
  type WallTime,
} from "@meetup/model";
import { dayKey } from "../day-key.ts";
import {
  BLANK_ENTRY,
  joinLines,
  USUAL_TIME,
  type Entry,
  type LeftOut,
  type Omission,
  type Present,
  type Reader,
} from "../entry.ts";
import { plainText } from "../plain-text.ts";
import { createUtcConverter } from "../present.ts";
import { checkEntryCount, ImportError } from "../problems.ts";
import { leftOut, parseEvents, type EventBlock } from "./all-events.ts";
import { createAttendeeNamer, wasDeclined } from "./attendees.ts";
import { asBirthday } from "./birthday.ts";
import { blocksOf } from "./blocks.ts";
import type { CalendarEvent } from "./event.ts";
import { repeatsOf } from "./repeats.ts";
import { followChanges } from "./series.ts";
import { createZoneConverter, homeZoneOf, UTC, type Stamp } from "./zones.ts";

const isRealDay = (time: WallTime): boolean =>
  dayKey(Number(time.slice(0, 4)), Number(time.slice(5, 7)), Number(time.slice(8, 10))) !== null;

/** `calendars` are unfolded. */
export function readCalendars(calendars: readonly string[], { today, fromUtc }: Present): Reader {
  const blocks: EventBlock[] = [];
  const owners = new Set<string>();
  for (const calendar of calendars) {
    if (!calendar.includes("\nEND:VCALENDAR")) throw new ImportError({ cause: "damaged" });
    const homeZone = homeZoneOf(calendar);
    for (const block of blocksOf(calendar, "VEVENT")) {
      checkEntryCount(blocks.push({ block, homeZone }));
    }
    const [, owner] = /^X-WR-CALNAME:(\S+@\S+)/m.exec(calendar) ?? [];
    if (owner) owners.add(owner.toLowerCase());
  }
  const inZone = createZoneConverter(
    calendars.flatMap((calendar) => [...blocksOf(calendar, "VTIMEZONE")]),
  );
  const fromUtcTo = remember((zone: string | null) => (zone ? createUtcConverter(zone) : fromUtc));
  // In UTC, the device's today can run into tomorrow.
  const last = `${addDays(today, 1)}T23:59`;

  function startAtOf(event: CalendarEvent, { time, zone, isWholeDay }: Stamp): WallTime {
    if (!isWholeDay && !event.lastsAllDay) {
      return zone === UTC ? fromUtcTo(event.homeZone)(time) : time;
    }
    // East of Greenwich, a day begins on the eve in UTC.
    const isEve = zone === UTC && timeOfDayOf(time) >= "11:00";
    return `${addDays(dateKeyOf(time), Number(isEve))}T${USUAL_TIME}`;
  }

  function omissionOf(event: CalendarEvent): Omission | null {
    if (event.isCancelled) return "cancelled";
    return wasDeclined(event, owners) ? "declined" : null;
  }

  function* read(): Generator<Entry | LeftOut | null> {
    const events = yield* parseEvents(blocks);
    const byUid = (areChanges: boolean): Map<string, CalendarEvent[]> =>
      groupBy(
        events.filter(({ uid, replaces }) => uid && Boolean(replaces) === areChanges),
        ({ uid }) => uid,
      );
    const [originals, changesTo] = [byUid(false), byUid(true)];
    const namesOf = createAttendeeNamer(events, owners);

    /** A UID that different events share identifies none of them. */
    const ownUid = ({ uid }: CalendarEvent): string | null =>
      uid && (originals.get(uid)?.length ?? 0) <= 1 ? uid : null;
    /** By its day, so that it outlasts a change to the whole series' time. */
    const occurrenceId = (uid: string | null, time: WallTime): string | null =>
      uid && `${uid}\n${dateKeyOf(time)}`;

    function undated(event: CalendarEvent): Omit<Entry, "startAt"> {
      const { title, location: place, categories: labels } = event;
      const memo = joinLines(title.trim(), plainText(event.description));
      const hasExactTime = !event.lastsAllDay && !(event.start ?? event.replaces)?.isWholeDay;
      return { ...BLANK_ENTRY, hasExactTime, names: namesOf(event), title, labels, place, memo };
    }

    function single(event: CalendarEvent, startAt: WallTime): Entry {
      const uid = ownUid(event);
      if (!event.replaces) return { ...undated(event), startAt, idInFile: uid };
      const usualTime = inZone(event.replaces, originals.get(event.uid)?.[0]?.start?.zone ?? null);
      return { ...undated(event), startAt, idInFile: occurrenceId(uid, usualTime), series: uid };
    }

    function* occurrences(
      original: CalendarEvent,
      first: Stamp,
    ): Generator<Entry | LeftOut | null> {
      // A rule's cost goes by its years, even if it finds no day in them.
      for (let year = yearOf(first.time); year < yearOf(last); year += 1) yield null;
      const changes = changesTo.get(original.uid) ?? [];
      const removed = [
        ...original.removedDates,
        ...changes.flatMap(({ replaces }) => replaces ?? []),
      ];
      const { times, isFollowed } = repeatsOf(original, first, removed, last, inZone);
      if (!isFollowed && times.length === 0) {
        yield leftOut("unreadable", original.title, startAtOf(original, first));
      }

      const uid = ownUid(original);
      const series = uid ?? `${first.time} ${original.title}`;
      const entryOf = remember((event: CalendarEvent): Omit<Entry, "startAt"> | null =>
        omissionOf(event)
          ? null
          : { ...undated(event), series, changes: isFollowed ? [] : ["unreadRule"] },
      );
      const follow = followChanges(original, first, changes, inZone);
      for (const time of times) {
        const { event, start } = follow(time);
        const [entry, startAt] = [entryOf(event), startAtOf(event, start)];
        if (entry && dateKeyOf(startAt) <= today) {
          yield { ...entry, startAt, idInFile: occurrenceId(uid, time) };
        }
      }
    }

    for (const event of events) {
      const { title, replaces } = event;
      const start = event.start ?? replaces;
      const omission = omissionOf(event);
      const birthday = omission ? null : asBirthday(event);
      if (birthday || !start || !isRealDay(start.time)) {
        yield birthday ?? leftOut("noDate", title);
        continue;
      }
      const startAt = startAtOf(event, start);
      const repeats = !replaces && event.rules.length + event.addedDates.length > 0;
      try {
        if (omission) yield leftOut(omission, title, startAt);
        else if ((repeats || replaces) && dateKeyOf(startAt) > today) {
          yield leftOut("notYetBegun", title, startAt);
        } else if (repeats) yield* occurrences(event, start);
        else yield single(event, startAt);
      } catch {
        yield leftOut("unreadable", title, startAt);
      }
    }
  }

  return { kind: "calendar", read };
}

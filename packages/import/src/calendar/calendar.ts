import { addDays, dateKeyOf, groupBy, remember, type WallTime } from "@meetup/model";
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
import { checkEntryCount, ImportError } from "../problems.ts";
import { createAttendeeNamer, wasDeclined } from "./attendees.ts";
import { blocksOf } from "./blocks.ts";
import { createEventParser, type CalendarEvent } from "./event.ts";
import { createExpander } from "./repeats.ts";
import { followChanges } from "./series.ts";
import { createZoneConverter, UTC, type Stamp } from "./zones.ts";

// Parsing costs many times an event's length, and no real one comes near this.
const LONGEST_EVENT = 5_000_000;

function tryToParse(block: string, parse: (block: string) => CalendarEvent): CalendarEvent | null {
  try {
    return block.length > LONGEST_EVENT ? null : parse(block);
  } catch {
    return null;
  }
}

const isRealDay = (time: WallTime): boolean =>
  dayKey(Number(time.slice(0, 4)), Number(time.slice(5, 7)), Number(time.slice(8, 10))) !== null;

function leftOut(omission: Omission, memo: string, startAt: WallTime | null = null): LeftOut {
  return { row: null, startAt, memo, omission };
}

/** An event that is in two calendars counts once. */
function* parseAll(blocks: readonly string[]): Generator<LeftOut | null, CalendarEvent[]> {
  const events = new Map<string, CalendarEvent>();
  const parse = createEventParser();
  for (const block of blocks) {
    const event = tryToParse(block, parse);
    yield event ? null : leftOut("unreadable", /^SUMMARY:(.*)/m.exec(block)?.[1] ?? "");
    if (!event) continue;
    const { uid, start, replaces, title } = event;
    events.set(uid ? `${uid} ${replaces?.time ?? start?.time + title}` : `${events.size}`, event);
  }
  return [...events.values()];
}

/** `calendars` are unfolded. */
export function readCalendars(calendars: readonly string[], { today, fromUtc }: Present): Reader {
  const blocks: string[] = [];
  const owners = new Set<string>();
  for (const calendar of calendars) {
    if (!calendar.includes("\nEND:VCALENDAR")) throw new ImportError({ cause: "damaged" });
    for (const block of blocksOf(calendar, "VEVENT")) checkEntryCount(blocks.push(block));
    const [, owner] = /^X-WR-CALNAME:(\S+@\S+)/m.exec(calendar) ?? [];
    if (owner) owners.add(owner.toLowerCase());
  }
  const zones = calendars.flatMap((calendar) => [...blocksOf(calendar, "VTIMEZONE")]);
  // In UTC, the device's today can run into tomorrow.
  const last = `${addDays(today, 1)}T23:59`;

  function startAtOf({ time, zone, isWholeDay }: Stamp): WallTime {
    if (isWholeDay) return `${dateKeyOf(time)}T${USUAL_TIME}`;
    return zone === UTC ? fromUtc(time) : time;
  }

  function omissionOf(event: CalendarEvent): Omission | null {
    if (event.isCancelled) return "cancelled";
    return wasDeclined(event, owners) ? "declined" : null;
  }

  function* read(): Generator<Entry | LeftOut | null> {
    const events = yield* parseAll(blocks);
    const changesTo = groupBy(
      events.filter(({ replaces }) => replaces),
      ({ uid }) => uid,
    );
    const namesOf = createAttendeeNamer(events, owners);
    const inZone = createZoneConverter(zones);
    const expand = createExpander(inZone);

    function undated(event: CalendarEvent): Omit<Entry, "startAt"> {
      const { title, location: place, categories: labels } = event;
      const memo = joinLines(title.trim(), plainText(event.description));
      return { ...BLANK_ENTRY, names: namesOf(event), title, labels, place, memo };
    }

    function* repeatsOf(series: CalendarEvent, first: Stamp): Generator<Entry | LeftOut> {
      const changes = changesTo.get(series.uid) ?? [];
      const removed = [
        ...series.removedDates,
        ...changes.flatMap(({ replaces }) => replaces ?? []),
      ];
      const entryOf = remember((event: CalendarEvent) =>
        omissionOf(event) ? null : undated(event),
      );
      try {
        const follow = followChanges(series, first, changes, inZone);
        for (const time of expand(series, first, removed, last)) {
          const { event, start } = follow(time);
          const [entry, startAt] = [entryOf(event), startAtOf(start)];
          if (entry && dateKeyOf(startAt) <= today) yield { ...entry, startAt };
        }
      } catch (error) {
        if (error instanceof ImportError) throw error;
        yield leftOut("unreadable", series.title, startAtOf(first));
      }
    }

    for (const event of events) {
      const { title, replaces } = event;
      const start = event.start ?? replaces;
      if (!start || !isRealDay(start.time)) {
        yield leftOut("noDate", title);
        continue;
      }
      const startAt = startAtOf(start);
      const omission = omissionOf(event);
      const repeats = !replaces && event.rules.length + event.addedDates.length > 0;
      if (omission) yield leftOut(omission, title, startAt);
      else if ((repeats || replaces) && dateKeyOf(startAt) > today) {
        yield leftOut("notYetBegun", title, startAt);
      } else if (repeats) yield* repeatsOf(event, start);
      else yield { ...undated(event), startAt };
    }
  }

  return { kind: "calendar", read };
}

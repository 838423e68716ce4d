import type { WallTime } from "@meetup/model";
import type { LeftOut, Omission } from "../entry.ts";
import { createEventParser, type CalendarEvent } from "./event.ts";

/** A VEVENT, and the zone that its calendar is kept in. */
export interface EventBlock {
  block: string;
  homeZone: string | null;
}

// Parsing costs many times an event's length, and no real one comes near this.
const LONGEST_EVENT = 5_000_000;

export function leftOut(
  omission: Omission,
  memo: string,
  startAt: WallTime | null = null,
): LeftOut {
  return { row: null, startAt, memo, omission };
}

const revisedThing = ({ uid, replaces }: CalendarEvent): string =>
  replaces ? `${uid} ${replaces.time}` : uid;

/** Each event once, in its latest revision, even if it is in two calendars. */
export function* parseEvents(
  blocks: readonly EventBlock[],
): Generator<LeftOut | null, CalendarEvent[]> {
  const parse = createEventParser();
  function tryToParse({ block, homeZone }: EventBlock): CalendarEvent | null {
    try {
      return block.length > LONGEST_EVENT ? null : parse(block, homeZone);
    } catch {
      return null;
    }
  }

  const parsed: CalendarEvent[] = [];
  const latest = new Map<string, number>();
  const latestOf = (event: CalendarEvent): number => latest.get(revisedThing(event)) ?? 0;
  for (const each of blocks) {
    const event = tryToParse(each);
    yield event ? null : leftOut("unreadable", /^SUMMARY.*?:(.*)/m.exec(each.block)?.[1] ?? "");
    if (!event) continue;
    parsed.push(event);
    if (event.uid && event.revision > latestOf(event))
      latest.set(revisedThing(event), event.revision);
  }

  const events = new Map<string, CalendarEvent>();
  for (const event of parsed) {
    const { uid, start, replaces, title, revision } = event;
    // Some programs give different events one UID.
    const key = uid ? `${uid} ${replaces?.time ?? start?.time + title}` : `${events.size}`;
    if (revision < latestOf(event)) yield leftOut("revised", title);
    else events.set(key, event);
  }
  return [...events.values()];
}

import { remember } from "@meetup/model";
import ICAL from "ical.js";
import { readStamp, type Stamp } from "./zones.ts";

interface Attendee {
  /** In lower case. */
  address: string;
  name: string;
  hasDeclined: boolean;
}

export interface CalendarEvent {
  uid: string;
  /** Of two versions of an event, the higher is the later. */
  revision: number;
  /** The zone that its calendar is kept in. */
  homeZone: string | null;
  start: Stamp | null;
  /** Outlook gives such an event a start at midnight. */
  lastsAllDay: boolean;
  /** The occurrence of a repeating event that this one replaces. */
  replaces: Stamp | null;
  /** Whether it changes all that follow in the same way. */
  replacesLater: boolean;
  /** RRULEs, in upper case. */
  rules: string[];
  removesByRule: boolean;
  addedDates: Stamp[];
  removedDates: Stamp[];
  isCancelled: boolean;
  title: string;
  description: string;
  location: string;
  categories: string[];
  attendees: Attendee[];
}

/** A property as the parser gives it (jCal, RFC 7265). */
type Property = [
  name: string,
  parameters: Record<string, unknown>,
  type: string,
  ...values: unknown[],
];

const USED =
  "BEGIN|END|UID|SUMMARY|DESCRIPTION|LOCATION|STATUS|DTSTART|RECURRENCE-ID|RDATE|EXDATE|CATEGORIES|ATTENDEE|ORGANIZER";
// They are half of an event, and the place where exporters break the syntax: iCloud leaves raw line
// breaks in them. So each takes along all that follows, up to a line that the parser is needed for.
const UNPARSED_LINES = new RegExp(
  `\\n(?:DTEND|DTSTAMP|CREATED|LAST-MODIFIED|SEQUENCE|TRANSP|ATTACH|RRULE|EXRULE|X-)[^\\n]*(?:\\n(?!(?:${USED})[;:])[^\\n]*)*`,
  "gi",
);
const RULE_LINES = /\nRRULE[^:\n]*:[^\n]*/gi;
const ALL_DAY = /\nX-MICROSOFT-(?:CDO|MSNCALENDAR)-ALLDAYEVENT:TRUE/i;
const ENDS_AT_MIDNIGHT = /\nDTEND[^\n]*T000000\r?\n/;
// Such a line goes on after a closing "=".
const QUOTED_PRINTABLE_LINES = /\n(?=[^:\n]*QUOTED-PRINTABLE)(?:[^\n]*=\r?\n)+/gi;
// Google fences its "do not edit this section" with rows of "-::~:~::~ … ::-".
const GOOGLE_SECTION = /-::~[:~]+-[^]*?(?:-::~[:~]+-|$)/g;
const CANCELLED = "(?:evento )?(?:cancell?ed|cancelad[oa]|취소됨?)(?: event)?|취소된 일정";
// As mail programs and people mark a title.
const CANCELLED_TITLE = new RegExp(`^(?:${CANCELLED}) ?[:–-]|[[(](?:${CANCELLED})[\\])]`, "i");
// An alarm has attendees of its own.
const ALARMS = /\nBEGIN:VALARM[^]*?(?:\nEND:VALARM[^\n]*|$)/gi;
const GUEST_LINES = /\n((?:ATTENDEE|ORGANIZER)[;:][^\r\n]*)[^\n]*/gi;
const NOT_A_PERSON = /^(ROOM|RESOURCE)$/i;
const CALENDAR_ADDRESS = /calendar\.google\.com$/;

const textOf = (value: unknown): string => (typeof value === "string" ? value : "");

/** It throws for quoted-printable text that is not UTF-8. */
function decodedText([, { encoding }, , value]: Property): string {
  if (textOf(encoding).toUpperCase() !== "QUOTED-PRINTABLE") return textOf(value);
  return decodeURIComponent(
    textOf(value)
      .replaceAll("%", "%25")
      .replace(/=(?=[\dA-F]{2})/gi, "%"),
  );
}

function stampsOf([, { tzid }, , ...values]: Property): Stamp[] {
  // A period is a start and an end.
  return values.flatMap(
    (value) => readStamp(textOf(Array.isArray(value) ? value[0] : value), textOf(tzid)) ?? [],
  );
}

function attendeeOf([, { cn, cutype, partstat, email }, , value]: Property): Attendee[] {
  const address = (textOf(email) || textOf(value)).replace(/^mailto:/i, "").toLowerCase();
  if (NOT_A_PERSON.test(textOf(cutype)) || CALENDAR_ADDRESS.test(address)) return [];
  const name = textOf(cn).includes("@") ? "" : textOf(cn);
  return [{ address, name, hasDeclined: textOf(partstat).toUpperCase() === "DECLINED" }];
}

function rulesIn(block: string): string[] {
  const lines: string[] = block.match(RULE_LINES) ?? [];
  return lines.map((line) => line.replace(/^[^:]*:|\s/g, "").toUpperCase()).filter(Boolean);
}

function parseEvent(
  block: string,
  homeZone: string | null,
  guestsOf: (line: string) => Attendee[],
): CalendarEvent {
  const attendees: Attendee[] = [];
  const rest = block
    .replace(ALARMS, "")
    .replace(QUOTED_PRINTABLE_LINES, (lines) => lines.replace(/=\r?\n/g, ""))
    .replace(UNPARSED_LINES, "")
    .replace(GUEST_LINES, (_, line: string) => {
      attendees.push(...guestsOf(line));
      return "";
    });
  const [, properties]: [string, Property[]] = ICAL.parse(rest);
  const event: CalendarEvent = {
    uid: "",
    revision: Number(/\nSEQUENCE:(\d+)/i.exec(block)?.[1] ?? 0),
    homeZone,
    start: null,
    lastsAllDay: ALL_DAY.test(block),
    replaces: null,
    replacesLater: false,
    rules: rulesIn(block),
    removesByRule: block.includes("\nEXRULE"),
    addedDates: [],
    removedDates: [],
    isCancelled: false,
    title: "",
    description: "",
    location: "",
    categories: [],
    attendees,
  };
  for (const property of properties) {
    const [name] = property;
    const text = decodedText(property);
    if (name === "uid") event.uid = text;
    else if (name === "summary") event.title = text;
    else if (name === "description") event.description = text.replace(GOOGLE_SECTION, "");
    else if (name === "location") event.location = text;
    else if (name === "status") event.isCancelled = text.toUpperCase() === "CANCELLED";
    else if (name === "dtstart") event.start = stampsOf(property)[0] ?? null;
    else if (name === "recurrence-id") {
      event.replaces = stampsOf(property)[0] ?? null;
      event.replacesLater = textOf(property[1].range).toUpperCase() === "THISANDFUTURE";
    } else if (name === "rdate") event.addedDates.push(...stampsOf(property));
    else if (name === "exdate") event.removedDates.push(...stampsOf(property));
    else if (name === "categories") event.categories.push(...property.slice(3).map(textOf));
  }
  event.isCancelled ||= CANCELLED_TITLE.test(event.title);
  if (event.start?.time.endsWith("T00:00")) event.lastsAllDay ||= ENDS_AT_MIDNIGHT.test(block);
  return event;
}

/** The result parses one VEVENT block, and throws for one that breaks the syntax. */
export function createEventParser(): (block: string, homeZone: string | null) => CalendarEvent {
  // A guest's line is the slowest to parse, and the same in event after event.
  const guestsOf = remember((line: string) =>
    // Some programs escape a quote in a name with a backslash, where the standard has ^'.
    attendeeOf(ICAL.parse.property(line.replaceAll('\\"', "^'"))),
  );
  return (block, homeZone) => parseEvent(block, homeZone, guestsOf);
}

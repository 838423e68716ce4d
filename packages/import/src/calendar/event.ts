import { remember } from "@meetup/model";
import ICAL from "ical.js";
import { UTC, type Stamp } from "./zones.ts";

interface Attendee {
  /** In lower case. */
  address: string;
  name: string;
  hasDeclined: boolean;
}

export interface CalendarEvent {
  uid: string;
  start: Stamp | null;
  /** The occurrence of a repeating event that this one replaces. */
  replaces: Stamp | null;
  /** Whether it changes all that follow in the same way. */
  replacesLater: boolean;
  rules: ICAL.Recur[];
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

// They are half of an event, and the place where exporters break the syntax.
const UNUSED_LINES = /\n(?:DTEND|DTSTAMP|CREATED|LAST-MODIFIED|SEQUENCE|TRANSP|ATTACH|X-)[^\n]*/g;
// An alarm has attendees of its own.
const ALARMS = /\nBEGIN:VALARM[^]*?(?:\nEND:VALARM[^\n]*|$)/gi;
const GUEST_LINES = /\n((?:ATTENDEE|ORGANIZER)[;:][^\r\n]*)[^\n]*/gi;
const STAMP = /^(\d{4}-\d\d-\d\d)(?:T((?:[01]\d|2[0-3]):[0-5]\d))?/;
const UTC_NAMES = /^(Etc\/)?(UTC|GMT|Z)$/i;
const NOT_A_PERSON = /^(ROOM|RESOURCE)$/i;
const CALENDAR_ADDRESS = /calendar\.google\.com$/;

const textOf = (value: unknown): string => (typeof value === "string" ? value : "");

function stampsOf([, { tzid }, , ...values]: Property): Stamp[] {
  return values.flatMap((value) => {
    // A period is a start and an end.
    const text = textOf(Array.isArray(value) ? value[0] : value);
    const [, day, time] = STAMP.exec(text) ?? [];
    if (!day) return [];
    const zone = text.endsWith("Z") || UTC_NAMES.test(textOf(tzid)) ? UTC : textOf(tzid);
    return { time: `${day}T${time ?? "00:00"}`, zone: (time && zone) || null, isWholeDay: !time };
  });
}

function attendeeOf([, { cn, cutype, partstat, email }, , value]: Property): Attendee[] {
  const address = (textOf(email) || textOf(value)).replace(/^mailto:/i, "").toLowerCase();
  if (NOT_A_PERSON.test(textOf(cutype)) || CALENDAR_ADDRESS.test(address)) return [];
  const name = textOf(cn).includes("@") ? "" : textOf(cn);
  return [{ address, name, hasDeclined: textOf(partstat).toUpperCase() === "DECLINED" }];
}

function ruleOf([, , , value]: Property): ICAL.Recur[] {
  return typeof value === "object" && value !== null ? [ICAL.Recur.fromData(value)] : [];
}

function parseEvent(block: string, guestsOf: (line: string) => Attendee[]): CalendarEvent {
  const attendees: Attendee[] = [];
  const rest = block
    .replace(ALARMS, "")
    .replace(UNUSED_LINES, "")
    .replace(GUEST_LINES, (_, line: string) => {
      attendees.push(...guestsOf(line));
      return "";
    });
  const [, properties]: [string, Property[]] = ICAL.parse(rest);
  const event: CalendarEvent = {
    uid: "",
    start: null,
    replaces: null,
    replacesLater: false,
    rules: [],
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
    const text = textOf(property[3]);
    if (name === "uid") event.uid = text;
    else if (name === "summary") event.title = text;
    else if (name === "description") event.description = text;
    else if (name === "location") event.location = text;
    else if (name === "status") event.isCancelled = text.toUpperCase() === "CANCELLED";
    else if (name === "dtstart") event.start = stampsOf(property)[0] ?? null;
    else if (name === "recurrence-id") {
      event.replaces = stampsOf(property)[0] ?? null;
      event.replacesLater = textOf(property[1].range).toUpperCase() === "THISANDFUTURE";
    } else if (name === "rrule") event.rules.push(...ruleOf(property));
    else if (name === "rdate") event.addedDates.push(...stampsOf(property));
    else if (name === "exdate") event.removedDates.push(...stampsOf(property));
    else if (name === "categories") event.categories.push(...property.slice(3).map(textOf));
  }
  return event;
}

/** The result parses one VEVENT block, and throws for one that breaks the syntax. */
export function createEventParser(): (block: string) => CalendarEvent {
  // A guest's line is the slowest to parse, and the same in event after event.
  const guestsOf = remember((line: string) => attendeeOf(ICAL.parse.property(line)));
  return (block) => parseEvent(block, guestsOf);
}

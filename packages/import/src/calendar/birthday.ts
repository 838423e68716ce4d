import { dayKey } from "../day-key.ts";
import type { LeftOut } from "../entry.ts";
import { cuesOf } from "../titles/cues.ts";
import { titleWordsOf } from "../words.ts";
import { leftOut } from "./all-events.ts";
import type { CalendarEvent } from "./event.ts";

const LEAP_YEAR = 2000;
const MOVES_EACH_YEAR = /RSCALE=(?!GREGORIAN)|BYDAY|BYWEEKNO|BYYEARDAY/;

/** A yearly birthday, which is no meetup. Its year says nothing: Apple writes 1604 for "unknown". */
export function asBirthday({ rules, start, title, categories }: CalendarEvent): LeftOut | null {
  const [rule] = rules;
  if (!start || !rule?.includes("FREQ=YEARLY")) return null;
  const cues = cuesOf(titleWordsOf([title, ...categories].join(" ")));
  if (!cues.includes("birthday")) return null;
  const day = dayKey(LEAP_YEAR, Number(start.time.slice(5, 7)), Number(start.time.slice(8, 10)));
  const listed = leftOut("birthday", title);
  return day && !MOVES_EACH_YEAR.test(rule) ? { ...listed, birthday: day.slice(5) } : listed;
}

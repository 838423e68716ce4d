import {
  plainDigits,
  remember,
  timeOfDayOf,
  toUtcDate,
  yearOf,
  type DateKey,
  type MonthKey,
  type WallTime,
} from "@meetup/model";
import { createContext, use } from "react";
import { spellDates } from "./spelled-dates";

export interface Region {
  tag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Undefined leaves it to the language. */
  uses24Hours: boolean | undefined;
}

type Format = (time: WallTime | DateKey | MonthKey) => string;

/** A year in which every birthday falls. */
export const LEAP_YEAR = 2000;

/** Dates as the device spells them. The examples are American. */
export interface Formats {
  locale: Region;
  /** 7:00 PM */
  time: Format;
  /** Tuesday, January 12, 2027 */
  fullDate: Format;
  /** Tuesday, January 12 */
  dayTitle: Format;
  /** Tue, Jan 12, 2027 */
  fieldDate: Format;
  /** Jan 12, 2027 */
  shortDate: Format;
  /** January 12, or in another year than today's, January 12, 2026 */
  dayNear(time: WallTime | DateKey, today: DateKey): string;
  /** Jan 12, or Jan 12, 2026 */
  shortDayNear: Formats["dayNear"];
  /** January 12, from `01-12` */
  birthday(birthday: string): string;
  /** January 2027 */
  monthTitle: Format;
  /** January */
  monthName: Format;
  /** Jan */
  shortMonth: Format;
  /** J, or where months are numbered, the bare number */
  monthLetter: Format;
  /** Tuesday */
  weekday: Format;
  /** Tue */
  shortWeekday: Format;
  /** T */
  weekdayLetter: Format;
}

// Hebrew, Arabic and the scripts between them.
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/**
 * Holds a right-to-left date together, so that the words around it can't reorder its numbers. The
 * first mark keeps a sentence that starts with the date running from the left.
 */
function isolated(date: string): string {
  return RIGHT_TO_LEFT.test(date) && /\d/.test(date) ? `\u200e\u2067${date}\u2069` : date;
}

/** In UTC no zone can shift a wall time. */
function formatIn(tag: string, options: Intl.DateTimeFormatOptions): Format {
  const formatter = new Intl.DateTimeFormat(tag, {
    ...options,
    timeZone: "UTC",
    calendar: "gregory",
  });
  return (time) => formatter.format(toUtcDate(time));
}

const isGregorian = (tag: string): boolean =>
  plainDigits(formatIn(tag, { year: "numeric" })("2020-06")).includes("2020");

/** The grid is Gregorian, but Hermes ignores `calendar` and keeps to the one that a region prefers. */
function gregorianFormats(tag: string): (options: Intl.DateTimeFormatOptions) => Format {
  const language = tag.replace(/-.*/, "");
  const fit = [tag, language].find(isGregorian);
  return (options) => {
    if (fit || !options.month) return formatIn(fit ?? tag, options);
    return spellDates(language, options) ?? formatIn("en-GB", options);
  };
}

export function createFormats(locale: Region): Formats {
  let build: ReturnType<typeof gregorianFormats> | undefined;
  // Each formatter is slow to build, so it waits for its first use.
  function format(options: Intl.DateTimeFormatOptions): Format {
    let built: Format | undefined;
    return (time) => {
      built ??= (build ??= gregorianFormats(locale.tag))(options);
      // The digits are those of the grid and of every count.
      return isolated(plainDigits(built(time)));
    };
  }

  const hourCycle =
    locale.uses24Hours === undefined ? undefined : locale.uses24Hours ? "h23" : "h12";
  function near(month: "long" | "short"): Formats["dayNear"] {
    const thisYear = format({ month, day: "numeric" });
    const otherYear = format({ year: "numeric", month, day: "numeric" });
    return (time, today) => (yearOf(time) === yearOf(today) ? thisYear : otherYear)(time);
  }

  const monthAndDay = format({ month: "long", day: "numeric" });
  const narrowMonth = format({ month: "narrow" });

  return {
    locale,
    // Every row of a list asks for its time and weekday, and on a phone each call leaves Hermes.
    time: remember(format({ hour: "numeric", minute: "2-digit", hourCycle }), timeOfDayOf),
    fullDate: format({ weekday: "long", year: "numeric", month: "long", day: "numeric" }),
    dayTitle: format({ weekday: "long", month: "long", day: "numeric" }),
    fieldDate: format({ weekday: "short", year: "numeric", month: "short", day: "numeric" }),
    shortDate: format({ year: "numeric", month: "short", day: "numeric" }),
    dayNear: near("long"),
    shortDayNear: near("short"),
    birthday: (birthday) => monthAndDay(`${LEAP_YEAR}-${birthday}`),
    monthTitle: format({ year: "numeric", month: "long" }),
    monthName: format({ month: "long" }),
    shortMonth: format({ month: "short" }),
    monthLetter: (time) => narrowMonth(time).replace(/^(\d+)\D+$/, "$1"),
    weekday: format({ weekday: "long" }),
    shortWeekday: remember(format({ weekday: "short" }), (time) => toUtcDate(time).getUTCDay()),
    weekdayLetter: format({ weekday: "narrow" }),
  };
}

export const FormatsContext = createContext(
  createFormats({ tag: "en-US", firstWeekday: 0, uses24Hours: undefined }),
);

export const useFormats = (): Formats => use(FormatsContext);

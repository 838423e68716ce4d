import { toUtcDate, type DateKey, type MonthKey, type WallTime } from "@meetup/model";
import { createContext, use } from "react";

export interface DeviceLocale {
  tag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Undefined leaves it to the language. */
  uses24Hours: boolean | undefined;
}

type Format = (time: WallTime | DateKey | MonthKey) => string;

/** Dates as the device spells them. The examples are American. */
export interface Formats {
  locale: DeviceLocale;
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
  /** January 2027 */
  monthTitle: Format;
  /** Jan */
  shortMonth: Format;
  /** Tue */
  shortWeekday: Format;
  /** T */
  weekdayLetter: Format;
}

export function createFormats(locale: DeviceLocale): Formats {
  // Each formatter is slow to build, so it waits for its first use. In UTC no zone can shift a
  // wall time, and the grid is Gregorian whatever calendar the language prefers.
  function format(options: Intl.DateTimeFormatOptions): Format {
    let formatter: Intl.DateTimeFormat | undefined;
    return (time) => {
      formatter ??= new Intl.DateTimeFormat(locale.tag, {
        ...options,
        timeZone: "UTC",
        calendar: "gregory",
      });
      return formatter.format(toUtcDate(time));
    };
  }

  const hourCycle =
    locale.uses24Hours === undefined ? undefined : locale.uses24Hours ? "h23" : "h12";
  return {
    locale,
    time: format({ hour: "numeric", minute: "2-digit", hourCycle }),
    fullDate: format({ weekday: "long", year: "numeric", month: "long", day: "numeric" }),
    dayTitle: format({ weekday: "long", month: "long", day: "numeric" }),
    fieldDate: format({ weekday: "short", year: "numeric", month: "short", day: "numeric" }),
    shortDate: format({ year: "numeric", month: "short", day: "numeric" }),
    monthTitle: format({ year: "numeric", month: "long" }),
    shortMonth: format({ month: "short" }),
    shortWeekday: format({ weekday: "short" }),
    weekdayLetter: format({ weekday: "narrow" }),
  };
}

export const FormatsContext = createContext(
  createFormats({ tag: "en-US", firstWeekday: 0, uses24Hours: undefined }),
);

export const useFormats = (): Formats => use(FormatsContext);

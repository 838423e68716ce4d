/** `YYYY-MM`. */
export type MonthKey = string;
/** `YYYY-MM-DD`. */
export type DateKey = string;
/** `YYYY-MM-DDTHH:mm`, as a clock on the wall showed it. It belongs to no time zone. */
export type WallTime = string;

/** From `from` to `to`, both included. */
export interface WallSpan {
  from: WallTime;
  to: WallTime;
}

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;

const DAY_MS = 86_400_000;

export const dateKeyOf = (time: WallTime): DateKey => time.slice(0, 10);
export const monthKeyOf = (time: WallTime | DateKey): MonthKey => time.slice(0, 7);
export const yearOf = (time: WallTime | DateKey | MonthKey): number => Number(time.slice(0, 4));
export const dayOfMonth = (time: WallTime | DateKey): number => Number(time.slice(8, 10));

/** `HH:mm`. */
export const timeOfDayOf = (time: WallTime): string => time.slice(11);

/** A `Date` whose UTC fields read as `time`. UTC has no clock changes, so arithmetic is safe. */
export function toUtcDate(time: WallTime | DateKey | MonthKey): Date {
  // JavaScript reads a bare date as UTC, but a date with a time as local.
  return new Date(time.length > 10 ? `${time}Z` : time);
}

export const fromUtcDate = (date: Date): WallTime => date.toISOString().slice(0, 16);

export function addDays(day: DateKey, days: number): DateKey {
  return dateKeyOf(fromUtcDate(new Date(toUtcDate(day).getTime() + days * DAY_MS)));
}

export function daysBetween(earlier: DateKey, later: DateKey): number {
  return (toUtcDate(later).getTime() - toUtcDate(earlier).getTime()) / DAY_MS;
}

export function addMonths(month: MonthKey, months: number): MonthKey {
  const first = toUtcDate(month);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthKeyOf(fromUtcDate(first));
}

/** Both included. */
export const yearsFrom = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export function daysInMonth(month: MonthKey): number {
  return daysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
}

export function spanOfDays(first: DateKey, last: DateKey): WallSpan {
  return { from: `${first}T00:00`, to: `${last}T23:59` };
}

export function spanOfMonths(first: MonthKey, last: MonthKey): WallSpan {
  return spanOfDays(`${first}-01`, `${last}-${daysInMonth(last)}`);
}

/** A meetup later than now is shown everywhere and counted nowhere. */
export const isPlanned = (startAt: WallTime, now: WallTime): boolean => startAt > now;

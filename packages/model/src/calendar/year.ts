import type { MeetupMark } from "../views.ts";
import { isPlanned, monthKeyOf, type MonthKey, type WallTime } from "../wall-time.ts";
import { metDays, type MetDays } from "./met-days.ts";
import { monthAt } from "./month-grid.ts";

export interface YearMonth {
  month: MonthKey;
  /** Meetups that have begun; with a spotlight, only that friend's. */
  count: number;
  days: MetDays;
}

export function monthsOfYear(
  year: number,
  marks: readonly MeetupMark[],
  now: WallTime,
  spotlightId: string | null,
): YearMonth[] {
  const isCounted = ({ startAt, friends }: MeetupMark): boolean =>
    !isPlanned(startAt, now) &&
    (spotlightId === null || friends.some(({ id }) => id === spotlightId));

  return Array.from({ length: 12 }, (_, index) => {
    const month = monthAt(year * 12 + index);
    const own = marks.filter(({ startAt }) => monthKeyOf(startAt) === month);
    return { month, count: own.filter(isCounted).length, days: metDays(own, now) };
  });
}

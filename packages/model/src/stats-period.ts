import { FIRST_MONTH, monthAt, monthNumber } from "./calendar/month-grid.ts";
import {
  addMonths,
  monthKeyOf,
  spanOfMonths,
  yearOf,
  type MonthKey,
  type WallSpan,
  type WallTime,
} from "./wall-time.ts";

export const STATS_PERIODS = ["thisMonth", "lastThreeMonths", "thisYear", "allTime"] as const;
export type StatsPeriod = (typeof STATS_PERIODS)[number];

/** One of the four periods, now or further back. */
export interface Period {
  kind: StatsPeriod;
  first: MonthKey;
  /** Never later than this month. */
  last: MonthKey;
  /** Whether it ended before this month. */
  isPast: boolean;
}

const MONTHS_A_STEP = { thisMonth: 1, lastThreeMonths: 3, thisYear: 12, allTime: 0 };

/** That month, the three that end with it, or its year. */
export function periodAt(kind: StatsPeriod, month: MonthKey, now: WallTime): Period {
  const thisMonth = monthKeyOf(now);
  const end = kind === "thisYear" ? `${yearOf(month)}-12` : month;
  const isPast = kind !== "allTime" && end < thisMonth;
  const last = isPast ? end : thisMonth;
  const first = {
    thisMonth: last,
    lastThreeMonths: addMonths(last, -2),
    thisYear: `${yearOf(last)}-01`,
    allTime: FIRST_MONTH,
  }[kind];
  return { kind, first: first < FIRST_MONTH ? FIRST_MONTH : first, last, isPast };
}

/** A month that `periodAt` turns into the period before or after. */
export const monthBeside = ({ kind, last }: Period, step: 1 | -1): MonthKey =>
  addMonths(last, step * MONTHS_A_STEP[kind]);

/** It ends now at the latest, so it never holds a planned meetup. */
export function periodSpan({ first, last, isPast }: Period, now: WallTime): WallSpan {
  const span = spanOfMonths(first, last);
  return isPast ? span : { ...span, to: now };
}

export function monthsBetween(first: MonthKey, last: MonthKey): MonthKey[] {
  const start = monthNumber(first);
  return Array.from({ length: monthNumber(last) - start + 1 }, (_, at) => monthAt(start + at));
}

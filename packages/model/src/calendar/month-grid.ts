import {
  addDays,
  daysInMonth,
  FIRST_YEAR,
  LAST_YEAR,
  toUtcDate,
  yearOf,
  type DateKey,
  type MonthKey,
} from "../wall-time.ts";

export const GRID_COLUMNS = 7;
/** Enough for any month, so that the grid keeps one height. */
export const GRID_ROWS = 6;

export interface GridDay {
  day: DateKey;
  /** The day of the month. */
  number: number;
  row: number;
  column: number;
}

const twoDigits = (number: number): string => String(number).padStart(2, "0");

/** Each day of a month in its place. `firstWeekday` is 0 for Sunday. */
export function monthGrid(month: MonthKey, firstWeekday: number): GridDay[] {
  const blanks = (toUtcDate(month).getUTCDay() - firstWeekday + GRID_COLUMNS) % GRID_COLUMNS;
  return Array.from({ length: daysInMonth(month) }, (_, index) => ({
    day: `${month}-${twoDigits(index + 1)}`,
    number: index + 1,
    row: Math.floor((blanks + index) / GRID_COLUMNS),
    column: (blanks + index) % GRID_COLUMNS,
  }));
}

const A_SUNDAY = "2023-01-01";

/** A date for each column, to take the weekday's name from. */
export function columnDates(firstWeekday: number): DateKey[] {
  return Array.from({ length: GRID_COLUMNS }, (_, column) =>
    addDays(A_SUNDAY, firstWeekday + column),
  );
}

/** Months as consecutive numbers, for paging. */
export const monthNumber = (month: MonthKey): number =>
  yearOf(month) * 12 + Number(month.slice(5)) - 1;

export const monthAt = (number: number): MonthKey =>
  `${Math.floor(number / 12)}-${twoDigits((number % 12) + 1)}`;

export const monthsIn = (year: number): MonthKey[] =>
  Array.from({ length: 12 }, (_, index) => monthAt(year * 12 + index));

export const FIRST_MONTH: MonthKey = `${FIRST_YEAR}-01`;
export const LAST_MONTH: MonthKey = `${LAST_YEAR}-12`;

export const isDiaryMonth = (month: MonthKey): boolean =>
  month >= FIRST_MONTH && month <= LAST_MONTH;

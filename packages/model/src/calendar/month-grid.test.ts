import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import {
  columnDates,
  FIRST_MONTH,
  isDiaryMonth,
  LAST_MONTH,
  monthAt,
  monthGrid,
  monthNumber,
} from "../index.ts";

afterEach(() => vi.unstubAllEnvs());

/** Sakamoto's rule, which owes nothing to `Date`. 0 is Sunday. */
function weekdayOf(day: string) {
  const [year, month, number] = day.split("-").map(Number);
  const y = month < 3 ? year - 1 : year;
  const leaps = Math.floor(y / 4) - Math.floor(y / 100) + Math.floor(y / 400);
  return (y + leaps + [0, 3, 2, 5, 0, 3, 5, 1, 4, 6, 2, 4][month - 1] + number) % 7;
}

function lengthOf(month: string) {
  const [year, number] = month.split("-").map(Number);
  const isLeap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return [31, isLeap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][number - 1];
}

function expectWhole(month: string, firstWeekday: number) {
  const grid = monthGrid(month, firstWeekday);
  const dates = Array.from(
    { length: lengthOf(month) },
    (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`,
  );
  const headings = columnDates(firstWeekday).map(weekdayOf);
  expect(headings[0]).toBe(firstWeekday);
  expect(grid.map(({ day }) => day)).toEqual(dates);
  expect(grid.map(({ column }) => headings[column])).toEqual(dates.map(weekdayOf));
  const cells = grid.map(({ row, column }) => row * 7 + column);
  expect(cells).toEqual(grid.map(({ number }) => grid[0].column + number - 1));
  // The floating buttons cover the sixth row from its third day on.
  expect(cells.at(-1)).toBeLessThan(37);
}

test("any month, with any week start and in any zone, holds each day once under its weekday", () => {
  const months = fc
    .integer({ min: monthNumber(FIRST_MONTH), max: monthNumber(LAST_MONTH) })
    .map(monthAt);
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  fc.assert(
    fc.property(months, fc.nat(6), zones, (month, firstWeekday, zone) => {
      vi.stubEnv("TZ", zone);
      expectWhole(month, firstWeekday);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["2026-10", "Europe/London"],
  ["2027-03", "Europe/London"],
  ["2011-12", "Pacific/Apia"],
  ["1900-02", "UTC"],
  ["2000-02", "UTC"],
  ["2100-02", "UTC"],
])("every date of %s appears once in %s", (month, zone) => {
  vi.stubEnv("TZ", zone);
  expectWhole(month, 1);
});

test("November 2026 takes six rows when weeks start on Monday", () => {
  const grid = monthGrid("2026-11", 1);
  expect(grid[0]).toMatchObject({ number: 1, row: 0, column: 6 });
  expect(grid.at(-1)).toMatchObject({ number: 30, row: 5, column: 0 });
});

test("months count on across a new year, from 1900 to 2100", () => {
  expect(monthAt(monthNumber("2026-12") + 1)).toBe("2027-01");
  expect(["1899-12", "1900-01", "2100-12", "2101-01"].map(isDiaryMonth)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

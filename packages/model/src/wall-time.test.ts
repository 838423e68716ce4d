import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import {
  addDays,
  addMonths,
  blankMeetupDraft,
  daysBetween,
  fromUtcDate,
  toUtcDate,
} from "./index.ts";
import { daysInMonth } from "./wall-time.ts";

afterEach(() => vi.unstubAllEnvs());

const zones = ["Europe/London", "America/Los_Angeles", "Pacific/Auckland", "Asia/Kathmandu"];

test("day arithmetic is the same in every zone, across every clock change", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: -40_000, max: 25_000 }),
      (zone, days) => {
        vi.stubEnv("TZ", zone);
        const day = addDays("2027-03-28", days);
        expect(daysBetween("2027-03-28", day)).toBe(days);
        expect(fromUtcDate(toUtcDate(`${day}T01:30`))).toBe(`${day}T01:30`);
      },
    ),
    { seed: 1 },
  );
});

test("months roll over the year and know their length", () => {
  expect([addMonths("2027-01", -1), addMonths("2026-12", 14)]).toEqual(["2026-12", "2028-02"]);
  expect(["1900-02", "2000-02", "2027-02", "2028-02", "2100-12"].map(daysInMonth)).toEqual([
    28, 29, 28, 29, 31,
  ]);
});

test("a new meetup starts now, rounded down, for today and at 18:00 on any other day", () => {
  const start = (day, now) => blankMeetupDraft("id", day, now).time;
  expect(start("2027-01-12", "2027-01-12T09:04")).toBe("09:00");
  expect(start("2027-01-12", "2027-01-12T23:59")).toBe("23:55");
  expect(start("2027-01-11", "2027-01-12T09:04")).toBe("18:00");
});

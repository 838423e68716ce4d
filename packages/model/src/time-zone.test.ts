import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { fromUtcDate, instantOf, wallTimeAt } from "./index.ts";

afterEach(() => vi.unstubAllEnvs());

const QUARTER_HOUR = 900_000;

test.each([
  ["America/Los_Angeles", "2027-01-12T00:15"],
  ["Pacific/Auckland", "2027-01-12T21:15"],
  ["Asia/Kathmandu", "2027-01-12T14:00"],
])("the wall clock in %s reads %s, whatever zone Date is in", (zone, wall) => {
  vi.stubEnv("TZ", "America/New_York");
  expect(wallTimeAt(Date.UTC(2027, 0, 12, 8, 15, 59), zone)).toBe(wall);
  expect(instantOf(wall, zone)).toBe(Date.UTC(2027, 0, 12, 8, 15));
});

test("a zone that Intl can't name is taken to be the system's own", () => {
  vi.stubEnv("TZ", "Asia/Seoul");
  expect(wallTimeAt(Date.UTC(2027, 0, 12, 8, 15), "GMT+09:00")).toBe("2027-01-12T17:15");
});

test("around a clock change, a wall time is the instant that a Date in that zone gives", () => {
  const changes = fc.constantFrom(
    ["Europe/London", "2027-03-28"],
    ["Europe/London", "2027-10-31"],
    ["America/Los_Angeles", "2027-03-14"],
    ["America/Santiago", "2027-04-04"],
    ["Pacific/Auckland", "2027-09-26"],
    ["Australia/Lord_Howe", "2027-04-04"],
  );
  fc.assert(
    fc.property(changes, fc.integer({ min: -20, max: 20 }), ([zone, day], quarters) => {
      vi.stubEnv("TZ", zone);
      const time = fromUtcDate(new Date(Date.parse(day) + quarters * QUARTER_HOUR));
      expect(instantOf(time, zone)).toBe(new Date(time).getTime());
    }),
    { seed: 1, numRuns: 500 },
  );
});

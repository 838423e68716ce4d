import { instantOf, type TimeZone, type WallTime } from "@meetup/model";

export interface TestClock {
  now(): number;
  zone(): TimeZone;
  advanceMinutes(minutes: number): void;
  /** As on a phone, `Date` stays in the zone that it was in. */
  flyTo(zone: TimeZone): void;
}

/** Starts at a wall time in the process's own zone. */
export function createTestClock(start: WallTime): TestClock {
  let zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  let instant = instantOf(start, zone);
  return {
    now: () => instant,
    zone: () => zone,
    advanceMinutes: (minutes) => {
      instant += minutes * 60_000;
    },
    flyTo: (destination) => {
      zone = destination;
    },
  };
}

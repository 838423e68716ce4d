export interface TestClock {
  now(): number;
  advanceMinutes(minutes: number): void;
}

/** Starts at a wall time in the process's own zone. */
export function createTestClock(start: string): TestClock {
  let instant = new Date(start).getTime();
  return {
    now: () => instant,
    advanceMinutes: (minutes) => {
      instant += minutes * 60_000;
    },
  };
}

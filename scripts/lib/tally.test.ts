import { expect, test } from "vitest";
import { tallyRun } from "./tally.ts";

test("a run counts each of its tests", () => {
  expect(tallyRun(true, { numPassedTests: 5, numFailedTests: 0 })).toEqual({
    passed: 5,
    failed: 0,
  });
  expect(tallyRun(false, { numPassedTests: 5, numFailedTests: 2 })).toEqual({
    passed: 5,
    failed: 2,
  });
});

test("a browser test that passed only on a retry is a failure", () => {
  const stats = { expected: 4, unexpected: 0, flaky: 1 };
  expect(tallyRun(true, { stats })).toEqual({ passed: 4, failed: 1 });
});

test.each([
  ["left no report", true, undefined],
  ["crashed after its tests passed", false, { numPassedTests: 5, numFailedTests: 0 }],
  ["found no tests", true, { numPassedTests: 0, numFailedTests: 0 }],
])("a runner that %s is one failure", (_, succeeded, report) => {
  expect(tallyRun(succeeded, report).failed).toBe(1);
});

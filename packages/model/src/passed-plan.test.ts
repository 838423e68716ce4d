import { expect, test } from "vitest";
import { isPassedPlan } from "./passed-plan.ts";

const plan = { startAt: "2027-01-20T22:30", savedAt: "2027-01-20T22:29", hasPhotos: false };

test.each([
  ["2027-01-20T22:29", false],
  ["2027-01-21T01:29", false],
  ["2027-01-21T01:30", true],
  ["2027-02-19T22:30", true],
  ["2027-02-19T22:31", false],
])("a plan asks from 3 hours to 30 days after it began: %s", (now, asks) => {
  expect(isPassedPlan(plan, now)).toBe(asks);
});

test("a photo, or a save once it had begun, shows that it happened", () => {
  expect(isPassedPlan({ ...plan, hasPhotos: true }, "2027-01-22T12:00")).toBe(false);
  expect(isPassedPlan({ ...plan, savedAt: plan.startAt }, "2027-01-22T12:00")).toBe(false);
});

import { expect, test } from "vitest";
import { birthdayIn } from "./index.ts";

const born = (birthday, archivedAt = null) => ({ birthday, archivedAt });

test("a birthday falls on its day, and 29 February on the 28th in a common year", () => {
  expect(birthdayIn(born("01-10"), 2027)).toBe("2027-01-10");
  expect([2027, 2028, 2100].map((year) => birthdayIn(born("02-29"), year))).toEqual([
    "2027-02-28",
    "2028-02-29",
    "2100-02-28",
  ]);
});

test("no birthday is shown for a friend who has none, or is archived", () => {
  expect(birthdayIn(born(null), 2027)).toBeNull();
  expect(birthdayIn(born("01-10", "2026-05-01T10:00:00.000Z"), 2027)).toBeNull();
});

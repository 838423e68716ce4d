import { expect, test } from "vitest";
import { isFarTooLong } from "./far-too-long.ts";
import { TEXT_LIMITS } from "./limits.ts";

test.each([
  ["name", 1000],
  ["search", 1000],
  ["memo", 10_000],
])("a %s can be pasted with up to %i characters, to be cut down", (field, most) => {
  expect(isFarTooLong("x".repeat(most), TEXT_LIMITS[field])).toBe(false);
  expect(isFarTooLong("x".repeat(most + 1), TEXT_LIMITS[field])).toBe(true);
});

test("a text within its limit is never refused, even in the longest emoji", () => {
  for (const limit of Object.values(TEXT_LIMITS))
    expect(isFarTooLong("👩🏽‍❤️‍💋‍👨🏿".repeat(limit), limit)).toBe(false);
});

test("endless accents on one letter are refused", () => {
  expect(isFarTooLong(`e${"\u0301".repeat(40_000)}`, TEXT_LIMITS.memo)).toBe(true);
});

import { expect, test } from "vitest";
import { applyEdit, isSameForm, openEdit, withChanges } from "./edit.ts";
import { CHOICE, LINE, LINES } from "./field-rules.ts";

const combined = (rule, base, typed, stored) =>
  applyEdit({ it: rule }, { base: { it: base }, form: { it: typed } }, { it: stored }).it;

test.each([
  ["only the user changed", "a", " a b\n", "a", " a b\n"],
  ["only the diary changed", "a", "a", "b", "b"],
  ["both changed alike", "a", "b", "b", "b"],
  ["both began", "", "b", "c", "b\n\nc"],
  ["both added to", "a", "a\n\nb", "a\n\nc", "a\n\nb\n\nc"],
  ["both gave the same line", "a", "a\nb\nc", "a\n\nc", "a\nb\nc"],
  ["both rewrote", "a", "b", "c", "b\n\nc"],
  ["each changed in another line", "a\nb\nc\nd", "a\nb\nc\nD", "a\nB\nc\nd", "a\nB\nc\nD"],
  ["has spaces at the end of a line", "a \nb", "a \nb\nc", "a \nb\nd", "a \nb\nc\nd"],
  ["the diary shortened", "a\n\nb", "A\n\nb", "a", "A"],
  ["the diary shortened where the user typed", "a\n\nb", "a\n\nb!", "a", "a\n\nb!"],
  ["the user emptied", "a", "", "a\n\nb", "b"],
])("a note that %s", (_kind, base, typed, stored, result) => {
  expect(combined(LINES, base, typed, stored)).toBe(result);
});

test("a line that both changed keeps both, and a choice keeps the user's", () => {
  expect(combined(LINE, "Home", "Pier ", "Park")).toBe("Pier / Park");
  expect(combined(LINE, "Home", "Pier", "")).toBe("Pier");
  expect(combined(CHOICE, 1, 2, 3)).toBe(2);
});

test("a field that has no rule is compared all the same", () => {
  expect(isSameForm({}, { it: { day: 1 } }, { it: { day: 1 } })).toBe(true);
  expect(isSameForm({}, {}, { it: { day: 1 } })).toBe(false);
});

test("a field can be put back to what it was before the diary changed it", () => {
  const edit = withChanges(openEdit({ it: 1 }, true), { it: 1 }, { it: 2 });
  expect(applyEdit({}, edit, { it: 2 })).toEqual({ it: 1 });
});

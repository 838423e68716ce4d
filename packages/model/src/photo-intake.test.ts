import { expect, test } from "vitest";
import { wallTimeOfExif, withItemAt } from "./photo-intake.ts";

test("a camera's stamp is read as the wall time that it showed", () => {
  expect(wallTimeOfExif("2027:01:12 23:47:59")).toBe("2027-01-12T23:47");
});

test.each([
  "0000:00:00 00:00:00",
  "    :  :     :  :  ",
  "2027:02:30 10:00:00",
  "2027:01:12",
  7,
  undefined,
])("%j is no date to offer", (stamp) => expect(wallTimeOfExif(stamp)).toBeNull());

test.each([
  ["a", 2, "bca"],
  ["c", 0, "cab"],
  ["b", -1, "bac"],
  ["b", 9, "acb"],
  ["gone", 1, "abc"],
])("moving %s to place %i gives %s", (id, place, order) => {
  const items = [..."abc"].map((letter) => ({ id: letter }));
  expect(withItemAt(items, id, place).map((item) => item.id)).toEqual([...order]);
});

import { keepUnchanged } from "../src/state/cache/keep-unchanged";

const friends = () => ["Ava", "Bo", "Cy"].map((name) => ({ id: name, name, days: [{ day: 1 }] }));

test("an equal result is the earlier one", () => {
  const before = { friends: friends(), count: null };
  expect(keepUnchanged(before, { friends: friends(), count: null })).toBe(before);
});

test("the rows below a deleted one stay the same objects, as do a changed row's other parts", () => {
  const before = friends();
  const [, bo, cy] = friends();
  const after = [bo, { ...cy, name: "Cyrus" }];
  const kept = keepUnchanged(before, after);
  expect(kept).toEqual(after);
  expect(kept[0]).toBe(before[1]);
  expect(kept[1].days).toBe(before[2].days);
});

test.each([
  [{ a: 1, b: 2 }, { a: 1 }],
  [{ a: 1 }, { b: undefined }],
  [[1, 2], [1]],
  [friends(), friends().reverse()],
  [{ a: [] }, { a: {} }],
  [{ a: {} }, { a: null }],
  [new Map([[1, 1]]), new Map([[1, 2]])],
])("%j gives way to %j", (before, after) => {
  expect(keepUnchanged(before, after)).toStrictEqual(after);
});

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { indexOrigins, OTHER_PURPOSE_ID, pairMeetups, sortPastedNames } from "../index.ts";

test("a pasted list gives each new name once, and says who was there or repeated", () => {
  const friends = [{ name: "Émile" }, { name: "Hùng" }];
  expect(sortPastedNames(["emile", "Bo", "Hưng", "BO", "Émile", "Ava"], friends)).toEqual({
    newNames: ["Bo", "Hưng", "Ava"],
    known: [friends[0]],
    repeated: ["Bo"],
  });
});

test("two diaries digest a name differently, and one that holds both knows either's", () => {
  const [mina, joon] = [randomUUID(), randomUUID()];
  const [first, second] = [indexOrigins([]), indexOrigins([])];
  const all = [
    ...first.note("friend", "mina", mina),
    ...second.note("friend", "joon", joon),
    ...second.note("friend", "mina", mina),
  ];
  expect(new Set(all.map(({ digest }) => digest.slice(-16))).size).toBe(3);
  const both = indexOrigins(all);
  expect(both.recall("friend", "joon")).toEqual([all[1]]);
  expect(both.recall("purpose", "joon")).toEqual([]);
  expect(
    both
      .note("friend", "mina", joon)
      .map(({ digest }) => digest)
      .sort(),
  ).toEqual([all[0].digest, all[2].digest].sort());
});

const meetup = (time, fields) => ({
  startAt: `2024-03-05T${time}`,
  friendIds: ["mina"],
  purposeId: "meal",
  place: "The Castle",
  memo: "",
  ...fields,
});

test.each([
  ["another time", { startAt: "2024-03-05T15:00" }, 1],
  ["a time too far off", { startAt: "2024-03-05T15:01" }, 0],
  ["another day", { startAt: "2024-03-06T12:00" }, 0],
  ["no purpose or place", { purposeId: OTHER_PURPOSE_ID, place: "" }, 1],
  ["another purpose", { purposeId: "drinks" }, 0],
  ["a longer place", { place: "the castle, Green Lanes" }, 1],
  ["another place", { place: "Home" }, 0],
  ["one more friend", { friendIds: ["mina", "joon"] }, 0],
])("a meetup with %s", (_, fields, count) => {
  const rules = { friends: "all", withinHours: 3 };
  expect(pairMeetups([meetup("12:00", fields)], [meetup("12:00")], rules).size).toBe(count);
});

test("the most alike is paired, and a second meetup that day is left over", () => {
  const incoming = [meetup("20:00", { place: "" }), meetup("09:00"), meetup("13:00")];
  const present = meetup("22:00");
  expect([...pairMeetups(incoming, [present], { friends: "all" })]).toEqual([
    [incoming[2], present],
  ]);
});

import { countCharacters } from "@meetup/model";
import { expect, test } from "vitest";
import { friendCalled, preview } from "../../testing/preview.ts";

const sheet = (...rows) =>
  ["Date,Who,Purpose,Where,Notes", ...rows.map((row) => `2024-03-05,${row}`)].join("\n");

test("a name matches a friend whatever its case and accents, and new people look different", async () => {
  const { friends } = await preview(sheet("emile & Mina & MINA & -", "Joon"), {
    friends: [friendCalled("Émile")],
  });
  expect(friends.map(({ name, friendId }) => [name, friendId])).toEqual([
    ["Émile", "id of Émile"],
    ["Mina", null],
    ["Joon", null],
  ]);
  expect(new Set(friends.map(({ look }) => look.colorIndex)).size).toBe(3);
  expect(new Set(friends.map(({ look }) => look.faceIndex)).size).toBe(3);
});

test("friends whom only an accent tells apart each keep their own meetups", async () => {
  const { meetups } = await preview(sheet("Hùng", "Hưng", "Hưng & Hùng", "hung"), {
    friends: [friendCalled("Hùng"), friendCalled("Hưng")],
  });
  expect(meetups.map(({ friends }) => friends.map(({ friendId }) => friendId).join())).toEqual([
    "id of Hùng",
    "id of Hưng",
    "id of Hưng,id of Hùng",
    "id of Hùng",
  ]);
});

test("long names stay apart when shortened, and can be edited, also into a friend's", async () => {
  const text = sheet("Christopher Alexander Smith", "Christopher Alexander Jones");
  const { people } = await preview(text);
  expect(people.map(({ name, isTooLong }) => [name, isTooLong])).toEqual([
    ["Christopher Alexande", true],
    ["Christopher Alexan 2", true],
  ]);
  const edits = new Map([
    [people[0].key, "chris"],
    [people[1].key, " "],
  ]);
  expect((await preview(text, { edits, friends: [friendCalled("Chris")] })).people).toMatchObject([
    { name: "Chris", friendId: "id of Chris", problem: null },
    { problem: "required" },
  ]);
});

test("only labels of meetups that come in become purposes, each once", async () => {
  const { newPurposes, rows, counts } = await preview(
    sheet("Mina,Walk", "Mina,WALK", "Mina,coffée", ",Chess", "Mina,A very long afternoon out"),
  );
  expect(newPurposes).toEqual([{ id: null, label: "Walk" }]);
  expect(rows.map((row) => row.slice(26))).toEqual([
    "Walk",
    "Walk",
    "Coffee",
    "Other |  | A very long afternoon out",
  ]);
  expect(counts).toEqual({ nobody: 1, longLabel: 1 });
});

test("a memo is shortened at a whole character, and keeps the whole of a long address", async () => {
  const address = "Somewhere along the towpath between the second lock and the old mill";
  const { meetups, counts } = await preview(sheet(`Mina,,${address},${"👨‍👩‍👧".repeat(2001)}`));
  const { place, memo } = meetups[0].entry;
  expect(place).toBe("Somewhere along the towpath between the second lo…");
  expect(memo.endsWith(`👨‍👩‍👧…\n${address}`)).toBe(true);
  expect(countCharacters(memo)).toBe(2000);
  expect(counts).toEqual({ longPlace: 1, longMemo: 1 });
});

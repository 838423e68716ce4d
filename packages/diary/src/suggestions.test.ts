import { addDays } from "@meetup/model";
import { outlinedDiary } from "@meetup/sample";
import { expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";

const TODAY = "2027-01-20";
const ago = (days, friends, rest = {}) => ({
  startAt: `${addDays(TODAY, -days)}T09:00`,
  friends,
  ...rest,
});

async function suggest(meetups, friends = []) {
  const { diary } = await openTestDiary();
  await diary.addRecords(outlinedDiary({ friends, meetups }));
  const found = await diary.meetups.suggestions(`${TODAY}T10:00`);
  const names = (list) => list.map(({ name }) => name);
  return {
    friends: names(found.friends),
    habits: found.habits.map((habit) => `${habit.place}: ${names(habit.friends).join(" ")}`),
  };
}

test("a habit is the same friends, purpose and place, twice in 90 days", async () => {
  const { habits } = await suggest([
    ago(89, ["Sam", "Joon"], { place: "the WALL" }),
    ago(3, ["Joon", "Sam"], { place: "The wall" }),
    ago(90, ["Ava"]),
    ago(4, ["Ava"]),
    ago(-1, ["Ava"]),
    ago(5, ["Mina"], { place: "Pier" }),
    ago(6, ["Mina"], { place: "Pier", purpose: "Meal" }),
    ago(7, ["Mina"], { place: "Park" }),
    ago(8, ["Mina", "Ava"], { place: "Pier" }),
    ago(9, []),
    ago(10, []),
  ]);
  expect(habits).toEqual(["The wall: Joon Sam"]);
});

test("the three strongest habits are offered, and none with an archived friend", async () => {
  const times = (days, friends) => days.map((day) => ago(day, friends));
  const { habits } = await suggest(
    [
      ...times([1, 2, 3, 4, 5], ["Omar", "Mina"]),
      ...times([70, 80], ["Ava"]),
      ...times([7, 14], ["Joon"]),
      ...times([8, 15, 22, 29], ["Mina"]),
      ...times([30, 60], ["Theo"]),
    ],
    [{ name: "Omar", archivedAt: "2027-01-19T00:00:00.000Z" }],
  );
  expect(habits).toEqual([": Mina", ": Joon", ": Theo"]);
});

test("somebody in two meetups of five leads, though six others were met since", async () => {
  const since = ["A", "B", "C", "D", "E", "F"];
  const { friends } = await suggest([
    ...since.map((name, week) => ago(week * 7, [name])),
    ...[42, 49, 56, 63].map((days) => ago(days, ["Mina"])),
  ]);
  expect(friends).toEqual(["Mina", ...since]);
});

test("a regular of years ago follows today's, and those only planned or never met come last", async () => {
  const { friends } = await suggest(
    [
      ...Array.from({ length: 40 }, (_, week) => ago(1100 + week * 7, ["Old"])),
      ago(2, ["New"]),
      ago(9, ["New"]),
      ago(-3, ["Planned"]),
    ],
    ["Never"],
  );
  expect(friends).toEqual(["New", "Old", "Never", "Planned"]);
});

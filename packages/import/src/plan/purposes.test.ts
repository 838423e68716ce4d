import { BUILT_IN_PURPOSES } from "@meetup/model";
import { expect, test } from "vitest";
import { calendarOf, eventOf } from "../../testing/files.ts";
import { friendCalled, preview } from "../../testing/preview.ts";
import { likelyNamesAmong } from "../purposes/meanings.ts";

const friends = ["Mina", "민아"].map(friendCalled);
const dayOf = (n) => new Date(Date.UTC(2024, 0, 1 + n)).toISOString().slice(0, 10);
const times = (count, value) => Array(count).fill(value);
const daylio = (...days) =>
  ["full_date,time,activities", ...days.map((day, n) => `${dayOf(n)},20:00,${day}`).reverse()].join(
    "\n",
  );
const calendar = (...titles) =>
  calendarOf(
    titles.map((title, n) =>
      eventOf(
        `DTSTART:${dayOf(n).replaceAll("-", "")}T190000`,
        `SUMMARY:${title}`,
        "CATEGORIES:Blue",
      ),
    ),
  );
const purposesOf = async (file, options = {}) =>
  (await preview(file, { friends, ...options })).meetups.map(({ purpose }) => purpose.label);

test.each([
  ["dinner", "Meal"],
  ["Pub", "Drinks"],
  ["저녁", "Meal"],
  ["카페", "Coffee"],
  ["cena", "Meal"],
  ["Boda", "Celebration"],
])("%s is %s as an activity, in a title and as a label", async (word, purpose) => {
  const sheet = `Date,Who,Purpose\n2024-03-05,Mina,${word}`;
  for (const file of [daylio(`Mina | ${word}`), calendar(`${word} with Mina`), sheet]) {
    expect(await purposesOf(file)).toEqual([purpose]);
  }
});

test("only a frequent activity that comes with people is a new purpose", async () => {
  const file = daylio(
    ...times(6, "friends | good sleep | stretching | Mina | Theo | darts"),
    "family | Mina | kayak",
    "Mina | bowling",
    ...times(6, "stretching"),
  );
  expect(await purposesOf(file)).toEqual([...times(6, "Darts"), "Other", "Hobby"]);
  expect((await preview(file, { friends })).newPurposes).toEqual([{ id: null, label: "Darts" }]);
});

test("what is done with people wins over a daily habit", async () => {
  const file = daylio(
    "coffee | pub | Mina",
    "coffee | Mina",
    "walk | Mina",
    ...times(5, "coffee | walk"),
  );
  expect(await purposesOf(file)).toEqual(["Drinks", "Coffee", "Other"]);
});

test("a title's frequent topic is a new purpose, and a place or a category is not", async () => {
  const file = calendar(
    ...times(5, "Darts with Mina"),
    ...times(5, "Mina at Luigi"),
    "민아랑 점심약속",
  );
  const entryTicks = new Map(
    (await preview(file, { friends })).candidates.map(({ key }) => [key, true]),
  );
  expect(await purposesOf(file, { entryTicks })).toEqual([
    ...times(5, "Darts"),
    ...times(5, "Other"),
    "Meal",
  ]);
});

test("the user's choices hold, move no row, and can share one new purpose", async () => {
  const file = daylio("Mina | dinner", "Mina | lunch", "Mina | kayak", "Mina | canoe");
  const purposeChoices = new Map([
    ["dinner", null],
    ["lunch", BUILT_IN_PURPOSES[3]],
    ["kayak", { id: null, label: "Kayak" }],
    ["canoe", { id: null, label: "Kayak" }],
  ]);
  const [before, after] = [
    await preview(file, { friends }),
    await preview(file, { friends, purposeChoices }),
  ];
  expect(after.meetups.map(({ purpose }) => purpose.label)).toEqual([
    "Other",
    "Study",
    "Kayak",
    "Kayak",
  ]);
  expect(after.newPurposes).toHaveLength(1);
  expect(after.purposeWords.map(({ key }) => key)).toEqual(
    before.purposeWords.map(({ key }) => key),
  );
});

test("a diary's own table keeps its purposes", async () => {
  const table = "Date,Time,Friends,Place,Purpose,Memo\n2024-03-05,11:00,Mina,,Brunch,";
  expect(await purposesOf(table)).toEqual(["Brunch"]);
});

test.each([
  ["work, Mina, darts, mum, Sam (climbing), gym", "Mina, mum, Sam (climbing)"],
  ["Work, Darts, Gym, Dad", "Dad"],
  ["운동, 민아, 친구, 엄마", "민아, 엄마"],
])("the likely names among %s are %s", (activities, names) => {
  expect([...likelyNamesAmong(activities.split(", "))].join(", ")).toBe(names);
});

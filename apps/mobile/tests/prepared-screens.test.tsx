// On iOS and Android: screens that are drawn before they are opened.

import { fireEvent, screen } from "@testing-library/react-native";
import { noteActivity } from "../src/device/lifecycle/idle";
import { inSpareTime } from "../src/device/lifecycle/spare-time";
import {
  addFriend,
  buttonNames,
  clock,
  database,
  fillMeetup,
  launchWithMeetups,
  press,
  restartApp,
  screenReader,
  settle,
} from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const DAY = /^Tuesday, January 12/;
const CARD = /^\d+:\d\d/;
const hidden = (role, name) => screen.queryAllByRole(role, { name, includeHiddenElements: true });

async function launchAndPause() {
  await launchWithMeetups([["2027-01-12T18:00", "Mina"]]);
  for (let pause = 0; pause < 3; pause++) await settle();
}

async function touch(name, role = "button") {
  await fireEvent(screen.getByRole(role, { name }), "pressIn");
  await settle();
}

test("spare work waits for a pause in the touches, and runs a piece at a time", () => {
  const done = [];
  const [, callOff] = ["a", "b", "c"].map((name) => inSpareTime(() => done.push(name)));
  jest.advanceTimersByTime(200);
  noteActivity();
  jest.advanceTimersByTime(200);
  expect(done).toEqual([]);
  jest.advanceTimersByTime(200);
  expect(done).toEqual(["a"]);
  callOff();
  jest.advanceTimersByTime(1000);
  expect(done).toEqual(["a", "c"]);
});

test("the editor waits unseen and unheard, stores no draft, and opens without a read", async () => {
  await launchAndPause();
  expect(hidden("checkbox", "Mina")).toHaveLength(1);
  expect(screen.queryByRole("checkbox")).toBeNull();
  expect(screenReader.spoken).toEqual([]);
  expect(database.query("SELECT id FROM drafts")).toEqual([]);

  expect(await database.statementsDuring(() => press("Add meetup"))).toEqual([]);
  await press("Mina", "checkbox");
  await settle();
  await restartApp();
  expect(screen.getByRole("checkbox", { name: "Mina" })).toBeChecked();
});

test.each([
  ["a day", DAY, "button", CARD],
  ["the year", /show the year$/, "button", "Jan, 1 meetup in 2027"],
  ["Stats", "Stats", "tab", /^No. 1, Mina/],
  ["Friends", "Friends", "tab", "Add friend"],
])(
  "%s is drawn under the finger, and shown only when it lifts",
  async (_name, name, role, wanted) => {
    await launchAndPause();
    expect(hidden("button", wanted)).toEqual([]);
    await touch(name, role);
    expect(hidden("button", wanted)).toHaveLength(1);
    expect(buttonNames(wanted)).toEqual([]);
    expect(screenReader.spoken).toEqual([]);
    await press(name, role);
    expect(buttonNames(wanted)).toHaveLength(1);
  },
);

test("the other tabs are drawn once the user has left the calendar", async () => {
  await launchAndPause();
  await press("Meetups", "tab");
  await settle();
  await settle();
  expect(hidden("button", "Add friend")).toHaveLength(1);
  expect(await database.statementsDuring(() => press("Stats", "tab"))).toEqual([]);
});

test("an editor that has waited starts at the present time, with the present friends", async () => {
  await launchAndPause();
  await addFriend("Joon");
  await press("Calendar", "tab");
  await clock.set("2027-01-21T09:17");
  await press("Add meetup");
  await fillMeetup({ friends: ["Joon"], purpose: "Coffee" });
  await press("Save");
  const [{ latest }] = database.query("SELECT max(startAt) AS latest FROM meetups");
  expect(latest).toBe("2027-01-21T09:15");
  expect(hidden("checkbox", "Mina")).toEqual([]);
});

test("a day that is opened again doesn't show what it held before", async () => {
  await launchAndPause();
  await press(DAY);
  await press("Close");
  await press("Meetups", "tab");
  await press(/with Mina/);
  await press("Edit");
  await fillMeetup({ date: "2027-01-13" });
  await press("Save");
  await press("Back");
  await press("Calendar", "tab");

  const release = database.holdAnswers();
  await press(DAY);
  expect(buttonNames(CARD)).toEqual([]);
  await settle(release);
  expect(screen.getByText(/^No meetups/)).toBeOnTheScreen();
});

test("a read that fails out of sight says nothing until its screen opens", async () => {
  await launchAndPause();
  database.query("ALTER TABLE meetups RENAME TO mislaid");
  await touch("Stats", "tab");
  expect(screenReader.spoken).not.toContain("Your diary couldn't be read.");
  expect(buttonNames("Try again")).toEqual([]);

  database.query("ALTER TABLE mislaid RENAME TO meetups");
  await press("Stats", "tab");
  await press("Try again");
  expect(buttonNames(/^No. 1, Mina/)).toHaveLength(1);
});

test("an editor that was touched but never opened goes when its meetup is left", async () => {
  await launchAndPause();
  await press(DAY);
  await press(CARD);
  await touch("Edit");
  expect(hidden("heading", "Edit meetup")).toHaveLength(1);
  await press("Back");
  expect(hidden("heading", "Edit meetup")).toEqual([]);
  expect(buttonNames(CARD)).toHaveLength(1);
});

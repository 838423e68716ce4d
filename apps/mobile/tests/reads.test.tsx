// When a screen reads, and what it shows until it has.

import { screen } from "@testing-library/react-native";
import { buttonNames, clock, database, fillIn, press, scrollToEnd, settle } from "./support";
import { launchWith, launchWithMeetups } from "./support/seed";

const FAILED = "Your diary couldn't be read.";
const TABLES = ["profile", "friends", "purposes", "meetups"];
const mislay = () => TABLES.forEach((it) => database.query(`ALTER TABLE ${it} RENAME TO x${it}`));
const putBack = () => TABLES.forEach((it) => database.query(`ALTER TABLE x${it} RENAME TO ${it}`));

const tab = (name) => () => press(name, "tab");
const tap = (name) => () => press(name);
const choose = (name) => () => press(name, "radio");
const MEETUP = /Meetup with Mina/;
const FINDING = [tab("Meetups"), () => fillIn("Search", "mina")];

async function rename(from, to) {
  await press("Friends", "tab");
  await press(new RegExp(`^${from}, `));
  await fillIn("Name", to);
  await press("Save");
}

describe("a screen that can't read says so, has a way back, and can try again", () => {
  // The steps before the reads fail, the step after, the way back, and a control that needs the read.
  test.each([
    ["Meetups", [], tab("Meetups"), null, MEETUP],
    ["Stats", [], tab("Stats"), null, /^Mina, Last met/],
    ["Friends", [], tab("Friends"), null, "1 meetup with Mina"],
    ["Settings", [], tap("Settings"), "Back", "Add purpose"],
    ["the year", [], tap(/show the year$/), "Close", "Jan, 1 meetup in 2027"],
    ["a day", [], tap(/January 12, 2027/), "Close", MEETUP],
    ["a new meetup", [], tap("Add meetup"), "Cancel", "New friend"],
    ["a meetup", [tab("Meetups")], tap(MEETUP), "Back", "Edit"],
    ["its editor", [tab("Meetups"), tap(MEETUP)], tap("Edit"), "Back", "Save"],
    ["its friend's page", [tab("Meetups"), tap(MEETUP)], tap("Mina"), "Back", MEETUP],
    ["a friend's editor", [tab("Friends")], tap(/^Mina, /), "Back", "Save"],
    ["Select", FINDING, tap("Select"), "Done", "Place"],
    [
      "a change to many",
      [...FINDING, tap("Select"), tap("All")],
      tap("Purpose"),
      "Cancel",
      "New purpose",
    ],
    ["a merge", [tab("Friends"), tap(/^Mina, /), tap("Merge")], choose(/^Joon/), "Cancel", "Merge"],
  ])("%s", async (_name, before, open, back, wanted) => {
    const meetups = [{ startAt: "2027-01-12T12:00", friends: ["Mina"], purpose: "Other" }];
    await launchWith({ friends: ["Mina", "Joon"], meetups });
    for (const step of before) await step();
    mislay();
    await open();
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    if (back) expect(screen.getByRole("button", { name: back })).toBeOnTheScreen();
    await press("Try again");
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    putBack();
    await press("Try again");
    expect(screen.queryByText(FAILED)).toBeNull();
    expect(screen.getAllByRole("button", { name: wanted })).not.toEqual([]);
  });
});

test("what was typed outlasts a failed read", async () => {
  await launchWithMeetups([["2027-01-12T12:00", "Mina"]]);
  await press("Meetups", "tab");
  mislay();
  await fillIn("Search", "mina");
  expect(buttonNames(MEETUP)).toEqual([]);
  putBack();
  await press("Try again");
  expect(screen.getByLabelText("Search")).toHaveDisplayValue("mina");
  expect(buttonNames(MEETUP)).toHaveLength(1);
});

test("a hidden screen reads nothing, and never shows the old name as it catches up", async () => {
  await launchWithMeetups([["2027-01-12T12:00", "Mina"]]);
  await rename("Mina", "Lina");
  const withoutThem = await database.statementsDuring(() => rename("Lina", "Mina"));
  for (const name of ["Meetups", "Stats", "Friends"]) await press(name, "tab");
  expect(withoutThem).not.toEqual([]);
  expect(await database.statementsDuring(() => rename("Mina", "Nina"))).toEqual(withoutThem);

  for (const name of ["Meetups", "Stats", "Calendar"]) {
    const answer = database.holdAnswers();
    await press(name, "tab");
    for (const old of screen.queryAllByText(/Mina/)) expect(old).not.toBeVisible();
    await settle(answer);
    expect(screen.queryByText(/Mina/)).toBeNull();
    expect(screen.getAllByText(/Nina/)[0]).toBeVisible();
  }
  expect(await database.statementsDuring(tab("Meetups"))).toEqual([]);
});

test("a list reads a page at a time, and takes no more queries to read again when it is long", async () => {
  const times = Array.from({ length: 130 }, (_, at) => `${1900 + at}-01-01T12:00`);
  await launchWithMeetups(times.map((time) => [time, "Mina"]));
  await press("Friends", "tab");
  const forOnePage = await database.statementsDuring(tab("Meetups"));
  for (let page = 0; page < 3; page += 1) {
    expect(await database.statementsDuring(scrollToEnd)).toHaveLength(1);
  }
  const inView = buttonNames(/Mina/);

  await rename("Mina", "Nina");
  // One more for the passed plans, which the calendar had already read the first time.
  expect(await database.statementsDuring(tab("Meetups"))).toHaveLength(forOnePage.length + 1);
  expect(inView).not.toEqual([]);
  expect(buttonNames(/Nina/)).toEqual(inView.map((name) => name.replaceAll("Mina", "Nina")));
});

test.each([
  ["Friends", /^2 meetups with Mina/],
  ["Stats", /^Mina, Last met Jan 20, 2027, Today/],
])("%s is read again when a plan begins, and not each minute", async (name, afterwards) => {
  await launchWithMeetups([
    ["2027-01-12T12:00", "Mina"],
    ["2027-01-20T10:30", "Mina"],
  ]);
  await press(name, "tab");
  await clock.advance(1);
  for (const minutes of [1, 1, 20])
    expect(await database.statementsDuring(() => clock.advance(minutes))).toEqual([]);
  expect(buttonNames(afterwards)).toEqual([]);
  await clock.set("2027-01-20T10:30");
  expect(buttonNames(afterwards)).toHaveLength(1);
});

// On iOS and Android.
import { screen } from "@testing-library/react-native";
import {
  alerts,
  buttonNames,
  database,
  fillIn,
  fillMeetup,
  launchWith,
  launchWithMeetups,
  press,
  settle,
} from "./support";
import { chooseBackup, copyFixtureBackup } from "./support/backups";
import { tapAt, wait } from "./support/finger";

jest.unmock("../src/device/lifecycle/spare-time");

const button = (name) => screen.getByRole("button", { name });

async function doubleTap(first, second) {
  await tapAt(button(first));
  await wait(140);
  await wait(140);
  await tapAt(button(second), 210, 390);
  await settle();
}

test("a second tap is dropped, unless it is elsewhere or on an arrow", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Add meetup");
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee" });
  await press("New friend");
  await fillIn("Name", "Joon");
  await doubleTap("Save", "Save");
  expect(database.query("SELECT id FROM meetups")).toEqual([]);
  await doubleTap("Save", "Settings");
  expect(database.query("SELECT id FROM meetups")).toHaveLength(1);

  await doubleTap("Next month", "Next month");
  expect(button(/^March 2027/)).toBeVisible();
  await tapAt(button("Today"));
  await tapAt(button("Settings"), 360, 40);
  await settle();
  expect(button("Delete all data")).toBeVisible();
});

test("a screen that was left takes no tap, however late", async () => {
  await launchWith({ friends: ["Mina"] });
  const add = button("Add meetup");
  for (const x of [100, 300]) await tapAt(add, x);
  await settle();
  await press("Cancel");
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a second tap neither answers a dialog nor falls through one", async () => {
  await launchWithMeetups([
    ["2027-01-12T10:00", "Mina"],
    ["2027-01-13T10:00", "Joon"],
  ]);
  await press("Meetups", "tab");
  await press(/Joon$/);
  await tapAt(button("Delete"));
  await wait(200);
  await alerts.press("Delete");
  expect(database.query("SELECT id FROM meetups")).toHaveLength(2);

  await alerts.press("Delete", () => wait(200));
  await tapAt(button(/Mina$/), 50, 700);
  await settle();
  expect(buttonNames(/Mina$|Joon$|^Edit$/)).toEqual([expect.stringMatching(/Mina$/)]);
});

test("a double tap on Restore doesn't cancel it", async () => {
  await launchWith({});
  await press("Settings");
  await chooseBackup(copyFixtureBackup());
  const release = database.holdAnswers();
  await doubleTap("Restore", "Cancel");
  await settle(release);
  expect(screen.getByText("Diary restored")).toBeVisible();
});

test("no tap moves a chip in the cast", async () => {
  await launchWithMeetups([
    ["2026-12-05T12:00", "Ava", "Mina"],
    ["2027-01-12T12:00", "Theo"],
  ]);
  await press("Theo, 1 meetup");
  await press("Previous month");
  const cast = ["Theo, 0 meetups", "Ava, 1 meetup", "Mina, 1 meetup"];
  for (const chip of [cast[0], cast[2], cast[2]]) {
    await press(chip);
    expect(buttonNames(/^\w+, \d meetups?$/)).toEqual(cast);
  }
});

// On iOS and Android.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { calendarOf, eventOf } from "@meetup/import/testing";
import { screen } from "@testing-library/react-native";
import { daylioBackup } from "../../../packages/diary/testing/imports";
import { pictureBytes } from "./doubles/photos/picture";
import {
  alerts,
  database,
  disk,
  filePicker,
  fillIn,
  launchApp,
  launchWith,
  press,
  resizer,
} from "./support";
import { copyFixtureBackup } from "./support/backups";
import { cachedFiles, storedPictures } from "./support/photos";

async function choose(content) {
  writeFileSync(join(disk.shared(), "file"), content);
  filePicker.willChoose("file");
  await press("Import");
  await press("Choose a file");
}

const column = (query) => database.query(query).map((row) => Object.values(row)[0]);
const starts = () => column("SELECT startAt FROM meetups ORDER BY startAt");
const names = () => column("SELECT name FROM friends ORDER BY name");

test("Daylio's photos go through the resizer, Cancel stops the import, and Undo takes it back", async () => {
  const picture = pictureBytes({ scene: "beach", width: 4000, height: 3000 });
  const days = [
    { at: "2024-03-06T09:05", activities: ["Ava", "coffee"], photos: ["a"] },
    { at: "2020-01-05", activities: ["Theo"] },
    { at: "2020-01-04", activities: ["work"], note: "A long day" },
  ];
  await launchApp();
  await press("Meetups", "tab");
  await choose(daylioBackup(days, { Friends: ["Ava", "Theo"] }, { a: picture }));
  expect(await screen.findByText("Daylio · 3 entries · 2020 to 2024")).toBeOnTheScreen();
  await press("Next");
  expect(screen.getByText("Tick somebody first.")).toBeOnTheScreen();
  await press("All of Friends");
  await press("Next");
  expect(screen.getByText("2 meetups, 1 photo and 2 new friends.")).toBeOnTheScreen();
  await press("1 entry has nobody in it and is left out");
  expect(screen.getByText("Jan 4, 2020 · A long day")).toBeOnTheScreen();

  resizer.pause();
  await press("Import 2 meetups");
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  await press("Cancel");
  await resizer.resume();
  expect([starts(), storedPictures()]).toEqual([[], []]);

  await press("Import 2 meetups");
  expect(await screen.findByRole("button", { name: /Ava/ })).toBeOnTheScreen();
  expect(starts()).toEqual(["2020-01-05T18:00", "2024-03-06T09:05"]);
  expect(storedPictures()).toMatchObject([{ scene: "beach", width: 1600, height: 1200 }]);
  expect(cachedFiles()).toEqual([]);

  await press("Undo");
  expect([starts(), names(), storedPictures()]).toEqual([[], [], []]);
});

test("a spreadsheet's dates, columns and long names can be corrected, and a failed write keeps that", async () => {
  await launchApp();
  await press("Settings");
  await choose("Date;Mates\n03/04/2024;Christopher Alexander Smith");
  await press(/^Mates/);
  await press("Friends", "radio");
  await press("Next");
  expect(screen.getByText(/Choose the day/)).toBeOnTheScreen();
  await press("Mar 4, 2024", "radio");
  await fillIn(/^Name for Christopher/, "");
  await press("Next");
  expect(starts()).toEqual([]);

  await fillIn(/^Name for Christopher/, "Chris");
  await press("Next");
  database.failNextWrite();
  await press("Import 1 meetup");
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  await press("Import 1 meetup");
  expect([starts(), names()]).toEqual([["2024-03-04T18:00"], ["Chris"]]);
});

test("a calendar finds friends and added names in its titles", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Settings");
  await choose(
    calendarOf([
      eventOf("DTSTART:20240306T030000Z", "SUMMARY:Mina's party", "DESCRIPTION:<b>Cake</b>"),
      eventOf(
        "DTSTART:20240307T190000",
        "RRULE:FREQ=MONTHLY;BYDAY=1TH;COUNT=2",
        "SUMMARY:Chess with Theo",
      ),
    ]),
  );
  expect(await screen.findByRole("checkbox", { name: "Mina, 1 entry" })).toBeChecked();
  expect(tickBox("Theo, 2 entries")).not.toBeChecked();
  await fillIn("Name", "Alexandra, Theo and Christopher");
  await press("Add name");
  expect(tickBox("Christopher, 0 entries")).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Theo, 2 entries" })).toBeChecked();
  await press("Next");
  await press("Next");
  expect(screen.getByText("3 meetups and 1 new friend. Mina is already here.")).toBeOnTheScreen();
  await press("Import 3 meetups");
  expect(starts()).toEqual(["2024-03-05T19:00", "2024-03-07T19:00", "2024-04-04T19:00"]);
});

test("activities become the purposes that are chosen, and Cancel asks before losing that", async () => {
  await launchApp();
  await press("Settings");
  await choose("full_date,activities\n2024-03-06,work | Ava | darts\n2024-03-05,Ava | dinner");
  await press("All of Likely names");
  await press("Next");
  expect(screen.getByText("1 of 2 meetups will be “Other”.")).toBeOnTheScreen();
  await press("darts, 1 meetup, Not a purpose");
  await press("New: Darts", "radio");
  await press("Cancel");
  await alerts.press("Keep editing");
  await press("1 person, Change");
  await press("Next");
  await press("Import 2 meetups");
  expect(
    column("SELECT label FROM meetups JOIN purposes ON purposes.id = purposeId ORDER BY startAt"),
  ).toEqual(["Meal", "Darts"]);
});

test("the count of Other takes in the meetups that the diary has, as the rows above it do", async () => {
  await launchApp();
  await press("Settings");
  const sheet = "Date,Who,What\n2024-03-05,Ava,dinner";
  await choose(sheet);
  await press("Next");
  await press("Import 1 meetup");
  await press("Calendar", "tab");
  await press(/^Settings/);
  await choose(`${sheet}\n2024-03-06,Ava,dinner\n2024-03-07,Ava,`);
  await press("Next");
  expect(screen.getByRole("button", { name: "dinner, 2 meetups, Meal" })).toBeOnTheScreen();
  expect(screen.getByText("1 of 3 meetups will be “Other”.")).toBeOnTheScreen();
});

const tickBox = (name) => screen.getByRole("checkbox", { name });

async function reachEvents(events) {
  await press(/^Settings/);
  await choose(calendarOf(events));
  await press("Next");
  await press("Next");
}

test("a calendar's events can each be ticked, a series at once, and doubted ones say why", async () => {
  await launchWith({ friends: ["Mina"] });
  await reachEvents([
    eventOf("DTSTART:20240301T090000", "RRULE:FREQ=WEEKLY;COUNT=3", "SUMMARY:Call Mina"),
    eventOf("DTSTART;VALUE=DATE:19940203", "RRULE:FREQ=YEARLY", "SUMMARY:Mina's birthday"),
    eventOf("DTSTART:20230101T190000", "SUMMARY:Porto with Mina"),
    ...[1, 2, 3, 4, 5, 6].map((n) =>
      eventOf(`DTSTART:2025010${n}T190000`, "SUMMARY:Dinner with Mina"),
    ),
  ]);
  expect(tickBox("Call Mina, Weekly · 3 times · a call")).not.toBeChecked();
  expect(tickBox("Dinner with Mina, Jan 6, 2025 · Meal")).toBeChecked();
  expect(tickBox(/^Mina, February 3/)).toBeChecked();
  await press(/^Call Mina/, "checkbox");
  await press("All 8 events");
  await fillIn("Search", "port");
  await press(/^Porto/, "checkbox");
  await press("Done");
  await press("Import 9 meetups");
  expect(starts()[0]).toBe("2024-03-01T09:00");
});

async function importSheet(rows) {
  await press(/^Settings/);
  await choose(["Date,Who,Where", ...rows].join("\n"));
  await press("Next");
}

async function afterImporting(rows) {
  await launchApp();
  await importSheet(rows);
  await press(/^Import \d/);
  await press("Calendar", "tab");
}

test("pairs say what they gain, and can be kept apart or made by hand", async () => {
  await afterImporting(["2024-03-01,Mina,", "2024-03-02,Mina,", "2024-03-03,Mina & Joon,Home"]);
  await reachEvents([
    ...[1, 2].map((n) =>
      eventOf(`DTSTART:2024030${n}T190000`, "SUMMARY:Dinner with Mina", "LOCATION:Luigi's"),
    ),
    eventOf("DTSTART:20240303T120000", "SUMMARY:Lunch with Mina"),
    eventOf("DTSTART;VALUE=DATE:19940203", "RRULE:FREQ=YEARLY", "SUMMARY:Mina's birthday"),
  ]);
  expect(screen.getByRole("button", { name: "Import 1, update 2" })).toBeOnTheScreen();
  await press("See each, 2 are in your diary already");
  await press(
    /Mar 2.*In your diary: 6:00.PM · Mina · Other, Gains 7:00.PM, Luigi's and Meal$/,
    "checkbox",
  );
  await press("Done");
  expect(tickBox(/^2 are in your diary.*1 kept apart/)).not.toBeChecked();
  await press(/^1 may be in your diary/, "checkbox");
  await press("Import 1, update 2");
  expect(starts()).toEqual([
    "2024-03-01T19:00",
    "2024-03-02T18:00",
    "2024-03-02T19:00",
    "2024-03-03T12:00",
  ]);
  expect(column("SELECT birthday FROM friends ORDER BY name")).toEqual([null, "02-03"]);
});

test("entries whose meetups were deleted stay out, until one tap ticks them all", async () => {
  const rows = ["2024-03-01,Mina,", "2024-03-02,Mina,"];
  await afterImporting(rows);
  database.query("DELETE FROM meetups");
  await importSheet(rows);
  await press("Import 0 meetups");
  expect(screen.getByText(/^There is nothing to add/)).toBeOnTheScreen();
  await press(/^2 were deleted/, "checkbox");
  await press("Import 2 meetups");
  expect(starts()).toHaveLength(2);
});

test("a picture is told what can be imported, and not how to save itself", async () => {
  await launchApp();
  await press("Settings");
  await choose(Buffer.from("\x89PNG\r\n\x1a\n", "latin1"));
  expect(await screen.findByText(/^It is a picture/)).toBeOnTheScreen();
  await press("Cancel");
  expect(screen.getByRole("button", { name: "Back up diary" })).toBeOnTheScreen();
});

test("a refused file says how to save it, and one of our own backups goes to the restore", async () => {
  await launchApp();
  await press("Meetups", "tab");
  await choose(Buffer.from("Date,Who\n2024-03-05,Émile", "latin1"));
  expect(await screen.findByText(/isn't UTF-8.*CSV UTF-8/)).toBeOnTheScreen();
  filePicker.willChoose(copyFixtureBackup());
  await press("Choose another file");
  await press("Restore");
  expect(await screen.findByText("Diary restored")).toBeOnTheScreen();
  expect(cachedFiles()).toEqual([]);
});

test("an empty diary offers Restore too", async () => {
  await launchApp();
  await press("Meetups", "tab");
  filePicker.willChoose(copyFixtureBackup());
  await press("Restore from backup");
  await press("Restore");
  expect(starts()).toHaveLength(2);
});

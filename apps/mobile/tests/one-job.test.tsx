// On iOS and Android.
import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";
import { SQLiteDatabase } from "expo-sqlite";
import { noteFailure } from "../src/device/failures/failure-log";
import {
  alerts,
  appState,
  clock,
  database,
  deleteAllData,
  disk,
  killApp,
  launchApp,
  launchWith,
  notifications,
  press,
  restartApp,
  settle,
} from "./support";
import {
  backUp,
  chooseBackup,
  copyFixtureBackup,
  restoreFrom,
  sharedFiles,
} from "./support/backups";

jest.unmock("../src/device/lifecycle/spare-time");

const DIARY = { meetups: [{ startAt: "2027-01-20T09:00", friends: ["Mina"], place: "Park" }] };
const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const count = (table: string) => database.query(`SELECT 1 FROM ${table}`).length;
const isRewriteOwed = () => count("milestones WHERE name = 'scrubDue'") === 1;

async function deleteMeetup() {
  await press("Meetups", "tab");
  await press(/Park/);
  await press("Delete");
  await alerts.press("Delete");
  await press("Calendar", "tab");
}

async function openSettingsWithPhotos() {
  await launchApp();
  await press("Settings");
  await restoreFrom(copyFixtureBackup());
}

function expectFirstLaunch() {
  expect(screen.getByText("Log your first meetup!")).toBeVisible();
  expect([count("meetups"), count("friends")]).toEqual([0, 0]);
  expect(disk.list(disk.documents()).filter((name) => /^photos|erase/.test(name))).toEqual([]);
}

test("Delete all data stops a restore, and offers nothing to tap until it is done", async () => {
  await launchWith(DIARY);
  await press("Settings");
  await chooseBackup(copyFixtureBackup());
  const release = database.holdAnswers();
  await press("Restore");
  await deleteAllData();
  expect(screen.getByRole("heading", { name: "Deleting all data" })).toBeVisible();
  expect(screen.queryAllByRole("button")).toEqual([]);
  await settle(release);
  expect(screen.getByText("All data was deleted")).toBeVisible();
  expectFirstLaunch();
});

test("Delete all data takes Undo away, and a kill right after the confirmation can't stop it", async () => {
  await launchWith(DIARY);
  await deleteMeetup();
  await press("Settings");
  expect(screen.getByRole("button", { name: "Undo" })).toBeVisible();
  const release = database.holdAnswers();
  await deleteAllData();
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  await killApp();
  release();
  await launchApp();
  expectFirstLaunch();
});

test("Delete all data works on a full disk", async () => {
  await openSettingsWithPhotos();
  disk.full = true;
  await deleteAllData();
  expectFirstLaunch();
});

test("Repair says that it cancels a running backup, which leaves no file", async () => {
  await openSettingsWithPhotos();
  const noteDamage = () => noteFailure("read", new Error("database disk image is malformed"));
  await settle(noteDamage);
  const release = database.holdAnswers();
  await backUp();
  expect(sharedFiles()).toHaveLength(2);
  await press("Repair");
  expect(alerts.current().message).toMatch(/Repairing cancels it/);
  await alerts.press("Repair diary");
  await settle(noteDamage);
  await settle(release);
  expect(screen.queryByText("Your diary is damaged")).toBeNull();
  expect(screen.getByText("It holds 2 meetups, 2 friends and 3 photos.")).toBeVisible();
  expect(sharedFiles()).toEqual(["old phone.zip"]);
});

test("a reminder that is tapped over a restore's review opens once that is answered", async () => {
  notifications.permission = "granted";
  await launchWith(DIARY);
  await press("Settings");
  await chooseBackup(copyFixtureBackup());
  await clock.advance(125);
  await notifications.tap();
  await press("Restore");
  expect(count("meetups")).toBe(3);
  expect(screen.getByLabelText("Place")).toHaveDisplayValue("Park");
});

test("a restore's review waits behind a screen that was opened while the file was checked", async () => {
  await launchApp();
  await press("Settings");
  const release = database.holdAnswers();
  await chooseBackup(copyFixtureBackup());
  await press(/My character/);
  await settle(release);
  expect(screen.queryByText("Restore", { includeHiddenElements: true })).toBeNull();
  await press("Cancel");
  await press("Restore");
  expect(count("meetups")).toBe(2);
});

test("a reminder that is tapped over a month picker closes it", async () => {
  notifications.permission = "granted";
  await launchWith(DIARY);
  await press("Meetups", "tab");
  await press(/January 2027/);
  const closePicker = screen.getByRole("button", { name: "Close" });
  await clock.advance(125);
  await notifications.tap();
  expect(screen.getByLabelText("Place")).toHaveDisplayValue("Park");
  expect(closePicker).not.toBeOnTheScreen();
});

test("the file is rewritten only when the app has lain untouched for a minute", async () => {
  await launchWith(DIARY);
  await deleteMeetup();
  await wait(50);
  await fireEvent(screen.getByText("Log your first meetup!"), "touchStart");
  await wait(50);
  await press("Stats", "tab");
  await wait(58);
  expect(isRewriteOwed()).toBe(true);
  await wait(3);
  expect(isRewriteOwed()).toBe(false);
});

test("a rewrite stays owed through a kill and a launch, until the app is left", async () => {
  await launchWith(DIARY);
  await deleteMeetup();
  await restartApp();
  await wait(5);
  expect(isRewriteOwed()).toBe(true);
  await appState.background();
  expect(isRewriteOwed()).toBe(false);
});

test("an app that is recreated in the same process waits for its diary to close", async () => {
  await launchWith(DIARY);
  const { closeAsync } = SQLiteDatabase.prototype;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  jest.spyOn(SQLiteDatabase.prototype, "closeAsync").mockImplementationOnce(function () {
    return held.then(() => closeAsync.call(this));
  });
  await cleanup();
  expect(await database.statementsDuring(launchApp)).toEqual([]);
  await settle(release);
  await press("Meetups", "tab");
  expect(screen.getByRole("button", { name: /Park/ })).toBeVisible();
});

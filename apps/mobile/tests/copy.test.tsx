import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  alerts,
  appState,
  back,
  clock,
  database,
  disk,
  filePicker,
  launchApp,
  launchWith,
  logMeetup,
  press,
  restartApp,
  settle,
} from "./support";
import { copyFixtureBackup, filesIn, restoreFrom, sharedFiles } from "./support/backups";

const LINE = "25 meetups are only on this phone · Back up";
const OFFER = "Go on keeping a copy in Card/Friend Meetup Log?";
const card = () => join(disk.shared(), "Card");
const records = () => sharedFiles().filter((name) => name.endsWith(".json"));
const diaryNow = () => ({
  photos: filesIn(join(disk.documents(), "photos")),
  meetups: database.query("SELECT id, place, memo FROM meetups ORDER BY id"),
});

async function leaveAndReturn() {
  await appState.background();
  await appState.foreground();
}

async function keepCopyOnCard() {
  mkdirSync(card());
  await launchApp();
  await press("Settings");
  await restoreFrom(copyFixtureBackup());
  filePicker.willChoose("Card");
  await press("Keep a copy in a folder");
  for (let halfSecond = 0; halfSecond < 10; halfSecond += 1) await settle();
}

/** From Settings, and back there. */
async function logAnother() {
  await back.go();
  await logMeetup({ friends: ["Mina"] });
  await press("Calendar", "tab");
  await press("Settings");
}

async function eraseAndPickCard() {
  await press("Delete all data");
  expect(alerts.current().message).toMatch(/The automatic copy stops. Its folder stays/);
  await alerts.press("Continue");
  await alerts.press("Delete everything");
  await leaveAndReturn();
  await press("Settings");
  await pickCard();
}

async function pickCard() {
  filePicker.willChoose("Card");
  await press("Restore from a folder");
}

const launchWithMany = () =>
  launchWith({
    meetups: Array.from({ length: 25 }, () => ({ startAt: "2026-12-01T18:00", friends: ["Mina"] })),
  });

if (Platform.OS === "android") {
  test("the copy outlives Delete all data, restores an earlier day, and goes on under a new id", async () => {
    await keepCopyOnCard();
    expect(screen.getByText("Card/Friend Meetup Log")).toBeVisible();
    expect(screen.getByText(/^Last copied Jan 20, 2027/)).toBeVisible();
    // The direct transfer leaves out this folder.
    expect(disk.list(disk.documents())).toContain("this-installation/diary/installation");
    const firstDay = diaryNow();
    await clock.advance(24 * 60);
    await logAnother();
    expect(records()).toHaveLength(1);
    await leaveAndReturn();
    const copied = filesIn(card());

    await eraseAndPickCard();
    expect(filesIn(card())).toEqual(copied);
    expect(screen.getByText(/^Newest: Jan 21, 2027/)).toBeVisible();
    expect(screen.getByText("3 meetups, 2 friends and 3 photos")).toBeVisible();
    await press(/^Jan 20, 2027/);
    expect(screen.queryByText(/once it has finished/)).toBeNull();
    await press("Restore");
    expect(diaryNow()).toEqual(firstDay);
    await press("Keep a copy");
    await leaveAndReturn();
    expect(filesIn(card())).toMatchObject(copied);
    expect(disk.list(card())).toHaveLength(Object.keys(copied).length + 1);
    expect(screen.queryByText(OFFER)).toBeNull();

    await pickCard();
    expect(screen.getByText("From this diary")).toBeVisible();
    expect(screen.getByText(/^From another device or a deleted diary/)).toBeVisible();
  });

  test("a half-synced folder says what it lacks, and restoring again completes the diary", async () => {
    await keepCopyOnCard();
    await clock.advance(24 * 60);
    await logAnother();
    await leaveAndReturn();
    const [before, copied] = [diaryNow(), filesIn(card())];
    const pathOf = (name) =>
      join(
        card(),
        Object.keys(copied).find((path) => name.test(path)),
      );
    writeFileSync(pathOf(/01-21T.*json$/), "{");
    writeFileSync(pathOf(/jpg$/), "ffd8ffe0", "hex");

    await eraseAndPickCard();
    await press(/^Newest: Jan 21/);
    expect(screen.getByText(/^The copy of Jan 21, 2027.* is cut short or damaged/)).toBeVisible();
    const warnings = () => screen.getAllByText(/^1 photo is cut short|once it has finished/);
    expect(warnings()).toHaveLength(2);
    await press("Restore");
    expect(warnings()).toHaveLength(2);

    for (const [name, hex] of Object.entries(copied)) writeFileSync(join(card(), name), hex, "hex");
    await pickCard();
    await press(/^Newest: Jan 21/);
    await press("Restore");
    expect(diaryNow()).toEqual(before);
    expect(screen.queryByText(/once it has finished/)).toBeNull();
    // A dialog would open over whatever screen the user had gone to meanwhile.
    expect(alerts.current()).toBeFalsy();
    expect(screen.getByText(OFFER)).toBeVisible();
  });

  test.each([
    [
      "a revoked permission",
      "Reconnect the folder",
      filePicker.revokeFolders,
      () => filePicker.willChoose("Card"),
    ],
    [
      "a missing card",
      "Reconnect the folder",
      () => renameSync(card(), `${card()} out`),
      () => renameSync(`${card()} out`, card()),
    ],
    ["a full card", "Try again", () => disk.leaveRoom(2000), () => (disk.full = false)],
  ])(
    "%s is shown, keeps the last copy, and takes one tap to mend",
    async (_, mend, fail, recover) => {
      await keepCopyOnCard();
      const copied = filesIn(card());
      await logAnother();
      fail();
      await leaveAndReturn();
      await back.go();
      expect(screen.getByLabelText("The automatic copy has stopped")).toBeVisible();
      await press("Settings");
      expect(screen.getByText(/^Last copied .*Later changes aren't in the copy/s)).toBeVisible();
      recover();
      expect(filesIn(card())).toEqual(copied);
      await press(mend);
      await leaveAndReturn();
      expect(screen.queryByText(mend)).toBeNull();

      const before = diaryNow();
      await eraseAndPickCard();
      await press("Restore");
      expect(diaryNow()).toEqual(before);
    },
  );

  test("a folder that refuses the copy says why, and no copy is kept", async () => {
    mkdirSync(card());
    await launchApp();
    await press("Settings");
    async function expectRefusal(reason) {
      filePicker.willChoose("Card");
      await press("Keep a copy in a folder");
      expect(screen.getByText(reason)).toBeVisible();
      expect(screen.queryByText("Stop keeping a copy")).toBeNull();
    }

    disk.full = true;
    await expectRefusal(/^There isn't enough free space for the copy/);
    disk.full = false;
    // With its name taken by a file, Android gives the new folder another.
    writeFileSync(join(card(), "Friend Meetup Log"), "");
    await expectRefusal(/^This folder changes file names/);
    renameSync(card(), `${card()} out`);
    await expectRefusal(/^The app couldn't write in this folder/);
  });

  test("the calendar's line rests for 30 days, and never comes back under a finger", async () => {
    await launchWithMany();
    await press(LINE);
    expect(screen.getByText("Back up diary")).toBeVisible();
    await back.go();
    await press("Hide for 30 days");
    expect(screen.queryByLabelText(LINE, { includeHiddenElements: true })).toBeNull();
    await restartApp();
    await clock.advance(31 * 24 * 60);
    expect(screen.queryByLabelText(LINE)).toBeNull();
    await press("Settings");
    await back.go();
    expect(screen.getByLabelText(LINE)).toBeVisible();
  });
} else {
  test("an iPhone has the dot and restores from a folder, but has no line and keeps no copy", async () => {
    await launchWithMany();
    expect(screen.getByLabelText("Time to back up")).toBeVisible();
    expect(screen.queryByLabelText(LINE)).toBeNull();
    await press("Settings");
    expect(screen.queryByText("Keep a copy in a folder")).toBeNull();
    expect(screen.getByText(/that backup holds your diary too/)).toBeVisible();
    filePicker.willChoose();
    await press("Restore from a folder");
    expect(screen.getByText(/^This folder holds no complete copy/)).toBeVisible();
  });
}

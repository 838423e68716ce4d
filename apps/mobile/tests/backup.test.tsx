import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { restoreInto } from "@meetup/diary/testing";
import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { withJson } from "../../../packages/diary/testing/backup-helpers";
import { LUNCH, MINA } from "../../../packages/diary/testing/small-diary";
import {
  alerts,
  back,
  database,
  disk,
  killApp,
  launchApp,
  launchWith,
  notifications,
  press,
  settle,
  withDiary,
} from "./support";
import {
  backUp,
  chooseBackup,
  copyFixtureBackup,
  filesIn,
  FIXTURE,
  restoreFrom,
  sharedFiles,
} from "./support/backups";

const NAME = "friend-meetup-log-2027-01-20-1000.zip";
const photos = () => filesIn(join(disk.documents(), "photos"));
const meetups = () => database.query("SELECT id, place, memo FROM meetups ORDER BY id");

async function openSettings() {
  await launchApp();
  await press("Settings");
}

async function openSettingsWithDiary() {
  await openSettings();
  await restoreFrom(copyFixtureBackup());
  rmSync(join(disk.shared(), "old phone.zip"));
}

/** Holds a backup at its second photo, until the result is called. */
function holdSecondPhoto() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { bytesSync } = File.prototype;
  // The double defines `bytes` on each instance, over this.
  jest
    .spyOn(File.prototype, "bytesSync")
    .mockImplementationOnce(bytesSync)
    .mockImplementationOnce(function () {
      return held.then(() => bytesSync.call(this));
    });
  return () => settle(release);
}

afterEach(() => jest.restoreAllMocks());

test("a restore says what it will add, waits, and then shows the diary", async () => {
  await openSettings();
  // Renamed, as files get on their way.
  await chooseBackup(copyFixtureBackup("attachment"));
  expect(screen.getByText("Backup of Jan 21, 2027")).toBeVisible();
  expect(screen.getByText(/^4:00\sAM$/)).toBeVisible();
  for (const name of ["Mina", "Climbing", /^Dec 24, 2026 · Café Ünye · .*Mina/]) {
    expect(screen.getByText(name)).toBeVisible();
  }
  expect(screen.getByText("Adds 2 meetups, 2 friends, 3 photos and 1 purpose.")).toBeVisible();
  await press("Cancel");
  expect(meetups()).toEqual([]);

  await restoreFrom("attachment");
  expect(screen.getByText("Diary restored")).toBeVisible();
  expect(screen.getByText("Added 2 meetups, 2 friends, 3 photos and 1 purpose.")).toBeVisible();
  expect(screen.getByText("Sol")).toBeVisible();
  expect(screen.getByText("Climbing")).toBeVisible();
  // The user's file stays, and no copy of it does.
  expect(sharedFiles()).toEqual(["attachment"]);
  expect(disk.list(disk.cache())).toEqual([]);
});

test("a diary comes back whole from its backup after Delete all data", async () => {
  await openSettingsWithDiary();
  const before = { photos: photos(), meetups: meetups() };

  await backUp();
  expect(screen.getByText(/It holds 2 meetups, 2 friends and 3 photos/)).toBeVisible();
  expect(screen.getByText(/^Jan 20, 2027, 10:00\sAM/)).toBeVisible();
  expect(sharedFiles()).toEqual([NAME]);

  await press("Delete all data");
  await alerts.press(alerts.current().buttons.at(-1));
  await alerts.press(alerts.current().buttons.at(-1));
  expect(photos()).toEqual({});
  await press("Settings");
  expect(screen.getByText(/^No backup yet/)).toBeVisible();
  await restoreFrom(NAME);
  expect({ photos: photos(), meetups: meetups() }).toEqual(before);
});

test("a backup never replaces a file, and reports a missing photo", async () => {
  await openSettingsWithDiary();
  writeFileSync(join(disk.shared(), NAME), "earlier");
  rmSync(join(disk.documents(), "photos", Object.keys(photos())[0]));

  await backUp();
  expect(screen.getByText(/1 photo is missing from this device/)).toBeVisible();
  expect(sharedFiles()).toHaveLength(2);
  expect(readFileSync(join(disk.shared(), NAME), "utf8")).toBe("earlier");
});

test("closing either picker does nothing", async () => {
  await openSettings();
  await press("Back up diary");
  await press("Restore from backup");
  expect(screen.queryByText(/Couldn't/)).toBeNull();
  await backUp();
  expect(screen.getByText("Backup saved")).toBeVisible();
});

test("a backup shows its progress, and leaves no file when cancelled", async () => {
  await openSettingsWithDiary();
  const release = holdSecondPhoto();
  await backUp();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });

  await press("Cancel");
  await release();
  expect(sharedFiles()).toEqual([]);
  expect(screen.queryByText(/^Jan 20, 2027/)).toBeNull();
  expect(screen.queryByText(/Couldn't/)).toBeNull();
});

test("a backup that runs out of space says so, and leaves no file", async () => {
  await openSettingsWithDiary();
  const release = holdSecondPhoto();
  await backUp();
  disk.full = true;
  await release();
  expect(screen.getByText("Couldn't back up")).toBeVisible();
  expect(screen.getByText(/isn't enough free space/)).toBeVisible();
  expect(sharedFiles()).toEqual([]);
});

test("a backup cut off by the app's death leaves no file that looks complete", async () => {
  await openSettingsWithDiary();
  await backUp();
  holdSecondPhoto();
  await backUp();
  expect(sharedFiles()).toHaveLength(2);

  await killApp();
  await openSettings();
  await settle();
  expect(sharedFiles()).toEqual(Platform.OS === "ios" ? [NAME, `${NAME}.unfinished`] : [NAME]);
});

test("a backup carries on after leaving Settings, and says when it is done", async () => {
  await openSettingsWithDiary();
  const release = holdSecondPhoto();
  await backUp();
  await back.go();
  await release();
  expect(screen.getByText("Backup saved")).toBeVisible();
  expect(sharedFiles()).toEqual([NAME]);
});

test("a warning reaches a user who has left Settings, and waits there until it is read", async () => {
  await openSettingsWithDiary();
  rmSync(join(disk.documents(), "photos", Object.keys(photos())[2]));
  const release = holdSecondPhoto();
  await backUp();
  await back.go();
  await release();
  expect(screen.getByText(/^Backup saved, but some of the diary is missing/)).toBeVisible();
  expect(screen.getByRole("img", { name: "The backup has something to report" })).toBeVisible();

  await press("Settings");
  expect(screen.getByText("A photo from the meetup of Feb 1, 2027: missing")).toBeVisible();
  await back.go();
  expect(screen.queryByRole("img", { name: /something to report/ })).toBeNull();
});

test("the gear is marked at 20 meetups without a backup, until there is one", async () => {
  const meetup = { startAt: "2027-01-19T18:00", friends: ["Mina"] };
  await launchWith({ meetups: Array.from({ length: 20 }, () => meetup) });
  expect(screen.getByRole("img", { name: "Time to back up" })).toBeVisible();
  await press("Settings");
  expect(screen.getByText(/20 meetups are only on this device/)).toBeVisible();
  expect(screen.queryByText(/choose Downloads/) !== null).toBe(Platform.OS === "android");

  await backUp();
  expect(screen.queryByText(/only on this device|since your last/)).toBeNull();
  await back.go();
  expect(screen.queryByRole("img", { name: "Time to back up" })).toBeNull();
});

test("the review shows both versions, and restores the ones that are picked", async () => {
  await withDiary(async (diary) => {
    await restoreInto(diary, readFileSync(join(FIXTURE, "backup.zip")));
    await diary.meetups.save({ ...LUNCH, memo: "", photos: [] });
    await diary.friends.save({ ...MINA, name: "Mina K" });
  });
  await openSettings();
  await chooseBackup(copyFixtureBackup());
  const version = (name) => screen.getByRole("radio", { name });
  expect(screen.getByText("2 differences")).toBeVisible();
  expect(screen.getByRole("heading", { name: "Café Ünye" })).toBeVisible();
  expect(version("In your diary, No memo, No photos")).toBeChecked();
  expect(version("In the backup, Mina")).not.toBeChecked();

  await press(/^In the backup, Memo: She said "100%".*, 2 photos$/s, "radio");
  expect(screen.getByText("1 kept · 1 taken from the backup")).toBeVisible();
  await press("Restore");
  expect(screen.getByText("Took the backup's version for 1 difference.")).toBeVisible();
  expect(meetups()[0].memo).toBe(LUNCH.memo);
  expect(Object.keys(photos())).toHaveLength(3);
  expect(database.query("SELECT name FROM friends ORDER BY id")[0].name).toBe("Mina K");
});

test("the review can put a deleted friend back on an edited meetup, and keep the edit", async () => {
  await withDiary(async (diary) => {
    await restoreInto(diary, readFileSync(join(FIXTURE, "backup.zip")));
    await diary.meetups.save({ ...LUNCH, memo: "Edited" });
    await diary.friends.delete(MINA.id);
  });
  await openSettings();
  await chooseBackup(copyFixtureBackup());
  await press(/^Yours, with what it lacks put back, Friends: .*Mina/, "radio");
  expect(screen.getByText("0 kept · 0 taken from the backup · 1 combined")).toBeVisible();
  await press("Restore");
  expect(screen.getByText("Put back what your version lacked for 1 difference.")).toBeVisible();
  expect(meetups()[0].memo).toBe("Edited");
  expect(database.query("SELECT friendId FROM meetupFriends")).toHaveLength(3);
});

test("a restore that plans a meetup asks for notifications, and a repaired record is named", async () => {
  await openSettings();
  const backup = withJson(
    new Uint8Array(readFileSync(join(FIXTURE, "backup.zip"))),
    (json) => (json.friends[0].colorIndex = 30),
  );
  writeFileSync(join(disk.shared(), "edited.zip"), backup);
  await chooseBackup("edited.zip");
  expect(screen.getByText("The friend “Mina”: repaired")).toBeVisible();
  await press("Restore");
  expect(notifications.pending()).toHaveLength(1);
});

test("leaving Settings drops a restore that was not confirmed", async () => {
  await openSettings();
  await chooseBackup(copyFixtureBackup());
  await back.go();
  await press("Settings");
  expect(screen.getByRole("button", { name: "Restore from backup" })).toBeVisible();
  expect(meetups()).toEqual([]);
  expect(disk.list(disk.cache())).toEqual([]);
});

test("a bad file, or a failed write, is explained and changes nothing", async () => {
  await openSettings();
  const backup = readFileSync(join(disk.shared(), copyFixtureBackup()));
  for (const [bytes, cause] of [
    ["Dear diary, today I tried to restore my shopping list.", /not a ZIP file/],
    [backup.subarray(0, 2000), /cut short/],
    ["", /cut short/],
  ]) {
    writeFileSync(join(disk.shared(), "bad.zip"), bytes);
    await chooseBackup("bad.zip");
    expect(screen.getByText(cause)).toBeVisible();
  }

  database.failNextWrite(/INTO photos/);
  await restoreFrom("old phone.zip");
  expect(screen.getByText("Couldn't restore")).toBeVisible();
  expect(screen.getByText("Your diary has not changed.")).toBeVisible();
  expect({ photos: photos(), meetups: meetups() }).toEqual({ photos: {}, meetups: [] });
  expect(disk.list(disk.cache())).toEqual([]);
});

// On iOS and Android.
import { readFileSync, writeFileSync } from "node:fs";
import { faultOf } from "@meetup/diary";
import { screen } from "@testing-library/react-native";
import { createPhotoFiles } from "../src/device/photos/photo-files";
import { database, disk, launchApp, launchWith, press, resizer, withDiary } from "./support";
import { backUp, sharedFiles } from "./support/backups";
import { addPhotos, cachedFiles, startMeetup, storedScenes } from "./support/photos";

test.each([2, 40])("a photo that the resizer saves only %i bytes of is refused", async (room) => {
  await startMeetup();
  resizer.pause();
  await addPhotos("a.jpg");
  disk.leaveRoom(room);
  await resizer.resume();
  expect(screen.getByText(/a\.jpg.*space/)).toBeVisible();
  expect(storedScenes()).toEqual([]);
  expect(cachedFiles()).toEqual([]);

  await press("Close");
  expect(screen.queryByText(/a\.jpg/)).toBeNull();
});

test("a photo's file that doesn't fit is not left half written", async () => {
  disk.leaveRoom(99);
  const writing = createPhotoFiles([]).write("photos/a.jpg", new Uint8Array(100));
  expect(await writing.catch(faultOf)).toBe("full");
  expect(disk.list(disk.documents())).toEqual([]);
});

test("a repair keeps the damaged diary when its copy doesn't fit", async () => {
  await withDiary(async () => undefined);
  const damaged = readFileSync(database.path()).fill(0, 0, 4096);
  writeFileSync(database.path(), damaged);
  await launchApp();
  disk.leaveRoom(damaged.length / 2);
  await press("Set it aside and repair");
  expect(screen.getByText("This device is out of space")).toBeVisible();
  expect(readFileSync(database.path()).equals(damaged)).toBe(true);
  expect(disk.list(disk.documents()).join()).not.toContain("set-aside");
});

test("a backup that fits only in part is not kept", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Settings");
  disk.leaveRoom(1000);
  await backUp();
  expect(screen.getByText(/isn't enough free space/)).toBeVisible();
  expect(sharedFiles()).toEqual([]);
});

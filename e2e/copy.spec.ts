import { readFile } from "node:fs/promises";
import {
  chooseBackup,
  expect,
  OLD_BACKUP,
  openApp,
  advanceClock,
  restartApp,
  revokeFolder,
  standInForFolderPicker,
  tap,
  test,
} from "./support/index.ts";

test("a browser keeps a copy in a folder, asks for it again, and restores from it", async ({
  page,
}) => {
  await standInForFolderPicker(page);
  await openApp(page);
  await tap(page, "Settings");
  await chooseBackup(page, await readFile(OLD_BACKUP));
  await tap(page, "Restore");
  await tap(page, "Keep a copy in a folder");
  await expect(page.getByText("Sync/Friend Meetup Log")).toBeVisible();
  await advanceClock(page, 1);
  await expect(page.getByText(/^Last copied Jan 20, 2027/)).toBeVisible();

  await revokeFolder(page);
  await restartApp(page);
  await advanceClock(page, 1);
  await expect(page.getByLabel("The automatic copy has stopped")).toBeVisible();
  await tap(page, "Settings");
  await tap(page, /^Reconnect the folder/);
  await expect(page.getByText("Reconnect the folder")).toBeHidden();
  await advanceClock(page, 60);
  await expect(page.getByText(/^Last copied Jan 20, 2027, 11:/)).toBeVisible();

  await tap(page, "Delete all data");
  await expect(page.getByText(/The automatic copy stops/)).toBeVisible();
  for (const name of [
    "Continue",
    "Delete everything",
    "Settings",
    "Restore from a folder",
    "Restore",
  ])
    await tap(page, name);
  await tap(page, "Keep a copy");
  await expect(page.getByText("Added 2 meetups, 2 friends, 3 photos and 1 purpose.")).toBeVisible();
  await expect(page.getByText(/no file in the backup/)).toBeHidden();
  await expect(page.getByText("Sync/Friend Meetup Log", { exact: true })).toBeVisible();
});

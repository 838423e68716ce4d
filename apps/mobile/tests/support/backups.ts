import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { disk } from "../doubles/disk";
import { filePicker } from "../doubles/file-system";
import { press } from "./user";

/** Two friends, two meetups, three photos and a custom purpose. */
export const FIXTURE = join(
  __dirname,
  "../../../../packages/diary/testing/upgrades/fixtures/format-1",
);

export const sharedFiles = () => disk.list(disk.shared());

/** The contents of the files under a folder, by name. */
export const filesIn = (dir: string) =>
  Object.fromEntries(disk.list(dir).map((name) => [name, readFileSync(join(dir, name), "hex")]));

export function copyFixtureBackup(name = "old phone.zip") {
  copyFileSync(join(FIXTURE, "backup.zip"), join(disk.shared(), name));
  return name;
}

export async function chooseBackup(name: string) {
  filePicker.willChoose(name);
  await press("Restore from backup");
}

export async function restoreFrom(name: string) {
  await chooseBackup(name);
  await press("Restore");
}

export async function backUp() {
  filePicker.willChoose();
  await press("Back up diary");
}

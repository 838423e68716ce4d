import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { alerts, clock, database, disk, killApp, launchApp, press, restartApp } from "./support";
import {
  backUp,
  copyFixtureBackup,
  filesIn,
  FIXTURE,
  restoreFrom,
  sharedFiles,
} from "./support/backups";

let mockCrashes = false;
jest.mock("../src/screens/settings/SettingsScreen", () => {
  const { SettingsScreen } = jest.requireActual("../src/screens/settings/SettingsScreen");
  return {
    SettingsScreen: (props) => {
      if (mockCrashes) throw new Error("A fault in drawing");
      return <SettingsScreen {...props} />;
    },
  };
});

afterEach(() => {
  mockCrashes = false;
  jest.restoreAllMocks();
});

const inDocuments = (...path: string[]) => join(disk.documents(), ...path);
const SET_ASIDE = "Set it aside and start again";

function installDiary() {
  mkdirSync(inDocuments("SQLite"), { recursive: true });
  cpSync(join(FIXTURE, "diary.db"), inDocuments("SQLite", "diary.db"));
  cpSync(join(FIXTURE, "photos"), inDocuments("photos"), { recursive: true });
  database.query("DELETE FROM drafts");
}

/** Launches on a database whose header is gone, with a write-ahead log beside it. */
async function launchDamaged() {
  installDiary();
  writeFileSync(database.path(), readFileSync(database.path()).fill(7, 0, 100));
  await launchApp();
  // Only now, as SQLite would discard a log that isn't one.
  writeFileSync(inDocuments("SQLite", "diary.db-wal"), "the latest saves");
  writeFileSync(inDocuments("SQLite", "diary.db-shm"), "their index");
  expect(screen.getByText("Your diary is damaged")).toBeVisible();
}

async function setAside() {
  await press(SET_ASIDE);
  await alerts.press("Set aside");
}

test("after a render error the diary can be backed up, and Try again brings the app back", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  installDiary();
  await launchApp();
  mockCrashes = true;
  await press("Settings");
  expect(screen.getByText("Something went wrong")).toBeVisible();

  await backUp();
  expect(screen.getByText(/It holds 2 meetups, 2 friends and 3 photos/)).toBeVisible();
  expect(sharedFiles()).toEqual([expect.stringMatching(/\.zip$/)]);

  mockCrashes = false;
  await press("Try again");
  await press("Settings");
  expect(screen.getByText(/^Jan 20/)).toBeVisible();
});

test("a passing failure to open is over with Try again", async () => {
  installDiary();
  database.failNextOpen();
  await launchApp();
  expect(screen.queryByRole("button", { name: "Back up diary" })).toBeNull();
  await press("Try again");
  await press("Settings");
  expect(screen.getByText("Sol")).toBeVisible();
});

test("a damaged diary is set aside whole, and a backup restores into a new one", async () => {
  await launchDamaged();
  rmSync(inDocuments("diary-failures.txt"));
  const before = filesIn(disk.documents());
  await press(SET_ASIDE);
  await alerts.press("Cancel");
  expect(filesIn(disk.documents())).toEqual(before);

  await setAside();
  const kept = Object.entries(before).map(([name, bytes]) => [name.replace("SQLite/", ""), bytes]);
  expect(filesIn(inDocuments("set-aside", "1"))).toEqual(Object.fromEntries(kept));

  await restoreFrom(copyFixtureBackup());
  expect(screen.getByText("Added 2 meetups, 2 friends, 3 photos and 1 purpose.")).toBeVisible();
  await press("Open diary");
  await press("Settings");
  expect(screen.getByText("Sol")).toBeVisible();
});

test("a diary set aside outlives the sweep and Delete all data, until it is deleted by name", async () => {
  await launchDamaged();
  await setAside();
  const kept = filesIn(inDocuments("set-aside"));
  await restartApp();
  await clock.advance(1);
  await press("Settings");
  await press("Delete all data");
  await alerts.press(alerts.current().buttons.at(-1));
  await alerts.press(alerts.current().buttons.at(-1));
  expect(filesIn(inDocuments("set-aside"))).toEqual(kept);

  await press("Settings");
  await press("Delete the diary set aside");
  await alerts.press("Delete");
  expect(existsSync(inDocuments("set-aside"))).toBe(false);
  expect(screen.queryByText("Delete the diary set aside")).toBeNull();
});

test("a second diary is set aside next to the first", async () => {
  await launchDamaged();
  await setAside();
  const first = filesIn(inDocuments("set-aside", "1"));
  await killApp();
  await launchDamaged();
  await setAside();
  expect(filesIn(inDocuments("set-aside", "1"))).toEqual(first);
  expect(Object.keys(filesIn(inDocuments("set-aside", "2")))).toEqual(Object.keys(first));
});

test("if the database won't move, its photos stay with it, and a second try succeeds", async () => {
  await launchDamaged();
  rmSync(inDocuments("diary-failures.txt"));
  const before = filesIn(disk.documents());
  jest.spyOn(File.prototype, "moveSync").mockImplementationOnce(() => {
    throw new Error("I/O error");
  });
  await setAside();
  expect(screen.getByText(/Couldn't set it aside/)).toBeVisible();
  expect(filesIn(disk.documents())).toMatchObject(before);

  await setAside();
  expect(disk.list(inDocuments("set-aside", "1"))).toHaveLength(Object.keys(before).length);
});

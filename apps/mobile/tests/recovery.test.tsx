// On iOS and Android.
import { cpSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import {
  alerts,
  buttonNames,
  database,
  deleteAllData,
  disk,
  filePicker,
  launchApp,
  press,
  restartApp,
  withDiary,
} from "./support";
import { backUp, copyFixtureBackup, FIXTURE, chooseBackup, sharedFiles } from "./support/backups";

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
const REPAIR = "Set it aside and repair";

function installDiary() {
  mkdirSync(inDocuments("SQLite"), { recursive: true });
  cpSync(join(FIXTURE, "diary.db"), inDocuments("SQLite", "diary.db"));
  cpSync(join(FIXTURE, "photos"), inDocuments("photos"), { recursive: true });
  database.query("DELETE FROM drafts");
}

function zeroPage(number: number) {
  writeFileSync(
    database.path(),
    readFileSync(database.path()).fill(0, (number - 1) * 4096, number * 4096),
  );
}

/** In the first release's format, and with its header gone. */
async function launchDamaged() {
  installDiary();
  zeroPage(1);
  await launchApp();
  expect(screen.getByText("Your diary is damaged")).toBeVisible();
}

/** The app opens, as it reads this table only later. */
async function launchWithout(table: string) {
  installDiary();
  await withDiary(async () => undefined);
  zeroPage(database.query("SELECT rootpage FROM sqlite_schema WHERE name = ?", table)[0].rootpage);
  await launchApp();
}

function expectFirstLaunch() {
  expect(screen.getByText("Log your first meetup!")).toBeVisible();
  expect(screen.queryByText("Your diary is damaged")).toBeNull();
  expect(disk.list(disk.documents()).filter((name) => !name.startsWith("SQLite"))).toEqual([]);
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

test.each([
  ["couldn't be opened", database.failNextOpen],
  ["is out of space", () => (disk.full = true)],
  ["needs a newer app", () => database.query("PRAGMA user_version = 99")],
])("a launch that ends in '%s' offers only Try again", async (title, cause) => {
  installDiary();
  cause();
  await launchApp();
  expect(screen.getByText(new RegExp(title))).toBeVisible();
  expect(buttonNames()).toEqual(["Try again", "Show details"]);
  await press("Show details");
  expect(screen.getByText(/launch: OpenError/)).toHaveProp("selectable", true);

  disk.full = false;
  database.query("PRAGMA user_version = 1");
  await press("Try again");
  await press("Settings");
  expect(screen.getByText("Sol")).toBeVisible();
});

test("a diary that won't open is repaired with its photos, and the damaged file can be exported and deleted", async () => {
  await launchDamaged();
  const damaged = readFileSync(database.path());
  disk.full = true;
  await press(REPAIR);
  expect(screen.getByText("This device is out of space")).toBeVisible();
  disk.full = false;
  await press("Try again");
  await press(REPAIR);
  expect(screen.getByText("It holds 2 meetups, 2 friends and 3 photos.")).toBeVisible();
  expect(screen.queryByText("What the damage cost")).toBeNull();
  await backUp();
  expect(screen.getByText(/3 photos. Keep a copy/)).toBeVisible();

  await restartApp();
  await press("Settings");
  filePicker.willChoose();
  await press("Export the diary set aside");
  const exported = sharedFiles().find((name) => name.startsWith("set-aside"));
  expect(readFileSync(join(disk.shared(), exported)).includes(damaged)).toBe(true);

  await press("Delete the diary set aside");
  await alerts.press("Delete");
  expect(existsSync(inDocuments("set-aside"))).toBe(false);
  expect(screen.queryByText("Delete the diary set aside")).toBeNull();
  expect(disk.list(inDocuments("photos"))).toHaveLength(3);
});

test("damage found in an open diary is named, backed up around and repaired, and a backup fills the gap", async () => {
  await launchWithout("meetups");
  await press("Settings");
  await backUp();
  expect(screen.getByText(/It holds 2 meetups, 2 friends and 3 photos/)).toBeVisible();
  expect(screen.getByText("2 meetups may have lost their memos.")).toBeVisible();
  expect(screen.getByText("Your diary is damaged")).toBeVisible();

  await press("Repair");
  await alerts.press("Repair diary");
  expect(screen.getByText("Your diary is repaired")).toBeVisible();
  expect(screen.getByText("2 meetups may have lost their memos.")).toBeVisible();
  expect(screen.queryByText("Your diary is damaged")).toBeNull();
  await chooseBackup(copyFixtureBackup());
  expect(screen.getByRole("button", { name: "Restore" })).toBeVisible();
  await press("Cancel");
  await press("Open diary");
  await press("Settings");
  await deleteAllData();
  expectFirstLaunch();
});

test("Delete all data works on a damaged diary that opens", async () => {
  await launchWithout("meetups");
  await press("Settings");
  await deleteAllData();
  expectFirstLaunch();
});

test("Delete all data works on a diary that won't open", async () => {
  await launchDamaged();
  await deleteAllData();
  expectFirstLaunch();
});

test.each(["purposes", "milestones"])(
  "Settings backs up a diary whose %s can't be read",
  async (table) => {
    await launchWithout(table);
    await press("Settings");
    expect(screen.getByText("Delete all data")).toBeVisible();
    await backUp();
    expect(screen.getByText(/It holds 2 meetups, 2 friends and 3 photos/)).toBeVisible();
  },
);

test("an emptied database beside its photos is named as damaged", async () => {
  installDiary();
  writeFileSync(database.path(), "");
  await launchApp();
  expect(screen.getByText("Your diary is damaged")).toBeVisible();
  await press(REPAIR);
  expect(screen.getByText("Your new diary is ready")).toBeVisible();
});

test("a repair with room for half a copy leaves the database as it was", async () => {
  await launchDamaged();
  const damaged = readFileSync(database.path());
  disk.leaveRoom(damaged.length / 2);
  await press(REPAIR);
  expect(screen.getByText("This device is out of space")).toBeVisible();
  expect(readFileSync(database.path()).equals(damaged)).toBe(true);
  expect(disk.list(inDocuments("set-aside"))).toEqual([]);
});

describe("a repair that has failed twice", () => {
  beforeEach(async () => {
    installDiary();
    mkdirSync(inDocuments("set-aside", "1"), { recursive: true });
    renameSync(database.path(), inDocuments("set-aside", "1", "diary.db"));
    writeFileSync(inDocuments("set-aside", "unfinished"), Uint8Array.of(1, 2));
    await launchApp();
    expect(screen.getByText("The repair didn't finish")).toBeVisible();
  });

  test("can be tried again", async () => {
    await press("Try again");
    expect(screen.getByText("It holds 2 meetups, 2 friends and 3 photos.")).toBeVisible();
  });

  test("can be skipped", async () => {
    await press("Skip the repair");
    await alerts.press("Skip");
    await press("Settings");
    expect(screen.getByText("Export the diary set aside")).toBeVisible();
  });
});

test("a full disk is named, and the causes of failures can be read after a restart", async () => {
  await launchApp();
  await press("Settings");
  expect(screen.queryByText("Recent problems")).toBeNull();
  disk.full = true;
  await press("1 hour", "radio");
  expect(screen.getByText("This device is out of space")).toBeVisible();
  await press("Dismiss");
  disk.full = false;
  database.failNextWrite();
  await press("6 hours", "radio");
  expect(screen.queryByText("This device is out of space")).toBeNull();

  await restartApp();
  await press("Settings");
  await press("Recent problems");
  expect(screen.getByText(/disk I\/O error.*disk is full/s)).toHaveProp("selectable", true);
});

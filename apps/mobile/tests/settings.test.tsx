import { screen } from "@testing-library/react-native";
import {
  addFriend,
  alerts,
  appState,
  database,
  fillIn,
  flip,
  launchApp,
  linking,
  logMeetup,
  notifications,
  press,
  restartApp,
} from "./support";

async function openSettings() {
  await press("Calendar", "tab");
  await press("Settings");
}

async function addPurpose(label: string) {
  await press("Add purpose");
  await fillIn("Label", label);
  await press("Save");
}

test("my name and my reminder choices outlast a restart", async () => {
  await launchApp();
  await openSettings();
  await press("Me, My character");
  await fillIn("Name", "Ren");
  await press("Save");
  await press("6 hours", "radio");
  await flip("Memo reminders");

  await restartApp();
  await openSettings();
  expect(screen.getByText("Ren")).toBeVisible();
  expect(screen.getByRole("switch", { name: "Memo reminders" })).not.toBeChecked();
  await flip("Memo reminders");
  expect(screen.getByRole("radio", { name: "6 hours" })).toBeChecked();
});

test("a failed write says so, and Settings goes on showing what is stored", async () => {
  await launchApp();
  await openSettings();
  database.failNextWrite(/INTO profile/);
  await flip("Memo reminders");
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect(screen.getByRole("switch", { name: "Memo reminders" })).toBeChecked();

  database.failNextWrite(/INTO profile/);
  await press("1 hour", "radio");
  expect(screen.getByRole("radio", { name: "3 hours" })).toBeChecked();

  database.failNextWrite(/INTO purposes/);
  await addPurpose("Choir");
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Choir");
});

test("an empty, too long or duplicate label gets a message at its field", async () => {
  await launchApp();
  await openSettings();
  await addPurpose("  ");
  expect(screen.getByText("Label is required")).toBeVisible();
  await fillIn("Label", "x".repeat(16));
  expect(screen.getByText("Label can have at most 15 characters")).toBeVisible();
  await fillIn("Label", " coffee ");
  await press("Save");
  expect(screen.getByText("Label is already in use")).toBeVisible();
  expect(database.query("SELECT * FROM purposes WHERE NOT builtIn")).toEqual([]);
});

test("a custom purpose is added, renamed and deleted, and its meetups move to Other", async () => {
  await launchApp();
  await addFriend("Mina");
  await openSettings();
  await addPurpose("Choir");
  await press("Back");
  await logMeetup({ friends: ["Mina"], purpose: "Choir", place: "Hall" });

  await openSettings();
  await press("Choir");
  await fillIn("Label", "Singing");
  await press("Save");
  await press("Singing");
  await press("Delete");
  expect(alerts.current()?.message).toBe('1 meetup will move to "Other".');
  await alerts.press("Delete");
  expect(screen.queryByText("Singing")).toBeNull();

  await press("Back");
  await press("Meetups", "tab");
  await press(/Hall/);
  expect(screen.getByText(/Other/)).toBeVisible();
});

test("a permission row asks, links to the system's settings, and refreshes on return", async () => {
  notifications.answer = "denied";
  await launchApp();
  await openSettings();
  await press("Notifications, Not allowed yet, Allow");
  const row = () => screen.getByRole("button", { name: /^Notifications, .*Open settings/ });
  expect(row()).toHaveTextContent(/Not allowed/);
  expect(screen.getByText(/No reminder can arrive/)).toBeVisible();

  await press("Notifications, Not allowed, Open settings");
  await press(/^Photo library, .*Open settings/);
  expect(linking.settingsOpened).toBe(2);
  await appState.background();
  notifications.permission = "granted";
  await appState.foreground();
  expect(row()).toHaveTextContent(/Allowed/);
  expect(screen.queryByText(/No reminder can arrive/)).toBeNull();
});

test("deleting all data takes two confirmations, and leaves a first launch on every tab", async () => {
  await launchApp();
  await addFriend("Mina");
  await logMeetup({ friends: ["Mina"], place: "Park" });
  await fillIn("Search", "Park");
  await press("Stats", "tab");
  await press("All time", "radio");
  await openSettings();

  await press("Delete all data");
  await alerts.press("Continue");
  await alerts.press("Cancel");
  expect(database.query("SELECT id FROM meetups")).toHaveLength(1);
  await press("Delete all data");
  await alerts.press("Continue");
  await alerts.press("Delete everything");
  expect(screen.getByText("All data was deleted")).toBeVisible();

  expect(screen.getByText("Log your first meetup!")).toBeVisible();
  expect(screen.queryByText(/Mina|Park/, { includeHiddenElements: true })).toBeNull();
  expect(notifications.pending()).toEqual([]);
  await press("Meetups", "tab");
  expect(screen.getByText("No meetups yet")).toBeVisible();
  await press("Stats", "tab");
  expect(screen.getByRole("radio", { name: "This month" })).toBeChecked();
});

// On iOS and Android.
import { screen } from "@testing-library/react-native";
import {
  addFriend,
  alerts,
  appState,
  clock,
  database,
  fillIn,
  flip,
  killApp,
  launchApp,
  logMeetup,
  notifications,
  press,
  restartApp,
} from "./support";

const TEXT = "How was your meetup at Park? Add a memo.";
const editor = () => screen.queryByRole("heading", { name: "Edit meetup" });

/** It is 10:00. The reminder is due at 11:05. */
async function planMeetup() {
  await launchApp();
  await press("Settings");
  await press("1 hour", "radio");
  await press("Back");
  await addFriend("Mina");
  expect(notifications.timesAsked).toBe(0);
  await logMeetup({ friends: ["Mina"], time: "10:05", place: "Park" });
}

async function deleteMeetup() {
  await press(/Park/);
  await press("Delete");
  await alerts.press("Delete");
}

test("acceptance 6: a reminder arrives 65 minutes after saving, and opens the editor", async () => {
  await planMeetup();
  expect(notifications.timesAsked).toBe(1);
  await clock.set("2027-01-20T11:04");
  expect(notifications.showing()).toEqual([]);
  await clock.advance(1);
  expect(notifications.showing()).toEqual([TEXT]);

  await notifications.tap();
  expect(editor()).toBeVisible();
  expect(screen.getByLabelText("Place")).toHaveDisplayValue("Park");
  expect(screen.getByLabelText("Memo")).toHaveProp("autoFocus", true);
});

test("acceptance 7: deleting the meetup stops its reminder", async () => {
  await planMeetup();
  expect(notifications.pending()).toHaveLength(1);
  await deleteMeetup();
  await clock.advance(120);
  expect(notifications.showing()).toEqual([]);
});

test("a tap that launches the app opens the editor the first time only", async () => {
  await planMeetup();
  await killApp();
  await clock.advance(70);
  await notifications.tap();
  await launchApp();
  expect(await screen.findByLabelText("Place")).toHaveDisplayValue("Park");

  await restartApp();
  expect(editor()).toBeNull();
  expect(screen.getByRole("button", { name: "Settings" })).toBeVisible();
});

test("a tap whose meetup was deleted shows the calendar and a short message", async () => {
  await planMeetup();
  await killApp();
  database.query("DELETE FROM meetups");
  await clock.advance(70);
  await notifications.tap();
  await launchApp();
  expect(await screen.findByText("This meetup was deleted.")).toBeVisible();
  expect(screen.getByRole("tab", { name: "Calendar" })).toBeSelected();
});

test("a tap keeps what was typed in another editor", async () => {
  await planMeetup();
  await press("Add meetup");
  await fillIn("Memo", "Half a thought");
  await clock.advance(70);
  await notifications.tap();
  expect(alerts.current()).toBeUndefined();
  await fillIn("Memo", "Sunny");
  await press("Save");
  expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Half a thought");
});

test("a tap keeps what was typed in that meetup's own editor", async () => {
  await planMeetup();
  await press(/Park/);
  await press("Edit");
  await fillIn("Place", "Riverside");
  await clock.advance(70);
  await notifications.tap();
  expect(alerts.current()).toBeUndefined();
  expect(screen.getByLabelText("Place")).toHaveDisplayValue("Riverside");
});

test("a discarded form still saves, if the one beneath it was kept and so both stayed", async () => {
  await planMeetup();
  await logMeetup({ friends: ["Mina"], time: "10:06", place: "Pier" });
  await press(/Pier/);
  await press("Edit");
  await clock.advance(70);
  await notifications.tap();
  await fillIn("Memo", "Sunny");
  await press("New friend");
  await fillIn("Name", "Joon");
  await notifications.tap();
  await alerts.press("Discard");
  await alerts.press("Keep editing");

  await press("Save");
  expect(screen.getByRole("checkbox", { name: "Joon" })).toBeChecked();
  expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Sunny");
});

test("one that is late is left to arrive, and a memo then dismisses it", async () => {
  notifications.minutesLate = 10;
  await planMeetup();
  await clock.set("2027-01-20T11:07");
  await appState.foreground();
  await clock.advance(10);
  expect(notifications.showing()).toEqual([TEXT]);

  await press(/Park/);
  await press("Edit");
  await fillIn("Memo", "Sunny");
  await press("Save");
  expect(notifications.showing()).toEqual([]);
});

test("a refusal or a failure still saves, and the reminder follows once it can", async () => {
  notifications.answer = "denied";
  await planMeetup();
  expect(database.query("SELECT reminderState FROM meetups")).toEqual([{ reminderState: "none" }]);

  Object.assign(notifications, { permission: "granted", schedulingFails: true });
  await logMeetup({ friends: ["Mina"], time: "12:00" });
  expect(screen.getByText(/Place not set/)).toBeVisible();

  notifications.schedulingFails = false;
  await appState.foreground();
  expect(notifications.pending().map(({ text }) => text)).toEqual([
    TEXT,
    "How was your meetup? Add a memo.",
  ]);
});

test("the delay and the toggle reach the reminders that are pending", async () => {
  await planMeetup();
  await press("Calendar", "tab");
  await press("Settings");
  await press("6 hours", "radio");
  const later = [{ text: TEXT, at: new Date("2027-01-20T16:05").getTime() }];
  expect(notifications.pending()).toEqual(later);

  await flip("Memo reminders");
  expect(notifications.pending()).toEqual([]);
  await flip("Memo reminders");
  expect(notifications.pending()).toEqual(later);
});

test("of 100 planned meetups the nearest fire, and the rest are scheduled as room appears", async () => {
  notifications.permission = "granted";
  await launchApp();
  database.query(`
    WITH RECURSIVE days (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM days WHERE n < 100)
    INSERT INTO meetups (id, startAt, place, purposeId, createdAt, updatedAt, foldedPlace, foldedMemo, memo)
    SELECT 'meetup-' || n, date('2027-01-20', n || ' days') || 'T12:00', 'No. ' || n,
      (SELECT id FROM purposes), '', '', '', '', '' FROM days`);
  const numbers = (texts: string[]) => texts.map((text) => Number(/\d+/.exec(text)));
  const range = (first: number, last: number) =>
    Array.from({ length: last - first + 1 }, (_, n) => first + n);
  const pending = () => numbers(notifications.pending().map(({ text }) => text));

  await appState.foreground();
  expect(pending()).toEqual(range(1, 60));
  await killApp();
  await clock.set("2027-03-11T20:00");
  expect(numbers(notifications.showing())).toEqual(range(1, 50));
  await launchApp();
  await clock.advance(1);
  expect(pending()).toEqual(range(51, 100));
});

test("the demo diary's notifications are neither opened, settled nor deleted", async () => {
  await planMeetup();
  notifications.plant("demo_first_0", "Due", Date.now());
  notifications.plant("demo_second_0", "Pending", Date.now() + 600_000);
  await appState.foreground();
  await notifications.tap();
  expect(editor()).toBeNull();
  expect(screen.queryByText("This meetup was deleted.")).toBeNull();

  await press("Calendar", "tab");
  await press("Settings");
  await press("Delete all data");
  await alerts.press("Continue");
  await alerts.press("Delete everything");
  expect(notifications.pending().map(({ text }) => text)).toEqual(["Pending"]);
});

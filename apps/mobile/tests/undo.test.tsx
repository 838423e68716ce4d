import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { alerts, buttonNames, database, launchWith, press } from "./support";

const COFFEE = { startAt: "2027-01-12T10:00", friends: ["Mina"] };
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const offersUndo = () => screen.queryByRole("button", { name: "Undo" }) !== null;

async function askToDeleteMeetup() {
  await launchWith({ meetups: [COFFEE] });
  await press("Meetups", "tab");
  await press(/Mina/);
  await press("Delete");
}

test("the question names the meetup, and Undo brings it back, even after a failed try", async () => {
  await askToDeleteMeetup();
  expect(alerts.current().message).toMatch(/Coffee with Mina.*Tuesday, January 12, 2027/);
  await alerts.press("Delete");
  expect(screen.getByText("Meetup deleted")).toBeVisible();
  expect(buttonNames(/Mina/)).toEqual([]);

  database.failNextWrite();
  await press("Undo");
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  await press("Undo");
  expect(buttonNames(/Mina/)).toHaveLength(1);
  expect(offersUndo()).toBe(false);
});

test.each([
  [false, 10],
  [true, 60],
])("with a screen reader %s, the offer lasts %i seconds", async (isOn, seconds) => {
  jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(isOn);
  await askToDeleteMeetup();
  await alerts.press("Delete");
  await wait(seconds - 1);
  expect(offersUndo()).toBe(true);
  await wait(2);
  expect(offersUndo()).toBe(false);
});

test("Undo brings a friend back onto their meetups", async () => {
  await launchWith({ meetups: [COFFEE] });
  await press("Friends", "tab");
  await press(/^Mina/);
  await press("Delete");
  await alerts.press("Delete");
  await press("Meetups", "tab");
  expect(buttonNames(/Friend removed/)).toHaveLength(1);
  await press("Undo");
  expect(buttonNames(/Mina/)).toHaveLength(1);
});

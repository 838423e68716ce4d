import { screen } from "@testing-library/react-native";
import {
  addFriend,
  appState,
  clock,
  datePicker,
  launchApp,
  localization,
  logMeetup,
  notifications,
  press,
} from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const today = () => screen.getByHintText(/Today/).props.accessibilityLabel;

// It starts as 10:00 on the 20th in Los Angeles, which is 03:00 on the 21st in Tokyo.
test("after a flight, today, a new meetup and reminders follow the phone's new zone", async () => {
  await launchApp();
  await addFriend("Mina");
  await logMeetup({ friends: ["Mina"], date: "2027-01-21", time: "09:00" });
  await press("Calendar", "tab");
  await appState.background();
  localization.set({ timeZone: "Asia/Tokyo" });
  await appState.foreground();
  expect(today()).toMatch("January 21");
  await press("Add meetup");
  expect([datePicker.shown("date"), datePicker.shown("time")]).toEqual(["2027-01-21", "03:00"]);
  await press("Cancel");

  // The zone can also change while the app is open. In Auckland it is 07:00, five hours to go.
  localization.set({ timeZone: "Pacific/Auckland" });
  await clock.advance(1);
  await appState.background();
  await clock.advance(5 * 60 - 2);
  expect(notifications.showing()).toEqual([]);
  await clock.advance(1);
  expect(notifications.showing()).toHaveLength(1);
});

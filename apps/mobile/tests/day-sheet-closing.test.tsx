import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { back, launchWithMeetups, press } from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const button = (name) => screen.queryByRole("button", { name });

test("the Day sheet closes on Android's Back or VoiceOver's escape, but not from under another screen", async () => {
  await launchWithMeetups([["2027-01-12T18:00", "Mina"]]);
  await press(/^Tuesday, January 12/);
  await press(/^\d+:\d\d/);
  await back.go();
  expect(button("Add meetup here")).toBeOnTheScreen();

  if (Platform.OS === "android") await back.go();
  else await fireEvent(screen.getByLabelText("Tuesday, January 12"), "accessibilityEscape");
  expect(button("Add meetup here")).toBeNull();
  expect(button("Next month")).toBeOnTheScreen();
  expect(back.leftApp()).toBe(false);
});

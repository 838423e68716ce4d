import { screen } from "@testing-library/react-native";
import { fillMeetup, launchWith, press } from "./support";

const JUMP = ["January 2027, choose a month", "2026", "December 2026"];

test.each([
  ["a plan after a jump", JUMP, "23:00", 1],
  ["a past meetup after a jump", JUMP, "09:00", 1],
  ["nothing for a past meetup that heads the list", [], "09:00", 0],
])("Meetups confirms %s", async (_name, taps, time, notices) => {
  const starts = ["2027-01-12T10:00", "2026-12-24T10:00"];
  await launchWith({ meetups: starts.map((startAt) => ({ startAt, friends: ["Mina"] })) });
  await press("Meetups", "tab");
  for (const name of [...taps, "Add meetup"]) await press(name);
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee", time });
  await press("Save");
  expect(screen.queryAllByText("The new meetup is in your diary")).toHaveLength(notices);
});

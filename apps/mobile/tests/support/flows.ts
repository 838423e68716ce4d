// What a user does again and again, through the screens.

import { screen } from "@testing-library/react-native";
import { alerts, datePicker } from "../doubles";
import { depthOf } from "./lists";
import { fillIn, press } from "./user";

/** From any tab. Ends on the Friends tab. */
export async function addFriend(name: string, look: string[] = []) {
  await press("Friends", "tab");
  await press("Add friend");
  await fillIn("Name", name);
  for (const choice of look) await press(choice, "radio");
  await press("Save");
}

/** `2027-01-12` or `18:30`. Android opens a dialog first; iOS has its picker in place. */
async function pick(value: string) {
  const name = value.includes("-") ? "Date" : "Time";
  if (screen.queryByRole("button", { name })) await press(name);
  await datePicker.choose(value);
}

interface MeetupFields {
  friends?: string[];
  purpose?: string;
  date?: string;
  time?: string;
  place?: string;
  memo?: string;
}

/** In an open editor. */
export async function fillMeetup({ friends = [], purpose, date, time, place, memo }: MeetupFields) {
  for (const friend of friends) await press(friend, "checkbox");
  if (purpose) await press(purpose, "radio");
  if (date) await pick(date);
  if (time) await pick(time);
  if (place) await fillIn("Place", place);
  if (memo) await fillIn("Memo", memo);
}

/** From any tab. Ends on the Meetups tab. */
export async function logMeetup(fields: MeetupFields) {
  await press("Meetups", "tab");
  await press("Add meetup");
  await fillMeetup({ purpose: "Coffee", ...fields });
  await press("Save");
}

/** From Settings. */
export async function deleteAllData() {
  await press("Delete all data");
  await alerts.press("Continue");
  await alerts.press("Delete everything");
}

/** The names of the buttons that match, from top to bottom. */
export function buttonNames(name: RegExp): string[] {
  return screen
    .queryAllByRole("button", { name })
    .sort((a, b) => depthOf(a) - depthOf(b))
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

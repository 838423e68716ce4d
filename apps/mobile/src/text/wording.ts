// The words for what the diary stores as a code or an id.

import {
  BUILT_IN_PURPOSES,
  DEFAULT_PREFERENCES,
  OTHER_PURPOSE_ID,
  type MeetupSummary,
  type Problem,
  type Purpose,
} from "@meetup/model";
import type { Catalogue } from "./catalogue";

/** A built-in purpose is named by the catalogue, and any other by the user. */
export function purposeName(text: Catalogue, id: string, label: string): string {
  return text.purposes.names[BUILT_IN_PURPOSES.findIndex((purpose) => purpose.id === id)] ?? label;
}

/** Each purpose under its stored label, and again under the name that is shown. */
export function underEveryName(text: Catalogue, purposes: readonly Purpose[]): Purpose[] {
  const shown = purposes.map((each) => ({
    ...each,
    label: purposeName(text, each.id, each.label),
  }));
  return [...purposes, ...shown];
}

export type Titled = Pick<MeetupSummary, "place" | "purposeId" | "purposeLabel" | "friends">;

/** Its place, or without one, what it was and with whom. */
export function meetupTitle(
  text: Catalogue,
  { place, purposeId, purposeLabel, friends }: Titled,
): string {
  if (place !== "") return place;
  const purpose =
    purposeId === OTHER_PURPOSE_ID ? null : purposeName(text, purposeId, purposeLabel);
  return text.meetups.untitled(
    purpose,
    friends.map(({ name }) => name),
  );
}

export function myName(text: Catalogue, stored: string): string {
  return stored === DEFAULT_PREFERENCES.name ? text.friends.me : stored;
}

/** The starting name is stored in one language, so that it can be shown in any. */
export function storedName(text: Catalogue, name: string): string {
  return name === text.friends.me ? DEFAULT_PREFERENCES.name : name;
}

/** For a date that stands as a heading: many languages write their months in lower case. */
export const capitalised = (date: string): string =>
  date.replace(/^[a-zà-ӿ]/, (letter) => letter.toUpperCase());

/** The message under a field, from its entry in `text.problems`. */
export function problemMessage(
  messages: Partial<Record<Problem, string>> & { invalid: string },
  problem: Problem | undefined,
): string | undefined {
  return problem && (messages[problem] ?? messages.invalid);
}

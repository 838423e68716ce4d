// The words for what the diary stores as a code or an id.

import {
  BUILT_IN_PURPOSES,
  DEFAULT_PREFERENCES,
  OTHER_PURPOSE_ID,
  type MeetupSummary,
  type Problem,
} from "@meetup/model";
import type { Catalogue } from "./catalogue";

/** A built-in purpose is named by the catalogue, and any other by the user. */
export function purposeName(text: Catalogue, id: string, label: string): string {
  return text.purposes.names[BUILT_IN_PURPOSES.findIndex((purpose) => purpose.id === id)] ?? label;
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

/** The message under a field, from its entry in `text.problems`. */
export function problemMessage(
  messages: Partial<Record<Problem, string>> & { invalid: string },
  problem: Problem | undefined,
): string | undefined {
  return problem && (messages[problem] ?? messages.invalid);
}

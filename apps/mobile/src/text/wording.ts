// The words for what the diary stores as a code or an id.

import { BUILT_IN_PURPOSES, DEFAULT_PREFERENCES, type Problem } from "@meetup/model";
import type { Catalogue } from "./catalogue";

/** A built-in purpose is named by the catalogue, and any other by the user. */
export function purposeName(text: Catalogue, id: string, label: string): string {
  return text.purposes.names[BUILT_IN_PURPOSES.findIndex((purpose) => purpose.id === id)] ?? label;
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

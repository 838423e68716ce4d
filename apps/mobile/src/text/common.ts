import { FIRST_YEAR, LAST_YEAR, type Problem } from "@meetup/model";

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export const commonText = {
  back: "Back",
  cancel: "Cancel",
  save: "Save",
  edit: "Edit",
  delete: "Delete",
  search: "Search",
  settings: "Settings",
  tryAgain: "Try again",
  saveFailed: "Couldn't save, try again",
  readFailed: "Couldn't read the diary, try again",
  discard: "Discard",
  discardTitle: "Discard your changes?",
  discardMessage: "They haven't been saved.",
  keepEditing: "Keep editing",
  counter: (count: number, limit: number): string => `${count} of ${limit}`,
  meetupCount: (count: number): string => countOf(count, "meetup"),
  tabs: { Calendar: "Calendar", Meetups: "Meetups", Stats: "Stats", Friends: "Friends" },
} as const;

/** The message under a field, given the field's label and the limit that applies to it. */
export function problemText(
  problem: Problem | undefined,
  field: string,
  limit?: number,
): string | undefined {
  if (problem === undefined) return undefined;
  const messages: Record<Problem, string> = {
    required: `${field} is required`,
    tooLong: `${field} can have at most ${limit} characters`,
    tooMany: `${field} are limited to ${limit}`,
    invalid: `${field} is not valid`,
    outOfRange: `${field} must be between ${FIRST_YEAR} and ${LAST_YEAR}`,
    duplicate: `${field} is already in use`,
  };
  return messages[problem];
}

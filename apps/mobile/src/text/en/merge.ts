import { TEXT_LIMITS } from "@meetup/model";
import { countWithPlans } from "./friends";
import { figure, meetupCount, plural } from "./grammar";

function together(count: number, planned: number, shared: number): string {
  const once = plural(
    shared,
    " The one they share counts once.",
    ` The ${figure(shared)} they share count once.`,
  );
  return `That makes ${countWithPlans(count, planned)}.${shared > 0 ? once : ""}`;
}

export const merge = {
  action: "Merge",
  title: "Merge friends",
  question: (name: string): string => `Who is the same person as ${name}?`,
  choice: (count: number, isArchived: boolean): string =>
    isArchived ? `${meetupCount(count)} · Archived` : meetupCount(count),
  chooseAgain: "Choose someone else",
  result: (name: string, kept: string): string =>
    `${name} becomes part of ${kept}, whose name and character stay.`,
  together,
  birthday: (kept: string, lost: string): string => `The birthday stays ${kept}, not ${lost}.`,
  unarchives: (kept: string): string => `${kept} comes out of the archive.`,
  notesTooLong: `Together the notes pass ${TEXT_LIMITS.note} characters. Shorten them to merge.`,
};

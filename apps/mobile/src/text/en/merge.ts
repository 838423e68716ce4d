import { TEXT_LIMITS } from "@meetup/model";
import { figure, meetupCount, plural } from "./grammar";

function together(count: number, shared: number): string {
  if (count === 0) return "";
  const once = plural(
    shared,
    " The one they share counts once.",
    ` The ${figure(shared)} they share count once.`,
  );
  return ` That makes ${meetupCount(count)}, counting any plans.${shared > 0 ? once : ""}`;
}

export const merge = {
  action: "Merge",
  title: "Merge friends",
  question: (name: string): string => `Who is the same person as ${name}?`,
  choice: (count: number, isArchived: boolean): string =>
    isArchived ? `${meetupCount(count)} · Archived` : meetupCount(count),
  chooseAgain: "Choose someone else",
  result: (name: string, kept: string, count: number, shared: number): string =>
    `${name} becomes part of ${kept}, whose name and character stay.${together(count, shared)}`,
  notesTooLong: `Together the notes pass ${TEXT_LIMITS.note} characters. Shorten them to merge.`,
};

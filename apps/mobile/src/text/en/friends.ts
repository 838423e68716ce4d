import type { Names, Question } from "../shapes";
import { common, question } from "./common";
import { figure, listOf, meetupCount, plural } from "./grammar";

const ARCHIVE = "Archive";

/** Says so if plans are among them, since plans are counted nowhere else. */
export const countWithPlans = (count: number, planned: number): string =>
  meetupCount(count) + (planned > 0 ? ` (${figure(planned)} planned)` : "");

function whatStays(name: string, count: number, planned: number): string {
  if (count === 0) return `${name} is in 0 meetups.`;
  return `${name} is in ${countWithPlans(count, planned)}. ${plural(count, "It stays", "They stay")} in your diary, without ${name}.`;
}

export const friends = {
  add: "Add friend",
  empty: "Create your first friend",
  notMetYet: "Not met yet",
  lastMet: (daysAgo: number, day: string): string =>
    `Last met ${["today", "yesterday"][daysAgo] ?? day}`,
  /** `day` is a weekday or a date. */
  nextPlan: (daysAhead: number, day: string): string =>
    ["Planned for today", "Planned for tomorrow"][daysAhead] ?? `Next on ${day}`,
  order: { name: "By name", lastMet: "By last met", mostMet: "By most met" },
  overdue: "It's been a while",
  plan: "Plan",
  planWith: (name: string): string => `Plan with ${name}`,
  rest: (name: string): string => `Don't suggest ${name} for 30 days`,
  everyone: "Everyone",
  archive: ARCHIVE,
  unarchive: "Unarchive",
  archivedCount: (count: number): string => `Archived (${figure(count)})`,
  addHint: "Press Return after each name, or paste a list.",
  added: (last: string, others: number): string =>
    others === 0 ? `Added ${last}` : `Added ${last} and ${figure(others)} more`,
  alreadyHere: (names: readonly string[]): string => `Already in your diary: ${listOf(names)}`,
  repeated: (names: readonly string[]): string =>
    `Repeated in the list, and added once: ${listOf(names)}`,
  takenLook: (names: readonly string[]): string => `Same character as ${listOf(names)}`,
  ownLook: "Same character as you",
  newTitle: "New friend",
  editTitle: "Edit friend",
  myCharacter: "My character",
  me: "Me",
  name: "Name",
  note: "Note",
  noteHint: "Anything to remember next time",
  birthday: {
    label: "Birthday",
    add: "Add a birthday",
    on: (day: string): string => `Birthday: ${day}`,
    soon: (daysAhead: number, day: string): string =>
      `Birthday ${["today", "tomorrow"][daysAhead] ?? `on ${day}`}`,
    remove: "Remove birthday",
    none: "No birthday",
  },
  color: "Color",
  face: "Face",
  colors: [
    "Coral",
    "Orange",
    "Yellow",
    "Lime",
    "Green",
    "Mint",
    "Sky",
    "Blue",
    "Violet",
    "Pink",
    "Berry",
    "Cocoa",
  ] satisfies Names,
  faces: [
    "Round",
    "Cat",
    "Bear",
    "Bunny",
    "Drop",
    "Flower",
    "Glasses",
    "Ghost",
    "Frog",
    "Star",
  ] satisfies Names,
  preview: (color: string, face: string): string => `${color} ${face}`,
  namesake: (name: string): string =>
    `You already have a friend called ${name}. You can have both.`,
  deleteQuestion: (
    name: string,
    count: number,
    planned: number,
    canArchive: boolean,
  ): Question => ({
    ...question(
      `Delete ${name}?`,
      canArchive
        ? `${whatStays(name, count, planned)} Or archive ${name}, and keep everything.`
        : whatStays(name, count, planned),
      common.delete,
    ),
    gentlerLabel: canArchive ? ARCHIVE : undefined,
  }),
};

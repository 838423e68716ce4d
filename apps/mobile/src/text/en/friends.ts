import type { Names, Question } from "../shapes";
import { common, question } from "./common";
import { plural } from "./grammar";

export const friends = {
  add: "Add friend",
  empty: "Create your first friend",
  notMetYet: "Not met yet",
  lastMet: (day: string): string => `Last met ${day}`,
  newTitle: "New friend",
  editTitle: "Edit friend",
  myCharacter: "My character",
  me: "Me",
  name: "Name",
  note: "Note",
  noteHint: "Anything to remember next time",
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
  deleteQuestion: (name: string, count: number): Question =>
    question(
      `Delete ${name}?`,
      count === 0
        ? `${name} is in 0 meetups.`
        : plural(
            count,
            `${name} is in 1 meetup. It stays in your diary, without ${name}.`,
            `${name} is in ${count} meetups. They stay in your diary, without ${name}.`,
          ),
      common.delete,
    ),
};

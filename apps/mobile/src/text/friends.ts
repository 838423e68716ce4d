import { commonText } from "./common";

export const friendText = {
  add: "Add friend",
  empty: "Create your first friend",
  notMetYet: "Not met yet",
  history: (count: number, lastMet: string): string =>
    `${commonText.meetupCount(count)} · Last met ${lastMet}`,
  newTitle: "New friend",
  editTitle: "Edit friend",
  myCharacter: "My character",
  name: "Name",
  color: "Color",
  face: "Face",
  preview: (color: string, face: string): string => `${color} ${face}`,
  namesake: (name: string): string =>
    `You already have a friend called ${name}. You can have both.`,
  seeMeetups: (count: number): string => `See ${commonText.meetupCount(count)}`,
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteMessage: (name: string, count: number): string =>
    `${name} is in ${commonText.meetupCount(count)}.` +
    (count === 0
      ? ""
      : ` ${count === 1 ? "It stays" : "They stay"} in your diary, without ${name}.`),
} as const;

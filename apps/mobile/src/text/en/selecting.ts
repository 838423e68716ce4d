import type { Question } from "../shapes";
import { common, question } from "./common";
import { figure, meetupCount, plural } from "./grammar";

export const selecting = {
  start: "Select",
  done: "Done",
  all: "All",
  none: "None",
  count: (count: number): string => `${figure(count)} selected`,
  deleteQuestion: (count: number): Question =>
    question(
      `Delete ${meetupCount(count)}?`,
      `${plural(count, "Its memo", "Their memos")} and photos will be deleted too.`,
      common.delete,
    ),
  title: meetupCount,
  presentPlaces: "Used in these meetups",
  replacedPlaces: "Places to change",
  clearPlace: "Remove the place",
  addOrRemove: "Add or remove friends",
  addFriends: "Add",
  removeFriends: "Remove",
  nobodyLeft: "A meetup that would be left with nobody stays as it is.",
  lastFriendKept: (count: number): string =>
    `${meetupCount(count)} ${plural(count, "wasn't", "weren't")} changed, because nobody would have been left.`,
  outcomes: {
    meetupsDeleted: "Meetups deleted",
    meetupChanged: "Meetup changed",
    meetupsChanged: "Meetups changed",
  },
  lastImport: {
    title: "Last import",
    /** It shares the header with Select. */
    shortTitle: "Last import",
    added: (count: number): string => `${figure(count)} added`,
    changed: (count: number): string => `${figure(count)} changed`,
    changedNote: "These were in your diary before. The import only filled them in.",
    deleteWarning: (count: number): string =>
      `${plural(count, "It was", "They were")} in your diary before the import.`,
    empty: "No meetups here",
  },
};

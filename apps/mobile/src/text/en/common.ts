import type { Question } from "../shapes";
import { figure } from "./grammar";

export const common = {
  back: "Back",
  cancel: "Cancel",
  save: "Save",
  edit: "Edit",
  delete: "Delete",
  search: "Search",
  settings: "Settings",
  unread: "Your diary couldn't be read.",
  tryAgain: "Try again",
  close: "Close",
  openSettings: "Open settings",
  editWholeText: "Edit the whole text",
  showMore: (count: number): string => `Show more (${figure(count)})`,
  discardQuestion: {
    title: "Discard your changes?",
    message: "They haven't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
  },
  counter: (count: number, limit: number): string => `${count} of ${limit}`,
  tabs: { Calendar: "Calendar", Meetups: "Meetups", Stats: "Stats", Friends: "Friends" },
};

export function question(title: string, message: string, confirmLabel: string): Question {
  return { title, message, confirmLabel, cancelLabel: common.cancel };
}

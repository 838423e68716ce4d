import type { Permission } from "@meetup/diary";
import { commonText, countOf } from "./common";

export const settingsText = {
  reminders: "Reminders",
  reminderToggle: "Memo reminders",
  reminderHint: "A nudge after a meetup that has no memo yet.",
  delay: "How long after the meetup's time",
  hours: (hours: number): string => countOf(hours, "hour"),
  needsOpenPage: "In a browser, reminders arrive only while this page is open on a computer.",
  remindersBlocked: "No reminder can arrive until you allow notifications, under Permissions.",
} as const;

export const purposeText = {
  title: "Purposes",
  builtIn: "Built in",
  add: "Add purpose",
  newTitle: "New purpose",
  editTitle: "Edit purpose",
  label: "Label",
  deleteTitle: (label: string): string => `Delete ${label}?`,
  deleteMessage: (count: number): string =>
    count === 0
      ? "No meetup has this purpose."
      : `${commonText.meetupCount(count)} will move to "Other".`,
} as const;

const STATUS: Record<Permission, string> = {
  granted: "Allowed",
  denied: "Not allowed",
  undetermined: "Not allowed yet",
};

export const permissionText = {
  title: "Permissions",
  notifications: "Notifications",
  photos: "Photo library",
  status: STATUS,
  allow: "Allow",
  openSettings: "Open settings",
  inBrowser: "In a browser, change these in the site settings beside the address.",
} as const;

export const eraseText = {
  title: "Your data",
  action: "Delete all data",
  hint: "Your diary is stored on this device only.",
  first: {
    title: "Delete all data?",
    message: "Every meetup, friend, memo and photo will be removed from this device.",
    confirmLabel: "Continue",
  },
  second: {
    title: "Are you sure?",
    message: "This can't be undone. Only a backup that you made earlier can bring your diary back.",
    confirmLabel: "Delete everything",
  },
  done: "All data was deleted",
} as const;

import type { OpenFailure } from "@meetup/diary";

export interface Situation {
  title: string;
  message: string;
}

export const failureText: Record<OpenFailure | "crash", Situation> = {
  unreadable: {
    title: "Your diary couldn't be opened",
    message:
      "Nothing has been changed or deleted. Check that the device has free space, then try again.",
  },
  newer: {
    title: "This diary needs a newer app",
    message:
      "A later version of Friend Meetup Log wrote it. Update the app to open it. Nothing has been changed or deleted.",
  },
  busy: {
    title: "Your diary is open in another tab",
    message: "Close the other tab, then try again.",
  },
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is still in your diary.",
  },
};

export const setAsideText = {
  action: "Set it aside and start again",
  question: {
    title: "Set this diary aside?",
    message:
      "It stays on this device, whole and with its photos, but the app won't show it. You get a new diary, and can restore a backup into it.",
    confirmLabel: "Set aside",
  },
  working: "Setting the diary aside",
  failed: "Couldn't set it aside. Free some space, then try again.",
  done: {
    title: "Your new diary is ready",
    message: "The old one is set aside, with its photos. A backup brings your meetups back.",
  },
  openDiary: "Open diary",
} as const;

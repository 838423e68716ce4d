import { question } from "./common";

export const setAside = {
  action: "Set it aside and start again",
  question: question(
    "Set this diary aside?",
    "It stays on this device, whole and with its photos, but the app won't show it. You get a new diary, and can restore a backup into it.",
    "Set aside",
  ),
  working: "Setting the diary aside",
  failed: "Couldn't set it aside. Free some space, then try again.",
  done: {
    title: "Your new diary is ready",
    message: "The old one is set aside, with its photos. A backup brings your meetups back.",
  },
  openDiary: "Open diary",
};

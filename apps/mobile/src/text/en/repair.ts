import type { RepairReport } from "@meetup/diary";
import { question } from "./common";
import { figure, friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

export const repair = {
  action: "Set it aside and repair",
  shortAction: "Repair",
  question: question(
    "Repair your diary?",
    "The damaged file is set aside on this device. Everything that can still be read moves into a sound diary, with your photos.",
    "Repair diary",
  ),
  working: { title: "Repairing your diary", message: "Keep the app open until it's done." },
  stopped: {
    title: "The repair didn't finish",
    message:
      "The damaged file and your photos are still on this device. Free some space and try again. Or skip the repair, open as much as it has saved, and restore a backup.",
  },
  skip: "Skip the repair",
  skipQuestion: question(
    "Skip the repair?",
    "It can't be started again, so only a backup can bring the rest back. The damaged file can still be exported from Settings.",
    "Skip",
  ),
  done: "Your diary is repaired",
  nothingRead: {
    title: "Your new diary is ready",
    message: "Nothing in the damaged file could be read. A backup brings your meetups back.",
  },
  holds: ({ meetups, friends, photos }: RepairReport): string =>
    `It holds ${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}.`,
  cost: "What the damage cost",
  lost: {
    meetups: (count: number): string => `${meetupCount(count)} couldn't be read.`,
    memos: (count: number): string =>
      plural(
        count,
        "1 meetup may have lost its memo.",
        `${figure(count)} meetups may have lost their memos.`,
      ),
    friendNames: (count: number): string =>
      plural(
        count,
        "1 friend lost their name, and is called “? 1”.",
        `${figure(count)} friends lost their names, and are called “? 1”, “? 2” and so on.`,
      ),
    purposeLabels: (count: number): string =>
      plural(
        count,
        "1 purpose lost its name, and is called “? 1”.",
        `${figure(count)} purposes lost their names, and are called “? 1”, “? 2” and so on.`,
      ),
    photos: (count: number): string =>
      plural(count, "1 photo lost its meetup.", `${figure(count)} photos lost their meetups.`),
  },
  lostProfile: "Your character and your settings couldn't be read.",
  lostUnusedNames: "Friends or purposes that had no meetups may be missing.",
  cutShort: "The end of the file is gone, so more may be missing than can be counted.",
  restoreAdvice: "An earlier backup can fill the gaps: restore it, and choose its versions.",
  backedUpFromDamage: "The diary's file is damaged, so this is all that could still be read.",
  openDiary: "Open diary",
};

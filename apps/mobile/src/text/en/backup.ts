import type { BackupReport, RestoreSummary } from "@meetup/diary";
import { causeOf } from "./backup-problems";
import { question } from "./common";
import { friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

function additions({ meetups, friends, photos, purposes }: RestoreSummary): string {
  return listOf(
    [
      meetups > 0 && meetupCount(meetups),
      friends > 0 && friendCount(friends),
      photos > 0 && photoCount(photos),
      purposes > 0 && plural(purposes, "1 purpose", `${purposes} purposes`),
    ].filter((item) => item !== false),
  );
}

function repairs({ refilledPhotos: count, takesProfile }: RestoreSummary): string {
  return listOf(
    [
      count > 0 && plural(count, "1 missing photo", `${count} missing photos`),
      takesProfile && "your character and settings",
    ].filter((item) => item !== false),
  );
}

export const backup = {
  section: "Backup",
  backUp: "Back up diary",
  lastBackup: "Last backup",
  never: "No backup yet",
  madeAt: (date: string, time: string): string => `${date}, ${time}`,
  restoreFrom: "Restore from backup",
  note: "A backup is one file with your whole diary and its photos. Restoring adds what is missing, and overwrites nothing.",
  restore: "Restore",
  jobs: { backUp: "Backing up…", check: "Checking the backup…", restore: "Restoring…" },
  keepOpen: "Keep the app open until it's done.",
  reviewTitle: (date: string): string => `Backup of ${date}`,
  deleteSetAside: "Delete the diary set aside",
  setAsideNote:
    "A diary that couldn't be opened is still on this device. Deleting all data leaves it there.",
  deleteSetAsideQuestion: question(
    "Delete the diary set aside?",
    "It is deleted for good, with its photos. The diary you use now is not affected.",
    "Delete",
  ),

  holds: ({ meetups, friends, photos }: BackupReport): string =>
    `It holds ${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}. Keep a copy away from this device.`,
  missingPhotos: (count: number): string =>
    plural(
      count,
      "1 photo is missing from this device, so it isn't in the backup.",
      `${count} photos are missing from this device, so they aren't in the backup.`,
    ),
  notMade: "No backup was made. Check that there is free space, or choose another place.",

  review: {
    adds: (summary: RestoreSummary): string => `Adds ${additions(summary)}.`,
    repairs: (summary: RestoreSummary): string => `Brings back ${repairs(summary)}.`,
  },
  restored: {
    adds: (summary: RestoreSummary): string => `Added ${additions(summary)}.`,
    repairs: (summary: RestoreSummary): string => `Brought back ${repairs(summary)}.`,
  },
  nothingToAdd: "There is nothing to add: your diary has it all.",
  withoutFile: (count: number): string =>
    plural(
      count,
      "1 photo has no file in the backup, and shows as a placeholder.",
      `${count} photos have no file in the backup, and show as placeholders.`,
    ),
  differing: (count: number): string =>
    plural(
      count,
      "1 record differs from the backup, and stays as it is on this device.",
      `${count} records differ from the backup, and stay as they are on this device.`,
    ),
  cause: causeOf,
  deviceFault: "Check that this device has free space, then try again.",
  unchanged: "Your diary has not changed.",
};

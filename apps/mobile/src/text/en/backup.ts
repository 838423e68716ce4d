import type { BackupReport, RestoreSummary } from "@meetup/backup";
import { causeOf } from "./backup-problems";
import { copy } from "./copy";
import { figure, friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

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

const lostPhotos = (count: number): string =>
  plural(count, "1 missing or damaged photo", `${figure(count)} missing or damaged photos`);
const differences = (count: number): string =>
  plural(count, "1 difference", `${figure(count)} differences`);

export const backup = {
  copy,
  section: "Backup",
  backUp: "Back up diary",
  lastBackup: "Last backup",
  never: "No backup yet",
  madeAt: (date: string, time: string): string => `${date}, ${time}`,
  restoreFrom: "Restore from backup",
  note: "A backup is one file with your whole diary and its photos. Keep a copy off this phone, on a computer or a drive.",
  notDownloads:
    "Android doesn't let you choose Downloads. Choose Documents, or a folder of your own.",
  newerMeetups: (count: number): string =>
    plural(
      count,
      "1 meetup was added or changed since your last backup",
      `${figure(count)} meetups were added or changed since your last backup`,
    ),
  unsavedMeetups: (count: number): string =>
    plural(
      count,
      "1 meetup is only on this device",
      `${figure(count)} meetups are only on this device`,
    ),
  /** What the mark on the gear means. */
  hasReport: "The backup has something to report",
  due: "Time to back up",
  restore: "Restore",
  jobs: {
    backUp: "Backing up…",
    check: "Checking the backup…",
    restore: "Restoring…",
    export: "Exporting…",
  },
  keepOpen: "Keep the app open until it's done.",

  holds: ({ meetups, friends, photos }: BackupReport): string =>
    `It holds ${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}. Keep a copy away from this device.`,
  notMade: "No backup was made.",
  backupFaults: {
    full: "There isn't enough free space. Free some, or choose another place.",
    damaged: "The diary on this device is damaged.",
    unknown: "Try again, or choose another place.",
  },

  review: {
    adds: (summary: RestoreSummary): string => `Adds ${additions(summary)}.`,
    refills: (count: number): string => `Brings back ${lostPhotos(count)}.`,
    rejoins: (count: number): string =>
      `Puts deleted friends or purposes back on ${meetupCount(count)} that you haven't edited since.`,
  },
  restored: {
    adds: (summary: RestoreSummary): string => `Added ${additions(summary)}.`,
    refills: (count: number): string => `Brought back ${lostPhotos(count)}.`,
    rejoins: (count: number): string =>
      `Put deleted friends or purposes back on ${meetupCount(count)}.`,
  },
  took: (count: number): string => `Took the backup's version for ${differences(count)}.`,
  combined: (count: number): string =>
    `Put back what your version lacked for ${differences(count)}.`,
  kept: (count: number): string => `Kept your version for ${differences(count)}.`,
  nothingToAdd: "There is nothing to add: your diary has it all.",
  withoutFile: (count: number): string =>
    plural(
      count,
      "1 photo has no file in the backup, and shows as a placeholder.",
      `${figure(count)} photos have no file in the backup, and show as placeholders.`,
    ),
  damagedPhotos: (count: number): string =>
    `${photoCount(count)} ${plural(count, "is", "are")} cut short or damaged in the backup, and may show only in part.`,
  cause: causeOf,
  restoreFaults: {
    full: "There isn't enough free space on this device. Free some, then try again.",
    damaged: "The diary on this device is damaged. Repair it, then try again.",
    unknown: "The diary couldn't be written. Try again.",
  },
  unchanged: "Your diary has not changed.",
};

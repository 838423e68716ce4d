import { noting } from "../../device/failures/failure-log";
import { DIARY_HOME, isDiaryAtRisk } from "../../device/storage/diary-home";
import { STORAGE } from "../../device/storage/storage-place";
import { defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";

// None has a table in the database, so they refresh with the profile.
const STATUS_TABLES = ["profile", "meetups", "clock", "copy"] as const;

export const useBackupStatusQuery = defineRead(STATUS_TABLES, (diary) =>
  diary.backups.status(),
).use;
export const useCopyStatusQuery = defineRead(["profile", "copy"], (diary) =>
  diary.backups.copy.status(),
).use;
export const useSetAsideQuery = defineRead(["profile"], (diary) => diary.setAside.exists()).use;

export const deleteSetAside = (): Write =>
  write(["profile"], (diary) => diary.setAside.delete(), "deleteFailed");

/** How many meetups the calendar warns of. The calendar waits for this read, so it never fails. */
export const backupNudge = defineRead(STATUS_TABLES, async ({ backups }) => {
  if (DIARY_HOME === "iPhone" || STORAGE.isSample) return 0;
  return (await isDiaryAtRisk().then(backups.nudge).catch(noting("backup"))) ?? 0;
});

export const useBackupNudgeQuery = backupNudge.use;

export const restBackupNudge = (): Write => write(["copy"], (diary) => diary.backups.restNudge());

import { deleteDiariesSetAside, hasDiarySetAside } from "../../device/backup/set-aside";
import { STORAGE } from "../../device/storage-place";
import { defineRead } from "../read";
import { write, type Write } from "../write";

// Neither has a table of its own, so they refresh with the profile.
export const useBackupStatusQuery = defineRead(
  "backupStatus",
  ["profile", "meetups", "clock"],
  (diary) => diary.backups.status(),
).use;
export const useSetAsideQuery = defineRead("setAside", ["profile"], () =>
  hasDiarySetAside(STORAGE),
).use;

export const deleteSetAside = (): Write => write(["profile"], () => deleteDiariesSetAside(STORAGE));

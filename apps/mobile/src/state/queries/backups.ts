import { defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";

// Neither has a table of its own, so they refresh with the profile.
export const useBackupStatusQuery = defineRead(["profile", "meetups", "clock"], (diary) =>
  diary.backups.status(),
).use;
export const useSetAsideQuery = defineRead(["profile"], (diary) => diary.setAside.exists()).use;

export const deleteSetAside = (): Write =>
  write(["profile"], (diary) => diary.setAside.delete(), "deleteFailed");

import { deleteDiariesSetAside, hasDiarySetAside } from "../../device/backup/set-aside";
import { STORAGE } from "../../device/storage-place";
import { cache, fromDiary } from "../cache";
import { write, type Write } from "../write";

// Neither has a table of its own, so they refresh with the profile.
export const { useLastBackupQuery, useSetAsideQuery } = cache.injectEndpoints({
  endpoints: (build) => ({
    lastBackup: build.query<string | null, void>({
      queryFn: fromDiary((diary) => diary.backups.lastMadeAt()),
      providesTags: ["profile"],
    }),
    setAside: build.query<boolean, void>({
      queryFn: fromDiary(() => hasDiarySetAside(STORAGE)),
      providesTags: ["profile"],
    }),
  }),
});

export const deleteSetAside = (): Write => write(["profile"], () => deleteDiariesSetAside(STORAGE));

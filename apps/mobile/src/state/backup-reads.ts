import { edition } from "../app/edition";
import { deleteDiariesSetAside, hasDiarySetAside } from "../device/backup/set-aside";
import { cache, fromDiary } from "./cache";
import { write, type Write } from "./writes";

// Neither has a table of its own, so they refresh with the profile.
export const { useLastBackupQuery, useSetAsideQuery } = cache.injectEndpoints({
  endpoints: (build) => ({
    lastBackup: build.query<string | null, void>({
      queryFn: fromDiary((diary) => diary.backups.lastMadeAt()),
      providesTags: ["profile"],
    }),
    setAside: build.query<boolean, void>({
      queryFn: fromDiary(() => hasDiarySetAside(edition.storage)),
      providesTags: ["profile"],
    }),
  }),
});

export const deleteSetAside = (): Write =>
  write(["profile"], () => deleteDiariesSetAside(edition.storage));

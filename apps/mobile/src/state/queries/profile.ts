import type { Preferences, Profile } from "@meetup/model";
import { cache, fromDiary } from "../cache";
import type { AppThunk } from "../store";
import { write, type Write } from "../write";

export const { useProfileQuery } = cache.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<Profile, void>({
      queryFn: fromDiary((diary) => diary.profile.get()),
      providesTags: ["profile"],
    }),
  }),
});

export const savePreferences = (changes: Partial<Preferences>): Write =>
  write(["profile"], (diary) => diary.profile.save(changes));

/** Resolves once the cache holds what is stored, whether or not the write went through. */
export function savePreferencesAndReread(changes: Partial<Preferences>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(savePreferences(changes));
    await Promise.all(dispatch(cache.util.getRunningQueriesThunk()));
  };
}

import type { Preferences } from "@meetup/model";
import { defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";
import type { AppThunk } from "../store";

const profile = defineRead(["profile"], (diary) => diary.profile.get());

export const useProfileQuery = profile.use;

export const savePreferences = (changes: Partial<Preferences>): Write =>
  write(["profile"], (diary) => diary.profile.save(changes));

/** Resolves once the cache holds what is stored, whether or not the write went through. */
export function savePreferencesAndReread(changes: Partial<Preferences>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(savePreferences(changes));
    await dispatch(profile.fetch());
  };
}

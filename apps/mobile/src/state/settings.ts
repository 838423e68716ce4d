import type { Preferences, PurposeDraft } from "@meetup/model";
import { createAction } from "@reduxjs/toolkit";
import { cache } from "./cache";
import type { AppThunk } from "./store";
import { savePreferences, write, type Write } from "./writes";

/** Resolves once the cache holds what is stored, whether or not the write went through. */
export function savePreferencesAndReread(changes: Partial<Preferences>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(savePreferences(changes));
    await Promise.all(dispatch(cache.util.getRunningQueriesThunk()));
  };
}

export const savePurpose = (purpose: PurposeDraft): Write =>
  write(["purposes"], (diary) => diary.purposes.save(purpose));

export const deletePurpose = (id: string): Write =>
  write(["purposes", "meetups"], (diary) => diary.purposes.delete(id));

/** A slice that remembers anything the user chose goes back to its start on this. */
export const diaryErased = createAction("diaryErased");

export function eraseDiary(): Write {
  return async (dispatch) => {
    const isErased = await dispatch(write([], (diary) => diary.erase()));
    if (isErased) {
      dispatch(cache.util.resetApiState());
      dispatch(diaryErased());
    }
    return isErased;
  };
}

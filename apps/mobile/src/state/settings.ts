import type { PurposeDraft } from "@meetup/model";
import { createAction } from "@reduxjs/toolkit";
import { cache } from "./cache";
import { write, type Write } from "./writes";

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

import type { Diary } from "@meetup/diary";
import { tapLightly } from "../device/haptics";
import { cache, type Table } from "./cache";
import { showNotice } from "./notice";
import type { AppThunk } from "./store";

/** Resolves to whether it was stored. The user has already been told if it was not. */
export type Write = AppThunk<Promise<boolean>>;

export function write(changed: readonly Table[], action: (diary: Diary) => Promise<void>): Write {
  return async (dispatch, _getState, diary) => {
    try {
      await action(diary);
    } catch {
      dispatch(showNotice("saveFailed"));
      return false;
    }
    tapLightly();
    dispatch(cache.util.invalidateTags([...changed]));
    return true;
  };
}

import type { Diary } from "@meetup/diary";
import { noteFailure } from "../../device/failures/failure-log";
import { tapLightly } from "../../device/taps/haptics";
import { showNotice, type NoticeMessage } from "../slices/notice";
import type { AppThunk } from "../store";
import { tablesChanged, type Table } from "./revisions";

/** Resolves to whether it was stored. The user has already been told if it was not. */
export type Write = AppThunk<Promise<boolean>>;

export function write(
  changed: readonly Table[],
  action: (diary: Diary) => Promise<void>,
  failure: NoticeMessage | ((error: unknown) => NoticeMessage) = "saveFailed",
): Write {
  return async (dispatch, _getState, diary) => {
    try {
      await action(diary);
    } catch (error) {
      noteFailure("write", error);
      dispatch(showNotice(typeof failure === "function" ? failure(error) : failure));
      return false;
    }
    tapLightly();
    void diary.drafts.retryDiscards();
    dispatch(tablesChanged(changed));
    return true;
  };
}

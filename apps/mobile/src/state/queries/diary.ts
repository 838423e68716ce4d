import { forgetFailures } from "../../device/failures/failure-log";
import { TABLES } from "../revisions";
import { diaryErased } from "../events";
import { write, type Write } from "../write";

export function eraseDiary(): Write {
  return async (dispatch) => {
    const isErased = await dispatch(
      write(TABLES, (diary) => diary.erase().then(forgetFailures), "eraseFailed"),
    );
    if (isErased) dispatch(diaryErased());
    return isErased;
  };
}

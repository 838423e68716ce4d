import { TABLES } from "../cache";
import { diaryErased } from "../events";
import { write, type Write } from "../write";

export function eraseDiary(): Write {
  return async (dispatch) => {
    const isErased = await dispatch(write(TABLES, (diary) => diary.erase()));
    if (isErased) dispatch(diaryErased());
    return isErased;
  };
}

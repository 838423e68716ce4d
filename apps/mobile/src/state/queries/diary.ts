import { cache } from "../cache";
import { diaryErased } from "../events";
import { write, type Write } from "../write";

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

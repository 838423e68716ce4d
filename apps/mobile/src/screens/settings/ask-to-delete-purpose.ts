import type { PurposeDraft } from "@meetup/model";
import { confirm } from "../../device/dialogs/confirm";
import { noting } from "../../device/failures/failure-log";
import type { Write } from "../../state/cache/write";
import { deletePurpose } from "../../state/queries/purposes";
import { showNotice } from "../../state/slices/notice";
import type { Catalogue } from "../../text/catalogue";

export function askToDeletePurpose({ id, label }: PurposeDraft, text: Catalogue): Write {
  return async (dispatch, _getState, diary) => {
    const count = await diary.purposes.countMeetups(id).catch(noting("read"));
    if (count === null) {
      dispatch(showNotice("readFailed"));
      return false;
    }
    return (
      (await confirm(text.purposes.deleteQuestion(label, count))) && dispatch(deletePurpose(id))
    );
  };
}

import type { PurposeDraft } from "@meetup/model";
import { confirm } from "../../device/confirm";
import { noting } from "../../device/failures/failure-log";
import { showNotice } from "../../state/notice";
import { deletePurpose } from "../../state/queries/purposes";
import type { Write } from "../../state/write";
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

import type { PurposeDraft } from "@meetup/model";
import { confirm } from "../../device/confirm";
import { showNotice } from "../../state/notice";
import { deletePurpose } from "../../state/queries/purposes";
import type { Write } from "../../state/write";
import type { Catalogue } from "../../text/catalogue";

export function askToDeletePurpose({ id, label }: PurposeDraft, text: Catalogue): Write {
  return (dispatch, _getState, diary) =>
    diary.purposes.countMeetups(id).then(
      async (count) =>
        (await confirm(text.purposes.deleteQuestion(label, count))) && dispatch(deletePurpose(id)),
      () => {
        dispatch(showNotice("readFailed"));
        return false;
      },
    );
}

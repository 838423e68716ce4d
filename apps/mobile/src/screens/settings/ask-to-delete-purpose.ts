import type { PurposeDraft } from "@meetup/model";
import { confirm } from "../../device/confirm";
import { showNotice } from "../../state/notice";
import { deletePurpose } from "../../state/settings";
import type { Write } from "../../state/writes";
import { commonText } from "../../text/common";
import { purposeText } from "../../text/settings";

export function askToDeletePurpose({ id, label }: PurposeDraft): Write {
  return (dispatch, _getState, diary) =>
    diary.purposes.countMeetups(id).then(
      async (count) =>
        (await confirm({
          title: purposeText.deleteTitle(label),
          message: purposeText.deleteMessage(count),
          confirmLabel: commonText.delete,
        })) && dispatch(deletePurpose(id)),
      () => {
        dispatch(showNotice(commonText.readFailed));
        return false;
      },
    );
}

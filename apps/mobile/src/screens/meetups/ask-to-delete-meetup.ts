import { confirm } from "../../device/confirm";
import { deleteMeetup, type Write } from "../../state/writes";
import { commonText } from "../../text/common";
import { meetupText } from "../../text/meetups";

export function askToDeleteMeetup(id: string): Write {
  return async (dispatch) => {
    const { deleteTitle: title, deleteMessage: message } = meetupText;
    return (
      (await confirm({ title, message, confirmLabel: commonText.delete })) &&
      dispatch(deleteMeetup(id))
    );
  };
}

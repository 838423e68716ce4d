import { confirm } from "../../device/confirm";
import { deleteMeetup } from "../../state/queries/meetups";
import type { Write } from "../../state/write";
import type { Catalogue } from "../../text/catalogue";

export function askToDeleteMeetup(id: string, text: Catalogue): Write {
  return async (dispatch) =>
    (await confirm(text.meetups.deleteQuestion)) && dispatch(deleteMeetup(id));
}

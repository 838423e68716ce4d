import type { FriendFace } from "@meetup/model";
import { confirm } from "../../device/confirm";
import { noting } from "../../device/failures/failure-log";
import { showNotice } from "../../state/notice";
import { deleteFriend } from "../../state/queries/friends";
import type { Write } from "../../state/write";
import type { Catalogue } from "../../text/catalogue";

export function askToDeleteFriend({ id, name }: FriendFace, text: Catalogue): Write {
  return async (dispatch, _getState, diary) => {
    const links = await diary.friends.countLinks(id).catch(noting("read"));
    if (links === null) {
      dispatch(showNotice("readFailed"));
      return false;
    }
    const isAgreed = await confirm(text.friends.deleteQuestion(name, links));
    return isAgreed && dispatch(deleteFriend(id));
  };
}

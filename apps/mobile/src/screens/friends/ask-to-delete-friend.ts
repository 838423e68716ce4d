import type { FriendFace } from "@meetup/model";
import { confirm } from "../../device/confirm";
import { showNotice } from "../../state/notice";
import { deleteFriend, type Write } from "../../state/writes";
import { commonText } from "../../text/common";
import { friendText } from "../../text/friends";

export function askToDeleteFriend({ id, name }: FriendFace): Write {
  return async (dispatch, _getState, diary) => {
    const links = await diary.friends.countLinks(id).catch(() => null);
    if (links === null) {
      dispatch(showNotice(commonText.readFailed));
      return false;
    }
    const isAgreed = await confirm({
      title: friendText.deleteTitle(name),
      message: friendText.deleteMessage(name, links),
      confirmLabel: commonText.delete,
    });
    return isAgreed && dispatch(deleteFriend(id));
  };
}

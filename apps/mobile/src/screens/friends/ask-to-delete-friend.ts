import {
  isArchived,
  type CharacterDraft,
  type Edit,
  type Friend,
  type FriendChanges,
} from "@meetup/model";
import { ask } from "../../device/dialogs/ask";
import { noting } from "../../device/failures/failure-log";
import type { Write } from "../../state/cache/write";
import { archiveFriend, deleteFriend } from "../../state/queries/friends";
import { showNotice } from "../../state/slices/notice";
import type { Catalogue } from "../../text/catalogue";

/** It offers archiving instead, which also saves `edit`. */
export function askToDeleteFriend(
  friend: FriendChanges & Pick<Friend, "archivedAt">,
  text: Catalogue,
  edit?: Edit<CharacterDraft>,
): Write {
  return async (dispatch, getState, diary) => {
    const counts = await Promise.all([
      diary.friends.countLinks(friend.id),
      diary.friends.countLinks(friend.id, getState().now),
    ]).catch(noting("read"));
    if (counts === null) {
      dispatch(showNotice("readFailed"));
      return false;
    }
    const answer = await ask(
      text.friends.deleteQuestion(friend.name, ...counts, !isArchived(friend)),
    );
    if (answer === "gentler")
      return dispatch(archiveFriend({ ...friend, ...edit?.form }, edit?.base));
    return answer === "confirm" && dispatch(deleteFriend(friend.id));
  };
}

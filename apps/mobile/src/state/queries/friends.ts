import type { CharacterDraft, Friend, FriendChanges, FriendMerge, Merge } from "@meetup/model";
import { defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";
import { endUndo, writeWithUndo } from "../cache/write-with-undo";
import { showNotice } from "../slices/notice";

export const useFriendQuery = defineRead(["friends"], (diary, id: string) =>
  diary.friends.get(id),
).use;

/** Null for a friend who is gone. Undefined with no id, and until they are read. */
export function useFriendIfAny(id: string | null): Friend | null | undefined {
  return useFriendQuery(id ?? "", { skip: id === null }).currentData;
}

/** One read, so that "It's been a while" never arrives late and pushes the rows down. */
export const useFriendListQuery = defineRead(
  ["friends", "meetups", "profile", "clock"],
  async (diary, _arg, now) => {
    const [friends, overdue, owner] = await Promise.all([
      diary.friends.list(now),
      diary.friends.overdue(now),
      diary.profile.get(),
    ]);
    return { friends, overdue, owner };
  },
).use;

export const useFriendStoryQuery = defineRead(
  ["friends", "meetups", "purposes", "clock"],
  (diary, id: string, now) => diary.friends.story(id, now),
).use;

export const useCompanionsQuery = defineRead(
  ["friends", "meetups", "clock"],
  (diary, id: string, now) => diary.friends.companions(id, now),
).use;

export const useMergePreviewQuery = defineRead(
  ["friends", "meetups", "clock"],
  (diary, { friendId, intoId }: FriendMerge, now) =>
    diary.friends.previewMerge(friendId, intoId, now),
).use;

export const saveFriend = (friend: FriendChanges, base?: CharacterDraft | null): Write =>
  write(["friends"], (diary) => diary.friends.save(friend, base));

/** A list can be undone, since the wrong text is easily pasted. An earlier list's Undo ends. */
export function addFriends(friends: readonly FriendChanges[], isList: boolean): Write {
  return async (dispatch, getState) => {
    const { message } = getState().undo;
    if (message === "friendAdded" || message === "friendsAdded") dispatch(endUndo());
    const [first, second] = friends;
    if (!first) return true;
    if (!isList) return dispatch(saveFriend(first));
    const done = second ? "friendsAdded" : "friendAdded";
    return dispatch(writeWithUndo(done, ["friends"], (diary) => diary.friends.addAll(friends)));
  };
}

export function archiveFriend(friend: FriendChanges, base?: CharacterDraft | null): Write {
  return async (dispatch) => {
    const isStored = await dispatch(
      write(["friends"], (diary) => diary.friends.archive(friend, base)),
    );
    if (isStored) dispatch(showNotice("archived"));
    return isStored;
  };
}

export const restFriend = (id: string): Write =>
  writeWithUndo("friendRested", ["friends"], (diary) => diary.friends.rest(id));

export const mergeFriend = (merge: Merge): Write =>
  writeWithUndo("friendsMerged", ["friends", "meetups"], (diary) => diary.friends.merge(merge));

export const deleteFriend = (id: string): Write =>
  writeWithUndo("friendDeleted", ["friends"], (diary) => diary.friends.delete(id));

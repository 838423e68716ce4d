import type { FriendFace } from "@meetup/model";
import { defineRead } from "../read";
import { writeWithUndo } from "../undoable";
import { write, type Write } from "../write";

export const useFriendQuery = defineRead("friend", ["friends"], (diary, id: string) =>
  diary.friends.get(id),
).use;

export const useFriendsQuery = defineRead(
  "friends",
  ["friends", "meetups", "clock"],
  (diary, _arg, now) => diary.friends.list(now),
).use;

/** It leaves out the clock, so that tiles never trade places in an open editor. */
export const useRecentFriendsQuery = defineRead(
  "recentFriends",
  ["friends", "meetups"],
  (diary, _arg, now) => diary.friends.listRecent(now),
).use;

export const useFriendLinksQuery = defineRead("friendLinks", ["meetups"], (diary, id: string) =>
  diary.friends.countLinks(id),
).use;

export const saveFriend = (friend: FriendFace): Write =>
  write(["friends"], (diary) => diary.friends.save(friend));

export const deleteFriend = (id: string): Write =>
  writeWithUndo("friendDeleted", ["friends"], (diary) => diary.friends.delete(id));

import type { FriendChanges } from "@meetup/model";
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

export const useFriendStoryQuery = defineRead(
  "friendStory",
  ["friends", "meetups", "purposes", "clock"],
  (diary, id: string, now) => diary.friends.story(id, now),
).use;

export const useCompanionsQuery = defineRead(
  "companions",
  ["friends", "meetups", "clock"],
  (diary, id: string, now) => diary.friends.companions(id, now),
).use;

export const saveFriend = (friend: FriendChanges): Write =>
  write(["friends"], (diary) => diary.friends.save(friend));

export const deleteFriend = (id: string): Write =>
  writeWithUndo("friendDeleted", ["friends"], (diary) => diary.friends.delete(id));

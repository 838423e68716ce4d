import type { FriendFace } from "@meetup/model";
import { common, question } from "./common";

export const meetups = {
  add: "Add meetup",
  title: "Meetup",
  planned: "Planned",
  place: (place: string): string => place || "Place not set",
  friendRemoved: "Friend removed",
  friends: (friends: readonly FriendFace[]): string =>
    friends.map((friend) => friend.name).join(", ") || meetups.friendRemoved,
  deleteQuestion: question(
    "Delete this meetup?",
    "Its memo and photos go with it. This can't be undone.",
    common.delete,
  ),
};

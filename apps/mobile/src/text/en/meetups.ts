import type { FriendFace } from "@meetup/model";
import type { Question } from "../shapes";
import { titleNames } from "../title-names";
import { common, question } from "./common";
import { listOf } from "./grammar";

export const meetups = {
  add: "Add meetup",
  title: "Meetup",
  planned: "Planned",
  passed: { question: "Did it happen?", yes: "Yes", move: "Move", no: "No" },
  noPlace: "Place not set",
  again: "Again",
  offers: { memo: "Add a memo", photos: "Add photos" },
  friendRemoved: "Friend removed",
  friends: (friends: readonly FriendFace[]): string =>
    friends.map((friend) => friend.name).join(", ") || meetups.friendRemoved,
  /** `purpose` is null for Other, which says nothing. */
  untitled: (purpose: string | null, names: readonly string[]): string => {
    const what = purpose ?? "Meetup";
    if (names.length === 0) return what;
    const { named, others } = titleNames(names);
    if (others.length > 0) named.push(`${others.length} others`);
    return `${what} with ${listOf(named)}`;
  },
  deleteQuestion: (title: string, day: string): Question =>
    question(
      "Delete this meetup?",
      `“${title}” on ${day} will be deleted, with its memo and photos.`,
      common.delete,
    ),
};

import type { FriendFace } from "@meetup/model";

export const meetupText = {
  add: "Add meetup",
  title: "Meetup",
  planned: "Planned",
  gone: "This meetup was deleted.",
  place: (place: string): string => place || "Place not set",
  friendRemoved: "Friend removed",
  friends: (friends: readonly FriendFace[]): string =>
    friends.map((friend) => friend.name).join(", ") || meetupText.friendRemoved,
  deleteTitle: "Delete this meetup?",
  deleteMessage: "Its memo and photos go with it. This can't be undone.",
} as const;

export const listText = {
  empty: "No meetups yet",
  noMatch: "No meetups match your search",
  searchHint: "Place, memo, friend or purpose",
  clearSearch: "Clear search",
  order: { newest: "Newest first", oldest: "Oldest first" },
  withFriend: (name: string): string => `Meetups with ${name}`,
} as const;

export const editorText = {
  newTitle: "New meetup",
  editTitle: "Edit meetup",
  friends: "Friends",
  friendRequired: "At least one friend is required",
  newFriend: "New friend",
  findFriend: "Find a friend",
  noFriendFound: "No friend has that name",
  showMore: (count: number): string => `Show more (${count})`,
  purpose: "Purpose",
  date: "Date",
  time: "Time",
  place: "Place",
  memo: "Memo",
  draftFailed: "Couldn't keep a draft. Save before you close the app.",
} as const;

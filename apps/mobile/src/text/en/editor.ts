import { friendCount } from "./grammar";

export const editor = {
  newTitle: "New meetup",
  editTitle: "Edit meetup",
  sameAgain: "Same again",
  /** `what` is a purpose and a place, either or neither. */
  chosen: friendCount,
  nobodyChosen: "Nobody chosen yet",
  circle: "Often with them",
  friends: "Friends",
  newFriend: "New friend",
  findFriend: "Find a friend",
  noFriendFound: "No friend has that name",
  purpose: "Purpose",
  date: "Date",
  time: "Time",
  place: "Place",
  memo: "Memo",
  gone: "This is no longer in your diary.",
  saveAsNew: "Save as new",
};

export const editor = {
  newTitle: "New meetup",
  editTitle: "Edit meetup",
  friends: "Friends",
  newFriend: "New friend",
  findFriend: "Find a friend",
  noFriendFound: "No friend has that name",
  purpose: "Purpose",
  date: "Date",
  time: "Time",
  place: "Place",
  memo: "Memo",
};

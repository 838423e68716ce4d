export const undo = {
  action: "Undo",
  done: {
    meetupDeleted: "Meetup deleted",
    friendDeleted: "Friend deleted",
    friendRested: "Hidden for 30 days",
    friendAdded: "Friend added",
    friendsAdded: "Friends added",
    friendsMerged: "Friends merged",
    purposeDeleted: "Purpose deleted",
    imported: "Meetups imported",
  },
};

export const undo = {
  action: "Undo",
  done: {
    meetupDeleted: "Meetup deleted",
    friendDeleted: "Friend deleted",
    friendsAdded: "Friends added",
    friendsMerged: "Friends merged",
    purposeDeleted: "Purpose deleted",
    imported: "Meetups imported",
  },
};

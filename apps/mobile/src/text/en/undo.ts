export const undo = {
  action: "Undo",
  done: {
    meetupDeleted: "Meetup deleted",
    friendDeleted: "Friend deleted",
    purposeDeleted: "Purpose deleted",
    imported: "Meetups imported",
  },
};

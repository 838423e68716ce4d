export const failure = {
  unreadable: {
    title: "Your diary couldn't be opened",
    message:
      "Nothing has been changed or deleted. Check that the device has free space, then try again.",
  },
  newer: {
    title: "This diary needs a newer app",
    message:
      "A later version of Friend Meetup Log wrote it. Update the app to open it. Nothing has been changed or deleted.",
  },
  busy: {
    title: "Your diary is open in another tab",
    message: "Close the other tab, then try again.",
  },
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is still in your diary.",
  },
};

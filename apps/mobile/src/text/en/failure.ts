export const failure = {
  unreadable: {
    title: "Your diary couldn't be opened",
    message:
      "Nothing has been changed or deleted. If trying again doesn't help, make sure that the device has some free space, and restart it.",
  },
  damaged: {
    title: "Your diary is damaged",
    message:
      "Part of its file can't be read. A repair moves all the rest, with your photos, into a sound diary, and keeps the damaged file.",
  },
  full: {
    title: "This device is out of space",
    message: "The diary needs a little room to open. Free some space, then try again.",
  },
  download: {
    title: "The app didn't finish downloading",
    message: "Your diary is safe. Check the connection, then try again.",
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
  repairStopsJob:
    "A backup, restore or import is running. Repairing cancels it, so start it again afterwards.",
  dismiss: "Dismiss",
  showDetails: "Show details",
  hideDetails: "Hide details",
  recent: "Recent problems",
  detailsHint:
    "Select and copy this for a bug report. It has none of your own words, and the app sends it nowhere.",
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is still in your diary.",
  },
};

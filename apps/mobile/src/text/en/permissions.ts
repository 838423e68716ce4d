export const permissions = {
  title: "Permissions",
  notifications: "Notifications",
  photos: "Photo library",
  status: { granted: "Allowed", denied: "Not allowed", undetermined: "Not allowed yet" },
  allow: "Allow",
  inBrowser: "In a browser, change these in the site settings beside the address.",
};

/** Short messages that show over any screen. The store holds the key. */
export const notices = {
  saveFailed: "Couldn't save, try again",
  readFailed: "Couldn't read the diary, try again",
  draftFailed: "Couldn't keep a draft. Save before you close the app.",
  farTooLong: "That text is far too long, so it wasn't added.",
  meetupAdded: "The new meetup is in your diary",
  meetupGone: "This meetup was deleted.",
  nothingToChange: "There was nothing to change.",
  archived: "Archived. They're at the end of Friends.",
  erased: "All data was deleted",
  deleteFailed: "Couldn't delete, try again",
  exported: "The files were saved",
  exportFailed: "Couldn't export the files",
  backedUp: "Backup saved",
  backedUpInPart: "Backup saved, but some of the diary is missing or damaged. See Settings.",
  backupFailed: "Couldn't back up",
  noRoomForCopy: "There isn't enough free space for the copy. Free some, or choose another folder.",
  folderNameless:
    "This folder changes file names, as cloud drives do. Choose one on this device or its card.",
  folderUnwritable: "The app couldn't write in this folder. Choose another.",
  restored: "Diary restored",
  restoreFailed: "Couldn't restore",
  noRoomForPicture:
    "There isn't enough free space for the picture. Free some, or choose another place.",
  jobRunning: "Wait for the backup or restore to finish.",
  fileUnreadable: "Couldn't open that file",
  photosUnread: "Some photos couldn't be opened, so their meetups came in without them.",
};

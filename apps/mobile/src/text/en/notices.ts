/** Short messages that show over any screen. The store holds the key. */
export const notices = {
  saveFailed: "Couldn't save, try again",
  readFailed: "Couldn't read the diary, try again",
  draftFailed: "Couldn't keep a draft. Save before you close the app.",
  farTooLong: "That text is far too long, so it wasn't added.",
  meetupGone: "This meetup was deleted.",
  erased: "All data was deleted",
  eraseFailed: "Couldn't delete your data. Nothing was deleted.",
  deleteFailed: "Couldn't delete it, try again",
  exported: "The files were saved",
  exportFailed: "Couldn't export the files",
  backedUp: "Backup saved",
  backedUpInPart: "Backup saved, but some of the diary is missing or damaged. See Settings.",
  backupFailed: "Couldn't back up",
  restored: "Diary restored",
  restoreFailed: "Couldn't restore",
};

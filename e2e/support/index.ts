export { expect } from "@playwright/test";
export { expectAccessible, expectAccessibleInBothThemes } from "./accessibility.ts";
export { advanceClock, leaveApp, openApp, restartApp } from "./app.ts";
export { chooseBackup, OLD_BACKUP, revokeFolder, standInForFolderPicker } from "./backups.ts";
export { test } from "./fixtures.ts";
export { expectTranslated } from "./languages.ts";
export { choosePhotos, paint, PRIVATE_NOTE, type PickedFile } from "./pictures.ts";
export { drag, longPress, pinch, swipe } from "./touch.ts";
export { addFriend, answer, control, fillMeetup, logMeetup, save, tap } from "./flows.ts";

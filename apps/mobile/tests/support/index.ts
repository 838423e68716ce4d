export * from "../doubles";
export { killApp, launchApp, restartApp } from "./app";
export { settle } from "./settle";
export { fillIn, press } from "./user";
export { addFriend, buttonNames, deleteAllData, fillMeetup, logMeetup } from "./flows";
export { scrollToEnd } from "./lists";
export { flip } from "./switches";
export { eraseDiary, launchWith, launchWithMeetups, withDiary } from "./seed";

import { question } from "./common";

export const erase = {
  title: "Your data",
  action: "Delete all data",
  hint: "Your diary is stored on this device only.",
  first: question(
    "Delete all data?",
    "Every meetup, friend, memo and photo will be removed from this device.",
    "Continue",
  ),
  second: question(
    "Are you sure?",
    "This can't be undone. Only a backup that you made earlier can bring your diary back.",
    "Delete everything",
  ),
  working: { title: "Deleting all data", message: "Keep the app open until it's done." },
};

// A diary that is there before the app starts, at a fraction of the cost of tapping it in.
import { eraseClosedDiary, openDiary, type Diary } from "@meetup/diary";
import { outlinedDiary, type DiaryOutline } from "@meetup/sample";
import { createDevice } from "../../src/device/device";
import { STORAGE } from "../../src/device/storage/storage-place";
import { en } from "../../src/text/en";
import { launchApp } from "./app";

/** Opens the phone's diary without the app, which must not be running. */
export async function withDiary<Result>(work: (diary: Diary) => Promise<Result>) {
  const diary = await openDiary(createDevice(STORAGE, () => en));
  const result = await work(diary);
  await diary.close();
  return result;
}

/** The app must not be running. */
export const eraseDiary = () => eraseClosedDiary(createDevice(STORAGE, () => en));

export async function launchWith(outline: DiaryOutline) {
  await withDiary((diary) => diary.addRecords(outlinedDiary(outline)));
  await launchApp();
}

/** Each meetup is a time and the names of its friends. */
export function launchWithMeetups(meetups: [startAt: string, ...names: string[]][]) {
  return launchWith({
    meetups: meetups.map(([startAt, ...friends]) => ({ startAt, friends, purpose: "Other" })),
  });
}

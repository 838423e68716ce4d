import type { PhotoFiles } from "@meetup/files";
import {
  NEW_MEETUP,
  photoFileUri,
  type FriendFace,
  type MeetupDraft,
  type PhotoFile,
  type ValidMeetup,
} from "@meetup/model";
import type { Diary } from "../src/index.ts";
import { purposeId } from "./test-diary.ts";

/** A readable id: `fixedId(7)` ends in 000000000007. */
export const fixedId = (n: number): string =>
  `11111111-1111-4111-8111-${String(n).padStart(12, "0")}`;

export const MINA: FriendFace = { id: fixedId(1), name: "Mina", colorIndex: 3, faceIndex: 5 };
export const JOON: FriendFace = { id: fixedId(2), name: "준 👨‍👩‍👧", colorIndex: 11, faceIndex: 9 };
export const CLIMBING = { id: fixedId(3), label: "Climbing" };

export function photoFile(n: number, format: "jpg" | "png" = "jpg"): PhotoFile {
  return { id: fixedId(n), fileUri: photoFileUri(fixedId(n), format), width: 1600, height: 1200 };
}

/** Not an image, but different for every photo. */
export function bytesOf({ id }: Pick<PhotoFile, "id">): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(`The picture ${id}. `.repeat(8));
}

export const LUNCH: ValidMeetup = {
  ...NEW_MEETUP,
  id: fixedId(4),
  startAt: "2026-12-24T12:30",
  place: "Café Ünye",
  purposeId: purposeId("Meal"),
  memo: 'She said "100%".\n\tTwo lines, one \\ backslash.',
  friendIds: [MINA.id, JOON.id],
  photos: [photoFile(11), photoFile(10, "png")],
};

export const CLIMB: ValidMeetup = {
  ...NEW_MEETUP,
  id: fixedId(5),
  startAt: "2027-02-01T19:00",
  purposeId: CLIMBING.id,
  friendIds: [MINA.id],
  photos: [photoFile(12)],
};

export const DRAFT: MeetupDraft = {
  ...NEW_MEETUP,
  id: fixedId(6),
  date: "2027-01-20",
  time: "",
  place: "Half a pla",
  purposeId: CLIMBING.id,
  friendIds: [JOON.id],
  photos: [photoFile(13)],
};

interface Target {
  diary: Diary;
  photoFiles: PhotoFiles;
}

export async function saveWithFiles(
  { diary, photoFiles }: Target,
  meetup: ValidMeetup,
): Promise<void> {
  for (const photo of meetup.photos) await photoFiles.write(photo.fileUri, bytesOf(photo));
  await diary.meetups.save(meetup);
}

/** Some of everything that a backup holds. */
export async function fillSmallDiary(target: Target): Promise<void> {
  const { diary } = target;
  await diary.profile.save({ name: "Sol", colorIndex: 7, faceIndex: 2, reminderDelayHours: 1 });
  await diary.friends.save(MINA);
  await diary.friends.save({ ...JOON, birthday: "02-29" });
  await diary.purposes.save(CLIMBING);
  await saveWithFiles(target, LUNCH);
  await saveWithFiles(target, CLIMB);
  await diary.reminders.settle();
}

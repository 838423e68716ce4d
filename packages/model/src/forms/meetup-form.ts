import { z } from "zod";
import { PHOTO_LIMIT } from "../limits.ts";
import { dateField, idField, memoField, placeField, timeField } from "../records/fields.ts";
import { photoFileSchema } from "../records/photo.ts";
import type { MeetupDetail } from "../views.ts";
import { dateKeyOf, timeOfDayOf, type DateKey, type WallTime } from "../wall-time.ts";
import { checkForm, type Checked } from "./check.ts";

/** The editor's form as typed, finished or not. Stored drafts have this shape. */
export const meetupDraftSchema = z.object({
  id: z.string(),
  friendIds: z.array(z.string()),
  purposeId: z.string(),
  date: z.string(),
  time: z.string(),
  place: z.string(),
  photos: z.array(photoFileSchema),
  memo: z.string(),
});

export type MeetupDraft = z.infer<typeof meetupDraftSchema>;

const validMeetupSchema = z
  .object({
    id: idField,
    friendIds: z.array(idField).min(1, "required"),
    purposeId: z.string().min(1, "required"),
    date: dateField,
    time: timeField,
    place: placeField,
    photos: z.array(photoFileSchema).max(PHOTO_LIMIT, "tooMany"),
    memo: memoField,
  })
  .transform(({ date, time, ...rest }) => ({ ...rest, startAt: `${date}T${time}` }));

export type ValidMeetup = z.infer<typeof validMeetupSchema>;

export function checkMeetup(draft: MeetupDraft): Checked<MeetupDraft, ValidMeetup> {
  return checkForm(validMeetupSchema, draft);
}

function startingTime(day: DateKey, now: WallTime): string {
  if (day !== dateKeyOf(now)) return "18:00";
  const time = timeOfDayOf(now);
  return time.slice(0, -1) + (Number(time.slice(-1)) < 5 ? "0" : "5");
}

export function blankMeetupDraft(id: string, date: DateKey, now: WallTime): MeetupDraft {
  const time = startingTime(date, now);
  return { id, friendIds: [], purposeId: "", date, time, place: "", photos: [], memo: "" };
}

export function draftOfMeetup(meetup: MeetupDetail): MeetupDraft {
  const { id, purposeId, dateKey, startAt, place, photos, memo } = meetup;
  const friendIds = meetup.friends.map((friend) => friend.id);
  return {
    id,
    friendIds,
    purposeId,
    date: dateKey,
    time: timeOfDayOf(startAt),
    place,
    photos,
    memo,
  };
}

function fingerprint({
  friendIds,
  purposeId,
  date,
  time,
  place,
  photos,
  memo,
}: MeetupDraft): string {
  const photoIds = photos.map((photo) => photo.id);
  return JSON.stringify([[...friendIds].sort(), purposeId, date, time, place, photoIds, memo]);
}

export const sameMeetupDraft = (a: MeetupDraft, b: MeetupDraft): boolean =>
  fingerprint(a) === fingerprint(b);

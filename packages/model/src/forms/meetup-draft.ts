import type { MeetupDetail } from "../views.ts";
import { dateKeyOf, timeOfDayOf, type DateKey, type WallTime } from "../wall-time.ts";
import type { MeetupDraft } from "./meetup-form.ts";

/** What a new meetup can start with. */
export type MeetupPreset = Partial<Pick<MeetupDraft, "friendIds" | "purposeId" | "place">>;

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
  !a.awaitsPhotos === !b.awaitsPhotos && fingerprint(a) === fingerprint(b);

import { z } from "zod";
import {
  dateField,
  idField,
  memoField,
  placeField,
  timestampField,
  wallTimeField,
} from "./fields.ts";

/** A meetup as every device sees it. Its reminder, which belongs to one device, is kept apart. */
export const meetupSchema = z.object({
  id: idField,
  startAt: wallTimeField,
  dateKey: dateField,
  place: placeField,
  purposeId: idField,
  memo: memoField,
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const meetupFriendSchema = z.object({ meetupId: idField, friendId: idField });

export type Meetup = z.infer<typeof meetupSchema>;
export type MeetupFriend = z.infer<typeof meetupFriendSchema>;

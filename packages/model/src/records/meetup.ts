import { z } from "zod/mini";
import { PHOTO_LIMIT } from "../limits.ts";
import {
  dateField,
  idField,
  memoField,
  placeField,
  timestampField,
  wallTimeField,
} from "./fields.ts";
import { isNamedById, photoFileSchema } from "./photo.ts";

/** What the user may leave blank. */
export const optionalMeetupSchema = z.object({ place: placeField, memo: memoField });

/** A meetup as every device sees it. Its reminder, which belongs to one device, is kept apart. */
export const meetupSchema = z.object({
  id: idField,
  startAt: wallTimeField,
  dateKey: dateField,
  purposeId: idField,
  ...optionalMeetupSchema.shape,
  createdAt: timestampField,
  updatedAt: timestampField,
});

/** What a save is given. */
export const meetupChangesSchema = z.extend(
  z.omit(meetupSchema, { dateKey: true, createdAt: true, updatedAt: true }),
  {
    friendIds: z.array(idField),
    photos: z.array(photoFileSchema.check(z.refine(isNamedById))).check(z.maxLength(PHOTO_LIMIT)),
  },
);

export const meetupFriendSchema = z.object({ meetupId: idField, friendId: idField });

export type Meetup = z.infer<typeof meetupSchema>;
export type OptionalMeetupFields = z.infer<typeof optionalMeetupSchema>;
export type MeetupFriend = z.infer<typeof meetupFriendSchema>;

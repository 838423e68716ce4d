import { z } from "zod/mini";
import { PHOTO_LIMIT } from "../limits.ts";
import {
  dateField,
  idField,
  memoField,
  placeField,
  required,
  timeField,
} from "../records/fields.ts";
import { photoFileSchema } from "../records/photo.ts";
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
  /** While the picker is open or a photo is in progress, neither of which outlives the app. */
  awaitsPhotos: z.optional(z.boolean()),
  memo: z.string(),
});

export type MeetupDraft = z.infer<typeof meetupDraftSchema>;

const validMeetupSchema = z.pipe(
  z.object({
    id: idField,
    friendIds: z.array(idField).check(required),
    purposeId: z.string().check(required),
    date: dateField,
    time: timeField,
    place: placeField,
    photos: z.array(photoFileSchema).check(z.maxLength(PHOTO_LIMIT, "tooMany")),
    memo: memoField,
  }),
  z.transform(({ date, time, ...rest }) => ({ ...rest, startAt: `${date}T${time}` })),
);

export type ValidMeetup = z.infer<typeof validMeetupSchema>;

export function checkMeetup(draft: MeetupDraft): Checked<MeetupDraft, ValidMeetup> {
  return checkForm(validMeetupSchema, draft);
}

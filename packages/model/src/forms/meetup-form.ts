import { z } from "zod";
import { PHOTO_LIMIT } from "../limits.ts";
import { dateField, idField, memoField, placeField, timeField } from "../records/fields.ts";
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
  awaitsPhotos: z.boolean().optional(),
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

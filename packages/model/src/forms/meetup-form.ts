import { z } from "zod/mini";
import { PHOTO_LIMIT } from "../limits.ts";
import { dateField, idField, required, timeField } from "../records/fields.ts";
import { meetupChangesSchema, optionalMeetupSchema } from "../records/meetup.ts";
import { photoFileSchema } from "../records/photo.ts";
import { checkForm, type Checked } from "./check.ts";

/** A finished form: a meetup's own fields, with its date and time apart. */
const finishedSchema = z.extend(z.omit(meetupChangesSchema, { startAt: true }), {
  purposeId: z.string().check(required),
  date: dateField,
  time: timeField,
  photos: z.array(photoFileSchema).check(z.maxLength(PHOTO_LIMIT, "tooMany")),
});

const withFriendSchema = z.extend(finishedSchema, { friendIds: z.array(idField).check(required) });

/** The form as typed, finished or not. */
export const meetupDraftSchema = z.object({
  ...optionalMeetupSchema.shape,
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
} satisfies Record<keyof typeof finishedSchema.shape | "awaitsPhotos", z.ZodMiniType>);

/** A `StoredEdit`, with the form's fields at the top. No field is required, so a new one breaks none. */
export const storedMeetupDraftSchema = z.extend(z.partial(meetupDraftSchema), {
  id: z.string(),
  base: z.nullish(z.partial(meetupDraftSchema)),
});

export type MeetupDraft = z.infer<typeof meetupDraftSchema>;
export type StoredMeetupDraft = z.infer<typeof storedMeetupDraftSchema>;
export type ValidMeetup = z.infer<typeof meetupChangesSchema>;

export function checkMeetup(
  draft: MeetupDraft,
  { needsFriend } = { needsFriend: true },
): Checked<MeetupDraft, ValidMeetup> {
  const checked = checkForm(needsFriend ? withFriendSchema : finishedSchema, draft);
  if (!checked.ok) return checked;
  const { date, time, ...fields } = checked.value;
  return { ok: true, value: { ...fields, startAt: `${date}T${time}` } };
}

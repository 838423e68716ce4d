import { z } from "zod/mini";
import { PHOTO_LIMIT } from "../limits.ts";
import { friendMergeSchema, friendSchema } from "./friend.ts";
import { meetupSchema, type MeetupFriend } from "./meetup.ts";
import type { Origin } from "./origin.ts";
import { isNamedById, photoSchema, type Photo } from "./photo.ts";
import { purposeSchema } from "./purpose.ts";

function fitTheirMeetups(photos: readonly Photo[]): boolean {
  const counts = new Map<string, number>();
  for (const { meetupId } of photos) counts.set(meetupId, (counts.get(meetupId) ?? 0) + 1);
  return [...counts.values()].every((count) => count <= PHOTO_LIMIT);
}

/** Records in bulk, as a backup, an import or the sample diary holds them. */
export const diaryRecordsSchema = z.object({
  friends: z.array(friendSchema),
  friendMerges: z.array(friendMergeSchema),
  purposes: z.array(purposeSchema),
  meetups: z.array(meetupSchema),
  // A link is two foreign keys, so the database refuses any that is not to valid records.
  meetupFriends: z.custom<MeetupFriend[]>(Array.isArray),
  photos: z
    .array(photoSchema.check(z.refine(isNamedById)))
    .check(z.refine(fitTheirMeetups, "tooMany")),
  // They hold nothing that a user wrote.
  origins: z.custom<Origin[]>(Array.isArray),
});

type Lists = z.infer<typeof diaryRecordsSchema>;
export type DiaryRecords = { [Kind in keyof Lists]: Readonly<Lists[Kind]> };

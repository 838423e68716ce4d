import { dateKeyOf, type ValidMeetup, type WallTime } from "@meetup/model";
import type { Database } from "./database.ts";
import { deleteDraft } from "./drafts.ts";
import { writeReleasingFiles, type ReleasedFiles } from "./photos.ts";
import { onlyRow, type Sql } from "./sql.ts";
import { putRecords } from "./tables.ts";

/** Both also delete the meetup's draft, in the same transaction. */
export interface MeetupWrites {
  save(meetup: ValidMeetup, savedAt: string): Promise<ReleasedFiles>;
  delete(id: string): Promise<ReleasedFiles>;
}

// At a new time a meetup is owed a new reminder, even if the old one has fired.
const FORGET_REMINDER_IF_MOVED = `
  UPDATE meetups SET reminderId = NULL, reminderAt = NULL,
    reminderState = iif(reminderState = 'scheduled', 'cancelled', 'none')
  WHERE id = ? AND startAt <> ?`;

/** `createdAt` orders the meetups at one time, so it moves on even if the clock has gone back. */
async function afterOthersAt(sql: Sql, startAt: WallTime, savedAt: string): Promise<string> {
  const query = "SELECT coalesce(max(createdAt), '') AS latest FROM meetups WHERE startAt = ?";
  const { latest } = await onlyRow<{ latest: string }>(sql, query, [startAt]);
  const next = Date.parse(latest) + 1;
  return next > Date.parse(savedAt) ? new Date(next).toISOString() : savedAt;
}

export function createMeetupWrites(db: Database): MeetupWrites {
  return {
    save: ({ friendIds, photos, ...meetup }, savedAt) =>
      writeReleasingFiles(db, meetup.id, async (sql) => {
        const meetupId = meetup.id;
        await sql.run(FORGET_REMINDER_IF_MOVED, [meetupId, meetup.startAt]);
        await sql.run("DELETE FROM meetupFriends WHERE meetupId = ?", [meetupId]);
        await sql.run("DELETE FROM photos WHERE meetupId = ?", [meetupId]);
        const createdAt = await afterOthersAt(sql, meetup.startAt, savedAt);
        await putRecords(sql, {
          meetups: [
            { ...meetup, dateKey: dateKeyOf(meetup.startAt), createdAt, updatedAt: savedAt },
          ],
          meetupFriends: friendIds.map((friendId) => ({ meetupId, friendId })),
          photos: photos.map((photo, order) => ({ ...photo, meetupId, order })),
        });
        await deleteDraft(sql, meetupId);
      }),
    delete: (id) =>
      writeReleasingFiles(db, id, async (sql) => {
        await sql.run("DELETE FROM meetups WHERE id = ?", [id]);
        await deleteDraft(sql, id);
      }),
  };
}

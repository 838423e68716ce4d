import type { ValidMeetup } from "@meetup/model";
import type { Database } from "./database.ts";
import { deleteDraft } from "./drafts.ts";
import { addLinks, addPhotos, putMeetups } from "./insert.ts";
import { writeReleasingFiles, type ReleasedFiles } from "./photos.ts";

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

export function createMeetupWrites(db: Database): MeetupWrites {
  return {
    save: ({ friendIds, photos, ...meetup }, savedAt) =>
      writeReleasingFiles(db, meetup.id, async (sql) => {
        const meetupId = meetup.id;
        await sql.run(FORGET_REMINDER_IF_MOVED, [meetupId, meetup.startAt]);
        await sql.run("DELETE FROM meetupFriends WHERE meetupId = ?", [meetupId]);
        await sql.run("DELETE FROM photos WHERE meetupId = ?", [meetupId]);
        await putMeetups(sql, [{ ...meetup, createdAt: savedAt, updatedAt: savedAt }]);
        await addLinks(
          sql,
          [...new Set(friendIds)].map((friendId) => ({ meetupId, friendId })),
        );
        await addPhotos(
          sql,
          photos.map((photo, order) => ({ ...photo, meetupId, order })),
        );
        await deleteDraft(sql, meetupId);
      }),
    delete: (id) =>
      writeReleasingFiles(db, id, async (sql) => {
        await sql.run("DELETE FROM meetups WHERE id = ?", [id]);
        await deleteDraft(sql, id);
      }),
  };
}

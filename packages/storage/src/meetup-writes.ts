import {
  changeStoredMeetup,
  dateKeyOf,
  type BulkChange,
  type Meetup,
  type MeetupDraft,
  type TimeZone,
  type ValidMeetup,
} from "@meetup/model";
import { changeMeetups, type BulkOutcome } from "./bulk-changes.ts";
import type { Database } from "./database.ts";
import { deleteDraft } from "./drafts.ts";
import { readEditedMeetup } from "./meetup-reads.ts";
import { writeReleasingFiles, type ReleasedFiles } from "./photos.ts";
import { rememberReminders } from "./reminders.ts";
import { deleteReversibly, type PutBack, type Reversible } from "./reversible.ts";
import { LISTED, onlyRow, type Sql } from "./sql.ts";
import { linkTable, meetupTable, photoTable, putRecords } from "./tables.ts";

/** A save and a delete also delete the meetup's draft, in the same transaction. */
export interface MeetupWrites {
  save(
    meetup: ValidMeetup,
    savedAt: string,
    base?: MeetupDraft | null,
    zone?: TimeZone,
  ): Promise<ReleasedFiles>;
  /** Counts as a save that changes nothing. */
  touch(id: string, savedAt: string, zone: TimeZone): Promise<void>;
  deleteAll(ids: readonly string[]): Promise<Reversible>;
  changeAll(
    ids: readonly string[],
    change: BulkChange,
    changedAt: string,
  ): Promise<Reversible & BulkOutcome>;
}

const DELETE = `DELETE FROM meetups WHERE id IN ${LISTED}`;

const DEVICE_COLUMNS = `SELECT id, restoredAt, savedInZone FROM meetups
  WHERE id IN ${LISTED} AND coalesce(restoredAt, savedInZone) NOT NULL`;
const PUT_DEVICE_COLUMNS = `
  UPDATE meetups SET restoredAt = value ->> 'restoredAt', savedInZone = value ->> 'savedInZone'
  FROM json_each(?) WHERE meetups.id = value ->> 'id'`;
const STAMP = "UPDATE meetups SET updatedAt = ?, savedInZone = ? WHERE id = ?";

// At a new time a meetup is owed a new reminder, even if the old one has fired.
const FORGET_REMINDERS_IF_MOVED = `
  UPDATE meetups SET reminderId = NULL, reminderAt = NULL,
    reminderState = iif(reminderState = 'scheduled', 'cancelled', 'none')
  FROM json_each(?) WHERE meetups.id = value ->> 0 AND startAt <> value ->> 1`;

type Timed = Pick<Meetup, "id" | "startAt">;

export function forgetRemindersIfMoved(sql: Sql, meetups: readonly Timed[]): Promise<void> {
  const rows = JSON.stringify(meetups.map(({ id, startAt }) => [id, startAt]));
  return sql.run(FORGET_REMINDERS_IF_MOVED, [rows]);
}

/** Clears the way for new versions of these meetups, with their links and photos. */
export async function makeWayFor(sql: Sql, meetups: readonly Timed[]): Promise<void> {
  const ids = [JSON.stringify(meetups.map(({ id }) => id))];
  await forgetRemindersIfMoved(sql, meetups);
  await sql.run(`DELETE FROM meetupFriends WHERE meetupId IN ${LISTED}`, ids);
  await sql.run(`DELETE FROM photos WHERE meetupId IN ${LISTED}`, ids);
}

const BEFORE_SAVING = `
  SELECT EXISTS (SELECT 1 FROM meetups WHERE id = ?) AS isStored,
    coalesce(max(createdAt), '') AS latest FROM meetups WHERE startAt = ?`;

type BeforeSaving = { isStored: number; latest: string };

/** `createdAt` orders the meetups at one time, so it moves on even if the clock has gone back. */
function createdAfter(latest: string, savedAt: string): string {
  const next = Date.parse(latest) + 1;
  return next > Date.parse(savedAt) ? new Date(next).toISOString() : savedAt;
}

async function deleteMeetups(sql: Sql, ids: readonly string[]): Promise<PutBack> {
  const listed = [JSON.stringify(ids)];
  const records = {
    meetups: await meetupTable.select(sql, `WHERE id IN ${LISTED}`, listed),
    meetupFriends: await linkTable.select(sql, `WHERE meetupId IN ${LISTED}`, listed),
    photos: await photoTable.select(sql, `WHERE meetupId IN ${LISTED}`, listed),
  };
  const deviceColumns = await sql.all(DEVICE_COLUMNS, listed);
  const putRemindersBack = await rememberReminders(sql, ids);
  await sql.run(DELETE, listed);
  return async (later) => {
    // A restore may have brought older versions back meanwhile.
    await later.run(DELETE, listed);
    await putRecords(later, records);
    await later.run(PUT_DEVICE_COLUMNS, [JSON.stringify(deviceColumns)]);
    await putRemindersBack(later);
  };
}

export function createMeetupWrites(db: Database): MeetupWrites {
  return {
    save: (form, savedAt, base, zone) =>
      writeReleasingFiles(db, form.id, async (sql) => {
        const meetupId = form.id;
        const next = base
          ? changeStoredMeetup(form, base, await readEditedMeetup(sql, meetupId))
          : form;
        if (!next) throw new Error("The meetup has changed in a way that the edit doesn't fit");
        const { friendIds, photos, ...meetup } = next;
        const before = await onlyRow<BeforeSaving>(sql, BEFORE_SAVING, [meetupId, meetup.startAt]);
        if (before.isStored) await makeWayFor(sql, [meetup]);
        const createdAt = createdAfter(before.latest, savedAt);
        await putRecords(sql, {
          meetups: [
            { ...meetup, dateKey: dateKeyOf(meetup.startAt), createdAt, updatedAt: savedAt },
          ],
          meetupFriends: friendIds.map((friendId) => ({ meetupId, friendId })),
          photos: photos.map((photo, order) => ({ ...photo, meetupId, order })),
        });
        await sql.run(STAMP, [savedAt, zone ?? null, meetupId]);
        await deleteDraft(sql, meetupId);
      }),
    touch: (id, savedAt, zone) => db.write((sql) => sql.run(STAMP, [savedAt, zone, id])),
    deleteAll: (ids) => deleteReversibly(db, ids, (sql) => deleteMeetups(sql, ids)),
    changeAll: (ids, change, changedAt) => changeMeetups(db, ids, change, changedAt),
  };
}

import type { ReminderRecord, WallTime } from "@meetup/model";
import type { Database } from "./database.ts";
import type { PutBack } from "./reversible.ts";
import type { Sql } from "./sql.ts";

export interface ReminderStore {
  /** Meetups after `since` without a memo, those marked as scheduled, and those in `meetupIds`. */
  list(since: WallTime, meetupIds: readonly string[]): Promise<ReminderRecord[]>;
  /** Skips a meetup whose time has changed since it was listed. */
  save(records: readonly ReminderRecord[]): Promise<void>;
}

const CANDIDATES = `
  SELECT id, startAt, place, memo <> '' AS hasMemo, reminderId, reminderState, reminderAt
  FROM meetups WHERE id IN (
    SELECT id FROM meetups WHERE startAt > ? AND memo = ''
    UNION ALL SELECT id FROM meetups WHERE reminderState = 'scheduled'
    UNION ALL SELECT value FROM json_each(?))`;

const UPDATE = `
  UPDATE meetups SET reminderId = value ->> 'reminderId', reminderAt = value ->> 'reminderAt',
    reminderState = value ->> 'reminderState'
  FROM json_each(?) WHERE meetups.id = value ->> 'id' AND startAt = value ->> 'startAt'`;

type Row = Omit<ReminderRecord, "hasMemo"> & { hasMemo: number };

/** For Undo. A meetup that came back without this would be owed a reminder that has already fired. */
export async function rememberReminders(sql: Sql, meetupIds: readonly string[]): Promise<PutBack> {
  const rows = await sql.all(
    `SELECT id, startAt, reminderId, reminderState, reminderAt FROM meetups
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(meetupIds)],
  );
  return (later) => later.run(UPDATE, [JSON.stringify(rows)]);
}

export function createReminderStore(db: Database): ReminderStore {
  return {
    list: async (since, meetupIds) => {
      const rows = await db.read((sql) =>
        sql.all<Row>(CANDIDATES, [since, JSON.stringify(meetupIds)]),
      );
      return rows.map((row) => ({ ...row, hasMemo: row.hasMemo === 1 }));
    },
    save: (records) => db.write((sql) => sql.run(UPDATE, [JSON.stringify(records)])),
  };
}

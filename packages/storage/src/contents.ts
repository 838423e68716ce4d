import type { DiaryContents, DiaryHere, RestorePlan } from "@meetup/model";
import type { Database } from "./database.ts";
import { makeWayFor } from "./meetup-writes.ts";
import { putMilestone, readMilestone } from "./milestones.ts";
import type { ReleasedFiles } from "./photos.ts";
import { changeProfile, readProfile } from "./profile.ts";
import { readPurposes } from "./purposes.ts";
import { onlyRow, type Sql } from "./sql.ts";
import {
  friendMergeTable,
  friendTable,
  linkTable,
  meetupTable,
  originTable,
  photoTable,
  putRecords,
} from "./tables.ts";

interface Backup {
  contents: DiaryContents;
  exportedAt: string;
}

interface Restored {
  /** The photos of the versions that were replaced. The new ones, or a draft, may still use some. */
  released: ReleasedFiles;
}

/** The whole diary at once, which only a backup or a restore needs. */
export interface ContentsStore {
  /** As of one moment, oldest first. The signal stops it between tables, to free the database. */
  read(signal?: AbortSignal): Promise<DiaryContents>;
  readHere(wasRepaired: boolean): Promise<DiaryHere>;
  /** The meetups logged, edited or restored after one timestamp and up to another, and the earliest change. */
  changedSince(
    since: string,
    until?: string,
  ): Promise<{ meetups: number; earliest: string | null }>;
  /** Plans and writes in one transaction, so that no other write can come between the two. */
  restore<Plan extends RestorePlan>(
    backup: Backup,
    planFor: (diary: DiaryHere) => Plan,
    restoredAt: string,
    wasRepaired: boolean,
  ): Promise<Plan & Restored>;
}

const END_OF_TIME = "9999";
const CHANGED_SINCE = `
  SELECT count(*) AS meetups, min(at) AS earliest FROM (
    SELECT updatedAt AS at FROM meetups WHERE updatedAt > ?1 AND updatedAt <= ?2
    UNION ALL
    SELECT restoredAt FROM meetups
    WHERE restoredAt > ?1 AND restoredAt <= ?2 AND NOT (updatedAt > ?1 AND updatedAt <= ?2))`;
const MARK_RESTORED =
  "UPDATE meetups SET restoredAt = ? WHERE id IN (SELECT value FROM json_each(?))";
const FORGET_MERGES_OF_RETURNED =
  "DELETE FROM friendMerges WHERE friendId IN (SELECT id FROM friends)";

function untilAborted(sql: Sql, signal?: AbortSignal): Sql {
  return {
    ...sql,
    all: (statement, params) => {
      signal?.throwIfAborted();
      return sql.all(statement, params);
    },
  };
}

async function readContents(sql: Sql): Promise<DiaryContents> {
  return {
    profile: await readProfile(sql),
    friends: await friendTable.select(sql, "ORDER BY createdAt, id"),
    friendMerges: await friendMergeTable.select(sql, "ORDER BY friendId"),
    purposes: await readPurposes(sql),
    meetups: await meetupTable.select(sql, "ORDER BY startAt, createdAt, id"),
    meetupFriends: await linkTable.select(sql, "ORDER BY startAt, meetupId, friendId"),
    photos: await photoTable.select(
      sql,
      `JOIN meetups m ON m.id = meetupId ORDER BY m.startAt, m.id, "order", photos.id`,
    ),
    origins: await originTable.select(sql, "ORDER BY digest"),
  };
}

async function readHere(sql: Sql, wasRepaired: boolean): Promise<DiaryHere> {
  const contents = await readContents(sql);
  const created = (await readMilestone(sql, "created")) ?? "";
  return {
    ...contents,
    characterSetAt: await readMilestone(sql, "characterSet"),
    remindersSetAt: await readMilestone(sql, "remindersSet"),
    wasRepaired,
    // A profile that outlived the damage is older than the database that the repair made.
    hasStandInProfile: wasRepaired && contents.profile.createdAt >= created,
  };
}

async function restore(
  sql: Sql,
  diary: DiaryHere,
  backup: Backup,
  { records, replaced, preferences }: RestorePlan,
  now: string,
): Promise<Restored> {
  await makeWayFor(sql, replaced);
  await putRecords(sql, records);
  await sql.run(FORGET_MERGES_OF_RETURNED);

  // An empty diary becomes the backup's: as old as it, and backed up by it.
  const wasEmpty = diary.meetups.length === 0;
  const { createdAt } = (wasEmpty || diary.hasStandInProfile ? backup.contents : diary).profile;
  await changeProfile(sql, { ...preferences, createdAt }, now);
  if (wasEmpty) await putMilestone(sql, "lastBackup", backup.exportedAt);

  // The last backup may lack whatever comes from another one, however old that is.
  const lastBackup = await readMilestone(sql, "lastBackup");
  if (lastBackup !== null && lastBackup !== backup.exportedAt) {
    await sql.run(MARK_RESTORED, [now, JSON.stringify(records.meetups.map(({ id }) => id))]);
  }

  const replacedIds = new Set(replaced.map(({ id }) => id));
  const photos = diary.photos.filter(({ meetupId }) => replacedIds.has(meetupId));
  return { released: photos.map(({ fileUri }) => fileUri) };
}

export function createContentsStore(db: Database): ContentsStore {
  return {
    read: (signal) => db.read((sql) => readContents(untilAborted(sql, signal))),
    readHere: (wasRepaired) => db.read((sql) => readHere(sql, wasRepaired)),
    changedSince: (since, until = END_OF_TIME) =>
      db.read((sql) => onlyRow(sql, CHANGED_SINCE, [since, until])),
    restore: (backup, planFor, now, wasRepaired) =>
      db.write(async (sql) => {
        const diary = await readHere(sql, wasRepaired);
        const plan = planFor(diary);
        return { ...plan, ...(await restore(sql, diary, backup, plan, now)) };
      }),
  };
}

import type {
  DiaryRecords,
  Friend,
  FriendMerge,
  ImportWrite,
  KnownMeetup,
  Origin,
  Purpose,
  TakenLook,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { applyImportChanges } from "./import-changes.ts";
import { ownedFiles, type ReleasedFiles } from "./photos.ts";
import { readPurposes } from "./purposes.ts";
import type { PutBack, Reversible } from "./reversible.ts";
import { markScrubDue } from "./scrub.ts";
import type { Sql } from "./sql.ts";
import { friendMergeTable, friendTable, meetupTable, originTable, putRecords } from "./tables.ts";

interface ImportFacts {
  friends: Friend[];
  takenLooks: TakenLook[];
  purposes: Purpose[];
  friendMerges: FriendMerge[];
  meetups: KnownMeetup[];
  origins: Origin[];
}

type NewRecords = Omit<DiaryRecords, "origins">;

export interface ImportStore {
  /** What an import is compared with. It has every meetup, as one may have been moved to any day. */
  facts(): Promise<ImportFacts>;
  /** One transaction. It rolls back if `onProgress` throws. */
  add(records: NewRecords, onProgress: (fraction: number) => void): Promise<Reversible>;
  /** As `add`, with the changes to what the diary has. It becomes the last import. */
  write(write: ImportWrite, onProgress: (fraction: number) => void): Promise<Reversible>;
}

const ROWS_PER_STEP = 2000;

const IS_LISTED = "id IN (SELECT value FROM json_each(?))";
const TAKEN_LOOKS = `
  SELECT colorIndex, faceIndex,
    (SELECT count(*) FROM meetupFriends WHERE friendId = friends.id) AS meetupCount
  FROM friends UNION ALL SELECT colorIndex, faceIndex, 0 FROM profile`;
const MEETUPS = `
  SELECT ${meetupTable.columns},
    (SELECT group_concat(friendId) FROM meetupFriends WHERE meetupId = meetups.id) AS friendIds,
    (SELECT count(*) FROM photos WHERE meetupId = meetups.id) AS photoCount
  FROM meetups ORDER BY startAt, createdAt, id`;

type MeetupRow = Omit<KnownMeetup, "friendIds"> & { friendIds: string | null };

async function addInSteps(
  sql: Sql,
  { meetups, meetupFriends, photos, ...first }: NewRecords,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const steps: Partial<DiaryRecords>[] = [first];
  for (let at = 0; at < meetups.length; at += ROWS_PER_STEP) {
    steps.push({ meetups: meetups.slice(at, at + ROWS_PER_STEP) });
  }
  for (let at = 0; at < meetupFriends.length; at += ROWS_PER_STEP) {
    steps.push({ meetupFriends: meetupFriends.slice(at, at + ROWS_PER_STEP) });
  }
  steps.push({ photos });
  for (const [index, records] of steps.entries()) {
    await putRecords(sql, records);
    onProgress((index + 1) / steps.length);
  }
}

/** Each is a JSON list of ids. A friend or purpose that another meetup has taken up stays. */
async function takeBack(
  sql: Sql,
  { meetups, friends, purposes }: Record<"meetups" | "friends" | "purposes", string>,
  putBack?: PutBack,
): Promise<ReleasedFiles> {
  const before = await ownedFiles(sql);
  await putBack?.(sql);
  await sql.run(`DELETE FROM drafts WHERE ${IS_LISTED}`, [meetups]);
  await sql.run(`DELETE FROM meetups WHERE ${IS_LISTED}`, [meetups]);
  const isUnmet = "NOT EXISTS (SELECT 1 FROM meetupFriends WHERE friendId = friends.id)";
  await sql.run(`DELETE FROM friends WHERE ${IS_LISTED} AND ${isUnmet}`, [friends]);
  await sql.run(`DELETE FROM drafts WHERE ${IS_LISTED} AND id NOT IN (SELECT id FROM friends)`, [
    friends,
  ]);
  const isUnused = "NOT EXISTS (SELECT 1 FROM meetups WHERE purposeId = purposes.id)";
  await sql.run(`DELETE FROM purposes WHERE ${IS_LISTED} AND ${isUnused}`, [purposes]);
  await markScrubDue(sql);
  const after = new Set(await ownedFiles(sql));
  return before.filter((fileUri) => !after.has(fileUri));
}

export function createImportStore(db: Database): ImportStore {
  async function add(
    records: NewRecords,
    onProgress: (fraction: number) => void,
    change?: (sql: Sql) => Promise<PutBack>,
  ): Promise<Reversible> {
    const putBack = await db.write(async (sql) => {
      await addInSteps(sql, records, onProgress);
      return change?.(sql);
    });
    const idsOf = (items: readonly { id: string }[]): string =>
      JSON.stringify(items.map(({ id }) => id));
    const added = {
      meetups: idsOf(records.meetups),
      friends: idsOf(records.friends),
      purposes: idsOf(records.purposes),
    };
    return { released: [], reverse: () => db.write((sql) => takeBack(sql, added, putBack)) };
  }

  return {
    facts: () =>
      db.read(async (sql) => {
        const rows = await sql.all<MeetupRow>(MEETUPS);
        return {
          friends: await friendTable.select(sql, "ORDER BY createdAt, id"),
          friendMerges: await friendMergeTable.select(sql),
          takenLooks: await sql.all<TakenLook>(TAKEN_LOOKS),
          purposes: await readPurposes(sql),
          meetups: rows.map((row) => ({ ...row, friendIds: row.friendIds?.split(",") ?? [] })),
          origins: await originTable.select(sql),
        };
      }),
    add,
    write: (write, onProgress) => {
      const { origins: _, ...records } = write.records;
      const [added, changed] = [records.meetups.length, write.changedMeetups.length];
      const addedShare = changed > 0 ? added / (added + changed) : 1;
      return add(
        records,
        (done) => onProgress(done * addedShare),
        (sql) =>
          applyImportChanges(sql, write, (done) =>
            onProgress(addedShare + done * (1 - addedShare)),
          ),
      );
    },
  };
}

import type { DiaryRecords, Friend, Purpose, TakenLook, WallSpan, WallTime } from "@meetup/model";
import type { Database } from "./database.ts";
import { ownedFiles, type ReleasedFiles } from "./photos.ts";
import { readPurposes } from "./purposes.ts";
import type { Reversible } from "./reversible.ts";
import { markScrubDue } from "./scrub.ts";
import type { Sql } from "./sql.ts";
import { friendTable, putRecords } from "./tables.ts";

interface ImportFacts {
  friends: Friend[];
  takenLooks: TakenLook[];
  purposes: Purpose[];
  meetups: { startAt: WallTime; friendIds: string[] }[];
}

export interface ImportStore {
  /** What an import is compared with: the meetups within `span`, and all friends and purposes. */
  facts(span: WallSpan): Promise<ImportFacts>;
  /** One transaction. It rolls back if `onProgress` throws. */
  add(
    records: Omit<DiaryRecords, "origins">,
    onProgress: (fraction: number) => void,
  ): Promise<Reversible>;
}

const ROWS_PER_STEP = 2000;

const IS_LISTED = "id IN (SELECT value FROM json_each(?))";
const TAKEN_LOOKS = `
  SELECT colorIndex, faceIndex,
    (SELECT count(*) FROM meetupFriends WHERE friendId = friends.id) AS meetupCount
  FROM friends UNION ALL SELECT colorIndex, faceIndex, 0 FROM profile`;
const MEETUPS = `
  SELECT startAt, (SELECT group_concat(friendId) FROM meetupFriends WHERE meetupId = id) AS friendIds
  FROM meetups WHERE startAt BETWEEN ? AND ?`;

async function addInSteps(
  sql: Sql,
  { meetups, meetupFriends, photos, ...first }: Omit<DiaryRecords, "origins">,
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
): Promise<ReleasedFiles> {
  const before = await ownedFiles(sql);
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
  return {
    facts: ({ from, to }) =>
      db.read(async (sql) => {
        const rows = await sql.all<{ startAt: WallTime; friendIds: string | null }>(MEETUPS, [
          from,
          to,
        ]);
        return {
          friends: await friendTable.select(sql, "ORDER BY createdAt, id"),
          takenLooks: await sql.all<TakenLook>(TAKEN_LOOKS),
          purposes: await readPurposes(sql),
          meetups: rows.map((row) => ({ ...row, friendIds: row.friendIds?.split(",") ?? [] })),
        };
      }),
    add: async (records, onProgress) => {
      await db.write((sql) => addInSteps(sql, records, onProgress));
      const idsOf = (items: readonly { id: string }[]): string =>
        JSON.stringify(items.map(({ id }) => id));
      const added = {
        meetups: idsOf(records.meetups),
        friends: idsOf(records.friends),
        purposes: idsOf(records.purposes),
      };
      return { released: [], reverse: () => db.write((sql) => takeBack(sql, added)) };
    },
  };
}

import { planMerge, type DiaryContents, type Merge } from "@meetup/model";
import type { Database } from "./database.ts";
import { FRIEND_COLUMNS } from "./friends.ts";
import { addRecords } from "./insert.ts";
import { MEETUP_COLUMNS } from "./meetup-columns.ts";
import { putProfile, readProfile } from "./profile.ts";
import { readPurposes } from "./purposes.ts";
import type { Sql } from "./sql.ts";

/** The whole diary at once, which only a backup or a restore needs. */
export interface ContentsStore {
  /** As of one moment, oldest first. */
  read(): Promise<DiaryContents>;
  /** Compares and adds in one transaction, so that no write can come between the two. */
  merge(incoming: DiaryContents): Promise<Merge>;
}

const PHOTOS = `
  SELECT p.id, meetupId, fileUri, width, height, "order"
  FROM photos p JOIN meetups m ON m.id = meetupId ORDER BY m.startAt, m.id, "order", p.id`;

async function readContents(sql: Sql): Promise<DiaryContents> {
  return {
    profile: await readProfile(sql),
    friends: await sql.all(`SELECT ${FRIEND_COLUMNS} FROM friends ORDER BY createdAt, id`),
    purposes: await readPurposes(sql),
    meetups: await sql.all(`SELECT ${MEETUP_COLUMNS} FROM meetups m ORDER BY m.startAt, m.id`),
    meetupFriends: await sql.all(
      "SELECT meetupId, friendId FROM meetupFriends ORDER BY startAt, meetupId, friendId",
    ),
    photos: await sql.all(PHOTOS),
  };
}

export function createContentsStore(db: Database): ContentsStore {
  return {
    read: () => db.read(readContents),
    merge: (incoming) =>
      db.write(async (sql) => {
        const merge = planMerge(await readContents(sql), incoming);
        await addRecords(sql, merge.additions);
        await putProfile(sql, merge.profile);
        return merge;
      }),
  };
}

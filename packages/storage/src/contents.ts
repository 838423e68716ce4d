import { planMerge, type DiaryContents, type Merge } from "@meetup/model";
import type { Database } from "./database.ts";
import { putProfile, readProfile } from "./profile.ts";
import { readPurposes } from "./purposes.ts";
import type { Sql } from "./sql.ts";
import {
  friendMergeTable,
  friendTable,
  linkTable,
  meetupTable,
  photoTable,
  putRecords,
} from "./tables.ts";

/** The whole diary at once, which only a backup or a restore needs. */
export interface ContentsStore {
  /** As of one moment, oldest first. */
  read(): Promise<DiaryContents>;
  /** Compares and adds in one transaction, so that no write can come between the two. */
  merge(incoming: DiaryContents): Promise<Merge>;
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
  };
}

export function createContentsStore(db: Database): ContentsStore {
  return {
    read: () => db.read(readContents),
    merge: (incoming) =>
      db.write(async (sql) => {
        const merge = planMerge(await readContents(sql), incoming);
        await putRecords(sql, merge.additions);
        await putProfile(sql, merge.profile);
        return merge;
      }),
  };
}

import { spanOfMonths, type Album, type AlbumPhoto, type WallTime } from "@meetup/model";
import type { Database } from "./database.ts";
import { FRIENDS_JSON, parseFriends, PURPOSE_LABEL } from "./meetup-columns.ts";
import { onlyRow, type SqlValue } from "./sql.ts";

export interface AlbumReads {
  count(album: Album, now: WallTime): Promise<number>;
  /** By position, so that a grid or a viewer can start anywhere. */
  photos(album: Album, offset: number, limit: number, now: WallTime): Promise<AlbumPhoto[]>;
}

interface Source {
  /** It is named `own`, and is a walk along an index by time. */
  table: string;
  meetupId: string;
  condition: string;
  params: SqlValue[];
}

const OF_FRIEND = { table: "meetupFriends own", meetupId: "own.meetupId" };
const OF_ALL = { table: "meetups own", meetupId: "own.id" };
const IS_THEIRS = "own.friendId = ?";
const IS_IN_SPAN = "own.startAt BETWEEN ? AND ?";

/** The pieces of a query over the meetups that an album draws on. */
export function meetupsOf(album: Album, now: WallTime): Source {
  if (album.year === undefined)
    return { ...OF_FRIEND, condition: IS_THEIRS, params: [album.friendId] };
  const { year, friendId } = album;
  const { from, to } = spanOfMonths(`${year}-01`, `${year}-12`);
  const span = [from, to < now ? to : now];
  return friendId === undefined
    ? { ...OF_ALL, condition: IS_IN_SPAN, params: span }
    : { ...OF_FRIEND, condition: `${IS_THEIRS} AND ${IS_IN_SPAN}`, params: [friendId, ...span] };
}

/** Adds their photos, as `p`. */
export function photosOf(album: Album, now: WallTime): Source & { tables: string } {
  const source = meetupsOf(album, now);
  const tables = `${source.table} CROSS JOIN photos p ON p.meetupId = ${source.meetupId}`;
  return { ...source, tables };
}

const newestFirst = (time: string): string =>
  `ORDER BY ${time} DESC, m.createdAt DESC, m.id DESC, p."order"`;

type PhotoRow = Omit<AlbumPhoto, "friends"> & { friends: string };

export function createAlbumReads(db: Database): AlbumReads {
  return {
    count: async (album, now) => {
      const { tables, condition, params } = photosOf(album, now);
      const query = `SELECT count(*) AS count FROM ${tables} WHERE ${condition}`;
      return (await db.read((sql) => onlyRow<{ count: number }>(sql, query, params))).count;
    },
    photos: async (album, offset, limit, now) => {
      const { tables, condition, params } = photosOf(album, now);
      // The photos are chosen first, so that no caption is built for one that is skipped.
      const query = `
        SELECT p.id, p.fileUri, p.width, p.height, p."order", p.meetupId,
          m.startAt, m.place, m.purposeId, ${PURPOSE_LABEL}, ${FRIENDS_JSON}
        FROM photos p CROSS JOIN meetups m ON m.id = p.meetupId WHERE p.rowid IN (
          SELECT p.rowid FROM ${tables} CROSS JOIN meetups m ON m.id = p.meetupId
          WHERE ${condition} ${newestFirst("own.startAt")} LIMIT ? OFFSET ?
        ) ${newestFirst("m.startAt")}`;
      const rows = await db.read((sql) => sql.all<PhotoRow>(query, [...params, limit, offset]));
      return rows.map((row) => ({ ...row, friends: parseFriends(row.friends) }));
    },
  };
}

import { spanOfMonths, type Album, type AlbumPhoto } from "@meetup/model";
import type { Database } from "./database.ts";
import { FRIENDS_JSON, parseFriends, PURPOSE_LABEL } from "./meetup-columns.ts";
import { onlyRow, type SqlValue } from "./sql.ts";

export interface AlbumReads {
  count(album: Album): Promise<number>;
  /** By position, so that a grid or a viewer can start anywhere. */
  photos(album: Album, offset: number, limit: number): Promise<AlbumPhoto[]>;
}

interface Source {
  /** Tables in which `own` is a walk along an index by time, and `p` its photos. */
  tables: string;
  condition: string;
  params: SqlValue[];
}

function sourceOf(album: Album): Source {
  if ("friendId" in album) {
    return {
      tables: "meetupFriends own CROSS JOIN photos p ON p.meetupId = own.meetupId",
      condition: "own.friendId = ?",
      params: [album.friendId],
    };
  }
  const { from, to } = spanOfMonths(`${album.year}-01`, `${album.year}-12`);
  return {
    tables: "meetups own CROSS JOIN photos p ON p.meetupId = own.id",
    condition: "own.startAt BETWEEN ? AND ?",
    params: [from, to],
  };
}

const newestFirst = (time: string): string =>
  `ORDER BY ${time} DESC, m.createdAt DESC, m.id DESC, p."order"`;

type PhotoRow = Omit<AlbumPhoto, "friends"> & { friends: string };

export function createAlbumReads(db: Database): AlbumReads {
  return {
    count: async (album) => {
      const { tables, condition, params } = sourceOf(album);
      const query = `SELECT count(*) AS count FROM ${tables} WHERE ${condition}`;
      return (await db.read((sql) => onlyRow<{ count: number }>(sql, query, params))).count;
    },
    photos: async (album, offset, limit) => {
      const { tables, condition, params } = sourceOf(album);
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

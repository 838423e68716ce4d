import { keepsakeOf, type Keepsake, type WallTime, type YearScope } from "@meetup/model";
import { meetupsOf, photosOf } from "./albums.ts";
import type { Database } from "./database.ts";
import { FACE_JSON } from "./meetup-columns.ts";
import { onlyRow } from "./sql.ts";

export interface KeepsakeReads {
  get(scope: YearScope, now: WallTime): Promise<Keepsake>;
  /** Those in which this friend, or anyone, was met, the earliest first. */
  years(friendId: string | undefined, now: WallTime): Promise<number[]>;
}

// It hops along the index from one year to the next, over all their meetups.
const yearsQuery = (past: string): string => `
  WITH RECURSIVE known(year) AS (
    SELECT '0' UNION ALL
    SELECT (SELECT substr(min(startAt), 1, 4) FROM ${past} AND startAt > year || '-13')
    FROM known WHERE year IS NOT NULL
  ) SELECT CAST(year AS INTEGER) AS year FROM known WHERE known.year > '0'`;

const YEARS = yearsQuery("meetups WHERE startAt <= ?");
const FRIENDS_YEARS = yearsQuery("meetupFriends WHERE startAt <= ? AND friendId = ?");

type Row = Record<"meetups" | "friends" | "photos", string>;

export function createKeepsakeReads(db: Database): KeepsakeReads {
  return {
    get: async (scope, now) => {
      const { table, meetupId, condition, params } = meetupsOf(scope, now);
      const onlyThem = scope.friendId === undefined ? "" : "AND link.friendId = own.friendId";
      // Each list is one text, as a row for each item costs far more.
      const query = `SELECT
        (SELECT json_group_array(json_object('startAt', m.startAt, 'place', m.place,
            'foldedPlace', m.foldedPlace, 'purposeId', m.purposeId,
            'purposeLabel', (SELECT label FROM purposes WHERE id = m.purposeId)))
          FROM ${table} CROSS JOIN meetups m ON m.id = ${meetupId} WHERE ${condition}) AS meetups,
        (SELECT json_group_array(json_set(${FACE_JSON}, '$.count', met.count)) FROM (
            SELECT link.friendId, count(*) AS count
            FROM ${table} CROSS JOIN meetupFriends link ON link.meetupId = ${meetupId}
            WHERE ${condition} ${onlyThem} GROUP BY link.friendId
          ) met CROSS JOIN friends f ON f.id = met.friendId) AS friends,
        (SELECT json_group_array(
            json_object('fileUri', p.fileUri, 'startAt', own.startAt, 'order', p."order"))
          FROM ${photosOf(scope, now).tables} WHERE ${condition}) AS photos`;
      const row = await db.read((sql) =>
        onlyRow<Row>(sql, query, [...params, ...params, ...params]),
      );
      return keepsakeOf({
        year: scope.year,
        meetups: JSON.parse(row.meetups),
        friends: JSON.parse(row.friends),
        photos: JSON.parse(row.photos),
      });
    },
    years: async (friendId, now) => {
      const [query, params] =
        friendId === undefined ? [YEARS, [now]] : [FRIENDS_YEARS, [now, friendId]];
      const rows = await db.read((sql) => sql.all<{ year: number }>(query, params));
      return rows.map(({ year }) => year);
    },
  };
}

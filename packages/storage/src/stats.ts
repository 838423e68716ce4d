import {
  periodMonths,
  periodSpan,
  rankTallies,
  type FriendOverview,
  type MonthCount,
  type PurposeCount,
  type Stats,
  type StatsPeriod,
  type WallTime,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { onlyRow } from "./sql.ts";

// Every count is a range of one index: no meetup's row is read, and nothing is sorted.

const EARLIEST = "SELECT min(startAt) AS earliest FROM meetups WHERE startAt <= ?";

// As text, all of a month lies between its key and its "32nd".
const MONTHS = `
  SELECT value AS month, (
    SELECT count(*) FROM meetups WHERE startAt BETWEEN value AND min(value || '-32', ?2)
  ) AS count FROM json_each(?1)`;

const PURPOSES = `
  SELECT id, label, (
    SELECT count(*) FROM meetups WHERE purposeId = purposes.id AND startAt BETWEEN ?1 AND ?2
  ) AS count FROM purposes ORDER BY sortOrder, id`;

const LINKS = "FROM meetupFriends WHERE friendId = friends.id";
const FRIENDS = `
  SELECT id, name, colorIndex, faceIndex, archivedAt,
    (SELECT count(*) ${LINKS} AND startAt BETWEEN ?1 AND ?2) AS meetupCount,
    (SELECT max(startAt) ${LINKS} AND startAt <= ?2) AS lastMetAt
  FROM friends`;

/** Four queries in one turn, so that no write can come between them. */
export function readStats(db: Database, period: StatsPeriod, now: WallTime): Promise<Stats> {
  const { from, to } = periodSpan(period, now);
  return db.read(async (sql) => {
    const { earliest } = await onlyRow<{ earliest: WallTime | null }>(sql, EARLIEST, [to]);
    const months = JSON.stringify(periodMonths(period, now, earliest));
    const tallies = {
      months: await sql.all<MonthCount>(MONTHS, [months, to]),
      purposes: await sql.all<PurposeCount>(PURPOSES, [from, to]),
      friends: await sql.all<FriendOverview>(FRIENDS, [from, to]),
    };
    return rankTallies(tallies, period, now);
  });
}

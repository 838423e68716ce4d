import {
  monthGrid,
  monthKeyOf,
  monthsBetween,
  periodAt,
  periodSpan,
  rankTallies,
  type FriendTally,
  type MonthKey,
  type PurposeCount,
  type Stats,
  type StatsPeriod,
  type WallTime,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { onlyRow } from "./sql.ts";

// Every count is a range of one index: no meetup's row is read, and nothing is sorted.

const EARLIEST = "SELECT min(startAt) AS earliest FROM meetups WHERE startAt <= ?";

// As text, all of a month or a day lies between its key and that key with a "~".
const COUNTS = `
  SELECT (
    SELECT count(*) FROM meetups WHERE startAt BETWEEN value AND min(value || '~', ?2)
  ) AS count FROM json_each(?1) ORDER BY key`;

const PURPOSES = `
  SELECT id, label, (
    SELECT count(*) FROM meetups WHERE purposeId = purposes.id AND startAt BETWEEN ?1 AND ?2
  ) AS count FROM purposes ORDER BY sortOrder, id`;

const LINKS = "FROM meetupFriends WHERE friendId = friends.id";
const FRIENDS = `
  SELECT id, name, colorIndex, faceIndex, archivedAt,
    (SELECT count(*) ${LINKS} AND startAt BETWEEN ?1 AND ?2) AS meetupCount,
    (SELECT max(startAt) ${LINKS} AND startAt <= ?2) AS lastMetAt,
    EXISTS (SELECT 1 ${LINKS} AND startAt <= ?3) AS wasEverMet
  FROM friends`;

/** Four queries in one turn, so that no write can come between them. */
export function readStats(
  db: Database,
  kind: StatsPeriod,
  now: WallTime,
  month: MonthKey = monthKeyOf(now),
): Promise<Stats> {
  return db.read(async (sql) => {
    const { earliest } = await onlyRow<{ earliest: WallTime | null }>(sql, EARLIEST, [now]);
    const period = periodAt(kind, month, now);
    if (kind === "allTime") period.first = monthKeyOf(earliest ?? now);
    const span = periodSpan(period, now);
    const { from, to } = span;
    const months = monthsBetween(period.first, period.last);
    const grid = months.length === 1 ? monthGrid(period.first, 0) : [];
    const keys = [...months, ...grid.map(({ day }) => day).filter((day) => day <= to)];
    const rows = await sql.all<{ count: number }>(COUNTS, [JSON.stringify(keys), to]);
    const counts = rows.map(({ count }) => count);
    return rankTallies({
      period,
      span,
      earliest,
      months: months.map((key, index) => ({ month: key, count: counts[index] ?? 0 })),
      days: counts.slice(months.length),
      purposes: await sql.all<PurposeCount>(PURPOSES, [from, to]),
      friends: await sql.all<FriendTally>(FRIENDS, [from, to, now]),
    });
  });
}

import {
  reviewYear,
  spanOfMonths,
  type FriendFace,
  type WallTime,
  type YearReview,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { onlyRow } from "./sql.ts";

// Only times are read, from the indexes, and as one text: a row for each meetup costs far more.

const TIMES = "SELECT json_group_array(startAt ORDER BY startAt)";
const IN_YEAR = "startAt BETWEEN ?1 AND ?2";

const MEETUPS = `
  SELECT (${TIMES} FROM meetups WHERE ${IN_YEAR}) AS times,
    EXISTS (SELECT 1 FROM meetups WHERE startAt < ?1) AS hasEarlier`;

const LINKS = "FROM meetupFriends WHERE friendId = friends.id";
const FRIENDS = `
  SELECT id, name, colorIndex, faceIndex, (${TIMES} ${LINKS} AND ${IN_YEAR}) AS times,
    EXISTS (SELECT 1 ${LINKS} AND startAt < ?1) AS hasEarlier
  FROM friends WHERE EXISTS (SELECT 1 ${LINKS} AND ${IN_YEAR})`;

type Row = { times: string; hasEarlier: number };

export function readYear(db: Database, year: number, now: WallTime): Promise<YearReview> {
  const { from, to } = spanOfMonths(`${year}-01`, `${year}-12`);
  return db.read(async (sql) => {
    const all = await onlyRow<Row>(sql, MEETUPS, [from, to]);
    const rows = await sql.all<FriendFace & Row>(FRIENDS, [from, to]);
    const friends = rows.map(({ times, hasEarlier, ...friend }) => ({
      friend,
      times: JSON.parse(times),
      wasMetBefore: hasEarlier === 1,
    }));
    const hasEarlierMeetups = all.hasEarlier === 1;
    return reviewYear({ year, times: JSON.parse(all.times), friends, hasEarlierMeetups }, now);
  });
}

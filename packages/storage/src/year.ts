import {
  reviewYear,
  spanOfMonths,
  type FriendFace,
  type WallTime,
  type YearReview,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { FACE_JSON } from "./meetup-columns.ts";
import { onlyRow } from "./sql.ts";

// Only times are read, from the indexes, and as one text: a row for each costs far more. So does
// an ORDER BY for each friend.

const TIMES = "SELECT json_group_array(startAt)";
const IN_YEAR = "startAt BETWEEN ?1 AND ?2";
const LINKS = "FROM meetupFriends WHERE friendId = f.id";

const YEAR = `
  SELECT (${TIMES} FROM meetups WHERE ${IN_YEAR}) AS times,
    EXISTS (SELECT 1 FROM meetups WHERE startAt < ?1) AS hasEarlier,
    (SELECT json_group_array(json_array(
        ${FACE_JSON}, json((${TIMES} ${LINKS} AND ${IN_YEAR})),
        EXISTS (SELECT 1 ${LINKS} AND startAt < ?1)))
      FROM friends f WHERE EXISTS (SELECT 1 ${LINKS} AND ${IN_YEAR})) AS friends`;

type Row = { times: string; hasEarlier: number; friends: string };
type Member = [friend: FriendFace, times: WallTime[], hasEarlier: number];

export async function readYear(db: Database, year: number, now: WallTime): Promise<YearReview> {
  const { from, to } = spanOfMonths(`${year}-01`, `${year}-12`);
  const row = await db.read((sql) => onlyRow<Row>(sql, YEAR, [from, to]));
  const allTimes: WallTime[] = JSON.parse(row.times);
  const members: Member[] = JSON.parse(row.friends);
  const friends = members.map(([friend, times, hasEarlier]) => ({
    friend,
    times: times.sort(),
    wasMetBefore: hasEarlier === 1,
  }));
  const hasEarlierMeetups = row.hasEarlier === 1;
  return reviewYear({ year, times: allTimes.sort(), friends, hasEarlierMeetups }, now);
}

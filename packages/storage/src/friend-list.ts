import {
  addDays,
  byName,
  dateKeyOf,
  overdueFriends,
  RHYTHM_DAYS,
  type FriendHistory,
  type ListedFriend,
  type OverdueFriend,
  type WallTime,
} from "@meetup/model";
import type { Sql } from "./sql.ts";

// Each figure is one range of a friend's index. Only their next plan's row is read.

const LINKS = "FROM meetupFriends WHERE friendId = friends.id";
export const RECENT_COLUMNS = `id, name, colorIndex, faceIndex, archivedAt,
  (SELECT max(startAt) ${LINKS} AND startAt <= ?1) AS lastMetAt`;
const MEETUP_COUNT = `(SELECT count(*) ${LINKS} AND startAt <= ?1) AS meetupCount`;

const LIST = `
  SELECT ${RECENT_COLUMNS}, note, birthday, ${MEETUP_COUNT},
    (SELECT min(startAt) ${LINKS} AND startAt > ?1) AS nextPlanAt,
    (SELECT m.place FROM meetupFriends own CROSS JOIN meetups m ON m.id = own.meetupId
      WHERE own.friendId = friends.id AND own.startAt > ?1
      ORDER BY own.startAt, m.createdAt, m.id LIMIT 1) AS nextPlanPlace
  FROM friends ORDER BY foldedName`;

const HISTORIES = `
  SELECT id, name, colorIndex, faceIndex, archivedAt, restedOn, ${MEETUP_COUNT},
    EXISTS (SELECT 1 ${LINKS} AND startAt > ?1) AS hasPlan,
    (SELECT count(*) ${LINKS} AND startAt BETWEEN ?2 AND ?1) AS yearCount,
    (SELECT group_concat(day) FROM (
      SELECT DISTINCT substr(startAt, 1, 10) AS day ${LINKS} AND startAt <= ?1
      ORDER BY startAt DESC LIMIT ${RHYTHM_DAYS}
    )) AS daysMet
  FROM friends`;

interface HistoryRow extends Omit<FriendHistory, "hasPlan" | "daysMet"> {
  hasPlan: 0 | 1;
  daysMet: string | null;
}

export async function readFriendList(sql: Sql, now: WallTime): Promise<ListedFriend[]> {
  return (await sql.all<ListedFriend>(LIST, [now])).sort(byName);
}

export async function readOverdue(sql: Sql, now: WallTime): Promise<OverdueFriend[]> {
  const today = dateKeyOf(now);
  const rows = await sql.all<HistoryRow>(HISTORIES, [now, addDays(today, -364)]);
  const histories = rows.map((row) => ({
    ...row,
    hasPlan: row.hasPlan === 1,
    daysMet: row.daysMet?.split(",") ?? [],
  }));
  return overdueFriends(histories, today);
}

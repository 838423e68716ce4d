import {
  addMonths,
  byName,
  COMPANION_MEETUPS,
  dateKeyOf,
  monthKeyOf,
  RHYTHM_DAYS,
  rhythmOf,
  type Companion,
  type Friend,
  type FriendStory,
  type WallTime,
} from "@meetup/model";
import { PURPOSE_LABEL } from "./meetup-columns.ts";
import type { Sql } from "./sql.ts";
import { friendTable } from "./tables.ts";

const MONTHS_SHOWN = 12;
const MOST_COMPANIONS = 3;

// Each part walks the friend's own index. ?1 is the friend, and ?2 is now.
const PAST = "FROM meetupFriends WHERE friendId = ?1 AND startAt <= ?2";
const THEIRS = `FROM meetupFriends own CROSS JOIN meetups m ON m.id = own.meetupId
  WHERE own.friendId = ?1`;

const STORY = `
  SELECT ${friendTable.columns},
    (SELECT count(*) ${PAST}) AS meetupCount,
    (SELECT min(startAt) ${PAST}) AS firstMetAt,
    (SELECT json_group_array(day) FROM (
      SELECT DISTINCT substr(startAt, 1, 10) AS day ${PAST}
      ORDER BY startAt DESC LIMIT ${RHYTHM_DAYS})) AS daysMet,
    (SELECT json_group_array(json_object('month', value, 'count', (
      SELECT count(*) FROM meetupFriends
      WHERE friendId = ?1 AND startAt BETWEEN value AND min(value || '-32', ?2))))
      FROM json_each(?3)) AS months,
    (SELECT json_object(
      'id', id, 'startAt', startAt, 'place', place,
      'purposeId', purposeId, 'purposeLabel', purposeLabel) FROM (
      SELECT m.id, m.startAt, m.place, m.purposeId, ${PURPOSE_LABEL} ${THEIRS} AND own.startAt > ?2
      ORDER BY own.startAt, m.createdAt, m.id LIMIT 1)) AS nextPlan,
    (SELECT json_object('id', m.id, 'startAt', m.startAt, 'place', m.place, 'memo', m.memo)
      ${THEIRS} AND own.startAt <= ?2 AND m.memo <> ''
      ORDER BY own.startAt DESC, m.createdAt DESC, m.id DESC LIMIT 1) AS lastMemo
  FROM friends WHERE id = ?1`;

const COMPANIONS = `
  SELECT id, name, colorIndex, faceIndex, sharedCount FROM (
    SELECT link.friendId, count(*) AS sharedCount
    FROM (SELECT meetupId ${PAST} ORDER BY startAt DESC LIMIT ${COMPANION_MEETUPS}) latest
    CROSS JOIN meetupFriends link ON link.meetupId = latest.meetupId WHERE link.friendId <> ?1
    GROUP BY link.friendId HAVING sharedCount > 1
  ) CROSS JOIN friends ON id = friendId`;

interface StoryRow extends Friend, Pick<FriendStory, "meetupCount" | "firstMetAt"> {
  daysMet: string;
  months: string;
  nextPlan: string | null;
  lastMemo: string | null;
}

export async function readStory(sql: Sql, id: string, now: WallTime): Promise<FriendStory | null> {
  const shown = Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    addMonths(monthKeyOf(now), index + 1 - MONTHS_SHOWN),
  );
  const [row] = await sql.all<StoryRow>(STORY, [id, now, JSON.stringify(shown)]);
  if (!row) return null;
  const { meetupCount, firstMetAt, daysMet, months, nextPlan, lastMemo, ...friend } = row;
  return {
    friend,
    meetupCount,
    firstMetAt,
    rhythm: rhythmOf(JSON.parse(daysMet), dateKeyOf(now)),
    months: JSON.parse(months),
    nextPlan: JSON.parse(nextPlan ?? "null"),
    lastMemo: JSON.parse(lastMemo ?? "null"),
  };
}

export async function readCompanions(sql: Sql, id: string, now: WallTime): Promise<Companion[]> {
  const companions = await sql.all<Companion>(COMPANIONS, [id, now]);
  return companions
    .sort((a, b) => b.sharedCount - a.sharedCount || byName(a, b))
    .slice(0, MOST_COMPANIONS);
}

// What the editor offers. None of it walks the whole diary.

import { LATEST_MEETUPS, searchPhrase, type LatestMeetup, type WallTime } from "@meetup/model";
import type { Sql } from "./sql.ts";

const LATEST = `
  SELECT m.startAt, m.purposeId, m.place, m.foldedPlace,
    (SELECT json_group_array(friendId) FROM meetupFriends WHERE meetupId = m.id) AS friendIds
  FROM meetups m WHERE m.startAt <= ?
  ORDER BY m.startAt DESC, m.createdAt DESC, m.id DESC LIMIT ${LATEST_MEETUPS}`;

// It hops along the index from one place to the next, over all their repeats.
const PLACES = `
  WITH RECURSIVE known(folded) AS (
    SELECT '' UNION ALL
    SELECT (SELECT min(foldedPlace) FROM meetups WHERE foldedPlace > folded)
    FROM known WHERE folded IS NOT NULL
  ), best AS (
    SELECT folded, instr(folded, ?1) > 1 AS isInside,
      (SELECT max(startAt) FROM meetups WHERE foldedPlace = folded) AS usedAt
    FROM known WHERE folded > '' AND instr(folded, ?1) ORDER BY isInside, usedAt DESC LIMIT 6
  )
  SELECT (SELECT place FROM meetups WHERE foldedPlace = folded ORDER BY startAt DESC) AS place
  FROM best ORDER BY isInside, usedAt DESC`;

/** Of each chosen friend's, so that a circle that last met years ago is found as quickly. */
const CIRCLE_MEETUPS = 60;

// A meetup counts for far more the more of the chosen were at it.
const CIRCLE = `
  SELECT link.friendId FROM (
    SELECT m.id, count(*) AS chosenCount FROM json_each(?1) chosen CROSS JOIN meetups m ON m.id IN (
      SELECT meetupId FROM meetupFriends WHERE friendId = chosen.value AND startAt <= ?2
      ORDER BY startAt DESC LIMIT ${CIRCLE_MEETUPS}
    ) GROUP BY m.id
  ) shared CROSS JOIN meetupFriends link ON link.meetupId = shared.id
  WHERE link.friendId NOT IN (SELECT value FROM json_each(?1))
  GROUP BY link.friendId HAVING count(*) > 1
  ORDER BY sum(chosenCount * chosenCount) DESC, max(link.startAt) DESC, link.friendId`;

type LatestRow = Omit<LatestMeetup, "friendIds"> & { friendIds: string };

export async function readLatest(sql: Sql, now: WallTime): Promise<LatestMeetup[]> {
  const rows = await sql.all<LatestRow>(LATEST, [now]);
  return rows.map((row) => ({ ...row, friendIds: JSON.parse(row.friendIds) }));
}

export async function readPlaces(sql: Sql, typed: string): Promise<string[]> {
  const rows = await sql.all<{ place: string }>(PLACES, [searchPhrase(typed)]);
  return rows.map((row) => row.place);
}

export async function readCircle(
  sql: Sql,
  ids: readonly string[],
  now: WallTime,
): Promise<string[]> {
  const rows = await sql.all<{ friendId: string }>(CIRCLE, [JSON.stringify(ids), now]);
  return rows.map((row) => row.friendId);
}

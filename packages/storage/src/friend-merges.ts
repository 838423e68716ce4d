import { detailsFrom, hasDetail, type Friend, type Merge, type WallTime } from "@meetup/model";
import { movedTo, takeOrigins } from "./origins.ts";
import type { PutBack } from "./reversible.ts";
import { onlyRow, type Sql } from "./sql.ts";
import { friendMergeTable, friendTable, linkTable, originTable } from "./tables.ts";

/** Plans count too. */
export interface MergePreview {
  /** What the two have between them. */
  meetupCount: number;
  plannedCount: number;
  /** Those that both are in. */
  sharedCount: number;
}

const PREVIEW = `
  SELECT count(DISTINCT meetupId) AS meetupCount, count(*) - count(DISTINCT meetupId) AS sharedCount,
    count(DISTINCT CASE WHEN startAt > ? THEN meetupId END) AS plannedCount
  FROM meetupFriends WHERE friendId IN (?, ?)`;

// A link that the kept friend has already is left behind, and goes with its friend.
const MOVE_LINKS =
  "UPDATE OR IGNORE meetupFriends SET friendId = ?2 WHERE friendId = ?1 RETURNING meetupId";
const MOVE_LINKS_BACK = `
  UPDATE OR IGNORE meetupFriends SET friendId = ?1
  WHERE friendId = ?2 AND meetupId IN (SELECT value FROM json_each(?3))`;

export function previewMerge(
  sql: Sql,
  friendId: string,
  intoId: string,
  now: WallTime,
): Promise<MergePreview> {
  return onlyRow(sql, PREVIEW, [now, friendId, intoId]);
}

/** A detail that has been edited since the merge stays as it is. */
async function unmergeDetails(sql: Sql, before: Friend, merged: Friend): Promise<void> {
  const [now] = await friendTable.select(sql, "WHERE id = ?", [merged.id]);
  if (!now) return;
  const sourceOf = (field: keyof Friend): Friend => (now[field] === merged[field] ? before : now);
  const { updatedAt } = sourceOf("updatedAt");
  const { archivedAt } = sourceOf("archivedAt");
  await friendTable.put(sql, [{ ...now, ...detailsFrom(sourceOf), archivedAt, updatedAt }]);
}

/** Meetups' drafts need no change: they are read through `friendMerges`. */
export async function mergeFriend(
  sql: Sql,
  { friendId, intoId, note }: Merge,
  mergedAt: string,
): Promise<PutBack> {
  const [friend] = await friendTable.select(sql, "WHERE id = ?", [friendId]);
  const [kept] = await friendTable.select(sql, "WHERE id = ?", [intoId]);
  if (!friend || !kept) throw new Error("One of the friends to merge is gone");

  const moved = await sql.all<{ meetupId: string }>(MOVE_LINKS, [friendId, intoId]);
  const shared = await linkTable.select(sql, "WHERE friendId = ?", [friendId]);
  const earlier = await friendMergeTable.select(sql, "WHERE intoId = ?", [friendId]);
  await sql.run("DELETE FROM friends WHERE id = ?", [friendId]);
  const details = detailsFrom((detail) => (hasDetail(kept, detail) ? kept : friend));
  // Only two archived friends make an archived one.
  const archivedAt = friend.archivedAt && kept.archivedAt;
  const merged = { ...kept, ...details, note, archivedAt, updatedAt: mergedAt };
  await friendTable.put(sql, [merged]);
  await friendMergeTable.put(
    sql,
    [...earlier, { friendId }].map((merge) => ({ ...merge, intoId })),
  );
  const origins = await takeOrigins(sql, friendId);
  await originTable.put(sql, movedTo(intoId, origins));

  return async (later) => {
    await friendTable.put(later, [friend]);
    await originTable.put(later, origins);
    const movedIds = JSON.stringify(moved.map(({ meetupId }) => meetupId));
    await later.run(MOVE_LINKS_BACK, [friendId, intoId, movedIds]);
    // Whoever took the merged friend off a meetup meant both of them.
    const links = await linkTable.select(later, "WHERE friendId = ?", [intoId]);
    const stillLinked = new Set(links.map(({ meetupId }) => meetupId));
    await linkTable.put(
      later,
      shared.filter(({ meetupId }) => stillLinked.has(meetupId)),
    );
    await friendMergeTable.put(later, earlier);
    await later.run("DELETE FROM friendMerges WHERE friendId = ?", [friendId]);
    await unmergeDetails(later, kept, merged);
  };
}

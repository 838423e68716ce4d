import { groupBy, searchable, type BulkChange, type MeetupFriend } from "@meetup/model";
import type { Database } from "./database.ts";
import type { PutBack, Reversible } from "./reversible.ts";
import { LISTED, type Sql } from "./sql.ts";
import { linkTable } from "./tables.ts";

export interface BulkOutcome {
  changedCount: number;
  /** Meetups that stayed as they were, because they would have been left with nobody. */
  sparedCount: number;
}

interface Applied {
  changedIds: string[];
  sparedCount?: number;
  putBack: PutBack;
}

const meetupIdsOf = (links: readonly MeetupFriend[]): string[] => [
  ...new Set(links.map(({ meetupId }) => meetupId)),
];

const keyOf = ({ meetupId, friendId }: MeetupFriend): string => `${meetupId} ${friendId}`;

const everyLink = (ids: readonly string[], friendIds: readonly string[]): MeetupFriend[] =>
  ids.flatMap((meetupId) => friendIds.map((friendId) => ({ meetupId, friendId })));

const readLinks = (sql: Sql, ids: readonly string[]): Promise<MeetupFriend[]> =>
  linkTable.select(sql, `WHERE meetupId IN ${LISTED}`, [JSON.stringify(ids)]);

/** Putting them back skips a meetup that has been given other values since. */
async function setColumns(
  sql: Sql,
  ids: readonly string[],
  to: Partial<Record<"purposeId" | "place" | "foldedPlace" | "updatedAt", string>>,
): Promise<Applied> {
  const columns = Object.keys(to).join();
  const values = Object.values(to);
  const given = values.map(() => "?").join();
  const differing = `WHERE id IN ${LISTED} AND (${columns}) <> (${given})`;
  const params = [JSON.stringify(ids), ...values];
  const before = await sql.all<{ id: string }>(
    `SELECT id, ${columns} FROM meetups ${differing}`,
    params,
  );
  await sql.run(`UPDATE meetups SET (${columns}) = (${given}) ${differing}`, [
    ...values,
    ...params,
  ]);

  const earlier = Object.keys(to).map((column) => `value ->> '${column}'`);
  // The plus signs keep SQLite off these columns' indexes, where it would read the list for each row.
  const present = Object.keys(to).map((column) => `+${column}`);
  const putBack = `
    UPDATE meetups SET (${columns}) = (${earlier.join()}) FROM json_each(?)
    WHERE meetups.id = value ->> 'id' AND (${present.join()}) = (${given})`;
  return {
    changedIds: before.map(({ id }) => id),
    putBack: (later) => later.run(putBack, [JSON.stringify(before), ...values]),
  };
}

/** A meetup that would be left with nobody keeps its links, unless it is among `mayEmpty`. */
async function unlink(
  sql: Sql,
  links: readonly MeetupFriend[],
  mayEmpty: readonly string[] = [],
): Promise<Applied> {
  const unwanted = new Set(links.map(keyOf));
  const stored = await readLinks(sql, meetupIdsOf(links));
  const sides = groupBy(stored, (link) => (unwanted.has(keyOf(link)) ? "going" : "staying"));
  const going = sides.get("going") ?? [];
  const allowed = new Set([...mayEmpty, ...meetupIdsOf(sides.get("staying") ?? [])]);
  const removed = going.filter(({ meetupId }) => allowed.has(meetupId));
  await sql.run(
    `DELETE FROM meetupFriends WHERE (meetupId, friendId) IN (
       SELECT link.meetupId, link.friendId FROM json_each(?) CROSS JOIN meetupFriends link
       ON link.meetupId = value ->> 'meetupId' AND link.friendId = value ->> 'friendId')`,
    [JSON.stringify(removed)],
  );
  const changedIds = meetupIdsOf(removed);
  return {
    changedIds,
    sparedCount: meetupIdsOf(going).length - changedIds.length,
    putBack: (later) => linkTable.put(later, removed),
  };
}

async function addFriends(
  sql: Sql,
  ids: readonly string[],
  friendIds: readonly string[],
): Promise<Applied> {
  const listed = JSON.stringify(ids);
  const withNobody = await sql.all<{ id: string }>(
    `SELECT id FROM meetups WHERE id IN ${LISTED}
     AND NOT EXISTS (SELECT 1 FROM meetupFriends WHERE meetupId = meetups.id)`,
    [listed],
  );
  const added = await sql.all<MeetupFriend>(
    `INSERT OR IGNORE INTO meetupFriends (meetupId, friendId, startAt)
     SELECT m.id, f.id, m.startAt FROM meetups m, friends f
     WHERE m.id IN ${LISTED} AND f.id IN ${LISTED} RETURNING meetupId, friendId`,
    [listed, JSON.stringify(friendIds)],
  );
  const mayEmpty = withNobody.map(({ id }) => id);
  return {
    changedIds: meetupIdsOf(added),
    putBack: async (later) => void (await unlink(later, added, mayEmpty)),
  };
}

function apply(sql: Sql, ids: readonly string[], change: BulkChange): Promise<Applied> {
  if (change.kind === "purpose") return setColumns(sql, ids, { purposeId: change.purposeId });
  if (change.kind === "place") {
    return setColumns(sql, ids, { place: change.place, foldedPlace: searchable(change.place) });
  }
  return change.kind === "addFriends"
    ? addFriends(sql, ids, change.friendIds)
    : unlink(sql, everyLink(ids, change.friendIds));
}

/** Only a meetup that comes out different counts as edited. */
export function changeMeetups(
  db: Database,
  ids: readonly string[],
  change: BulkChange,
  changedAt: string,
): Promise<Reversible & BulkOutcome> {
  return db.write(async (sql) => {
    const { changedIds, sparedCount = 0, putBack } = await apply(sql, ids, change);
    const stamped = await setColumns(sql, changedIds, { updatedAt: changedAt });
    const reverse: Reversible["reverse"] = () =>
      db.write(async (later) => {
        await putBack(later);
        await stamped.putBack(later);
        return [];
      });
    return { changedCount: changedIds.length, sparedCount, released: [], reverse };
  });
}

import {
  foldText,
  type DiaryRecords,
  type Friend,
  type Meetup,
  type MeetupFriend,
  type Photo,
  type Purpose,
} from "@meetup/model";
import type { Sql, SqlValue } from "./sql.ts";

// Each statement takes its rows as one JSON parameter, so one record and thousands go the same way.
const ROWS_PER_STATEMENT = 500;

async function insertRows<Item>(
  sql: Sql,
  statement: string,
  items: readonly Item[],
  toRow: (item: Item) => SqlValue[],
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    const rows = items.slice(start, start + ROWS_PER_STATEMENT).map(toRow);
    await sql.run(statement, [JSON.stringify(rows)]);
  }
}

/** `WHERE true` tells SQLite's parser that a following `ON CONFLICT` is no join condition. */
function rowsOf(columns: number): string {
  const values = Array.from({ length: columns }, (_, column) => `value ->> ${column}`);
  return `SELECT ${values.join(", ")} FROM json_each(?) WHERE true`;
}

export function putFriends(sql: Sql, friends: readonly Friend[]): Promise<void> {
  return insertRows(
    sql,
    `INSERT INTO friends (id, name, colorIndex, faceIndex, createdAt, updatedAt, foldedName)
     ${rowsOf(7)}
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, foldedName = excluded.foldedName,
       colorIndex = excluded.colorIndex, faceIndex = excluded.faceIndex,
       updatedAt = excluded.updatedAt`,
    friends,
    (f) => [f.id, f.name, f.colorIndex, f.faceIndex, f.createdAt, f.updatedAt, foldText(f.name)],
  );
}

export function putPurposes(sql: Sql, purposes: readonly Purpose[]): Promise<void> {
  return insertRows(
    sql,
    `INSERT INTO purposes (id, label, builtIn, sortOrder, foldedLabel) ${rowsOf(5)}
     ON CONFLICT (id) DO UPDATE SET label = excluded.label, foldedLabel = excluded.foldedLabel`,
    purposes,
    (p) => [p.id, p.label, Number(p.builtIn), p.sortOrder, foldText(p.label)],
  );
}

export function putMeetups(sql: Sql, meetups: readonly Omit<Meetup, "dateKey">[]): Promise<void> {
  return insertRows(
    sql,
    `INSERT INTO meetups
       (id, startAt, place, purposeId, memo, createdAt, updatedAt, foldedPlace, foldedMemo)
     ${rowsOf(9)}
     ON CONFLICT (id) DO UPDATE SET startAt = excluded.startAt, purposeId = excluded.purposeId,
       place = excluded.place, foldedPlace = excluded.foldedPlace,
       memo = excluded.memo, foldedMemo = excluded.foldedMemo, updatedAt = excluded.updatedAt`,
    meetups,
    (m) => [
      m.id,
      m.startAt,
      m.place,
      m.purposeId,
      m.memo,
      m.createdAt,
      m.updatedAt,
      foldText(m.place),
      foldText(m.memo),
    ],
  );
}

export function addLinks(sql: Sql, links: readonly MeetupFriend[]): Promise<void> {
  return insertRows(
    sql,
    `INSERT INTO meetupFriends (meetupId, friendId, startAt)
     SELECT value ->> 0, value ->> 1, (SELECT startAt FROM meetups WHERE id = value ->> 0)
     FROM json_each(?)`,
    links,
    (link) => [link.meetupId, link.friendId],
  );
}

export function addPhotos(sql: Sql, photos: readonly Photo[]): Promise<void> {
  return insertRows(
    sql,
    `INSERT INTO photos (id, meetupId, fileUri, width, height, "order") ${rowsOf(6)}`,
    photos,
    (p) => [p.id, p.meetupId, p.fileUri, p.width, p.height, p.order],
  );
}

/** For records that the diary does not have yet. */
export async function addRecords(sql: Sql, records: DiaryRecords): Promise<void> {
  await putFriends(sql, records.friends);
  await putPurposes(sql, records.purposes);
  await putMeetups(sql, records.meetups);
  await addLinks(sql, records.meetupFriends);
  await addPhotos(sql, records.photos);
}

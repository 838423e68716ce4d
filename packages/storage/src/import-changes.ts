// What an import does to records that the diary already has, and to what it remembers.

import type { ImportWrite, Revision } from "@meetup/model";
import { forgetRemindersIfMoved } from "./meetup-writes.ts";
import type { PutBack } from "./reversible.ts";
import { LISTED, type Sql } from "./sql.ts";
import type { Table } from "./table.ts";
import { friendTable, meetupTable, originTable } from "./tables.ts";

const MEETUPS_PER_STEP = 500;
const ROWS = "SELECT value ->> 0, value ->> 1 FROM json_each(?)";

const listOf = <Item>(items: readonly Item[], valueOf: (item: Item) => unknown): string[] => [
  JSON.stringify(items.map(valueOf)),
];

/** A field that has been edited meanwhile stays as it is. */
async function revised<Item extends { id: string }>(
  sql: Sql,
  table: Table<Item>,
  revisions: readonly Revision<Item>[],
): Promise<Item[]> {
  const byId = new Map(revisions.map((revision) => [revision.after.id, revision]));
  const items = await table.select(
    sql,
    `WHERE id IN ${LISTED}`,
    listOf(revisions, ({ after }) => after.id),
  );
  for (const item of items) {
    const { before = item, after = item } = byId.get(item.id) ?? {};
    for (const field in item) if (item[field] === before[field]) item[field] = after[field];
  }
  return items;
}

async function revise(
  sql: Sql,
  { changedMeetups, changedFriends }: Omit<ImportWrite, "records">,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await friendTable.put(sql, await revised(sql, friendTable, changedFriends));
  for (let at = 0; at < changedMeetups.length; at += MEETUPS_PER_STEP) {
    const step = changedMeetups.slice(at, at + MEETUPS_PER_STEP);
    const meetups = await revised(sql, meetupTable, step);
    await forgetRemindersIfMoved(sql, meetups);
    await meetupTable.put(sql, meetups);
    onProgress?.((at + step.length) / changedMeetups.length);
  }
}

const reversed = <Item>(revisions: readonly Revision<Item>[]): Revision<Item>[] =>
  revisions.map(({ before, after }) => ({ before: after, after: before }));

type Outcome = { meetupId: string; outcome: string };

async function replaceLastImport(sql: Sql, outcomes: readonly Outcome[]): Promise<Outcome[]> {
  const earlier = await sql.all<Outcome>("DELETE FROM lastImport RETURNING *");
  await sql.run(
    `INSERT INTO lastImport ${ROWS}`,
    listOf(outcomes, (row) => [row.meetupId, row.outcome]),
  );
  return earlier;
}

/** Runs after the import's new records are added, as a meetup may gain a new purpose. */
export async function applyImportChanges(
  sql: Sql,
  write: ImportWrite,
  onProgress: (fraction: number) => void,
): Promise<PutBack> {
  const { records, changedMeetups, changedFriends } = write;
  const digests = listOf(records.origins, ({ digest }) => digest);
  const overwritten = await originTable.select(sql, `WHERE digest IN ${LISTED}`, digests);
  await originTable.put(sql, records.origins);
  await revise(sql, write, onProgress);
  const outcomes = [
    ...records.meetups.map(({ id }) => ({ meetupId: id, outcome: "added" })),
    ...changedMeetups.map(({ after }) => ({ meetupId: after.id, outcome: "changed" })),
  ];
  const earlier = outcomes.length > 0 && (await replaceLastImport(sql, outcomes));

  return async (later) => {
    await revise(later, {
      changedMeetups: reversed(changedMeetups),
      changedFriends: reversed(changedFriends),
    });
    const links = listOf(records.meetupFriends, (link) => [link.meetupId, link.friendId]);
    await later.run(`DELETE FROM meetupFriends WHERE (meetupId, friendId) IN (${ROWS})`, links);
    await later.run(
      `DELETE FROM photos WHERE id IN ${LISTED}`,
      listOf(records.photos, ({ id }) => id),
    );
    await later.run(`DELETE FROM origins WHERE digest IN ${LISTED}`, digests);
    await originTable.put(later, overwritten);
    if (earlier) await replaceLastImport(later, earlier);
  };
}

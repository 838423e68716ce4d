import type { Database } from "./database.ts";
import { LISTED, type Sql } from "./sql.ts";

export interface PhotoStore {
  /** Every file that a meetup or a draft refers to. */
  listFiles(): Promise<string[]>;
}

/** Files that a write left without an owner. They may go once it has committed. */
export type ReleasedFiles = string[];

export async function ownedFiles(sql: Sql, meetupIds?: readonly string[]): Promise<string[]> {
  const owner = (column: string): string => (meetupIds ? `WHERE ${column} IN ${LISTED}` : "");
  const listed = JSON.stringify(meetupIds);
  const rows = await sql.all<{ fileUri: string }>(
    `SELECT fileUri FROM photos ${owner("meetupId")}
     UNION SELECT value ->> 'fileUri' FROM drafts, json_each(form, '$.photos') ${owner("drafts.id")}`,
    meetupIds ? [listed, listed] : [],
  );
  return rows.map((row) => row.fileUri);
}

/** One transaction on a meetup or its draft, which reports the files that neither needs any more. */
export function writeReleasingFiles(
  db: Database,
  meetupId: string,
  work: (sql: Sql) => Promise<void>,
): Promise<ReleasedFiles> {
  return db.write(async (sql) => {
    const before = await ownedFiles(sql, [meetupId]);
    await work(sql);
    const after = before.length > 0 ? await ownedFiles(sql, [meetupId]) : [];
    return before.filter((fileUri) => !after.includes(fileUri));
  });
}

export function createPhotoStore(db: Database): PhotoStore {
  return { listFiles: () => db.read((sql) => ownedFiles(sql)) };
}

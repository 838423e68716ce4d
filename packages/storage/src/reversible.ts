import type { Database } from "./database.ts";
import { ownedFiles, type ReleasedFiles } from "./photos.ts";
import { markScrubDue } from "./scrub.ts";
import { LISTED, type Sql } from "./sql.ts";

/** A committed write that can be taken back. What that takes is held in memory only. */
export interface Reversible {
  released: ReleasedFiles;
  /** One transaction, which makes allowance for edits since. */
  reverse(): Promise<ReleasedFiles>;
}

export type PutBack = (sql: Sql) => Promise<void>;

/** Deletes the drafts of the records with these ids, then runs `work` to delete the records. */
export function deleteReversibly(
  db: Database,
  idOrIds: string | readonly string[],
  work: (sql: Sql) => Promise<PutBack>,
): Promise<Reversible> {
  const ids = [idOrIds].flat();
  return db.write(async (sql) => {
    const released = await ownedFiles(sql, ids);
    const drafts = await sql.all<{ id: string; kind: string; form: string }>(
      `DELETE FROM drafts WHERE id IN ${LISTED} RETURNING id, kind, form`,
      [JSON.stringify(ids)],
    );
    const putBack = await work(sql);
    const unmark = await markScrubDue(sql);

    async function reverse(later: Sql): Promise<ReleasedFiles> {
      await putBack(later);
      for (const { id, kind, form } of drafts) {
        const insert = "INSERT OR IGNORE INTO drafts (id, kind, form) VALUES (?, ?, ?)";
        await later.run(insert, [id, kind, form]);
      }
      await unmark(later);
      return [];
    }
    return { released, reverse: () => db.write(reverse) };
  });
}

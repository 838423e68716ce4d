import type { Database } from "./database.ts";
import { ownedFiles, type ReleasedFiles } from "./photos.ts";
import { markScrubDue } from "./scrub.ts";
import type { Sql } from "./sql.ts";

/** A committed write that can be taken back. What that takes is held in memory only. */
export interface Reversible {
  released: ReleasedFiles;
  /** One transaction, which makes allowance for edits since. */
  reverse(): Promise<ReleasedFiles>;
}

export type PutBack = (sql: Sql) => Promise<void>;

/** Deletes the draft of the record with this id, then runs `work` to delete the record. */
export function deleteReversibly(
  db: Database,
  id: string,
  work: (sql: Sql) => Promise<PutBack>,
): Promise<Reversible> {
  return db.write(async (sql) => {
    const released = await ownedFiles(sql, id);
    const [draft] = await sql.all<{ kind: string; form: string }>(
      "DELETE FROM drafts WHERE id = ? RETURNING kind, form",
      [id],
    );
    const putBack = await work(sql);
    const unmark = await markScrubDue(sql);

    async function reverse(later: Sql): Promise<ReleasedFiles> {
      await putBack(later);
      if (draft) {
        const insert = "INSERT OR IGNORE INTO drafts (id, kind, form) VALUES (?, ?, ?)";
        await later.run(insert, [id, draft.kind, draft.form]);
      }
      await unmark(later);
      return [];
    }
    return { released, reverse: () => db.write(reverse) };
  });
}

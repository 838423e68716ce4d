import type { Database } from "./database.ts";
import type { Sql } from "./sql.ts";

// A mark among the milestones, so that the rewrite stays owed after a kill.
const IS_DUE = "SELECT 1 FROM milestones WHERE name = 'scrubDue'";
const UNMARK = "DELETE FROM milestones WHERE name = 'scrubDue'";
const EMPTY_LOG = "PRAGMA wal_checkpoint(TRUNCATE)";

const isDue = async (sql: Sql): Promise<boolean> => (await sql.all(IS_DUE)).length > 0;

/** For a transaction that deletes text. Returns what puts the mark back as it was. */
export async function markScrubDue(sql: Sql): Promise<(sql: Sql) => Promise<void>> {
  if (await isDue(sql)) return async () => undefined;
  await sql.run("INSERT INTO milestones (name, at) VALUES ('scrubDue', '')");
  return (later) => later.run(UNMARK);
}

/** Quick. The write-ahead log holds whole earlier versions of the pages that a deletion changed. */
export function emptyLogIfDue(db: Database): Promise<void> {
  return db.read(async (sql) => {
    if (await isDue(sql)) await sql.exec(EMPTY_LOG);
  });
}

/**
 * Leaves no deleted text readable in the files. `secure_delete` alone misses the log, and the copies
 * that stay behind in a page when its rows move to another.
 */
export function scrubIfDue(db: Database): Promise<void> {
  return db.read(async (sql) => {
    if (!(await isDue(sql))) return;
    // The log is emptied first too, as that works even on a full disk.
    await sql.exec(EMPTY_LOG);
    await sql.exec("VACUUM");
    await sql.exec(EMPTY_LOG);
    await sql.run(UNMARK);
  });
}

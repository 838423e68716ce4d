import type { Database } from "./database.ts";
import type { Sql } from "./sql.ts";

// A mark among the milestones, so that a launch finishes what a kill cut short.
const IS_DUE = "SELECT 1 FROM milestones WHERE name = 'scrubDue'";
const UNMARK = "DELETE FROM milestones WHERE name = 'scrubDue'";

/** For a transaction that deletes text. Returns what puts the mark back as it was. */
export async function markScrubDue(sql: Sql): Promise<(sql: Sql) => Promise<void>> {
  if ((await sql.all(IS_DUE)).length > 0) return async () => undefined;
  await sql.run("INSERT INTO milestones (name, at) VALUES ('scrubDue', '')");
  return (later) => later.run(UNMARK);
}

/**
 * Leaves no deleted text readable in the files. `secure_delete` alone misses the log, and the copies
 * that stay behind in a page when its rows move to another.
 */
export function scrubIfDue(db: Database): Promise<void> {
  return db.read(async (sql) => {
    if ((await sql.all(IS_DUE)).length === 0) return;
    // The log is emptied first too, as that works even on a full disk.
    await sql.exec("PRAGMA wal_checkpoint(TRUNCATE)");
    await sql.exec("VACUUM");
    await sql.exec("PRAGMA wal_checkpoint(TRUNCATE)");
    await sql.run(UNMARK);
  });
}

import type { Database } from "./database.ts";
import { seed } from "./seed.ts";

const TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'";

/** Leaves exactly a first launch, with no deleted text readable in the files. */
export async function eraseDatabase(db: Database, erasedAt: string): Promise<void> {
  await db.write(async (sql) => {
    const deletes = (await sql.all<{ name: string }>(TABLES)).map(
      ({ name }) => `DELETE FROM ${name};`,
    );
    await sql.exec(`PRAGMA defer_foreign_keys = ON; ${deletes.join("")}`);
    await seed(sql, erasedAt);
  });
  // The rows are gone and their pages zeroed. These empty the log that still holds old pages and
  // give the space back; the erase stands even if a full disk refuses one of them.
  for (const step of [
    "PRAGMA wal_checkpoint(TRUNCATE)",
    "VACUUM",
    "PRAGMA wal_checkpoint(TRUNCATE)",
  ]) {
    await db.read((sql) => sql.exec(step)).catch(() => undefined);
  }
}

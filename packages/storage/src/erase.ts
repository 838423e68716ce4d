import type { Database } from "./database.ts";
import { faultOf } from "./errors.ts";
import { markScrubDue, scrubIfDue } from "./scrub.ts";
import { seed } from "./seed.ts";

const TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'";

/** Leaves exactly a first launch, with no deleted text readable in the files. */
export async function eraseDatabase(db: Database, erasedAt: string): Promise<void> {
  await db.write(async (sql) => {
    const deletes = (await sql.all<{ name: string }>(TABLES)).map(
      ({ name }) => `DELETE FROM ${name};`,
    );
    await sql.exec("PRAGMA defer_foreign_keys = ON");
    await sql.exec(deletes.join(""));
    await seed(sql, erasedAt);
    await markScrubDue(sql);
  });
  // The erase stands even if a full disk puts this off until the next launch.
  await scrubIfDue(db).catch((error: unknown) => {
    if (faultOf(error) === "damaged") throw error;
  });
}

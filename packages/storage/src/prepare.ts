import type { Database } from "./database.ts";
import { OpenError } from "./errors.ts";
import type { Migration } from "./migrations/index.ts";
import { seed } from "./seed.ts";
import { onlyRow } from "./sql.ts";

// All off by default. FULL syncs every commit, so an acknowledged save survives a power cut.
const SETTINGS = `
  PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000;`;

const INSPECT = `
  SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema) AS objects
  FROM pragma_user_version`;

/** Brings a database to the last format in `migrations`. One that it refuses is not written to. */
export async function prepareDatabase(
  db: Database,
  migrations: readonly Migration[],
  openedAt: string,
): Promise<void> {
  const { format, objects } = await db.read((sql) =>
    onlyRow<{ format: number; objects: number }>(sql, INSPECT),
  );
  if (format > migrations.length) throw new OpenError("newer");
  const isBlank = objects === 0;
  if (format < 0 || isBlank !== (format === 0)) throw new OpenError("unreadable");
  // A file with a sound header can still hold damaged tables, or somebody else's.
  if (!isBlank) await db.read((sql) => onlyRow(sql, "SELECT id FROM profile"));
  if (!isBlank && format < migrations.length) {
    // Reading the whole file is too slow for every launch, but an upgrade must not rewrite damage.
    const { quick_check } = await db.read((sql) =>
      onlyRow<{ quick_check: string }>(sql, "PRAGMA quick_check(1)"),
    );
    if (quick_check !== "ok") throw new OpenError("unreadable", quick_check);
  }

  await db.read((sql) => sql.exec(SETTINGS));
  if (format === migrations.length) return;

  // Dropping a table would cascade to its links, and inside a transaction this pragma does nothing.
  await db.read((sql) => sql.exec("PRAGMA foreign_keys = OFF"));
  // One transaction, so that no database is between formats, or has tables but no profile.
  await db.write(async (sql) => {
    for (const migrate of migrations.slice(format)) await migrate(sql);
    if (isBlank) await seed(sql, openedAt);
    const [broken] = await sql.all<{ table: string }>("PRAGMA foreign_key_check");
    if (broken) throw new Error(`The upgrade leaves a broken link in ${broken.table}`);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
  await db.read((sql) => sql.exec("PRAGMA foreign_keys = ON"));
}

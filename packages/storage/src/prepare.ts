import { PROFILE_ID } from "@meetup/model";
import type { Database } from "./database.ts";
import { DamageError, OpenError } from "./errors.ts";
import { checkIntegrity } from "./integrity.ts";
import type { Migration } from "./migrations/index.ts";
import { isSchemaAsStamped, stampSchema } from "./schema-stamp.ts";
import { seed } from "./seed.ts";
import { onlyRow, type Sql } from "./sql.ts";

// All off by default. FULL syncs every commit, so an acknowledged save survives a power cut.
const SETTINGS = `
  PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000;`;

const INSPECT = `
  SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema) AS objects
  FROM pragma_user_version`;

/** No newer app is more formats ahead, so a higher number is a damaged one. */
const FURTHEST_AHEAD = 10_000;

/** A file with a sound header can still hold damaged tables, or somebody else's. */
async function checkProfile(sql: Sql): Promise<void> {
  const rows = await sql.all("SELECT name FROM profile WHERE id = ?", [PROFILE_ID]);
  if (rows.length === 0) throw new DamageError("It has no profile");
}

async function checkEveryPage(sql: Sql): Promise<void> {
  await checkIntegrity(sql);
  const broken = await sql.all("PRAGMA foreign_key_check");
  if (broken.length > 0) throw new DamageError(`${broken.length} links lead nowhere`);
}

/** Brings a database to the last format in `migrations`. One that it refuses is not written to. */
export async function prepareDatabase(
  db: Database,
  migrations: readonly Migration[],
  openedAt: string,
): Promise<void> {
  const { format, objects } = await db.read((sql) =>
    onlyRow<{ format: number; objects: number }>(sql, INSPECT),
  );
  const isNoFormat = format < 0 || format > migrations.length + FURTHEST_AHEAD;
  if (format > migrations.length && !isNoFormat) throw new OpenError("newer");
  const isBlank = objects === 0;
  if (isNoFormat || isBlank !== (format === 0)) throw new DamageError("It is in no diary's format");
  if (!isBlank) await db.read(checkProfile);
  // An upgrade must not rewrite damage.
  if (!isBlank && format < migrations.length) await db.read(checkEveryPage);

  await db.read((sql) => sql.exec(SETTINGS));
  if (format === migrations.length) return;

  // Dropping a table would cascade to its links, and inside a transaction this pragma does nothing.
  await db.read((sql) => sql.exec("PRAGMA foreign_keys = OFF"));
  // One transaction, so that no database is between formats, or has tables but no profile.
  await db.write(async (sql) => {
    const wasSound = await isSchemaAsStamped(sql);
    for (const migrate of migrations.slice(format)) await migrate(sql);
    if (isBlank) await seed(sql, openedAt);
    const [broken] = await sql.all<{ table: string }>("PRAGMA foreign_key_check");
    if (broken) throw new Error(`The upgrade leaves a broken link in ${broken.table}`);
    if (wasSound) await stampSchema(sql);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
  await db.read((sql) => sql.exec("PRAGMA foreign_keys = ON"));
}

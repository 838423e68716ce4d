// SQLite says "no such column" both for a mistake in a query and for a file whose schema is damaged.
// A checksum of the schema, kept in the file's header, tells the two apart.

import { DamageError } from "./errors.ts";
import { onlyRow, type Sql } from "./sql.ts";

const MISSING_NAME = /no such (table|column|index|function|collation)|has no column named/;

/** These formats were released without a stamp. */
const UNSTAMPED: Record<number, number> = { 1: 397179084, 2: -1123382971 };

const SCHEMA = "SELECT sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY name";
const HEADER = `
  SELECT application_id AS stamp, user_version AS format
  FROM pragma_application_id, pragma_user_version`;

/** Of its words alone, as versions of SQLite may quote and space them differently. */
async function schemaChecksum(sql: Sql): Promise<number> {
  const objects = await sql.all<{ sql: string }>(SCHEMA);
  const letters = objects
    .map((object) => object.sql)
    .join("")
    .replace(/\W/g, "");
  let sum = 0;
  for (const letter of letters) sum = (sum * 31 + letter.charCodeAt(0)) | 0;
  return sum;
}

/** Whether the schema is still the one that the migrations built. */
export async function isSchemaAsStamped(sql: Sql): Promise<boolean> {
  const { stamp, format } = await onlyRow<{ stamp: number; format: number }>(sql, HEADER);
  return (await schemaChecksum(sql)) === (stamp || (UNSTAMPED[format] ?? 0));
}

export async function stampSchema(sql: Sql): Promise<void> {
  await sql.exec(`PRAGMA application_id = ${await schemaChecksum(sql)}`);
}

/** Throws a query's error again, as a `DamageError` if it failed because the schema has changed. */
export async function blameSchema(sql: Sql, error: unknown): Promise<never> {
  if (!MISSING_NAME.test(String(error)) || (await isSchemaAsStamped(sql))) throw error;
  throw new DamageError("Its schema has changed", { cause: error });
}

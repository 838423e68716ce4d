import { DamageError } from "./errors.ts";
import { onlyRow, type Sql } from "./sql.ts";

/**
 * Throws unless every page is sound and every index agrees with its table. A query can miss rows
 * of a damaged file without any error. It reads the whole file, which is too slow for a launch.
 */
export async function checkIntegrity(sql: Sql): Promise<void> {
  const row = await onlyRow<{ integrity_check: string }>(sql, "PRAGMA integrity_check(1)");
  if (row.integrity_check !== "ok") throw new DamageError(row.integrity_check);
}

import type { Sql } from "../sql.ts";
import { toFormat1 } from "./format-1.ts";
import { toFormat2 } from "./format-2.ts";
import { toFormat3 } from "./format-3.ts";

/** It runs in a transaction with foreign keys off, so it may rebuild a table without losing links. */
export type Migration = (sql: Sql) => Promise<void>;

/**
 * Step n takes a database from format n - 1 to format n.
 * Append only: users' diaries were built by these exact steps.
 */
export const MIGRATIONS: readonly Migration[] = [
  // Called, not named, so that a launch evaluates no step that it doesn't run.
  (sql) => toFormat1(sql),
  (sql) => toFormat2(sql),
  (sql) => toFormat3(sql),
];

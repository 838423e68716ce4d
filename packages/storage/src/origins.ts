import type { Origin } from "@meetup/model";
import type { Sql } from "./sql.ts";

/** Deletes what is remembered of a friend or a purpose, and returns it. */
export function takeOrigins(sql: Sql, recordId: string): Promise<Origin[]> {
  return sql.all("DELETE FROM origins WHERE recordId = ? RETURNING *", [recordId]);
}

export const movedTo = (recordId: string, origins: readonly Origin[]): Origin[] =>
  origins.map((origin) => ({ ...origin, recordId }));

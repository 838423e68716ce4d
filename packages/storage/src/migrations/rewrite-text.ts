import { cleanLine, searchable } from "@meetup/model";
import type { Sql } from "../sql.ts";

const LINES = [
  ["profile", "name"],
  ["friends", "name"],
  ["purposes", "label"],
  ["meetups", "place"],
] as const;

const FOLDED_COLUMNS = [
  ["friends", "name", "foldedName"],
  ["purposes", "label", "foldedLabel"],
  ["meetups", "place", "foldedPlace"],
  ["meetups", "memo", "foldedMemo"],
] as const;

const ROWS_AT_ONCE = 500;

type Row = Record<"id" | "source" | "target", string>;

/** Sets each row's `target` from its `source`, and writes only those that change. */
async function rewrite(
  sql: Sql,
  [table, source, target = source]: readonly [string, string, string?],
  change: (text: string) => string,
): Promise<void> {
  const page = `SELECT id, ${source} AS source, ${target} AS target FROM ${table}
                WHERE id > ? ORDER BY id LIMIT ${ROWS_AT_ONCE}`;
  const update = `UPDATE ${table} SET ${target} = value ->> 1
                  FROM json_each(?) WHERE ${table}.id = value ->> 0`;
  for (let after: string | undefined = ""; after !== undefined;) {
    const rows: Row[] = await sql.all(page, [after]);
    const changed = rows.flatMap((row) => {
      const text = change(row.source);
      return text === row.target ? [] : [[row.id, text]];
    });
    if (changed.length > 0) await sql.run(update, [JSON.stringify(changed)]);
    after = rows[ROWS_AT_ONCE - 1]?.id;
  }
}

/** Spaces names, labels and places as a backup does, so that the two never differ. None is emptied. */
export async function cleanLines(sql: Sql): Promise<void> {
  for (const columns of LINES) await rewrite(sql, columns, (text) => cleanLine(text) || text);
}

/** Brings the copies that search reads in line with today's `searchable`. */
export async function refoldText(sql: Sql): Promise<void> {
  for (const columns of FOLDED_COLUMNS) await rewrite(sql, columns, searchable);
}

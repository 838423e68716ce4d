import { searchable } from "@meetup/model";
import type { Sql } from "../sql.ts";

const FOLDED_COLUMNS = [
  ["friends", "name", "foldedName"],
  ["purposes", "label", "foldedLabel"],
  ["meetups", "place", "foldedPlace"],
  ["meetups", "memo", "foldedMemo"],
] as const;

const ROWS_AT_ONCE = 500;

interface Row {
  id: string;
  text: string;
  folded: string;
}

/** Brings the copies that search reads in line with today's `searchable`. */
export async function refoldText(sql: Sql): Promise<void> {
  for (const [table, column, copy] of FOLDED_COLUMNS) {
    const page = `SELECT id, ${column} AS text, ${copy} AS folded FROM ${table}
                  WHERE id > ? ORDER BY id LIMIT ${ROWS_AT_ONCE}`;
    const update = `UPDATE ${table} SET ${copy} = value ->> 1
                    FROM json_each(?) WHERE ${table}.id = value ->> 0`;
    for (let after: string | undefined = ""; after !== undefined;) {
      const rows: Row[] = await sql.all(page, [after]);
      const changed = rows.flatMap(({ id, text, folded }) => {
        const refolded = searchable(text);
        return refolded === folded ? [] : [[id, refolded]];
      });
      if (changed.length > 0) await sql.run(update, [JSON.stringify(changed)]);
      after = rows[ROWS_AT_ONCE - 1]?.id;
    }
  }
}

import type { Sql, SqlValue } from "./sql.ts";

/**
 * `key`: identifies the row. `once`: keeps its first value. `flag`: a boolean, stored as 0 or 1.
 * `generated`: SQLite works it out.
 */
type Column<Value> = Value extends boolean ? "flag" : "key" | "value" | "once" | "generated";

interface Layout<Item, Optional extends keyof Item> {
  name: string;
  /** Every field of the record but the optional ones, so that a new one can't be forgotten. */
  columns: { [Field in Exclude<keyof Item, Optional>]: Column<Item[Field]> };
  /** The optional fields with their blank values. Each has a `value` or a `flag` column. */
  optional?: Pick<Item, Optional>;
  /** Columns that are no field of the record, worked out here… */
  derived?: Record<string, (item: Item) => SqlValue>;
  /** …or by an SQL expression, which is given the expression for any field. */
  lookedUp?: Record<string, (field: (name: keyof Item & string) => string) => string>;
}

export interface Table<Item> {
  name: string;
  /** The fields that take up room in a row, which is all but the generated ones. */
  stored: readonly string[];
  /** The record's fields, for a `SELECT` from this table. */
  columns: string;
  /** `rest` follows `FROM <table>`. */
  select(sql: Sql, rest?: string, params?: SqlValue[]): Promise<Item[]>;
  /** Adds each record, or updates the one with its key. */
  put(sql: Sql, items: readonly Item[]): Promise<void>;
}

// A statement takes its rows as one JSON parameter, so one record and thousands go the same way.
const ROWS_PER_STATEMENT = 500;

const quoted = (column: string): string => `"${column}"`;

export function defineTable<Item extends object, Optional extends keyof Item = never>(
  layout: Layout<Item, Optional>,
): Table<Item> {
  const { name, optional, derived = {}, lookedUp = {} } = layout;
  const kinds = new Map<keyof Item & string, string>();
  let listed: Exclude<keyof Item, Optional> & string;
  for (listed in layout.columns) kinds.set(listed, layout.columns[listed]);
  for (const field in optional) {
    kinds.set(field, typeof optional[field] === "boolean" ? "flag" : "value");
  }
  const fields = [...kinds.keys()];
  const fieldsThatAre = (...wanted: string[]): (keyof Item & string)[] =>
    [...kinds].filter(([, kind]) => wanted.includes(kind)).map(([field]) => field);

  const stored = fieldsThatAre("key", "value", "once", "flag");
  const sent = [...stored, ...Object.keys(derived)];
  const valueOf = (column: string): string => `value ->> ${sent.indexOf(column)}`;
  const values = [...sent.map(valueOf), ...Object.values(lookedUp).map((from) => from(valueOf))];
  const updates = [...fieldsThatAre("value", "flag"), ...Object.keys(derived)]
    .map(quoted)
    .map((column) => `${column} = excluded.${column}`);
  // `WHERE true` tells SQLite's parser that the `ON CONFLICT` is no join condition.
  const upsert = `
    INSERT INTO ${name} (${[...sent, ...Object.keys(lookedUp)].map(quoted).join(", ")})
    SELECT ${values.join(", ")} FROM json_each(?) WHERE true
    ON CONFLICT (${fieldsThatAre("key").join(", ")})
    DO ${updates.length > 0 ? `UPDATE SET ${updates.join(", ")}` : "NOTHING"}`;

  const columns = fields.map((field) => `${name}.${quoted(field)}`).join(", ");
  const flags = fieldsThatAre("flag");
  const withFlags = (row: Item): Item =>
    flags.reduce((item, flag) => ({ ...item, [flag]: item[flag] === 1 }), row);

  return {
    name,
    stored,
    columns,
    select: async (sql, rest = "", params) =>
      (await sql.all<Item>(`SELECT ${columns} FROM ${name} ${rest}`, params)).map(withFlags),
    put: async (sql, items) => {
      for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
        const rows = items
          .slice(start, start + ROWS_PER_STATEMENT)
          .map((item) => [
            ...stored.map((field) => item[field]),
            ...Object.values(derived).map((derive) => derive(item)),
          ]);
        await sql.run(upsert, [JSON.stringify(rows)]);
      }
    },
  };
}

export type SqlValue = string | number | null;

/** The little that storage asks of SQLite. Values travel only as bound parameters. */
export interface Sql {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}

/** For `IN`: the values of a list that is bound as one JSON parameter, however long it is. */
export const LISTED = "(SELECT value FROM json_each(?))";

/** The row of a query that always has one, such as an aggregate. */
export async function onlyRow<Row>(sql: Sql, statement: string, params?: SqlValue[]): Promise<Row> {
  const [row] = await sql.all<Row>(statement, params);
  if (row === undefined) throw new Error(`No row came from: ${statement}`);
  return row;
}

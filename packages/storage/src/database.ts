import { createQueue } from "@meetup/model";
import { WriteError } from "./errors.ts";
import { blameSchema } from "./schema-stamp.ts";
import type { Sql, SqlConnection } from "./sql.ts";

type Work<Result> = (sql: Sql) => Promise<Result>;

/** One connection behind one queue, so that no query can land inside another's transaction. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction. Any failure rolls it back and is thrown as a `WriteError`. */
  write<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

function perform<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  return work(sql).catch((error: unknown) => blameSchema(sql, error));
}

async function inTransaction<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  try {
    await sql.exec("BEGIN IMMEDIATE");
    const result = await perform(sql, work);
    await sql.exec("COMMIT");
    return result;
  } catch (cause) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await sql.exec("ROLLBACK").catch(() => undefined);
    throw new WriteError(cause);
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const inTurn = createQueue();
  return {
    read: (work) => inTurn(() => perform(connection, work)),
    write: (work) => inTurn(() => inTransaction(connection, work)),
    close: () => inTurn(() => connection.close()),
  };
}

import { DatabaseSync } from "node:sqlite";
import { remember } from "@meetup/model";
import {
  openRepository,
  type Repository,
  type SqlConnection,
  type SqlValue,
} from "../src/index.ts";

export { MIGRATIONS, type Migration } from "../src/migrations/index.ts";

export interface TestConnection extends SqlConnection {
  /** Every statement so far, with its parameters. */
  log: { statement: string; params: SqlValue[] }[];
  /** On a phone, `exec` throws SQLite's message without its result code. */
  errorTexts: "phone" | "browser";
  /** Runs before each statement; what it throws, the statement throws. */
  beforeStatement: (statement: string) => void;
  /** The next transaction fails at its very end, with all its work to undo. */
  failNextWrite(): void;
}

/** Throws as expo-sqlite does: SQLite's result code is in the message, or nowhere. */
function likeExpo<Result>(call: () => Result, hasCode = true): Result {
  try {
    return call();
  } catch (error) {
    if (!(error instanceof Error && "errcode" in error)) throw error;
    const code = hasCode ? `Error code ${Number(error.errcode) & 0xff}: ` : "";
    throw new Error(code + error.message);
  }
}

/** Real SQLite, set up as expo-sqlite hands it over: foreign keys off. */
export function connectToSqlite(path = ":memory:"): TestConnection {
  const sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  // Kept for reuse, as in the app.
  const prepare = remember((statement: string) => sqlite.prepare(statement));
  let commitFails = false;

  function announce(statement: string, params: SqlValue[] = []): void {
    connection.log.push({ statement, params });
    connection.beforeStatement(statement);
    if (commitFails && statement === "COMMIT") {
      commitFails = false;
      throw new Error("disk I/O error");
    }
  }

  const connection: TestConnection = {
    log: [],
    errorTexts: "phone",
    beforeStatement: () => undefined,
    failNextWrite: () => {
      commitFails = true;
    },
    exec: async (script) => {
      announce(script);
      likeExpo(() => sqlite.exec(script), connection.errorTexts === "browser");
    },
    run: async (statement, params = []) => {
      announce(statement, params);
      likeExpo(() => prepare(statement).run(...params));
    },
    all: async <Row>(statement: string, params: SqlValue[] = []) => {
      announce(statement, params);
      // As with any driver, the query's author vouches for the shape of its rows.
      return likeExpo(() => prepare(statement).all(...params)).map((row) => ({ ...row }) as Row);
    },
    close: async () => sqlite.close(),
  };
  return connection;
}

export interface MemoryRepository extends Repository {
  connection: TestConnection;
  failNextWrite(): void;
}

/** The in-memory stand-in: the real repository, on a database that lives in memory. */
export async function openMemoryRepository(): Promise<MemoryRepository> {
  const connection = connectToSqlite();
  const repository = await openRepository(connection, "2027-01-01T00:00:00.000Z");
  return { ...repository, connection, failNextWrite: connection.failNextWrite };
}

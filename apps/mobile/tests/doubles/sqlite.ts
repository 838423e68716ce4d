// The native half of expo-sqlite's async API, on node:sqlite and real files. The sync API is left
// out, as the browser build can't use it.
import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import type { SQLInputValue, StatementSync } from "node:sqlite";
import { doubleNativeModule, onAppKilled } from "../support/native";
import { disk } from "./disk";

const WRITE = /(^|;)\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM)\b/im;

const connections = new Set<DatabaseSync>();
let failingWrite: RegExp | "any" | undefined;
let failingOpen = false;
let answersHeld: Promise<void> | undefined;
const statementsRun: string[] = [];

const directory = () => join(disk.documents(), "SQLite");

function connect(path: string) {
  // Off, as on a phone; Node would turn them on.
  return new DatabaseSync(path, { enableForeignKeyConstraints: false });
}

const diskFull = () => ({ errcode: 13, message: "database or disk is full" });
const ioError = () => ({ errcode: 10, message: "disk I/O error" });

/** A statement's error has SQLite's result code in it. That of `execAsync` is the bare message. */
const withCode = ({ errcode, message }) =>
  errcode ? `Error code ${errcode & 0xff}: ${message}` : message;
const bare = ({ message }) => message;

/** Node's errors belong to another realm than a test's `Error`. */
function native<T>(call: () => T, word = withCode) {
  try {
    return call();
  } catch (error) {
    throw new Error(word(error));
  }
}

function toSqlValue(value: unknown) {
  if (value instanceof ArrayBuffer) return new Uint8Array(value);
  // A phone binds a whole number as an integer; Node would bind a real.
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

const fromSqlValue = (value: unknown) =>
  ArrayBuffer.isView(value) ? new Uint8Array(value) : value;

// Classes, because the library calls `new` on them.
class NativeStatement {
  statement!: StatementSync;
  rows: unknown[][] = [];

  async runAsync(owner: NativeDatabase, values: object, blobs: object, positional: boolean) {
    const bound = Object.entries({ ...values, ...blobs }).map(([key, value]) => [
      key,
      toSqlValue(value),
    ]);
    const params = positional ? bound.map(([, value]) => value) : [Object.fromEntries(bound)];
    return owner.use((connection) => {
      statementsRun.push(this.statement.sourceSQL);
      owner.failIfDue(this.statement.sourceSQL);
      this.rows = Array.from(this.statement.all(...params), (row) => Array.from(row, fromSqlValue));
      const counts = connection.prepare(
        "SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId",
      );
      return { ...counts.get(), firstRowValues: this.rows.shift() ?? [] };
    });
  }

  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => Array.from(this.statement.columns(), ({ name }) => name);
  resetAsync = async () => void (this.rows = []);
  finalizeAsync = this.resetAsync;
}

class NativeDatabase {
  connection: DatabaseSync;
  closedByApp = false;
  hasUncommittedWrites = false;
  /** Even to read, SQLite must first make the index of its write-ahead log. */
  lacksLogIndex: boolean;

  constructor(path: string) {
    if (failingOpen) {
      failingOpen = false;
      throw new Error(`Could not open database - ${path}`);
    }
    this.lacksLogIndex = disk.full && !existsSync(`${path}-shm`);
    this.connection = native(() => connect(path));
    connections.add(this.connection);
  }

  async use<T>(call: (connection: DatabaseSync) => T, word = withCode) {
    if (answersHeld) await answersHeld;
    if (this.closedByApp) throw new Error("Access to closed resource");
    // A killed app's code gets no answer, and so goes no further.
    if (!this.connection.isOpen) return new Promise<never>(() => {});
    return native(() => call(this.connection), word);
  }

  /** A transaction's writes wait in memory, so the disk refuses them only at `COMMIT`. */
  failIfDue(sql: string) {
    if (this.lacksLogIndex) throw ioError();
    const isWrite = WRITE.test(sql);
    const { isTransaction } = this.connection;
    this.hasUncommittedWrites = isTransaction && (this.hasUncommittedWrites || isWrite);
    const reachesDisk = isTransaction ? sql === "COMMIT" && this.hasUncommittedWrites : isWrite;
    const isDue = failingWrite === "any" ? reachesDisk : isWrite && failingWrite?.test(sql);
    if (!isDue && !(reachesDisk && disk.full)) return;
    if (isDue) failingWrite = undefined;
    if (isTransaction) this.connection.exec("ROLLBACK");
    throw isDue ? ioError() : diskFull();
  }

  initAsync = async () => {};
  isInTransactionAsync = () => this.use(({ isTransaction }) => isTransaction);

  execAsync = (sql: string) =>
    this.use((connection) => {
      this.failIfDue(sql);
      connection.exec(sql);
    }, bare);

  prepareAsync = (target: NativeStatement, sql: string) =>
    this.use((connection) => {
      target.statement = connection.prepare(sql);
      target.statement.setReturnArrays(true);
      target.statement.setAllowBareNamedParameters(false);
      target.statement.setAllowUnknownNamedParameters(true);
    });

  closeAsync = () =>
    this.use((connection) => {
      this.closedByApp = true;
      connections.delete(connection);
      connection.close();
    });
}

doubleNativeModule("ExpoSQLite", {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return directory();
  },
  ensureDatabasePathExistsAsync: async (path: string) =>
    void mkdirSync(dirname(path), { recursive: true }),
  deleteDatabaseAsync: async (path: string) => native(() => rmSync(path)),
});

// In development the library also offers each database to a debugger, over a socket.
jest.mock("expo/devtools", () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

export const database = {
  /** Fails the next write as it is committed, or at once the next statement that matches. */
  failNextWrite: (matching?: RegExp) => void (failingWrite = matching ?? "any"),
  failNextOpen: () => void (failingOpen = true),

  /** The app gets no answer until the returned function is called. */
  holdAnswers() {
    let release!: () => void;
    answersHeld = new Promise((resolve) => (release = resolve));
    return () => {
      answersHeld = undefined;
      release();
    };
  },

  /** The statements that the app runs during `action`. */
  async statementsDuring(action: () => Promise<unknown>) {
    statementsRun.length = 0;
    await action();
    return [...statementsRun];
  },

  /** The file that the app has made. */
  path() {
    const [name] = readdirSync(directory()).sort();
    return join(directory(), name);
  },

  /** Runs SQL on that file through a connection of the test's own. */
  query(sql: string, ...params: SQLInputValue[]) {
    const connection = connect(database.path());
    try {
      return Array.from(connection.prepare(sql).all(...params), (row) => ({ ...row }));
    } finally {
      connection.close();
    }
  },
};

function closeConnections() {
  for (const connection of connections) connection.close();
  connections.clear();
}

onAppKilled(closeConnections);
afterEach(closeConnections);
beforeEach(() => {
  answersHeld = undefined;
  failingWrite = undefined;
  failingOpen = false;
});

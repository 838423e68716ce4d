// The native half of expo-sqlite's async API, on node:sqlite and real files. The sync API is left
// out, as the browser build can't use it.
import { mkdirSync, readdirSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import type { SQLInputValue, StatementSync } from "node:sqlite";
import { doubleNativeModule, onAppKilled } from "../support/native";
import { disk } from "./disk";

const WRITE = /(^|;)\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM)\b/im;

const connections = new Set<DatabaseSync>();
let failingWrite: RegExp | undefined;
let failingOpen = false;
let answersHeld: Promise<void> | undefined;
const statementsRun: string[] = [];

const directory = () => join(disk.documents(), "SQLite");

function connect(path: string) {
  // Off, as on a phone; Node would turn them on.
  return new DatabaseSync(path, { enableForeignKeyConstraints: false });
}

function failIfDue(sql: string) {
  if (!WRITE.test(sql)) return;
  if (disk.full) throw new Error("Error code 13: database or disk is full");
  if (!failingWrite?.test(sql)) return;
  failingWrite = undefined;
  throw new Error("Error code 10: disk I/O error");
}

/** Node's errors belong to another realm than a test's `Error`. */
function native<T>(call: () => T) {
  try {
    return call();
  } catch (error) {
    throw new Error(
      error.errcode ? `Error code ${error.errcode & 0xff}: ${error.message}` : error.message,
    );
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
      failIfDue(this.statement.sourceSQL);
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

  constructor(path: string) {
    if (failingOpen) {
      failingOpen = false;
      throw new Error(`Could not open database - ${path}`);
    }
    this.connection = native(() => connect(path));
    connections.add(this.connection);
  }

  async use<T>(call: (connection: DatabaseSync) => T) {
    if (answersHeld) await answersHeld;
    if (this.closedByApp) throw new Error("Access to closed resource");
    // A killed app's code gets no answer, and so goes no further.
    if (!this.connection.isOpen) return new Promise<never>(() => {});
    return native(() => call(this.connection));
  }

  initAsync = async () => {};
  isInTransactionAsync = () => this.use(({ isTransaction }) => isTransaction);

  execAsync = (sql: string) =>
    this.use((connection) => {
      failIfDue(sql);
      connection.exec(sql);
    });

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
  /** Fails the next statement that writes, or the next such that matches. */
  failNextWrite: (matching = WRITE) => void (failingWrite = matching),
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

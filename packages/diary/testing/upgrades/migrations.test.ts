import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openRepository } from "@meetup/storage";
import { connectToSqlite, MIGRATIONS } from "@meetup/storage/testing";
import { afterEach, beforeEach, expect, test } from "vitest";
import { databaseIn } from "../disk-diary.ts";
import { MINA } from "../small-diary.ts";

const LATEST = MIGRATIONS.length;
const ADD_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes SELECT name FROM friends";
const SHOUT = "UPDATE friends SET name = upper(name) || '!'";

let folder;
let path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "diary-migration-"));
  path = databaseIn(folder);
  cpSync(databaseIn(join(import.meta.dirname, "fixtures", `format-${LATEST}`)), path);
});
afterEach(() => rmSync(folder, { recursive: true }));

function open(later = [], connection = connectToSqlite(path)) {
  const steps = later.map((script) => (sql) => sql.exec(script));
  return openRepository(connection, "2030-01-01T00:00:00.000Z", [...MIGRATIONS, ...steps]);
}

async function withSql(work) {
  const sql = connectToSqlite(path);
  return work(sql).finally(sql.close);
}

function inspect() {
  const query = `
    SELECT user_version AS format, (SELECT name FROM friends WHERE id = ?) AS name,
      (SELECT count(*) FROM sqlite_schema WHERE name = 'notes') AS hasNotes
    FROM pragma_user_version`;
  return withSql(async (sql) => (await sql.all(query, [MINA.id]))[0]);
}

test("migrations run in order, once each", async () => {
  await (await open([ADD_NOTES, SHOUT])).close();
  await (await open([ADD_NOTES, SHOUT])).close();
  expect(await inspect()).toEqual({ format: LATEST + 2, name: "MINA!", hasNotes: 1 });
});

test("a migration that fails halfway undoes the whole upgrade, and a fix carries on", async () => {
  const faulty = `${SHOUT}; DROP TABLE notes; SELECT zeroblob(1e12)`;
  await expect(open([ADD_NOTES, faulty])).rejects.toMatchObject({ reason: "unreadable" });
  expect(await inspect()).toEqual({ format: LATEST, name: "Mina", hasNotes: 0 });

  await (await open([ADD_NOTES, SHOUT])).close();
  expect(await inspect()).toMatchObject({ format: LATEST + 2, name: "MINA!" });
});

const countLinks = () =>
  withSql(async (sql) => (await sql.all("SELECT * FROM meetupFriends")).length);

test("a migration that rebuilds a table keeps its links, and deleting cascades again afterwards", async () => {
  const repository = await open([
    `CREATE TABLE rebuilt AS SELECT * FROM friends; DROP TABLE friends;
     ALTER TABLE rebuilt RENAME TO friends; CREATE UNIQUE INDEX friendsById ON friends (id)`,
  ]);
  expect(await countLinks()).toBe(3);
  await repository.friends.delete(MINA.id);
  await repository.close();
  expect(await countLinks()).toBe(1);
});

test("a migration that would leave a broken link is undone", async () => {
  await expect(open(["DELETE FROM friends"])).rejects.toMatchObject({ name: "OpenError" });
  expect(await inspect()).toMatchObject({ format: LATEST, name: "Mina" });
});

test("a migration whose commit fails leaves the format as it was", async () => {
  const connection = connectToSqlite(path);
  connection.failNextWrite();
  await expect(open([ADD_NOTES], connection)).rejects.toMatchObject({ name: "OpenError" });
  expect(await inspect()).toEqual({ format: LATEST, name: "Mina", hasNotes: 0 });
});

test("a first launch that fails leaves a database that the next launch can set up", async () => {
  rmSync(path);
  const connection = connectToSqlite(path);
  connection.failNextWrite();
  await expect(open([], connection)).rejects.toMatchObject({ name: "OpenError" });

  const repository = await open();
  expect(await repository.purposes.list()).toHaveLength(8);
  await repository.close();
});

function foreignDatabase(version) {
  rmSync(path);
  return withSql((sql) =>
    sql.exec(`CREATE TABLE recipes (name); PRAGMA user_version = ${version}`),
  );
}

test.each([
  ["from a newer app", "newer", () => withSql((sql) => sql.exec("PRAGMA user_version = 99"))],
  [
    "of no possible format",
    "damaged",
    () => withSql((sql) => sql.exec("PRAGMA user_version = 65538")),
  ],
  ["of another app", "damaged", () => foreignDatabase(0)],
  ["of another app that counts its formats as we do", "damaged", () => foreignDatabase(LATEST)],
  ["that is no database", "damaged", () => writeFileSync(path, "Dear diary, ".repeat(99))],
  ["that is cut short", "damaged", () => truncateSync(path, 6000)],
  [
    "with damaged tables",
    "damaged",
    () => writeFileSync(path, readFileSync(path).fill(0xff, 4 * 4096, 5 * 4096)),
  ],
])("a file %s is refused, and stays byte for byte as it was", async (_, reason, spoil) => {
  await spoil();
  const before = readFileSync(path);

  // With a migration waiting, which must not run on it either.
  await expect(open(["CREATE TABLE notes (text TEXT)"])).rejects.toMatchObject({ reason });
  expect(readFileSync(path).equals(before)).toBe(true);
  expect(readdirSync(folder)).toEqual(["diary.db"]);
});

// expo-sqlite's real WebAssembly and its patched file system, on a browser's private files in memory.
import { readFileSync } from "node:fs";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

const LIBRARY = `${import.meta.dirname}/../apps/mobile/node_modules/expo-sqlite/web/wa-sqlite`;
const { default: loadWasm } = await import(`${LIBRARY}/wa-sqlite.js`);
const { Factory } = await import(`${LIBRARY}/sqlite-api.js`);
const { AccessHandlePoolVFS } = await import(`${LIBRARY}/AccessHandlePoolVFS.js`);
const compiled = new WebAssembly.Module(readFileSync(`${LIBRARY}/wa-sqlite.wasm`));

const HEADER = 4096;
const FILL = `
  BEGIN;
  CREATE TABLE meetups (memo TEXT);
  WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
  INSERT INTO meetups SELECT 'Memo number ' || i FROM n;
  COMMIT`;

let files;
let quota;
/** After this many more changes to a file, the tab is closed. */
let changesLeft;

const used = () => [...files.values()].reduce((sum, { bytes }) => sum + bytes.length, 0);
const bytesOf = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

function resize(file, size) {
  if (changesLeft-- <= 0) throw new DOMException("The tab was closed", "AbortError");
  if (size === file.bytes.length) return;
  if (size > file.bytes.length && used() + size - file.bytes.length > quota) {
    throw new DOMException("No space available for this operation", "QuotaExceededError");
  }
  file.bytes = Buffer.concat([file.bytes], size);
}

const handleOf = (file) => ({
  kind: "file",
  createSyncAccessHandle: async () => ({
    read: (into, { at }) => file.bytes.subarray(at).copy(bytesOf(into)),
    write(from, { at }) {
      resize(file, Math.max(file.bytes.length, at + from.byteLength));
      file.bytes.set(bytesOf(from), at);
      return from.byteLength;
    },
    truncate: (size) => resize(file, size),
    getSize: () => file.bytes.length,
    flush() {},
    close() {},
  }),
});

const folder = {
  getDirectoryHandle: async () => folder,
  getFileHandle: async (name) => handleOf(files.set(name, { bytes: Buffer.alloc(0) }).get(name)),
  async *[Symbol.asyncIterator]() {
    for (const [name, file] of files) yield [name, handleOf(file)];
  },
};

/** Loads the page, and resolves to a function that runs SQL and gives its last value. */
async function launch() {
  const module = await loadWasm({
    instantiateWasm: (imports, done) => done(new WebAssembly.Instance(compiled, imports)),
  });
  const sqlite = Factory(module);
  sqlite.vfs_register(await AccessHandlePoolVFS.create("expo-sqlite", module), true);
  const database = await sqlite.open_v2("./diary.db");
  return async (sql) => {
    let last;
    await sqlite.exec(database, sql, ([value]) => (last = value));
    return last;
  };
}

const query = async (sql) => (await launch())(sql);

beforeEach(() => {
  files = new Map();
  quota = changesLeft = Infinity;
  vi.stubGlobal("navigator", { storage: { getDirectory: async () => folder } });
  vi.spyOn(console, "error").mockImplementation(() => undefined);
});
afterEach(() => vi.unstubAllGlobals());

test.each([
  ["the first letter of its name", (bytes) => bytes.fill(0, 0, 1)],
  ["another letter", (bytes) => bytes.fill("x", 3, 4)],
  ["its padding", (bytes) => bytes.fill(1, 100, 101)],
  ["its flags", (bytes) => bytes.fill(8, 515, 516)],
  ["its digest", (bytes) => (bytes[520] ^= 1)],
  ["all of it", (bytes) => bytes.fill(0, 0, HEADER)],
])("a database keeps every row when its file's header is changed in %s", async (_, spoil) => {
  await query(FILL);
  const file = [...files.values()].find(({ bytes }) => bytes.length > HEADER);
  const sound = Buffer.from(file.bytes);
  spoil(file.bytes);

  expect(await query("SELECT count(*) FROM meetups")).toBe(2000);
  expect(file.bytes.equals(sound)).toBe(true);
});

test("a first launch that is cut short at any point is followed by one that works", async () => {
  for (let changes = 0; changes < 30; changes += 1) {
    files = new Map();
    changesLeft = changes;
    await expect(query(FILL)).rejects.toThrow();
    changesLeft = Infinity;
    expect(await query(`${FILL}; SELECT count(*) FROM meetups`)).toBe(2000);
  }
});

test.each([0, 600, 5000, 30_000])(
  "a first launch with %i bytes of quota blames space, and works once there is more",
  async (bytes) => {
    quota = bytes;
    await expect(query(FILL)).rejects.toThrow(/No space|disk is full/);
    quota = Infinity;
    expect(await query(`${FILL}; SELECT changes()`)).toBe(2000);
  },
);

test("a rewrite that begins as the tab closes loses nothing, wherever it stops", async () => {
  let changes = 0;
  for (let isDone = false; !isDone; changes += 1) {
    files = new Map();
    const run = await launch();
    await run(`${FILL}; PRAGMA temp_store = MEMORY; DELETE FROM meetups WHERE rowid % 2`);
    changesLeft = changes;
    isDone = await run("VACUUM").then(
      () => true,
      () => false,
    );
    changesLeft = Infinity;
    const next = await launch();
    expect(await next("PRAGMA integrity_check")).toBe("ok");
    expect(await next("SELECT count(*) || ' ' || count(DISTINCT memo) FROM meetups")).toBe(
      "1000 1000",
    );
  }
  expect(changes).toBeGreaterThan(20);
}, 30_000);

test("a deletion that fails on full storage deletes nothing, and works later with no reload", async () => {
  const run = await launch();
  await run(`${FILL}; PRAGMA secure_delete = ON`);
  quota = used() + 10_000;
  await expect(run("DELETE FROM meetups")).rejects.toThrow("Error code 13");
  expect(await run("SELECT count(*) FROM meetups")).toBe(2000);

  quota = Infinity;
  expect(await run("DELETE FROM meetups; SELECT count(*) FROM meetups")).toBe(0);
});

// KILL_POINTS=200 runs the full set, of which the default points are the first.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { cpSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { createRandom } from "@meetup/sample";
import { openRepository } from "@meetup/storage";
import { afterAll, beforeAll, expect, test } from "vitest";
import { databaseIn, diskDevice } from "../disk-diary.ts";
import { bytesOf } from "../small-diary.ts";
import { FUTURE_MIGRATIONS, KINDS, makeBackup, runWorkload } from "./workload.ts";

const random = createRandom(6);
const POINTS = Array.from({ length: Number(process.env.KILL_POINTS ?? 15) }, (_, index) => ({
  index,
  kind: KINDS[index % KINDS.length],
  choice: random.below(1_000_000),
  // Every other round dies on the spot; the rest, up to 1.5 ms later.
  delay: Math.floor(index / KINDS.length) % 2 === 0 ? 0 : random.below(1500) / 1000,
}));

/** The format, the schema and every row. */
function fingerprint(folder) {
  const db = new DatabaseSync(databaseIn(folder));
  const all = (query) => db.prepare(query).all();
  const schema = all("SELECT type, name, sql FROM sqlite_schema ORDER BY name");
  const tables = schema.filter(({ type }) => type === "table");
  const rows = tables.map(({ name }) => all(`SELECT * FROM ${name} ORDER BY 1, 2`));
  const text = JSON.stringify([all("PRAGMA user_version"), schema, rows]);
  db.close();
  return createHash("sha256").update(text).digest("hex");
}

const root = mkdtempSync(join(tmpdir(), "diary-kill-"));
// Most of a victim's life would go on compiling the same modules.
const env = { ...process.env, NODE_COMPILE_CACHE: join(root, "compiled") };
const backupPath = join(root, "backup.zip");
/** The database before the first step and after each, in a run that nobody kills. */
const states = [];
/** For each moment of that run, the kind of step that it falls in. */
const moments = [];

beforeAll(async () => {
  const backup = await makeBackup();
  writeFileSync(backupPath, backup);
  const folder = mkdtempSync(join(root, "whole-"));
  let pending = 0;
  states.push(fingerprint(folder));
  // A killed process stores no compiled code, so one is left to load it all and end.
  spawnSync(process.execPath, [join(import.meta.dirname, "workload.ts")], { env });
  await runWorkload(folder, backup, {
    onMoment: () => (pending += 1),
    onDone: (kind) => {
      moments.push(...Array(pending).fill(kind));
      pending = 0;
      states.push(fingerprint(folder));
    },
  });
  expect(states.filter((state, step) => state === states[step + 1])).toEqual([]);
});
afterAll(() => rmSync(root, { recursive: true }));

test.each(POINTS)(
  "killed at point $index, in a $kind, the diary reopens sound with every acknowledged write",
  async ({ kind, choice, delay }) => {
    const candidates = [...moments.keys()].filter((moment) => moments[moment] === kind);
    const folder = mkdtempSync(join(root, "killed-"));
    const victim = join(import.meta.dirname, "victim.ts");
    const args = [victim, folder, backupPath, candidates[choice % candidates.length], delay];
    const { signal, stdout, stderr } = spawnSync(process.execPath, args, { encoding: "utf8", env });
    expect(signal, stderr).toBe("SIGKILL");

    // On a copy, so that the app below is the first to meet what the kill left behind.
    cpSync(folder, `${folder}-copy`, { recursive: true });
    // The step under way is there whole or not at all.
    expect(states.slice(stdout.length, stdout.length + 2)).toContain(fingerprint(`${folder}-copy`));

    const { connect, photoFiles } = diskDevice(folder);
    const sql = await connect();
    const repository = await openRepository(sql, new Date().toISOString(), FUTURE_MIGRATIONS);
    expect(await sql.all("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await sql.all("PRAGMA foreign_key_check")).toEqual([]);
    for (const fileUri of await repository.photos.listFiles()) {
      expect(await photoFiles.read(fileUri)).toEqual(
        bytesOf({ id: basename(fileUri).slice(0, -4) }),
      );
    }
    await repository.close();
    for (const path of [folder, `${folder}-copy`]) rmSync(path, { recursive: true });
  },
);

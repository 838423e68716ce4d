import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { connectToSqlite, MIGRATIONS, openMemoryRepository } from "@meetup/storage/testing";
import { describe, expect, onTestFinished, test } from "vitest";
import { openDiary } from "../../src/index.ts";
import { databaseIn, diskDevice } from "../disk-diary.ts";
import { backupOf, memorySource, openTestDiary, restoreInto } from "../index.ts";
import { bytesOf, CLIMB, CLIMBING, DRAFT, JOON, LUNCH, MINA } from "../small-diary.ts";

const FIXTURES = join(import.meta.dirname, "fixtures");
const WRITTEN_AT = "2027-01-21T12:00:00.000Z";
const STAMPS = { createdAt: WRITTEN_AT, updatedAt: WRITTEN_AT };
const SCHEMA = "SELECT type, name, sql FROM sqlite_schema ORDER BY name";

async function expectSmallDiary(diary, photoFiles) {
  expect(await diary.profile.get()).toMatchObject({
    name: "Sol",
    colorIndex: 7,
    faceIndex: 2,
    reminderEnabled: true,
    reminderDelayHours: 1,
    createdAt: WRITTEN_AT,
  });
  for (const friend of [MINA, JOON]) {
    expect(await diary.friends.get(friend.id)).toMatchObject({ ...friend, ...STAMPS });
  }
  expect((await diary.purposes.list()).slice(8)).toMatchObject([CLIMBING]);
  for (const { friendIds, ...meetup } of [LUNCH, CLIMB]) {
    const stored = await diary.meetups.get(meetup.id);
    expect(stored).toMatchObject({ ...meetup, ...STAMPS });
    expect(stored.friends.map(({ id }) => id).sort()).toEqual(friendIds);
    for (const photo of meetup.photos) {
      expect(await photoFiles.read(photo.fileUri)).toEqual(bytesOf(photo));
    }
  }
  const found = await diary.meetups.list({ order: "newest", search: "unye 100% ㅈ" }, null);
  expect(found).toMatchObject([{ id: LUNCH.id }]);
}

test("every format has its fixtures", () => {
  const expected = MIGRATIONS.map((_, index) => `format-${index + 1}`);
  expect(readdirSync(FIXTURES).sort()).toEqual(expected.sort());
});

async function openCopy(format, changes = "") {
  const folder = mkdtempSync(join(tmpdir(), "diary-upgrade-"));
  cpSync(join(FIXTURES, format), folder, { recursive: true });
  const before = connectToSqlite(databaseIn(folder));
  await before.exec(changes).finally(before.close);
  const device = diskDevice(folder);
  const diary = await openDiary(device);
  const sql = connectToSqlite(databaseIn(folder));
  onTestFinished(async () => {
    await Promise.all([diary.close(), sql.close()]);
    rmSync(folder, { recursive: true });
  });
  return { diary, sql, photoFiles: device.photoFiles };
}

test("the spaces that format 1 kept make no difference between a diary and its own backup", async () => {
  const { diary } = await openCopy(
    "format-1",
    `UPDATE profile SET name = 'Sol  Lee';
     UPDATE friends SET name = '山田\u3000太郎' WHERE id = '${MINA.id}';
     UPDATE purposes SET label = 'Rock\u00a0wall' WHERE NOT builtIn;
     UPDATE meetups SET place = 'Café  Ünye' WHERE id = '${LUNCH.id}'`,
  );
  expect(await diary.meetups.get(LUNCH.id)).toMatchObject({ place: LUNCH.place, ...STAMPS });
  const { review } = await diary.backups.check(memorySource(await backupOf(diary)));
  expect(review().differences).toEqual([]);
});

describe.each(readdirSync(FIXTURES))("%s", (format) => {
  test("its database opens whole", async () => {
    const { diary, sql, photoFiles } = await openCopy(format);
    await expectSmallDiary(diary, photoFiles);
    expect(await diary.drafts.latestId()).toBe(DRAFT.id);
    expect(await diary.drafts.get(DRAFT.id)).toEqual(DRAFT);
    expect((await diary.backups.status()).lastMadeAt).toBe(WRITTEN_AT);
    expect(await sql.all("SELECT id FROM meetups WHERE reminderState = 'scheduled'")).toEqual([
      { id: CLIMB.id },
    ]);
    expect(await sql.all("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await sql.all("PRAGMA foreign_key_check")).toEqual([]);
  });

  test("its database ends with a new diary's schema, so no released migration was edited", async () => {
    const { sql } = await openCopy(format);
    const { connection } = await openMemoryRepository();
    expect(await sql.all(SCHEMA)).toEqual(await connection.all(SCHEMA));
  });

  test("its backup restores whole", async () => {
    const { diary, photoFiles } = await openTestDiary();
    await restoreInto(diary, readFileSync(join(FIXTURES, format, "backup.zip")));
    await expectSmallDiary(diary, photoFiles);
  });
});

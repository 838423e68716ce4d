import { cpSync, renameSync } from "node:fs";
import { join } from "node:path";
import type { PhotoFiles } from "@meetup/files";
import { addDays } from "@meetup/model";
import { openRepository } from "@meetup/storage";
import { connectToSqlite, MIGRATIONS, type Migration } from "@meetup/storage/testing";
import { openDiary, type Diary, type SqlConnection } from "../../src/index.ts";
import { databaseIn, diskDevice } from "../disk-diary.ts";
import { daylioBackup, IMPORT_AIDS, openFile, ticking } from "../imports.ts";
import { backupOf, openTestDiary, restoreInto } from "../index.ts";
import {
  bytesOf,
  CLIMB,
  CLIMBING,
  DRAFT,
  fillSmallDiary,
  fixedId,
  JOON,
  LUNCH,
  MINA,
  photoFile,
  saveWithFiles,
} from "../small-diary.ts";

export const KINDS = ["save", "delete", "undo", "merge", "restore", "import", "migration"] as const;

export interface Observer {
  /** Before and after each statement, and each write or removal of a photo. */
  onMoment(): void;
  /** Once the step's caller has been told that it succeeded. */
  onDone(kind: (typeof KINDS)[number]): void;
}

const FORMAT_1 = join(import.meta.dirname, "../upgrades/fixtures/format-1");

// Stand-ins for later formats: one rewrites every meetup, one rebuilds a table.
export const FUTURE_MIGRATIONS: readonly Migration[] = [
  ...MIGRATIONS,
  (sql) =>
    sql.exec(
      "ALTER TABLE meetups ADD COLUMN mood TEXT; UPDATE meetups SET mood = substr(memo, 1, 500)",
    ),
  (sql) =>
    sql.exec(`CREATE TABLE pictures AS SELECT * FROM photos; DELETE FROM photos;
      INSERT INTO photos SELECT * FROM pictures; DROP TABLE pictures;
      CREATE INDEX meetupsByMood ON meetups (mood)`),
];

/** Enough rows that restoring them takes several statements and many pages. */
export async function makeBackup(): Promise<Uint8Array> {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  for (let n = 0; n < 600; n += 1) {
    const photos = n % 100 === 0 ? [photoFile(5000 + n)] : [];
    await saveWithFiles(phone, {
      ...LUNCH,
      id: fixedId(1000 + n),
      memo: "memo ".repeat(80),
      photos,
    });
  }
  return backupOf(phone.diary);
}

/** Enough entries that importing them takes several statements, with a few photos. */
function makeDaylioBackup(): Uint8Array {
  const days = Array.from({ length: 600 }, (_, n) => ({
    at: addDays("2020-01-01", n),
    activities: ["Mina", `Guest ${n % 2}`],
    photos: n % 200 === 0 ? [`photo${n}`] : [],
  }));
  const photos = days.flatMap((day) => day.photos).map((name) => [name, Uint8Array.of(1)]);
  return daylioBackup(days, {}, Object.fromEntries(photos));
}

/** One diary's life, from its first launch to three upgrades. Each step is one transaction. */
export async function runWorkload(
  folder: string,
  backup: Uint8Array,
  observer: Observer,
): Promise<void> {
  function watched<Args extends unknown[]>(effect: (...args: Args) => Promise<void>) {
    return async (...args: Args): Promise<void> => {
      observer.onMoment();
      await effect(...args);
      observer.onMoment();
    };
  }
  function connect(): SqlConnection {
    const sql = connectToSqlite(databaseIn(folder));
    return { ...sql, exec: watched(sql.exec), run: watched(sql.run), close: watched(sql.close) };
  }

  const device = diskDevice(folder);
  const { write, remove } = device.photoFiles;
  const photoFiles: PhotoFiles = {
    ...device.photoFiles,
    write: watched(write),
    remove: watched(remove),
  };
  // Reminders are recorded in transactions of their own, after a save is acknowledged.
  device.reminders.permission = async () => "denied";
  let lastId = 10_000;
  device.newId = () => fixedId((lastId += 1));
  const diary: Diary = await openDiary({ ...device, photoFiles, connect: async () => connect() });
  observer.onDone("migration");

  async function step<Result>(
    kind: (typeof KINDS)[number],
    work: Promise<Result>,
  ): Promise<Result> {
    const result = await work;
    observer.onDone(kind);
    await diary.reminders.settle();
    return result;
  }
  const target = { diary, photoFiles };
  await step("save", diary.friends.save(MINA));
  await step("save", diary.friends.save(JOON));
  await step("save", diary.purposes.save(CLIMBING));
  await step("save", saveWithFiles(target, LUNCH));
  await step("save", saveWithFiles(target, CLIMB));
  await step("save", diary.drafts.save({ ...DRAFT, id: CLIMB.id, photos: CLIMB.photos }));
  const moved = { ...CLIMB, startAt: "2026-05-05T10:00", photos: [photoFile(20), photoFile(21)] };
  await step("save", saveWithFiles(target, moved));
  await step("undo", (await step("delete", diary.meetups.delete(CLIMB.id))).undo());
  await step("undo", (await step("delete", diary.friends.delete(MINA.id))).undo());
  await step("undo", (await step("delete", diary.purposes.delete(CLIMBING.id))).undo());
  const merge = { friendId: JOON.id, intoId: MINA.id, note: "Both notes" };
  await step("undo", (await step("merge", diary.friends.merge(merge))).undo());
  await (await step("delete", diary.meetups.delete(LUNCH.id))).end();
  await step("delete", diary.scrub());
  await step("restore", restoreInto(diary, backup));
  await step("delete", diary.friends.delete(JOON.id));
  await step("delete", diary.purposes.delete(CLIMBING.id));
  await step("delete", diary.meetups.delete(fixedId(1000)));
  await step("save", diary.friends.save({ ...JOON, id: fixedId(7) }));
  // It replaces the moved meetup and its photos, and gives 600 others to the namesake.
  await step(
    "restore",
    restoreInto(diary, backup, ({ kind }) => (kind === "namesake" ? "diary" : "backup")),
  );
  await step("merge", diary.friends.merge({ ...merge, friendId: fixedId(7) }));
  const daylio = await openFile(diary, makeDaylioBackup(), {
    ...IMPORT_AIDS,
    // As every other photo here, it holds its own id, which is the next one.
    photoFrom: async (bytes) => ({
      ...(await IMPORT_AIDS.photoFrom(bytes)),
      shrink: async () => ({
        bytes: bytesOf({ id: fixedId(lastId + 1) }),
        format: "jpg",
        width: 4,
        height: 3,
      }),
    }),
  });
  await step("import", daylio.write(ticking("guest 0", "guest 1")));
  await diary.close();

  // The first release's diary takes this one's place, as after an update.
  cpSync(databaseIn(FORMAT_1), join(folder, "old.db"));
  cpSync(join(FORMAT_1, "photos"), join(folder, "photos"), { recursive: true, force: false });
  renameSync(join(folder, "old.db"), databaseIn(folder));
  observer.onDone("migration");

  for (let format = MIGRATIONS.length; format <= FUTURE_MIGRATIONS.length; format += 1) {
    const openedAt = new Date(device.clock()).toISOString();
    const repository = await openRepository(
      connect(),
      openedAt,
      FUTURE_MIGRATIONS.slice(0, format),
    );
    observer.onDone("migration");
    await repository.close();
  }
}

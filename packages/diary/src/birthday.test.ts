import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { smallDiaryWithBackup, stateOf, withJson } from "../testing/backup-helpers.ts";
import { phoneWith } from "../testing/damage/damaged-phone.ts";
import { memorySource, openTestDiary, restoreInto } from "../testing/index.ts";
import { JOON, MINA } from "../testing/small-diary.ts";
import { WriteError } from "./index.ts";

// In the small diary, Joon was born on 29 February and Mina has no birthday.
const birthdayOf = async ({ friends }, { id }) => (await friends.get(id)).birthday;
const JOON_INTO_MINA = { friendId: JOON.id, intoId: MINA.id, note: "" };

test("a birthday stays until it is changed or cleared, and must be a day of the year", async () => {
  const { diary } = await smallDiaryWithBackup();
  await diary.friends.save({ ...JOON, note: "Has my tent" });
  for (const birthday of ["02-30", "04-31", "13-01", "00-10", "2-9", "1990-02-09", "", 209]) {
    await expect(diary.friends.save({ ...JOON, birthday })).rejects.toThrow(WriteError);
  }
  expect(await birthdayOf(diary, JOON)).toBe("02-29");
  await diary.friends.save({ ...JOON, birthday: null });
  expect(await birthdayOf(diary, JOON)).toBeNull();
});

test.each([
  [null, "02-29"],
  ["07-04", "07-04"],
])("a merge into a friend whose birthday is %s leaves %s, until Undo", async (birthday, merged) => {
  const phone = await smallDiaryWithBackup();
  await phone.diary.friends.save({ ...MINA, birthday });
  const before = await stateOf(phone);
  const offer = await phone.diary.friends.merge(JOON_INTO_MINA);
  expect(await birthdayOf(phone.diary, MINA)).toBe(merged);
  await offer.undo();
  expect(await stateOf(phone)).toEqual(before);
});

test("Undo keeps a birthday that was changed since the merge", async () => {
  const { diary } = await smallDiaryWithBackup();
  const offer = await diary.friends.merge(JOON_INTO_MINA);
  await diary.friends.save({ ...MINA, birthday: "03-01" });
  await offer.undo();
  expect(await birthdayOf(diary, MINA)).toBe("03-01");
});

test("a restore keeps the diary's birthday unless the backup's is picked", async () => {
  const { diary, backup } = await smallDiaryWithBackup();
  await diary.friends.save({ ...JOON, birthday: "03-01" });
  await restoreInto(diary, backup);
  expect(await birthdayOf(diary, JOON)).toBe("03-01");
  await restoreInto(diary, backup, () => "backup");
  expect(await birthdayOf(diary, JOON)).toBe("02-29");
});

test("a friend whose birthday in a backup is no day comes back without it", async () => {
  const { backup } = await smallDiaryWithBackup();
  const { diary } = await openTestDiary();
  const edited = withJson(backup, ({ friends }) => (friends[1].birthday = "02-30"));
  await restoreInto(diary, edited);
  expect(await diary.friends.get(JOON.id)).toMatchObject({ ...JOON, birthday: null });
});

describe.each([
  [1, null],
  [2, null],
  [3, "02-29"],
])("format %i gives the birthday %s", (format, birthday) => {
  const fixture = join(import.meta.dirname, "../testing/upgrades/fixtures", `format-${format}`);
  const friends = [
    { ...MINA, birthday: null },
    { ...JOON, birthday },
  ];

  test("when it is opened", async () => {
    expect(await phoneWith(fixture).contents()).toMatchObject({ friends });
  });

  test("when its backup is restored", async () => {
    const phone = await openTestDiary();
    const backup = readFileSync(join(fixture, "backup.zip"));
    expect((await phone.diary.backups.check(memorySource(backup))).flaws).toEqual([]);
    await restoreInto(phone.diary, backup);
    expect(await stateOf(phone)).toMatchObject({ friends });
  });

  test("when it is repaired", async () => {
    const phone = phoneWith(fixture);
    phone.zeroPage(1);
    await (await phone.repair()).close();
    expect(await phone.contents()).toMatchObject({ friends });
  });
});

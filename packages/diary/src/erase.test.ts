import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { blankMeetupDraft, photoFileUri } from "@meetup/model";
import { connectToSqlite } from "@meetup/storage/testing";
import { expect, onTestFinished, test, vi } from "vitest";
import { beforeEachCall } from "../testing/before-each-call.ts";
import { openTestDiary, type TestDiary } from "../testing/index.ts";
import { eraseClosedDiary, openDiary, setDiaryAside } from "./index.ts";

async function fill({ diary, photoFiles, addFriend, addMeetup }: TestDiary) {
  const purpose = { id: randomUUID(), label: "Secret purpose" };
  const photoId = randomUUID();
  const photo = { id: photoId, fileUri: photoFileUri(photoId, "jpg"), width: 1, height: 1 };
  await diary.profile.save({ name: "Secret me", reminderDelayHours: 6 });
  await diary.purposes.save(purpose);
  await photoFiles.write(photo.fileUri, new Uint8Array([1]));
  const friends = [await addFriend("Secret friend")];
  await addMeetup("2027-02-01T10:00", friends, { place: "Secret place", photos: [photo] });
  for (let n = 0; n < 30; n++) {
    const memo = "Secret memo 비밀. ".repeat(n * 4 + 1);
    const meetup = await addMeetup("2027-01-02T10:00", friends, { memo, purposeId: purpose.id });
    if (n % 3 === 0) await diary.meetups.save({ ...meetup, memo: "Secret, rewritten" });
  }
  const draft = blankMeetupDraft(randomUUID(), "2027-01-21", "2027-01-21T12:00");
  await diary.drafts.save({ ...draft, memo: "Secret draft" });
  await diary.reminders.settle();
}

async function everything({ connection, photoFiles, reminders }: TestDiary) {
  const tables = await connection.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return {
    rows: await Promise.all(tables.map(({ name }) => connection.all(`SELECT * FROM ${name}`))),
    files: await photoFiles.list(),
    reminders: await reminders.pending(),
  };
}

/** A closed diary with some of everything, and one that was set aside and awaits its repair. */
async function usedPhone() {
  const folder = mkdtempSync(join(tmpdir(), "erase-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "diary.db");
  const phone = await openTestDiary({ path });
  await phone.connection.exec("PRAGMA synchronous = OFF");
  await fill(phone);
  await phone.photoFiles.write(photoFileUri(randomUUID(), "jpg"), Uint8Array.of(2));
  await phone.diary.close();
  const { device } = phone;
  const filesWithText = () =>
    readdirSync(folder).filter((name) =>
      /secret|비밀/i.test(readFileSync(join(folder, name), "utf8")),
    );
  const bytes = readFileSync(path);
  await setDiaryAside(device);
  writeFileSync(path, bytes);
  expect(filesWithText()).not.toEqual([]);

  async function expectFirstLaunch() {
    const connect = async () => (phone.connection = connectToSqlite(path));
    const diary = await openDiary({ ...device, connect });
    expect(diary.repair).toBeNull();
    expect(await everything(phone)).toEqual(await everything(await openTestDiary()));
    expect([filesWithText(), await device.setAsideFiles.list()]).toEqual([[], []]);

    // Nothing is left that could erase the new diary.
    await diary.profile.save({ name: "New me" });
    await diary.close();
    const next = await openDiary({ ...device, connect });
    expect(await next.profile.get().finally(next.close)).toMatchObject({ name: "New me" });
  }
  return { device, expectFirstLaunch };
}

test("deleting all data leaves exactly a first launch, with no deleted text in any file", async () => {
  const { device, expectFirstLaunch } = await usedPhone();
  await eraseClosedDiary(device);
  await expectFirstLaunch();
});

test.each([
  ["with room", false],
  ["on a full disk", true],
])("%s, the next launch finishes a deletion that was killed at any step", async (_, isFull) => {
  let kills = 0;
  for (let isDone = false; !isDone; kills += 1) {
    const { device, expectFirstLaunch } = await usedPhone();
    const { promise: killed, resolve: kill } = Promise.withResolvers();
    let hasRoom = !isFull;
    let stepsLeft = kills;
    const dying = beforeEachCall(device, async (name) => {
      if (name === "set" && !hasRoom) throw new Error("No space left on device");
      hasRoom ||= name === "remove";
      if (!(await device.databaseFiles.eraseMark.isSet()) || stepsLeft-- > 0) return;
      kill(false);
      await new Promise(() => undefined);
    });
    isDone = await Promise.race([killed, eraseClosedDiary(dying).then(() => true)]);
    await expectFirstLaunch();
  }
  expect(kills).toBeGreaterThan(5);
});

test("a photo that can't be removed fails the deletion, and the next launch finishes it", async () => {
  const { device, expectFirstLaunch } = await usedPhone();
  vi.spyOn(device.photoFiles, "remove").mockRejectedValueOnce(new Error("Busy"));
  await expect(eraseClosedDiary(device)).rejects.toThrow("Busy");
  await expectFirstLaunch();
});

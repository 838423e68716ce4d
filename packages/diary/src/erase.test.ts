import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { blankMeetupDraft, photoFileUri } from "@meetup/model";
import { expect, onTestFinished, test } from "vitest";
import { openTestDiary, type TestDiary } from "../testing/index.ts";
import { WriteError } from "./index.ts";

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

test("deleting all data leaves exactly a first launch", async () => {
  const used = await openTestDiary();
  await fill(used);
  await used.diary.erase();
  expect(await everything(used)).toEqual(await everything(await openTestDiary()));
});

test("after deleting all data, no deleted text is in the bytes of the database files", async () => {
  const folder = mkdtempSync(join(tmpdir(), "erase-"));
  const used = await openTestDiary({ path: join(folder, "diary.db") });
  onTestFinished(() => used.diary.close().then(() => rmSync(folder, { recursive: true })));
  const filesWithText = () =>
    readdirSync(folder).filter((name) =>
      /secret|비밀/i.test(readFileSync(join(folder, name), "utf8")),
    );

  await fill(used);
  expect(filesWithText()).not.toEqual([]);
  await used.diary.erase();
  expect(filesWithText()).toEqual([]);
});

test("a failure to delete all data deletes nothing", async () => {
  const used = await openTestDiary();
  await fill(used);
  const before = await everything(used);
  used.connection.failNextWrite();
  await expect(used.diary.erase()).rejects.toThrow(WriteError);
  expect(await everything(used)).toEqual(before);
});

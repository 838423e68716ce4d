import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { smallDiaryWithBackup, stateOf } from "../backup-helpers.ts";
import { backupOf, createMemorySink, openTestDiary, restoreInto } from "../index.ts";
import { bytesOf, CLIMB, fillSmallDiary, LUNCH, MINA, photoFile } from "../small-diary.ts";

async function filledDiary() {
  const phone = await openTestDiary({ now: "2027-01-21T09:05" });
  await fillSmallDiary(phone);
  return phone;
}

test("another ZIP tool reads the diary and the unchanged photos out of a backup", async () => {
  const { backup, clock } = await smallDiaryWithBackup();
  const {
    "diary.json": text,
    "index.html": _book,
    "meetups.csv": _csv,
    ...photos
  } = unzipSync(backup);
  const json = JSON.parse(strFromU8(text));
  const now = new Date(clock.now()).toISOString();

  expect(Object.keys(json)).toEqual([
    "format",
    "exportedAt",
    "profile",
    "friends",
    "friendMerges",
    "purposes",
    "meetups",
    "meetupFriends",
    "photos",
    "origins",
  ]);
  expect(json).toMatchObject({ format: 3, exportedAt: now, profile: { name: "Sol" } });
  expect(json.friends[0]).toEqual({
    ...MINA,
    note: "",
    birthday: null,
    archivedAt: null,
    restedOn: null,
    createdAt: now,
    updatedAt: now,
  });
  // This one has a reminder scheduled, which stays on the device.
  expect(json.meetups[1]).toEqual({
    id: CLIMB.id,
    startAt: "2027-02-01T19:00",
    dateKey: "2027-02-01",
    place: "",
    purposeId: CLIMB.purposeId,
    memo: "",
    createdAt: now,
    updatedAt: now,
  });
  expect(json.photos[1]).toEqual({ ...photoFile(10, "png"), meetupId: LUNCH.id, order: 1 });
  expect(photos).toEqual(
    Object.fromEntries([...LUNCH.photos, ...CLIMB.photos].map((p) => [p.fileUri, bytesOf(p)])),
  );
});

test("a backup is named for the local time, shows progress and is remembered", async () => {
  const { diary, clock } = await filledDiary();
  expect((await diary.backups.status()).lastMadeAt).toBeNull();
  const sink = createMemorySink();
  const progress = [];

  const report = await diary.backups.backUp(sink, { onProgress: (done) => progress.push(done) });

  expect(diary.backups.fileName()).toBe("friend-meetup-log-2027-01-21-0905.zip");
  expect(report).toEqual({ friends: 2, meetups: 2, photos: 3, flaws: [] });
  expect(progress).toEqual([0.25, 0.5, 0.75, 1]);
  expect(sink.state).toBe("finished");
  expect((await diary.backups.status()).lastMadeAt).toBe(new Date(clock.now()).toISOString());
});

test("a missing or unreadable photo is reported and does not stop the backup", async () => {
  const { diary, photoFiles } = await filledDiary();
  await photoFiles.remove(LUNCH.photos[0].fileUri);
  const missing = { kind: "photos", fate: "missing", name: LUNCH.place, startAt: LUNCH.startAt };
  const { read } = photoFiles;
  photoFiles.read = (uri) => (uri.endsWith(".png") ? Promise.reject(new Error("I/O")) : read(uri));
  const sink = createMemorySink();

  expect(await diary.backups.backUp(sink)).toMatchObject({ photos: 1, flaws: [missing, missing] });
  const files = unzipSync(sink.bytes());
  expect(Object.keys(files)).toEqual([
    "diary.json",
    CLIMB.photos[0].fileUri,
    "index.html",
    "meetups.csv",
  ]);
  expect(JSON.parse(strFromU8(files["diary.json"])).photos).toHaveLength(3);
});

test("a cancelled backup is discarded, and is no ZIP even if it can't be removed", async () => {
  const { diary } = await filledDiary();
  const sink = createMemorySink();
  const cancel = new AbortController();
  const task = { signal: cancel.signal, onProgress: (done) => done >= 0.5 && cancel.abort() };

  await expect(diary.backups.backUp(sink, task)).rejects.toMatchObject({ name: "AbortError" });
  expect(sink.state).toBe("discarded");
  expect(() => unzipSync(sink.bytes())).toThrow("invalid zip data");
  expect((await diary.backups.status()).lastMadeAt).toBeNull();
});

test("a disk that fills up at any write fails the backup and leaves no file", async () => {
  const { diary } = await filledDiary();
  const { length } = await backupOf((await filledDiary()).diary);

  for (let room = 0; room < length; room += 40) {
    const sink = createMemorySink();
    const { write } = sink;
    sink.write = async (bytes) => {
      if (sink.bytes().length + bytes.length > room) throw new Error("No space left");
      await write(bytes);
    };
    await expect(diary.backups.backUp(sink)).rejects.toThrow("No space left");
    expect(sink.state).toBe("discarded");
  }
  expect((await diary.backups.status()).lastMadeAt).toBeNull();
});

test.each([
  ["a meetup", (diary) => diary.meetups.delete(CLIMB.id)],
  ["a meetup's photos", (diary) => diary.meetups.save({ ...CLIMB, photos: [] })],
])("deleting %s takes nothing from a running backup", async (_, remove) => {
  const phone = await filledDiary();
  const whole = await stateOf(phone);
  const { read } = phone.photoFiles;
  vi.spyOn(phone.photoFiles, "read").mockImplementationOnce(async (fileUri) => {
    await remove(phone.diary);
    return read(fileUri);
  });

  const next = await openTestDiary();
  await restoreInto(next.diary, await backupOf(phone.diary));
  expect(await stateOf(next)).toEqual(whole);
  expect((await phone.diary.backups.status()).lastMadeAt).not.toBeNull();
});

test("the status counts meetups that no backup has, and is due at 20 or after 30 days", async () => {
  const { diary, clock, addMeetup } = await filledDiary();
  const status = () => diary.backups.status();
  expect(await status()).toEqual({ lastMadeAt: null, newerMeetups: 2, isDue: false });
  const backup = await backupOf(diary);
  clock.advanceMinutes(60 * 24 * 100);
  expect(await status()).toMatchObject({ newerMeetups: 0, isDue: false });

  await diary.meetups.save({ ...LUNCH, memo: "Edited" });
  clock.advanceMinutes(60 * 24 * 30 - 1);
  expect(await status()).toMatchObject({ newerMeetups: 1, isDue: false });
  clock.advanceMinutes(1);
  expect(await status()).toMatchObject({ newerMeetups: 1, isDue: true });

  await backupOf(diary);
  clock.advanceMinutes(1);
  for (let n = 0; n < 19; n += 1) await addMeetup("2001-01-01T10:00", [MINA]);
  expect(await status()).toMatchObject({ newerMeetups: 19, isDue: false });
  await addMeetup("2001-01-01T10:00", [MINA]);
  expect(await status()).toMatchObject({ newerMeetups: 20, isDue: true });

  const next = await openTestDiary({ now: "2029-01-01T10:00" });
  await restoreInto(next.diary, backup);
  expect(await next.diary.backups.status()).toMatchObject({ newerMeetups: 0, isDue: false });
});

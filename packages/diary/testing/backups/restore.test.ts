import { draftOfMeetup } from "@meetup/model";
import { describe, expect, test, vi } from "vitest";
import { openDiary, WriteError } from "../../src/index.ts";
import { rezip, smallDiaryWithBackup, stateOf, withJson } from "../backup-helpers.ts";
import { memorySource, openTestDiary, purposeId, restoreInto } from "../index.ts";
import {
  bytesOf,
  CLIMB,
  CLIMBING,
  fixedId,
  LUNCH,
  MINA,
  photoFile,
  saveWithFiles,
} from "../small-diary.ts";

const NOTHING = {
  friends: 0,
  purposes: 0,
  meetups: 0,
  photos: 0,
  photosWithoutFile: 0,
  damagedPhotos: 0,
  refilledPhotos: 0,
  rejoinedMeetups: 0,
  taken: 0,
  kept: 0,
  combined: 0,
  droppedPhotos: 0,
};
const STAMP = "2027-01-21T12:00:00.000Z";
const COVER = LUNCH.photos[0];

test("checking says what a restore will add, and changes nothing", async () => {
  const { backup } = await smallDiaryWithBackup();
  const phone = await openTestDiary();
  const before = await stateOf(phone);

  const { review, restore } = await phone.diary.backups.check(memorySource(backup));
  const { summary } = review();

  const counts = { friends: 2, purposes: 1, meetups: 2, photos: 3, taken: 2 };
  expect(summary).toEqual({ ...NOTHING, ...counts });
  expect(await stateOf(phone)).toEqual(before);
  expect(await restore()).toEqual(summary);
});

describe("a record that both sides have keeps the diary's version, unless the backup's is picked", () => {
  const tenPhotos = [COVER, ...Array.from({ length: 9 }, (_, n) => photoFile(50 + n))];
  test.each([
    ["nothing changed", 0, async () => undefined],
    ["a renamed friend", 1, ({ diary }) => diary.friends.save({ ...MINA, name: "Mina K" })],
    ["a friend's note", 1, ({ diary }) => diary.friends.save({ ...MINA, note: "Vegan" })],
    ["an archived friend", 1, (p) => p.diary.friends.save({ ...MINA, archivedAt: STAMP })],
    ["a changed character", 1, ({ diary }) => diary.profile.save({ name: "Luna" })],
    ["memories turned off", 1, ({ diary }) => diary.profile.save({ showsMemories: false })],
    ["a moved meetup", 1, (p) => p.diary.meetups.save({ ...CLIMB, startAt: "2027-03-01T10:00" })],
    ["a meetup stripped bare", 1, (p) => p.diary.meetups.save({ ...LUNCH, memo: "", photos: [] })],
    ["a renamed purpose", 1, ({ diary }) => diary.purposes.save({ ...CLIMBING, label: "Gym" })],
    ["changed reminders", 1, ({ diary }) => diary.profile.save({ reminderEnabled: false })],
    ["an edited memo", 1, ({ diary }) => diary.meetups.save({ ...LUNCH, memo: "New" })],
    [
      "a friend taken off",
      1,
      ({ diary }) => diary.meetups.save({ ...LUNCH, friendIds: [MINA.id] }),
    ],
    ["a photo taken off", 1, ({ diary }) => diary.meetups.save({ ...LUNCH, photos: [COVER] })],
    [
      "photos reordered",
      1,
      (p) => saveWithFiles(p, { ...LUNCH, photos: LUNCH.photos.toReversed() }),
    ],
    [
      "a meetup now at its photo limit",
      1,
      (p) => saveWithFiles(p, { ...LUNCH, photos: tenPhotos }),
    ],
  ])("%s", async (_, kept, edit) => {
    const phone = await smallDiaryWithBackup();
    const original = await stateOf(phone);
    phone.clock.advanceMinutes(60);
    await edit(phone);
    const before = await stateOf(phone);
    const write = vi.spyOn(phone.photoFiles, "write");

    expect(await restoreInto(phone.diary, phone.backup)).toEqual({ ...NOTHING, kept });
    expect(await stateOf(phone)).toEqual(before);
    expect(write).not.toHaveBeenCalled();

    const taking = await restoreInto(phone.diary, phone.backup, () => "backup");
    const droppedPhotos = before.photos.filter(({ fileUri }) => !original.files[fileUri]).length;
    expect(taking).toEqual({ ...NOTHING, taken: kept, droppedPhotos });
    expect(await stateOf(phone)).toEqual(original);
    expect(await phone.reminders.pending()).toMatchObject([{ meetupId: CLIMB.id }]);
  });

  test("a record that was saved unchanged, or added since, is no difference", async () => {
    const phone = await smallDiaryWithBackup();
    phone.clock.advanceMinutes(60);
    await phone.diary.friends.save(MINA);
    await phone.diary.meetups.save(LUNCH);
    await phone.addMeetup("2027-01-02T10:00", [MINA]);
    const before = await stateOf(phone);
    expect(await restoreInto(phone.diary, phone.backup, () => "backup")).toEqual(NOTHING);
    expect(await stateOf(phone)).toEqual(before);
  });
});

describe("a restore mends", () => {
  test.each([
    [
      "a deleted friend, with their links",
      { friends: 1, rejoinedMeetups: 2 },
      (p) => p.diary.friends.delete(MINA.id),
    ],
    [
      "a deleted purpose, on its meetups",
      { purposes: 1, rejoinedMeetups: 1 },
      (p) => p.diary.purposes.delete(CLIMBING.id),
    ],
    [
      "a zeroed photo file",
      { refilledPhotos: 1 },
      (p) => p.photoFiles.write(COVER.fileUri, bytesOf(COVER).fill(0)),
    ],
    [
      "a photo file zeroed in the middle",
      { refilledPhotos: 1 },
      (p) => p.photoFiles.write(COVER.fileUri, bytesOf(COVER).fill(0, 128, 256)),
    ],
    [
      "a deleted meetup, with its photos",
      { meetups: 1, photos: 2 },
      (p) => p.diary.meetups.delete(LUNCH.id),
    ],
    ["a missing photo file", { refilledPhotos: 1 }, (p) => p.photoFiles.remove(COVER.fileUri)],
    [
      "a photo file that was cut short",
      { refilledPhotos: 1 },
      (p) => p.photoFiles.write(COVER.fileUri, bytesOf(COVER).slice(0, 9)),
    ],
  ])("%s", async (_, counts, lose) => {
    const phone = await smallDiaryWithBackup();
    const whole = await stateOf(phone);
    await lose(phone);

    expect(await restoreInto(phone.diary, phone.backup)).toEqual({ ...NOTHING, ...counts });
    expect(await stateOf(phone)).toEqual(whole);
  });
});

test("a photo file with other bytes than the backup's is not written over", async () => {
  const { diary, photoFiles, backup } = await smallDiaryWithBackup();
  await photoFiles.write(COVER.fileUri, new Uint8Array([1, 2, 3]));
  expect(await restoreInto(diary, backup)).toEqual(NOTHING);
  expect(await photoFiles.read(COVER.fileUri)).toEqual(new Uint8Array([1, 2, 3]));
});

test("a draft on the phone outlives a restore", async () => {
  const { diary, backup } = await smallDiaryWithBackup();
  const draft = { ...draftOfMeetup(await diary.meetups.get(LUNCH.id)), memo: "Half a thou" };
  await diary.drafts.save(draft);
  expect(await restoreInto(diary, backup)).toEqual(NOTHING);
  expect(await diary.drafts.get(LUNCH.id)).toEqual(draft);
});

test("a meetup with no friends and a photo with no file are valid", async () => {
  const { backup } = await smallDiaryWithBackup();
  const { diary } = await openTestDiary();
  const bare = rezip(
    withJson(backup, (json) => (json.meetupFriends = [])),
    (files) => ({ "diary.json": files["diary.json"] }),
  );
  expect(await restoreInto(diary, bare)).toMatchObject({ photos: 3, photosWithoutFile: 3 });
  expect(await diary.meetups.get(LUNCH.id)).toMatchObject({ friends: [], photos: LUNCH.photos });
  expect(await restoreInto(diary, backup)).toMatchObject({ photos: 0, refilledPhotos: 3 });
});

describe("purposes", () => {
  const labels = async (diary) => (await diary.purposes.list()).slice(8).map(({ label }) => label);

  test("with the same label become one, whatever the case, also the second time", async () => {
    const { backup } = await smallDiaryWithBackup();
    const { diary } = await openTestDiary();
    await diary.purposes.save({ id: fixedId(90), label: "CLIMBING" });

    expect(await restoreInto(diary, backup)).toMatchObject({ purposes: 0, meetups: 2 });
    expect(await restoreInto(diary, backup)).toEqual(NOTHING);
    expect(await labels(diary)).toEqual(["CLIMBING"]);
    expect((await diary.meetups.get(CLIMB.id)).purposeId).toBe(fixedId(90));
  });

  test("named like a built-in one become that one", async () => {
    const { backup } = await smallDiaryWithBackup();
    const { diary } = await openTestDiary();
    await restoreInto(
      diary,
      withJson(backup, (json) => (json.purposes[8].label = "coffee")),
    );
    expect(await labels(diary)).toEqual([]);
    expect((await diary.meetups.get(CLIMB.id)).purposeId).toBe(purposeId("Coffee"));
  });

  test("that are new go after the phone's, once each, and never as built in", async () => {
    const { backup } = await smallDiaryWithBackup();
    const { diary } = await openTestDiary();
    await diary.purposes.save({ id: fixedId(90), label: "Choir" });
    await diary.purposes.save({ id: fixedId(91), label: "Chess" });
    const twins = withJson(backup, ({ purposes }) => {
      purposes[8].builtIn = true;
      purposes.push({ ...purposes[8], id: fixedId(92), label: "climbing", sortOrder: 20 });
    });

    await restoreInto(diary, twins);
    expect(await labels(diary)).toEqual(["Choir", "Chess", "Climbing"]);
    expect(await diary.purposes.get(CLIMBING.id)).toMatchObject({ builtIn: false });
  });
});

describe("an interrupted restore leaves the diary that was there untouched", () => {
  async function usedPhone() {
    const { backup } = await smallDiaryWithBackup();
    const phone = await openTestDiary();
    await phone.diary.friends.save(MINA);
    const own = { ...LUNCH, id: fixedId(80), friendIds: [MINA.id], photos: [photoFile(81)] };
    await saveWithFiles(phone, own);
    const { restore } = await phone.diary.backups.check(memorySource(backup));
    return { ...phone, backup, restore, before: await stateOf(phone) };
  }

  test.each([1, 2, 3])("cancelled after %i of 3 photos", async (count) => {
    const phone = await usedPhone();
    const cancel = new AbortController();
    const onProgress = (done) => done >= count / 3 && cancel.abort();
    await expect(phone.restore({ signal: cancel.signal, onProgress })).rejects.toThrow("abort");
    expect(await stateOf(phone)).toEqual(phone.before);
  });

  test("by a disk that fills up halfway", async () => {
    const phone = await usedPhone();
    const { write } = phone.photoFiles;
    vi.spyOn(phone.photoFiles, "write")
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error("No space left"));
    await expect(phone.restore()).rejects.toThrow("No space left");
    expect(await stateOf(phone)).toEqual(phone.before);
  });

  test("by a failed commit, after which it can be tried again", async () => {
    const phone = await usedPhone();
    phone.connection.failNextWrite();
    await expect(phone.restore()).rejects.toBeInstanceOf(WriteError);
    expect(await stateOf(phone)).toEqual(phone.before);
    expect(await phone.restore()).toMatchObject({ meetups: 2, photos: 3 });
  });

  test("by the app's end: the next launch sweeps its files away", async () => {
    const phone = await usedPhone();
    vi.spyOn(phone.photoFiles, "remove").mockRejectedValue(new Error("Gone"));
    phone.connection.failNextWrite();
    await expect(phone.restore()).rejects.toBeInstanceOf(WriteError);
    vi.restoreAllMocks();
    expect(phone.photoFiles.files.size).toBe(4);

    phone.clock.advanceMinutes(1);
    await (await openDiary(phone.device)).sweep();
    expect(await stateOf(phone)).toEqual(phone.before);
  });
});

describe("what happens meanwhile counts", () => {
  test("a friend saved after the check is not overwritten", async () => {
    const { backup } = await smallDiaryWithBackup();
    const { diary } = await openTestDiary();
    const { restore } = await diary.backups.check(memorySource(backup));
    const onProgress = () => void diary.friends.save({ ...MINA, name: "Newer" });

    expect(await restore({ onProgress })).toMatchObject({ friends: 1, kept: 1 });
    expect((await diary.friends.get(MINA.id)).name).toBe("Newer");
  });

  test("a pick does not overwrite an edit that the review never showed", async () => {
    const { diary, backup, clock } = await smallDiaryWithBackup();
    await diary.meetups.save({ ...LUNCH, memo: "Shown" });
    const { review, restore } = await diary.backups.check(memorySource(backup));
    clock.advanceMinutes(1);
    await diary.meetups.save({ ...LUNCH, memo: "Later" });

    await restore({}, new Map(review().differences.map(({ key }) => [key, "backup"])));
    expect((await diary.meetups.get(LUNCH.id)).memo).toBe("Later");
  });

  test("a meetup deleted while photos are copied comes back with its files", async () => {
    const phone = await smallDiaryWithBackup();
    const whole = await stateOf(phone);
    await phone.diary.meetups.delete(CLIMB.id);
    const { write } = phone.photoFiles;
    vi.spyOn(phone.photoFiles, "write").mockImplementationOnce(async (...file) => {
      await phone.diary.meetups.delete(LUNCH.id);
      await write(...file);
    });

    await restoreInto(phone.diary, phone.backup);
    expect(await stateOf(phone)).toEqual(whole);
  });

  test("a slow sweep does not take the files of a restore", async () => {
    const { backup } = await smallDiaryWithBackup();
    const phone = await openTestDiary();
    await phone.photoFiles.write(COVER.fileUri, bytesOf(COVER));
    phone.clock.advanceMinutes(1);
    const diary = await openDiary(phone.device);
    const { restore } = await diary.backups.check(memorySource(backup));
    const { remove } = phone.photoFiles;
    phone.photoFiles.remove = (uri) =>
      new Promise((go) => setTimeout(go, 100)).then(() => remove(uri));

    await Promise.all([diary.sweep(), restore()]);
    expect(await phone.photoFiles.read(COVER.fileUri)).toEqual(bytesOf(COVER));
  });
});
